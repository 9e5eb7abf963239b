import type {Stop, Visit} from '../stop';

const openList = ({page, t}: Visit) => page.openTab(t('tabs.ChatList'));

async function openThread(visit: Visit, title: string) {
  await openList(visit);
  await visit.page.button(new RegExp(`^${title}\\.`)).click();
}

async function openNewChat(visit: Visit) {
  await openList(visit);
  await visit.page.button(visit.t('chat:newChat.title')).click();
}

async function openMembers(visit: Visit) {
  await openThread(visit, 'Wave 1');
  await visit.page.button(visit.t('chat:group.members')).click();
}

export const chat: Stop[] = [
  {name: 'list', as: 'driver', go: openList},
  {name: 'direct', as: 'driver', go: visit => openThread(visit, visit.sample.dispatcher.name)},
  {
    name: 'dispatch',
    as: 'dispatcher',
    go: visit => openThread(visit, visit.t('chat:names.dispatch')),
  },
  {
    name: 'broadcast',
    as: 'driver',
    go: visit => openThread(visit, visit.t('chat:names.broadcast')),
  },
  {
    name: 'readers',
    as: 'dispatcher',
    async go(visit) {
      await openThread(visit, 'Wave 1');
      await visit.page.button(/^Same lanes/).click();
    },
  },
  {name: 'new-chat', as: 'driver', go: openNewChat},
  {name: 'members', as: 'driver', go: openMembers},
  {name: 'edit-group', as: 'dispatcher', go: openMembers},
];
