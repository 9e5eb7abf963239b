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
  weeksAgo: number;
  /** Of the first drivers, in order. The first is coached on photos and climbs to the top tier. */
  slips: SampleResult['slips'][];
  notes?: {metric: string; topic: string; body: string}[];
}

const OLDEST = 5;

/** In the order of import: the weeks that are filled in afterwards put nothing in the inboxes. */
const WEEKS: SampleWeek[] = [
  {
    weeksAgo: 4,
    slips: [{POD: 0.8}, {'CDF DPMO': 0.6}],
    notes: [
      {
        metric: 'POD',
        topic: 'Delivery photos',
        body: 'A few photos were too dark to accept. Step back so the door shows, and use the flash after dusk.',
      },
      {
        metric: 'CDF DPMO',
        topic: 'Customer notes',
        body: 'Please read the delivery notes before you leave the van. Two customers asked for the side door.',
      },
    ],
  },
  {
    weeksAgo: 1,
    slips: [{POD: 0.05, 'Distractions Rate': 0.27, 'CDF DPMO': 0.04}, {'CDF DPMO': 0.7}],
    notes: [
      {
        metric: 'Distractions Rate (per trip)',
        topic: 'Eyes on the road',
        body: 'Great work on your photos, Marisol! Next up: set your next stop before you pull away.',
      },
    ],
  },
  {weeksAgo: 2, slips: [{POD: 0.2, DSB: 0.4}]},
  {weeksAgo: 3, slips: [{POD: 0.4, 'CDF DPMO': 0.22}]},
  {weeksAgo: OLDEST, slips: [{POD: 0.9, 'CDF DPMO': 0.3}]},
];

export async function seedScores({company, owner, driver, drivers}: Sample): Promise<void> {
  const startOf = (weeksAgo: number): string =>
    addDays(weekStartOf(company.today, 0), -7 * weeksAgo);
  await company.call(owner, importScoreTargets, {
    weekStart: startOf(OLDEST),
    targets: rowsReadAs(targetsKind, thresholdsTable(weekLabelOf(startOf(OLDEST)))),
  });

  for (const {weeksAgo, slips, notes = []} of WEEKS) {
    const weekStart = startOf(weeksAgo);
    const week = weekLabelOf(weekStart);
    const wednesdayAfter = instantOf(addDays(weekStart, 10), '14:20', company.timezone);
    const then = company.with({now: () => Math.min(wednesdayAfter, Date.now())});
    const people = drivers.map((each, index) => ({...each, slips: slips[index]}));
    const sheet = sheetOf(rowsReadAs(scorecardKind, scorecardTable(week, people)));
    await then.call(owner, publishScoreWeek, {week, weekStart, sheet});
    for (const [index, {metric, ...note}] of notes.entries()) {
      const memberId = nth(drivers, index).id;
      await then.call(owner, sendCoachingNote, {...note, memberId, metricKey: metricKeyOf(metric)});
    }
  }

  const older = await company.read.list({
    collection: coachingNotes,
    where: [['weekStart', '<', startOf(1)]],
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
