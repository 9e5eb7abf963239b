import type {Stop, Visit} from '../stop';

async function tapThrough({page, fromWork}: Visit, ...buttons: (string | RegExp)[]) {
  await fromWork('incidents:titles.list');
  for (const button of buttons) await page.button(button).click();
}

export const incidents: Stop[] = [
  {name: 'own', as: 'driver', go: visit => tapThrough(visit, /mailbox/)},
  {name: 'report', as: 'driver', go: visit => tapThrough(visit, visit.t('incidents:report.title'))},
  {name: 'list', as: 'dispatcher', go: tapThrough},
  {
    name: 'close',
    as: 'dispatcher',
    go: visit => tapThrough(visit, /mailbox/, visit.t('incidents:followUp.actions.closed')),
  },
  // Each pairing of filters is a query of its own, for a driver and for staff.
  ...(['driver', 'dispatcher'] as const).map((as): Stop => ({
    name: `filtered-by-${as}`,
    as,
    async go(visit) {
      const {page, t} = visit;
      const choose = (role, key) =>
        page.getByRole(role, {name: t(`incidents:${key}`), exact: true}).click();
      await tapThrough(visit);
      await choose('tab', 'filters.all');
      await choose('radio', 'types.injury');
      await choose('tab', 'filters.closed');
    },
  })),
];
