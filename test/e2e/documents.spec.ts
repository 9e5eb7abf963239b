import {pdfOf, publishAs} from '../../dev/sample/publishing';
import {hashOf} from '../../domain/core/text';
import {files} from '../../domain/files/records';
import {receipts} from '../../domain/receipts/records';
import {expect, test} from './support/fixtures';
import {sheetsPrinted} from './support/sheetsPrinted';
import {turnOnBiometrics} from './support/signIn';

async function drawAndSign(phone) {
  const pad = phone.getByRole('img', {name: 'Signature pad'});
  await pad.hover({position: {x: 40, y: 100}});
  const {x, y} = await pad.boundingBox();
  await phone.mouse.down();
  for (const [right, down] of [
    [90, 30],
    [130, 120],
    [260, 70],
  ])
    await phone.mouse.move(x + right, y + down, {steps: 4});
  await phone.mouse.up();
  await phone.button('Sign').click();
  await expect(phone.text(/^You signed this/)).toBeVisible();
}

test('check 10: biometric unlock is still offered after signing out from the document notice', async ({
  team,
  openPhone,
}) => {
  await publishAs(team.company, team.owner, {title: 'Handbook', body: 'Drive safely.'});
  const phone = await openPhone(team.driver, {settings: {sensor: 'accepts'}});
  const notice = phone.getByRole('dialog', {name: '1 document is waiting'});
  await turnOnBiometrics(phone);

  await notice.getByRole('button', {name: 'Sign out'}).click();
  await expect(phone.button('Cancel')).toBeVisible();
  await phone.answer('Sign out');
  await expect(phone.button('Unlock with fingerprint')).toBeVisible();
  await phone.reload();
  await phone.button('Unlock with fingerprint').click();
  await expect(notice).toContainText('Handbook');
});

test('two signatures and a photo made offline arrive after a restart, each for the version read @comms', async ({
  team,
  openPhone,
}) => {
  const {company, owner} = team;
  const publish = fields => publishAs(company, owner, {requiresSignature: true, ...fields});
  const agreement = await publish({title: 'Agreement', body: 'First wording'});
  const handbook = await publish({title: 'Handbook', body: 'Drive safely.'});
  const phone = await openPhone(await team.hire('Nina New'));
  await expect(phone.getByRole('dialog', {name: '2 documents are waiting'})).toBeVisible();

  await phone.button('Read').click();
  await expect(phone.text('0 of 2 done')).toBeVisible();
  await phone.setLink('airplane');
  for (const title of [/^Agreement/, /^Handbook/]) {
    await phone.button(title).click();
    await phone.button('Acknowledge and sign').click();
    await phone.button('Sign').click();
    await expect(phone.text('Draw your signature first.')).toBeVisible();
    await drawAndSign(phone);
    await phone.button('Back').click();
  }
  await expect(phone.text('2 of 2 done')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.text('No shift today')).toBeVisible();
  await expect(phone.button(/^Documents to read/)).toHaveCount(0);
  await phone.openTab('Chat');
  for (const name of [/^Dispatch\./, 'Attach a photo', 'Take photo', 'Send'])
    await phone.button(name).click();
  await expect(phone.text('Not sent')).toBeVisible();

  await publish({documentId: agreement.id, title: 'Agreement', body: 'Second wording'});
  await phone.reload();
  await expect(phone.text(/^Offline$/)).toBeVisible();
  await phone.setLink('good');
  const uploaded = async () =>
    (await company.read.list({collection: files}))
      .filter(file => file.remotePath)
      .map(file => file.type)
      .sort();
  await expect.poll(uploaded).toEqual(['jpg', 'svg', 'svg']);
  const signed = (await company.read.list({collection: receipts})).map(({version, contentHash}) => [
    version,
    contentHash,
  ]);
  expect(signed.sort()).toEqual(
    [
      [1, agreement.contentHash],
      [1, handbook.contentHash],
    ].sort(),
  );

  await expect(phone.getByRole('dialog', {name: '1 document is waiting'})).toContainText(
    'Version 2',
  );
  await phone.button('Later').click();
  for (const name of ['Documents to read: 1', /^Agreement/, 'View your record of version 1'])
    await phone.button(name).click();
  await expect(
    phone.getByRole('img', {name: 'Signature of Nina New'}).locator('path'),
  ).toBeVisible();
  await phone.button('Read this version').click();
  await expect(phone.text('First wording')).toBeVisible();
});

test('a PDF goes from the panel to a signed, printable record, and reads offline once fetched @comms', async ({
  team,
  openPhone,
  openPanel,
}) => {
  const pdf = pdfOf('Winter guide', ['Slow down.']);
  const panel = await openPanel(team.owner, '/documents');
  const choose = content =>
    panel.locator('input[type=file]').setInputFiles({
      name: 'guide.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(content),
    });
  await panel.button('New document').click();
  await panel.getByRole('textbox', {name: 'Title'}).fill('Winter guide');
  await panel.getByLabel('Ask for a signature').check();
  await panel.button('Publish').click();
  await expect(panel.text('Write the text, or choose a PDF.')).toBeVisible();
  await choose('<html>');
  await panel.button('Publish').click();
  await expect(panel.text("That file isn't a PDF.")).toBeVisible();
  await choose(pdf);
  await panel.button('Publish').click();
  await expect(panel.text('0 of 3 done')).toBeVisible();

  const phone = await openPhone(team.driver);
  await phone.button('Read').waitFor();
  await phone.setLink('airplane');
  await phone.button('Read').click();
  await expect(phone.text("This PDF isn't on your phone yet")).toBeVisible();
  await expect(phone.button('Acknowledge and sign')).toBeDisabled();
  await phone.setLink('good');
  await expect(phone.getByTitle('PDF')).toBeVisible();

  await phone.setLink('airplane');
  await phone.reload();
  await phone.button('Read').click();
  await expect(phone.getByTitle('PDF')).toBeVisible();
  await phone.button('Acknowledge and sign').click();
  await drawAndSign(phone);
  await phone.setLink('good');

  await expect(panel.text('1 of 3 done')).toBeVisible();
  await panel.button('Archive').click();
  await panel.answer('Archive');
  await expect(phone.text('No longer in use')).toBeVisible();
  await expect
    .poll(async () =>
      (await team.company.read.list({collection: files})).every(file => file.remotePath),
    )
    .toBe(true);
  await panel.getByRole('link', {name: 'Record', exact: true}).click();
  await expect(panel.button('Print')).toBeEnabled();
  await panel.emulateMedia({media: 'print'});
  await expect(panel.getByAltText('Signature of Rita Ruiz')).toBeVisible();
  await expect(panel.getByRole('row', {name: /SHA-256/})).toContainText(hashOf(pdf).slice(0, 8));
  await expect(panel.getByAltText('Page 1 of 1')).toBeVisible();
  await expect(panel.getByRole('button')).toHaveCount(0);
  expect(await sheetsPrinted(panel)).toBe(2);
});
