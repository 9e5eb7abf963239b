import {sendAnnouncement} from '../../../domain/announcements/callables';
import {addDays, instantOf} from '../../../domain/core/time';
import {acknowledgeAll} from '../acknowledging';
import type {Sample} from '../sample';

export async function seedAnnouncements({
  company,
  owner,
  manager,
  dispatcher,
  drivers,
}: Sample): Promise<void> {
  const oldestFirst = [
    {
      daysAgo: 9,
      title: 'Plug in before you clock out',
      body: 'Three electric vans started the day under half charge last week.\n\nPlug yours in and wait for the green light before you clock out. If a charger fails, tell dispatch.',
      acknowledgedBy: [manager, dispatcher, ...drivers.slice(0, 28)],
    },
    {
      daysAgo: 3,
      title: 'Winter jackets are in',
      body: 'Pick yours up from Marcus at stand-up. We have sizes S to 3XL, and ice cleats for everyone.',
    },
    {
      daysAgo: 1,
      title: 'No backing into driveways',
      body: 'Most of our damage this quarter happened in reverse.\n\nFrom Monday, park on the street and walk whenever you can see the front door. If you have to reverse, get out and look first, and keep it under five miles an hour.\n\nRoutes will allow for the extra time.',
      acknowledgedBy: [manager, ...drivers.slice(1, 9)],
    },
  ];
  for (const {daysAgo, acknowledgedBy = [], ...text} of oldestFirst) {
    const at = instantOf(addDays(company.today, -daysAgo), '08:15', company.timezone);
    const {announcementId: id} = await company
      .with({now: () => at})
      .call(owner, sendAnnouncement, {...text, isPolicy: acknowledgedBy.length > 0});
    await acknowledgeAll(company, acknowledgedBy, {type: 'announcement', id}, at);
  }
}
