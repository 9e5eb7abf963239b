import {cursorIdOf, cursors, type Place} from '../../domain/chat/cursors';
import {messages} from '../../domain/chat/messages';
import type {LocalCompany, Person} from './localCompany';

export const say = (
  company: LocalCompany,
  sender: Person,
  channelId: string,
  text: string,
  arrivedAt?: number,
): Promise<string> =>
  company.arrive(sender, {
    collection: messages,
    parentId: channelId,
    fields: {
      channelId,
      senderName: sender.name,
      text,
      imageId: null,
      sequence: arrivedAt ?? Date.now(),
    },
    arrivedAt,
  });

export const readUpTo = (company: LocalCompany, reader: Person, place: Place): Promise<string> =>
  company.arrive(reader, {
    collection: cursors,
    id: cursorIdOf(reader.id, place.channelId),
    fields: {...place, readerName: reader.name},
    arrivedAt: place.readUpTo,
  });
