import {randomUUID} from 'node:crypto';
import type {OwnedRecord} from '../../domain/core/fields';
import {MINUTE} from '../../domain/core/time';
import {svgOf} from '../../domain/documents/signature';
import {receiptIdOf, receipts, type Receipt} from '../../domain/receipts/records';
import type {Subject} from '../../src/hooks/outbox/useReceipts';
import type {LocalCompany, Person} from './localCompany';

/** A looping line that differs from name to name. */
function scribbleOf(name: string): string {
  const stroke = Array.from({length: 220}, (_, step) => {
    const turn = step / 3.5;
    const height = 22 + 45 * Math.abs(Math.cos(step / (14 + name.length * 2)));
    return {
      x: Math.round(80 + step * 2 + 24 * Math.cos(turn)),
      y: Math.round(165 - height * Math.sin(turn)),
    };
  });
  return svgOf([stroke]);
}

function receiptOf(
  person: Person,
  {type, id, version = 1, contentHash}: Subject,
  acknowledgedAt: number,
  signatureId: string | null = null,
): {id: string; fields: Omit<Receipt, keyof OwnedRecord>} {
  const subject = {subjectType: type, subjectId: id, version, contentHash: contentHash ?? null};
  return {
    id: receiptIdOf(type, id, version, person.uid),
    fields: {...subject, signatureId, acknowledgedAt},
  };
}

export function acknowledgeAs(
  company: LocalCompany,
  person: Person,
  subject: Subject,
  {at = Date.now(), signed = false}: {at?: number; signed?: boolean} = {},
): Promise<string> {
  const signatureId = signed ? randomUUID() : null;
  return company.arrive(person, {
    ...receiptOf(person, subject, at, signatureId),
    collection: receipts,
    files: signatureId ? [{id: signatureId, type: 'svg', content: scribbleOf(person.name)}] : [],
    arrivedAt: at,
  });
}

/** Unsigned receipts, spread over the hours after `since`, in one commit. */
export const acknowledgeAll = (
  company: LocalCompany,
  people: Person[],
  subject: Subject,
  since: number,
): Promise<void> =>
  company.change(async change => {
    const given = people.map((person, index) => {
      const {id, fields} = receiptOf(person, subject, since + (index + 1) * 23 * MINUTE);
      return {...fields, id, ownerUid: person.uid, memberId: person.id};
    });
    await change.getAll(
      receipts,
      given.map(({id}) => id),
    );
    for (const receipt of given) change.set(receipts, receipt);
  });
