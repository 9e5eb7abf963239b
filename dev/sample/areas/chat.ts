import {saveGroup} from '../../../domain/chat/callables';
import {
  broadcastChannelIdOf,
  directChannelIdOf,
  dispatchChannelIdOf,
} from '../../../domain/chat/channels';
import {MINUTE} from '../../../domain/core/time';
import {readUpTo, storeHistory} from '../chatting';
import type {Person} from '../localCompany';
import {nth, type Sample} from '../sample';

type Line = [minutesAgo: number, sender: Person, text: string];

export async function seedChat({
  company,
  manager,
  dispatcher,
  driver,
  drivers,
}: Sample): Promise<void> {
  const {orgId} = company;
  const now = Date.now();
  const [andre, priya, tomas] = [nth(drivers, 1), nth(drivers, 2), nth(drivers, 3)];
  const {channelId: groupId} = await company.call(dispatcher, saveGroup, {
    channelId: null,
    name: 'Wave 1',
    memberIds: [manager, ...drivers.slice(0, 8)].map(({id}) => id),
  });

  async function converse(
    channelId: string,
    lines: Line[],
    read: [Person, minutesAgo: number][],
  ): Promise<void> {
    await storeHistory(
      company,
      channelId,
      lines.map(([ago, sender, text]) => [now - ago * MINUTE, sender, text]),
    );
    await Promise.all(
      read.map(([reader, ago]) =>
        readUpTo(company, reader, {channelId, readUpTo: now - ago * MINUTE}),
      ),
    );
  }

  await Promise.all([
    converse(
      dispatchChannelIdOf(orgId),
      [
        [1490, tomas, 'Route complete. Anyone need a hand on the north side?'],
        [1484, dispatcher, 'Thanks, Tomás. Meet Priya at Ashland and Foster and take two totes.'],
        [52, andre, 'The charger in bay 4 is tripping again.'],
        [47, driver, 'Bay 6 is free, I just unplugged.'],
        [12, dispatcher, 'Carts for STG.G are running ten minutes behind. Stay with your vans.'],
        [9, priya, 'Got it'],
      ],
      [
        [driver, 40],
        [dispatcher, 8],
        [andre, 30],
        [priya, 9],
        [tomas, 20],
      ],
    ),
    converse(
      broadcastChannelIdOf(orgId),
      [
        [1560, manager, 'Zero safety events all week. Breakfast is on us this Saturday.'],
        [35, dispatcher, 'The Lake Street bridge is closed until 2 PM. Use Randolph.'],
      ],
      [
        [driver, 30],
        [andre, 20],
        [priya, 15],
      ],
    ),
    converse(
      groupId,
      [
        [190, dispatcher, 'Wave 1 loads from the east doors this week.'],
        [184, andre, 'Same staging lanes?'],
        [181, dispatcher, 'Same lanes, G1 to G8.'],
      ],
      [
        [driver, 100],
        [dispatcher, 181],
        [andre, 170],
      ],
    ),
    converse(
      directChannelIdOf(orgId, driver.uid, dispatcher.uid),
      [
        [75, driver, 'Is there a gate code for the Wolcott apartments? It failed last time.'],
        [71, dispatcher, 'They changed it: 4417, then the pound key. Lockers are on the left.'],
        [70, driver, 'Perfect, thank you!'],
      ],
      [
        [driver, 70],
        [dispatcher, 68],
      ],
    ),
    converse(
      directChannelIdOf(orgId, driver.uid, andre.uid),
      [[6, andre, 'Do you have a spare phone mount?']],
      [],
    ),
  ]);
}
