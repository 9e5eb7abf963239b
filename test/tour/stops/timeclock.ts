import type {Stop, Visit} from '../stop';

const openClock = ({page, t}: Visit) => page.openTab(t('tabs.TimeClock'));

async function openTimecard({page, t, sample}: Visit) {
  const person = page.button(sample.drivers[1].name);
  await page.getByRole('table').waitFor();
  // Yesterday is in last week on a week's first day.
  if (!(await person.isVisible())) await page.button(t('panel.previousWeek')).click();
  await person.click();
  await page.button(t('timeclock:review.title')).waitFor();
}

export const timeclock: Stop[] = [
  {name: 'clock', as: 'driver', go: openClock},
  {
    name: 'scanner',
    as: 'driver',
    async go(visit) {
      const {page, t} = visit;
      await openClock(visit);
      await page.button(t('timeclock:actions.in')).click();
      await page.button('A wrong code').click();
      await page.text(t('timeclock:scan.wrongCode')).waitFor();
    },
  },
  {name: 'on-the-clock', as: 'dispatcher', go: openClock},
  {
    name: 'forgot-to-clock-out',
    as: 'dispatcher',
    async go(visit) {
      await openClock(visit);
      await visit.page.button(visit.t('timeclock:actions.forgotOut')).click();
    },
  },
  {
    name: 'requested-correction',
    as: 'owner',
    async go({page, t, sample}) {
      const notice = t('timeclock:notices.requested.title', {name: sample.drivers[1].name});
      await page.getByRole('button', {name: t('notifications:titles.inbox')}).click();
      await page.text(notice).first().click();
      await page.button(t('timeclock:review.acceptTime')).waitFor();
    },
  },
  {name: 'my-hours', as: 'driver', go: ({fromWork}) => fromWork('timeclock:titles.myHours')},
  {
    name: 'my-hours-empty',
    as: 'driver',
    async go({page, t, fromWork}) {
      await fromWork('timeclock:titles.myHours');
      await page.button(t('panel.previousWeek')).click();
      await page.button(t('panel.previousWeek')).click();
      await page.text(t('timeclock:hours.empty')).waitFor();
    },
  },
  {
    name: 'timecards',
    as: 'owner',
    path: '/timecards',
    go: ({page}) => page.getByRole('table').waitFor(),
  },
  {
    name: 'timecards-last-week',
    as: 'owner',
    path: '/timecards',
    go: ({page, t}) => page.button(t('panel.previousWeek')).click(),
  },
  {name: 'timecard', as: 'owner', path: '/timecards', go: openTimecard},
  {
    name: 'change-punch',
    as: 'owner',
    path: '/timecards',
    async go(visit) {
      await openTimecard(visit);
      await visit.page.button(visit.t('timeclock:correct.change')).first().click();
    },
  },
  {
    name: 'poster',
    as: 'owner',
    path: '/poster',
    go: ({page, t}) => page.getByRole('img', {name: t('timeclock:poster.code')}).waitFor(),
  },
];
