import fc from 'fast-check';
import {directChannelIdOf, directPairOf, stillJoined} from '../../../domain/chat/channels';
import {placeIn, unreadAmong} from '../../../domain/chat/cursors';
import {previewOf, summaryWith} from '../../../domain/chat/messages';
import {threadLines} from '../../../src/services/chat/threadLines';
import {joinWindow} from '../../../src/services/data/timeline';

const message = (id, memberId, sentAt, more = {}) => ({
  id,
  memberId,
  sentAt,
  sequence: sentAt,
  senderName: memberId,
  text: id,
  ...more,
});
const linesOf = thread =>
  threadLines({
    stored: [],
    unsent: [],
    cursors: [],
    viewerId: 'me',
    timezone: 'America/Chicago',
    online: true,
    ...thread,
  });

describe('chat @comms', () => {
  test('two people have one direct channel, whoever starts it', () => {
    expect(directChannelIdOf('o', 'b', 'a')).toBe(directChannelIdOf('o', 'a', 'b'));
    expect(directPairOf('o', directChannelIdOf('o', 'b', 'a'))).toEqual(['o_a', 'o_b']);
    expect(directPairOf('o', 'o_dispatch')).toEqual([]);
  });

  test('a channel’s summary is the same in any order of arrival', () => {
    const sent = Array.from({length: 30}, (_, n) => message(`m${n}`, 'a', n >> 2, {sequence: n}));
    const summarize = all => all.reduce(summaryWith, {last: null, recent: []});
    expect(summarize(sent).last.text).toBe('m29');
    fc.assert(
      fc.property(fc.shuffledSubarray(sent, {minLength: sent.length}), shuffled => {
        expect(summarize(shuffled)).toEqual(summarize(sent));
      }),
      {seed: 5},
    );
  });

  test('a preview is one line, and never cuts a character in half', () => {
    expect(previewOf('a\n\nb')).toBe('a b');
    expect(previewOf(`a${'🚚'.repeat(200)}`)).toBe(`a${'🚚'.repeat(119)}…`);
  });

  test('unread counts leave out one’s own messages, and follow an unsent cursor', () => {
    const recent = [message('c', 'you', 30), message('b', 'me', 20), message('a', 'you', 10)];
    const stored = {channelId: 'x', readUpTo: 10};
    expect(unreadAmong(recent, 'me', placeIn('x', []))).toBe(2);
    expect(unreadAmong(recent, 'me', placeIn('x', [stored]))).toBe(1);
    expect(unreadAmong(recent, 'me', placeIn('x', [stored, {...stored, readUpTo: 30}]))).toBe(0);
  });

  test('a group leaves the list on removal, and returns on being added again', () => {
    const marker = {id: 'marker', removedFrom: 'g', updatedAt: 2};
    const group = updatedAt => ({id: 'g', removedFrom: null, updatedAt});
    expect(stillJoined([group(1), marker])).toEqual([]);
    expect(stillJoined([group(3), marker])).toEqual([group(3)]);
  });

  test('a message written before the reader looked, but arriving after, is not read', () => {
    const cursors = [
      {memberId: 'you', readUpTo: 50},
      {memberId: 'me', readUpTo: 99},
    ];
    const early = message('early', 'me', 50, {sequence: 1});
    const late = message('late', 'me', 20, {syncState: 'queued', recordSent: false});
    const deliveries = thread => linesOf({cursors, ...thread}).map(line => line.delivery);

    expect(deliveries({stored: [early], unsent: [late], online: false})).toEqual([
      'read',
      'notSent',
    ]);
    const confirmed = {...late, syncState: 'synced', recordSent: true};
    expect(deliveries({stored: [early], unsent: [confirmed]})).toEqual(['read', 'sent']);
    expect(deliveries({stored: [message('late', 'me', 60), early], unsent: [confirmed]})).toEqual([
      'read',
      'sent',
    ]);
  });

  test('days divide at the company’s midnight', () => {
    const stored = ['06:01', '05:59', '00:01'].map(time =>
      message(time, 'you', Date.parse(`2027-01-08T${time}Z`)),
    );
    expect(linesOf({stored}).map(line => [line.newDay, line.opensRun])).toEqual([
      ['2027-01-07', true],
      [null, false],
      ['2027-01-08', true],
    ]);
  });

  test('a timeline keeps what slid out of its window, and never hides a gap', () => {
    const records = (...ids) => ids.map(id => ({id}));
    expect(joinWindow(records(4, 3, 2, 1), records(5, 4))).toEqual(records(5, 4, 3, 2, 1));
    expect(joinWindow(records(4, 3, 2, 1), records(9, 8))).toEqual(records(9, 8));
  });
});
