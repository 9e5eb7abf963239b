import type {Stop, Visit} from '../stop';

const onSchedule =
  (then?: (visit: Visit) => Promise<void>): Stop['go'] =>
  async visit => {
    await visit.page.openTab(visit.t('tabs.Schedule'));
    await then?.(visit);
  };

const nextWeek = ({page, t}: Visit) => page.button(t('panel.nextWeek')).click();

export const schedule: Stop[] = [
  {name: 'shifts', as: 'driver', go: onSchedule()},
  {name: 'shifts-next-week', as: 'driver', go: onSchedule(nextWeek)},
  {
    name: 'availability',
    as: 'driver',
    go: onSchedule(async visit => {
      await visit.page.openTab(visit.t('schedule:views.availability'));
      await nextWeek(visit);
    }),
  },
  {
    name: 'time-off',
    as: 'driver',
    go: onSchedule(({page, t}) => page.openTab(t('schedule:views.timeOff'))),
  },
  {
    name: 'request',
    as: 'driver',
    go: onSchedule(async ({page, t, sample}) => {
      await page.button(t('schedule:titles.request')).click();
      await page.pickDate(t('schedule:request.start'), sample.company.today);
    }),
  },
  {name: 'no-shifts', as: 'dispatcher', go: onSchedule()},
  {name: 'approvals', as: 'dispatcher', go: ({fromWork}) => fromWork('schedule:titles.approvals')},
  {
    name: 'approved',
    as: 'dispatcher',
    async go({page, t, fromWork}) {
      await fromWork('schedule:titles.approvals');
      await page.openTab(t('schedule:approvals.approved.tab', {total: 3}));
    },
  },
  {name: 'this-week', as: 'dispatcher', path: '/schedule'},
  {name: 'draft', as: 'dispatcher', path: '/schedule', go: nextWeek},
  {
    name: 'shift-editor',
    as: 'dispatcher',
    path: '/schedule',
    async go(visit) {
      const {page, t} = visit;
      await nextWeek(visit);
      await page
        .getByRole('button', {name: t('schedule:builder.unpublished')})
        .first()
        .click();
      await page.button(t('schedule:editor.save')).waitFor();
    },
  },
  {name: 'approvals', as: 'dispatcher', path: '/approvals'},
  {
    name: 'approved',
    as: 'dispatcher',
    path: '/approvals',
    go: ({page, t}) => page.text(t('schedule:approvals.approved.tab', {total: 3})).click(),
  },
];
