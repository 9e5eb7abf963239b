import {addDays, HOUR, instantOf, weekStartOf} from '../../../domain/core/time';
import {receiptIdOf, receipts} from '../../../domain/receipts/records';
import {
  awardBadge,
  importScoreTargets,
  publishScoreWeek,
  sendCoachingNote,
} from '../../../domain/scores/callables';
import {scorecardKind} from '../../../domain/scores/files/scorecard';
import {targetsKind} from '../../../domain/scores/files/thresholds';
import {metricKeyOf} from '../../../domain/scores/metricNames';
import {coachingNotes} from '../../../domain/scores/records';
import {sheetOf} from '../../../domain/scores/sheet';
import {nth, type Sample} from '../sample';
import {
  rowsReadAs,
  scorecardTable,
  thresholdsTable,
  weekLabelOf,
  type SampleResult,
} from '../scorecards';

interface SampleWeek {
  /** The first driver's, who is coached on photos and climbs to the top tier. */
  slips: SampleResult['slips'];
  notes?: {to: number; metric: string; topic: string; body: string}[];
}

const WEEKS: SampleWeek[] = [
  {slips: {POD: 0.9, 'CDF DPMO': 0.55, 'Speeding Event Rate': 0.3}},
  {
    slips: {POD: 0.8},
    notes: [
      {
        to: 0,
        metric: 'POD',
        topic: 'Delivery photos',
        body: 'A few photos were too dark to accept. Step back so the door shows, and use the flash after dusk.',
      },
    ],
  },
  {
    slips: {POD: 0.3, 'CDF DPMO': 0.1},
    notes: [
      {
        to: 5,
        metric: 'CDF DPMO',
        topic: 'Customer notes',
        body: 'Please read the delivery notes before you leave the van. Two customers asked for the side door.',
      },
    ],
  },
  {slips: {POD: 0.1, DSB: 0.12}},
  {
    slips: {POD: 0.05, 'Distractions Rate': 0.3, 'CDF DPMO': 0.08},
    notes: [
      {
        to: 0,
        metric: 'Distractions Rate (per trip)',
        topic: 'Eyes on the road',
        body: 'Great work on your photos, Marisol! Next up: set your next stop before you pull away.',
      },
    ],
  },
];

export async function seedScores({company, owner, driver, drivers}: Sample): Promise<void> {
  const startOf = (index: number): string =>
    addDays(weekStartOf(company.today, 0), -7 * (WEEKS.length - index));
  await company.call(owner, importScoreTargets, {
    weekStart: startOf(0),
    targets: rowsReadAs(targetsKind, thresholdsTable(weekLabelOf(startOf(0)))),
  });

  for (const [index, {slips, notes = []}] of WEEKS.entries()) {
    const weekStart = startOf(index);
    const week = weekLabelOf(weekStart);
    const wednesdayAfter = instantOf(addDays(weekStart, 10), '14:20', company.timezone);
    const then = company.with({now: () => Math.min(wednesdayAfter, Date.now())});
    const people = drivers.map(each => (each.id === driver.id ? {...each, slips} : each));
    const sheet = sheetOf(rowsReadAs(scorecardKind, scorecardTable(week, people)));
    await then.call(owner, publishScoreWeek, {week, weekStart, sheet});
    for (const {to, metric, ...note} of notes) {
      const memberId = nth(drivers, to).id;
      await then.call(owner, sendCoachingNote, {...note, memberId, metricKey: metricKeyOf(metric)});
    }
  }

  const older = await company.read.list({
    collection: coachingNotes,
    where: [['weekStart', '<', startOf(WEEKS.length - 1)]],
  });
  for (const {id, memberId, sentAt} of older) {
    const reader = drivers.find(each => each.id === memberId) ?? driver;
    await company.arrive(reader, {
      collection: receipts,
      id: receiptIdOf('coaching', id, 1, reader.uid),
      fields: {
        subjectType: 'coaching',
        subjectId: id,
        version: 1,
        contentHash: null,
        signatureId: null,
        acknowledgedAt: sentAt + 5 * HOUR,
      },
    });
  }
  await company.call(owner, awardBadge, {memberId: driver.id, name: 'Rescue hero'});
}
