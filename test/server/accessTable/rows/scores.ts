import {receiptIdOf, receipts} from '../../../../domain/receipts/records';
import * as callables from '../../../../domain/scores/callables';
import {
  badges,
  coachingNotes,
  scorecardMappings,
  scoreNotices,
  scorePages,
  scoreTargets,
  scoreWeeks,
  weeklyScores,
} from '../../../../domain/scores/records';
import {giveId} from '../../../support/scores';
import {aboutDriver, ADMINS, MEMBERS, type AccessRows, type Persona} from '../table';

const SELF_AND_ADMINS: Persona[] = ['self', ...ADMINS];

const underDriversId = (field: string) => async team => {
  await giveId(team, team.driver, 'ASCORED');
  return {id: `${team.company.orgId}_scored`, [field]: 'ASCORED'};
};

export const scoresRows: AccessRows = {
  collections: [
    {collection: scoreWeeks, example: aboutDriver, readers: MEMBERS},
    {collection: scoreTargets, example: aboutDriver, readers: MEMBERS},
    {collection: scorePages, example: aboutDriver, readers: ADMINS},
    {collection: scorecardMappings, example: aboutDriver, readers: ['owner']},
    {collection: scoreNotices, example: aboutDriver, readers: []},
    {collection: weeklyScores, example: underDriversId('transporterId'), readers: SELF_AND_ADMINS},
    {
      collection: badges,
      about: 'earned',
      example: underDriversId('holder'),
      readers: SELF_AND_ADMINS,
    },
    {
      collection: badges,
      about: 'awarded by hand',
      example: ({driver}) => ({id: `${driver.id}_badge`, holder: driver.id}),
      readers: SELF_AND_ADMINS,
    },
    {collection: coachingNotes, example: aboutDriver, readers: SELF_AND_ADMINS},
    {
      collection: receipts,
      about: 'of a coaching note',
      async example({company: {server, orgId}, driver}) {
        const note = await server.db
          .collection(coachingNotes.name)
          .add({orgId, memberId: driver.id});
        return {
          id: receiptIdOf('coaching', note.id, 1, driver.uid),
          subjectType: 'coaching',
          subjectId: note.id,
          version: 1,
          contentHash: null,
          signatureId: null,
          acknowledgedAt: Date.now(),
        };
      },
      readers: SELF_AND_ADMINS,
      owned: true,
    },
  ],
  callables: Object.values(callables).map(callable => ({callable, callers: ['owner']})),
};
