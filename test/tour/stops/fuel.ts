import type {Stop} from '../stop';

export const fuel: Stop[] = [
  {name: 'stations', as: 'driver', go: ({fromWork}) => fromWork('fuel:titles.stations')},
  {
    name: 'help',
    as: 'driver',
    async go({page, t, fromWork}) {
      await fromWork('help:titles.help');
      await page.button(t('help:topics.accident.question')).click();
    },
  },
  {
    name: 'location-denied',
    as: 'driver',
    async go({page, fromWork}) {
      await page.configure({denied: ['location']});
      await fromWork('fuel:titles.stations');
    },
  },
  {name: 'stations', as: 'owner', path: '/fuel'},
  {
    name: 'add-station',
    as: 'owner',
    path: '/fuel',
    go: ({page, t}) => page.button(t('fuel:panel.add')).click(),
  },
];
