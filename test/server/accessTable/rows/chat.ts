import {randomUUID} from 'node:crypto';
import {saveGroup} from '../../../../domain/chat/callables';
import {
  broadcastChannelIdOf,
  channels,
  directChannelIdOf,
  dispatchChannelIdOf,
} from '../../../../domain/chat/channels';
import {cursorIdOf, cursors} from '../../../../domain/chat/cursors';
import {messages} from '../../../../domain/chat/messages';
import {chatMutes} from '../../../../domain/chat/mutes';
import {files} from '../../../../domain/files/records';
import {MEMBERS, STAFF, type AccessRows} from '../table';

const group = async ({company, dispatcher, driver}) =>
  (
    await company.call(dispatcher, saveGroup, {
      channelId: null,
      name: 'Wave',
      memberIds: [driver.id],
    })
  ).channelId;

const CHANNELS = [
  ['dispatch', ({company}) => dispatchChannelIdOf(company.orgId), MEMBERS],
  ['a group', group, ['self', 'dispatcher']],
  [
    'a direct chat',
    ({company, driver, colleague}) => directChannelIdOf(company.orgId, driver.uid, colleague.uid),
    ['self', 'colleague'],
  ],
];

const rowsIn = ([name, channelOf, readers]) =>
  [
    {
      collection: messages,
      async example(team) {
        const channelId = await channelOf(team);
        return {
          id: randomUUID(),
          under: channelId,
          channelId,
          senderName: team.driver.name,
          text: 'Hi',
          imageId: null,
          sequence: 1,
        };
      },
    },
    {
      collection: cursors,
      async example(team) {
        const channelId = await channelOf(team);
        return {
          id: cursorIdOf(team.driver.id, channelId),
          channelId,
          readerName: team.driver.name,
          readUpTo: 1,
        };
      },
    },
    {
      collection: files,
      example: async team => ({
        id: randomUUID(),
        type: 'jpg',
        parentType: 'channels',
        parentId: await channelOf(team),
        remotePath: null,
      }),
    },
  ].map(row => ({...row, about: `in ${name}`, readers, owned: true}));

export const chatRows: AccessRows = {
  collections: [
    {
      collection: chatMutes,
      example: ({company, driver}) => ({
        id: driver.id,
        channelIds: [dispatchChannelIdOf(company.orgId)],
      }),
      readers: ['self'],
      owned: true,
    },
    {
      collection: channels,
      about: 'for dispatch',
      example: ({company}) => ({id: dispatchChannelIdOf(company.orgId)}),
      readers: MEMBERS,
    },
    {
      collection: channels,
      about: 'for broadcast',
      example: ({company}) => ({id: broadcastChannelIdOf(company.orgId)}),
      readers: MEMBERS,
    },
    {
      collection: channels,
      about: 'for a group',
      example: async team => ({id: await group(team)}),
      readers: ['self', 'dispatcher'],
    },
    ...CHANNELS.flatMap(rowsIn),
  ],
  callables: [{callable: saveGroup, callers: STAFF}],
};
