import {randomUUID} from 'node:crypto';
import {doc, writeBatch} from 'firebase/firestore';
import {publishAs, uploadAs} from '../../../dev/sample/publishing';
import {hashOf} from '../../../domain/core/text';
import {editionIdOf, editions} from '../../../domain/documents/records';
import {files} from '../../../domain/files/records';
import {receipts} from '../../../domain/receipts/records';
import {announce, idsOf, receiptBy, toldOf} from '../../support/comms';
import {createTeam} from '../../support/team';
import {firestoreAs, isAllowed, ownedBy} from '../support/rules';

let team, company, first;

const publish = more =>
  publishAs(company, team.owner, {title: 'Agreement', requiresSignature: true, ...more});

beforeEach(async () => {
  team = await createTeam();
  company = team.company;
  first = await publish({body: 'One'});
});

/** Writes a receipt as the outbox does, with a new drawing's record unless a `signatureId` is given. */
async function maySign(person, subject, more = {}) {
  const db = await firestoreAs(company, person);
  const drawingId = randomUUID();
  const {id, ...fields} = {...receiptBy(person, subject), signatureId: drawingId, ...more};
  const drawing = {type: 'svg', parentType: 'receipts', parentId: id, remotePath: null};
  return isAllowed(
    writeBatch(db)
      .set(doc(db, 'receipts', id), ownedBy(company, person, receipts, fields))
      .set(doc(db, 'files', drawingId), ownedBy(company, person, files, drawing))
      .commit(),
  );
}

describe('documents @comms', () => {
  test('publishing tells those who are asked, and a new version keeps the old text', async () => {
    expect(await toldOf(company, 'documents:notices.toSign')).toEqual(
      idsOf(team.dispatcher, team.driver, team.colleague),
    );
    expect(await publish({documentId: first.id, body: 'Two'})).toMatchObject({
      version: 2,
      contentHash: hashOf('Two'),
    });
    expect(await company.read.require(editions, editionIdOf(first.id, 1))).toMatchObject({
      body: 'One',
      contentHash: hashOf('One'),
    });
  });

  test('a receipt holds for one published version and its own hash', async () => {
    const second = await publish({documentId: first.id, body: 'Two'});
    for (const version of [0, 2, 3])
      expect(await maySign(team.driver, {...first, version})).toBe(false);
    expect(await maySign(team.driver, {...second, version: 0})).toBe(false);
    expect(await maySign(team.driver, first)).toBe(true);
    expect(await maySign(team.driver, second)).toBe(true);
  });

  test('a signature can’t be left out, borrowed, reused or replaced', async () => {
    const second = await publish({documentId: first.id, body: 'Two'});
    expect(await maySign(team.driver, first, {signatureId: null})).toBe(false);
    expect(await maySign(team.driver, first)).toBe(true);
    const [{signatureId}] = await company.read.list({collection: receipts});

    expect(await maySign(team.colleague, first, {signatureId})).toBe(false);
    expect(await maySign(team.driver, second, {signatureId})).toBe(false);
    expect(await maySign(team.driver, first)).toBe(false);
  });

  test('plain news takes no receipt, and another company’s document none either', async () => {
    expect(
      await maySign(team.driver, await announce(team, {isPolicy: false}), {signatureId: null}),
    ).toBe(false);
    const theirs = first;
    team = await createTeam();
    company = team.company;
    expect(await maySign(team.driver, theirs)).toBe(false);
    await expect(publish({documentId: theirs.id, body: 'Ours now'})).rejects.toThrow(
      'common:errors.notFound',
    );
  });

  test('a document needs text or the publisher’s own fresh upload', async () => {
    await expect(publish({body: ' '})).rejects.toThrow('documents:errors.noContent');
    const others = await uploadAs(company, await team.hire('Mia Moss', 'manager'), '%PDF-');
    await expect(publish({pdf: others})).rejects.toThrow('common:errors.invalid');

    const pdf = await uploadAs(company, team.owner, '%PDF-');
    expect(await publish({pdf})).toMatchObject({
      body: null,
      fileId: pdf.fileId,
      contentHash: hashOf('%PDF-'),
    });
    await expect(publish({pdf})).rejects.toThrow('common:errors.invalid');
  });
});
