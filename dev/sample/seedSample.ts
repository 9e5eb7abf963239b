import {seedAccess} from './areas/access';
import {seedAnnouncements} from './areas/announcements';
import {seedChat} from './areas/chat';
import {seedDispatch} from './areas/dispatch';
import {seedDocuments} from './areas/documents';
import {seedFleet} from './areas/fleet';
import {seedFuel} from './areas/fuel';
import {seedIncidents} from './areas/incidents';
import {seedSchedule} from './areas/schedule';
import {seedScores} from './areas/scores';
import {seedTimeclock} from './areas/timeclock';
import {seedWeather} from './areas/weather';
import type {Sample} from './sample';
import {seedTeam} from './team';
import {seedWorkWeek} from './workWeek';

const AREAS = [
  seedSchedule,
  seedDispatch,
  seedFleet,
  seedTimeclock,
  seedChat,
  seedAnnouncements,
  seedDocuments,
  seedIncidents,
  seedScores,
  seedFuel,
  seedWeather,
  seedAccess,
];

export async function seedAreas(sample: Sample): Promise<Sample> {
  for (const seed of AREAS) await seed(sample);
  return sample;
}

/** A lively company dated from today, and a second one that is just starting. */
export const seedSample = (
  mailDomain: string = 'vanward.example',
  surnames?: string,
): Promise<Sample> => seedTeam(mailDomain, surnames).then(seedWorkWeek).then(seedAreas);
