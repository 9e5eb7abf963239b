import type {Stop, Visit} from '../stop';

async function openRoute({page, t}: Visit) {
  await page.button(t('search')).click();
  await page.getByRole('searchbox').fill('CX15');
  await page.button(/^CX15/).click();
}

const thenTap = (key: string) => async (visit: Visit) => {
  await openRoute(visit);
  await visit.page.button(new RegExp(`^${visit.t(key)}`)).click();
  await visit.page.getByRole('dialog').waitFor();
};

const tap =
  (key: string) =>
  ({page, t}: Visit) =>
    page.button(t(key)).first().click();

export const dispatch: Stop[] = [
  {name: 'board', as: 'dispatcher'},
  {
    name: 'board-waves',
    as: 'dispatcher',
    async go({page, t}) {
      await page.button(t('search')).click();
      await page.getByRole('searchbox').fill('STG.H');
    },
  },
  {name: 'board-tomorrow', as: 'dispatcher', go: tap('dispatch:day.next')},
  {name: 'replacement', as: 'dispatcher', go: tap('dispatch:callOut.findCover')},
  {name: 'route', as: 'dispatcher', go: openRoute},
  {name: 'choose-driver', as: 'dispatcher', go: thenTap('dispatch:fields.memberId')},
  {name: 'log-call-out', as: 'dispatcher', go: thenTap('dispatch:callOut.mark')},
  {name: 'add-route', as: 'dispatcher', go: tap('dispatch:titles.addRoute')},
  {
    name: 'edit-route',
    as: 'dispatcher',
    go: visit => openRoute(visit).then(() => tap('dispatch:titles.editRoute')(visit)),
  },
  {name: 'roster', as: 'dispatcher', go: tap('dispatch:titles.roster')},
  {name: 'own-call-out', as: 'driver', go: tap('dispatch:mine.start')},
  {name: 'routes', as: 'owner', path: '/routes'},
  {name: 'add-route', as: 'owner', path: '/routes', go: tap('dispatch:titles.addRoute')},
];
