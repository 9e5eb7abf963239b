import type {Stop} from '../stop';

export const home: Stop[] = [
  {name: 'today', as: 'driver'},
  {name: 'work', as: 'driver', go: ({page, t}) => page.openTab(t('tabs.Work'))},
  {name: 'unsent', as: 'driver', go: ({fromWork}) => fromWork('home:titles.unsent')},
  {name: 'work-of-owner', as: 'owner', go: ({page, t}) => page.openTab(t('tabs.Work'))},
  {name: 'no-shift', as: 'owner', go: ({fromWork}) => fromWork('home:titles.myDay')},
];
