import {randomUUID} from 'node:crypto';
import {STANDARD_CHECKLIST} from '../../../domain/fleet/checklist';
import {
  finishDraft,
  inspectionDraftSchema,
  markAt,
  newDraft,
  outdatingOf,
} from '../../../domain/fleet/inspectionDraft';
import {photosOf} from '../../../domain/fleet/inspections';
import {failing, markOn, photosFrom} from '../../support/inspections';

const date = '2027-03-02';
const blank = newDraft(
  {id: randomUUID(), date, vehicleId: 'a', assignedId: 'a'},
  STANDARD_CHECKLIST,
);
const finish = draft => finishDraft(draft, {phase: 'pre', vehicleLabel: 'A', submittedAt: 1});
const answering = answers => ({
  ...blank,
  items: blank.items.map(item => ({...item, pass: answers[item.key] ?? null})),
});

test('a half-finished draft reads back from the disk as it was', () => {
  const draft = {
    ...answering({horn: false}),
    damageMarks: [markOn('rear', '')],
    photos: photosFrom('front'),
  };
  expect(inspectionDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
});

test('it needs a van and every answer, but no photo', () => {
  expect(finish(blank)).toBeNull();
  expect(finish(answering({brakes: true, horn: false}))).toBeNull();
  expect(finish({...blank, items: failing(), vehicleId: null})).toBeNull();
  expect(finish({...blank, items: failing()})).toMatchObject({vehicleId: 'a', date, photos: {}});
});

test('a critical failure goes at once, and claims nothing about what was not checked', () => {
  expect(finish(answering({brakes: false, horn: true})).items).toMatchObject([
    {key: 'brakes', pass: false},
    {key: 'horn', pass: true},
  ]);
});

test('the note of an item that passed after all is dropped', () => {
  const items = failing('horn').map(item => ({...item, note: ' Odd noise '}));
  expect(finish({...blank, items}).items.filter(item => item.note)).toMatchObject([
    {key: 'horn', note: 'Odd noise'},
  ]);
});

test.each([
  ['nothing changed', {}, {date, assignedId: 'a'}, null],
  ['it is another day', {}, {date: '2027-03-03', assignedId: 'a'}, 'otherDay'],
  ['dispatch swapped the van', {}, {date, assignedId: 'b'}, 'otherVan'],
  ['the driver chose another van', {vehicleId: 'b'}, {date, assignedId: 'a'}, null],
  ['dispatch caught up with that choice', {vehicleId: 'b'}, {date, assignedId: 'b'}, null],
  ['the route lost its van', {}, {date, assignedId: null}, null],
])('is a draft outdated when %s', (_case, edits, now, reason) => {
  expect(outdatingOf({...blank, ...edits}, now)).toBe(reason);
});

test('a tap finds the mark under the finger, on that side only', () => {
  const marks = [markOn('front'), markOn('left')];
  expect(markAt(marks, {side: 'left', x: 0.42, y: 0.53})).toBe(1);
  expect(markAt(marks, {side: 'left', x: 0.5, y: 0.5})).toBe(-1);
  expect(markAt(marks, {side: 'rear', x: 0.4, y: 0.5})).toBe(-1);
});

test('close-ups of damage upload before the walkaround', () => {
  const damageMarks = [markOn('left'), {...markOn('rear'), photoId: 'close'}];
  const files = photosOf({damageMarks, photos: {rear: 'rear', front: 'front'}});
  expect(files.map(file => file.id)).toEqual(['close', 'front', 'rear']);
});
