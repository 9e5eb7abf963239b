import type {Stop, Visit} from '../stop';

const openInbox = ({page, t}: Visit) =>
  page.button(new RegExp(`^${t('notifications:titles.inbox')}`)).click();

export const notifications: Stop[] = [
  {name: 'inbox', as: 'owner', go: openInbox},
  {
    name: 'settings',
    as: 'owner',
    async go(visit) {
      await openInbox(visit);
      await visit.page.button(visit.t('notifications:titles.settings')).click();
    },
  },
];
