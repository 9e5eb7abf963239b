import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {LocalCompany, Person} from '../../dev/sample/localCompany';
import {STANDARD_CHECKLIST} from '../../domain/fleet/checklist';
import {
  inspections,
  newInspection,
  photosOf,
  type DamageMark,
  type InspectionFields,
  type Side,
} from '../../domain/fleet/inspections';

export const failing = (...keys: string[]) =>
  STANDARD_CHECKLIST.map(item => ({...item, pass: !keys.includes(item.key), note: ''}));

export const markOn = (side: Side, note = 'Dent'): DamageMark => ({
  side,
  x: 0.4,
  y: 0.5,
  note,
  photoId: null,
});

export const photosFrom = (...sides: Side[]) =>
  Object.fromEntries(sides.map(side => [side, randomUUID()]));

/** An inspection that has arrived with all its photos. Resolves to its id. */
export function inspect(
  company: LocalCompany,
  person: Person,
  van: {id: string},
  more: Partial<InspectionFields> = {},
) {
  const fields = newInspection({
    vehicleId: van.id,
    date: company.today,
    submittedAt: Date.now(),
    ...more,
  });
  const content = readFileSync('dev/sample/vanPhotos/left.jpg');
  const files = photosOf(fields).map(file => ({...file, content}));
  return company.arrive(person, {collection: inspections, fields, files});
}
