import type {Query} from '../core/collection';
import {compareText} from '../core/text';
import {receipts, type Receipt, type SubjectType} from './records';

interface Asked {
  id: string;
  displayName: string;
}

export interface Answer extends Asked {
  receipt: Receipt | undefined;
}

export interface RollCall {
  /** Those still missing first, then by name. */
  answers: Answer[];
  done: number;
  total: number;
}

export const receiptsFor = (type: SubjectType, subjectId: string): Query<Receipt> => ({
  collection: receipts,
  where: [
    ['subjectType', '==', type],
    ['subjectId', '==', subjectId],
  ],
});

/** Who of those asked has acknowledged. Anyone else's receipt doesn't count. */
export function rollCall(asked: readonly Asked[], given: readonly Receipt[]): RollCall {
  const byMember = new Map(given.map(receipt => [receipt.memberId, receipt]));
  const answers = asked
    .map(({id, displayName}) => ({id, displayName, receipt: byMember.get(id)}))
    .sort(
      (a, b) =>
        Number(!b.receipt) - Number(!a.receipt) || compareText(a.displayName, b.displayName),
    );
  return {answers, done: answers.filter(({receipt}) => receipt).length, total: answers.length};
}
