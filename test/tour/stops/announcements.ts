import type {Stop, Visit} from '../stop';

const openList = ({fromWork}: Visit) => fromWork('announcements:titles.list');

const tapping = (button: (visit: Visit) => string | RegExp) => async (visit: Visit) => {
  await openList(visit);
  await visit.page.button(button(visit)).click();
};

export const announcements: Stop[] = [
  {name: 'list', as: 'driver', go: openList},
  {name: 'policy', as: 'driver', go: tapping(() => /^No backing/)},
  {name: 'sent', as: 'owner', go: openList},
  {name: 'tally', as: 'owner', go: tapping(() => /^Plug in/)},
  {name: 'composer', as: 'owner', go: tapping(({t}) => t('announcements:composer.title'))},
];
