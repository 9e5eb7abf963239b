import {randomUUID} from 'node:crypto';
import {svgOf} from '../../domain/documents/signature';
import {receiptIdOf, receipts} from '../../domain/receipts/records';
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

export function acknowledgeAs(
  company: LocalCompany,
  person: Person,
  {type, id, version = 1, contentHash}: Subject,
  {at = Date.now(), signed = false}: {at?: number; signed?: boolean} = {},
): Promise<string> {
  const signatureId = signed ? randomUUID() : null;
  return company.arrive(person, {
    collection: receipts,
    id: receiptIdOf(type, id, version, person.uid),
    fields: {
      subjectType: type,
      subjectId: id,
      version,
      contentHash: contentHash ?? null,
      signatureId,
      acknowledgedAt: at,
    },
    files: signatureId ? [{id: signatureId, type: 'svg', content: scribbleOf(person.name)}] : [],
    arrivedAt: at,
  });
}
