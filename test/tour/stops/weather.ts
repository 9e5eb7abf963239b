import type {Stop} from '../stop';

export const weather: Stop[] = [
  {name: 'banner', as: 'driver', go: ({page}) => page.text('National Weather Service').waitFor()},
  {name: 'safety-alert', as: 'dispatcher', go: ({fromWork}) => fromWork('weather:titles.weather')},
  {
    name: 'weather',
    as: 'owner',
    path: '/safety',
    go: ({page, t}) => page.text(t('weather:check.danger')).waitFor(),
  },
];
