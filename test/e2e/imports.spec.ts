import {randomUUID} from 'node:crypto';
import {format, parseISO} from 'date-fns';
import {members} from '../../domain/access/records';
import {addDays, daysFrom} from '../../domain/core/time';
import {routes} from '../../domain/dispatch/routes';
import {csvOf, workbookOf} from '../support/importFiles';
import {rosterAt, SCHEDULE, VEHICLES, WAVE_SHEET, withCell} from '../support/stationTables';
import {dropFiles} from './support/dropFiles';
import {expect, test} from './support/fixtures';

test('a station’s files, dropped together, become a driver’s Today @imports', async ({
  team,
  openPanel,
  openPhone,
}) => {
  const days = daysFrom(addDays(team.company.today, 1), 3).map(day =>
    format(parseISO(day), 'EEE, dd/MMM'),
  );
  const waveSheet = await workbookOf({Waves: WAVE_SHEET});
  const panel = await openPanel(team.owner, '/import');
  const [waves, week, vans, roster] = await dropFiles(panel, {
    'a 03-04-2026.xlsx': waveSheet,
    'b.xlsx': await workbookOf({
      Week: SCHEDULE.with(0, ['Associate Name', 'Transporter ID', ...days]),
    }),
    'c.csv': csvOf(VEHICLES),
    'd.csv': csvOf(withCell(rosterAt(randomUUID()), 2, 'Email', team.driver.email)),
  });

  await expect(waves.getByText('2 unmatched people')).toBeVisible();
  await expect(waves.getByLabel('Date of these routes')).toHaveValue('2026-03-04');
  await waves.getByRole('button', {name: 'Today'}).click();
  await expect(waves.getByRole('button', {name: '3 New'})).toBeVisible();
  await week.getByLabel('Publish right away').check();
  await panel.button('Import all 4 files').click();

  await expect(roster.getByRole('status')).toContainText(
    '1 new, 1 changed, 0 unchanged, 1 left out',
  );
  await expect(vans.getByRole('status')).toContainText('4 new');
  await expect(week.getByRole('status')).toContainText('3 changes were published');
  await expect(waves.getByRole('status')).toContainText('3 new');
  await waves.getByRole('link', {name: 'Give the routes their vans'}).click();
  await expect(panel.getByRole('row', {name: /CX1/})).toContainText('STG.A1');

  await panel.goBack();
  const [again] = await dropFiles(panel, {'again.xlsx': waveSheet});
  await expect(again.getByRole('button', {name: '3 Unchanged'})).toBeVisible();

  const phone = await openPhone(team.driver);
  for (const fact of ['CX1', 'STG.A1', '267'])
    await expect(phone.getByText(fact, {exact: true})).toBeVisible();
});

test('bad files change nothing, and a match or a deactivation waits to be confirmed @imports', async ({
  team,
  openPanel,
}) => {
  const {read} = team.company;
  const [ines, lee] = await Promise.all([
    team.hire('Inés Muñoz'),
    team.hire('Lee Gone', 'driver', {transporterId: 'A3LEE'}),
  ]);
  const panel = await openPanel(team.owner, '/import');

  const [empty, wrong, huge] = await dropFiles(panel, {
    'empty.csv': '',
    'wrong.csv': 'Item,Price\nMilk,2.50\n',
    'huge.csv': Buffer.alloc(10_500_000, 'a'),
  });
  await expect(empty).toContainText('This file is empty.');
  await expect(wrong).toContainText("This file wasn't recognized.");
  await expect(huge).toContainText('limit of 10 MB');

  const [waves] = await dropFiles(panel, {
    'waves.csv': csvOf(withCell(WAVE_SHEET, 3, 'Packages', 'lots')),
  });
  await expect(waves.getByRole('row', {name: '“lots” is not a number. 3 Packages'})).toBeVisible();
  const suggestion = waves.getByRole('row', {name: /Inés María Muñoz/});
  await expect(suggestion.getByRole('combobox')).toHaveValue('Inés Muñoz');
  await expect(waves.getByRole('row', {name: /CX1/})).toContainText('Its driver is unmatched.');
  await suggestion.getByRole('button', {name: 'Link'}).click();
  await expect(waves.getByRole('row', {name: /CX1/})).toContainText('Inés Muñoz');
  expect(await read.list({collection: routes})).toEqual([]);
  await waves.getByRole('button', {name: /^Import routes/}).click();
  await expect(waves.getByRole('status')).toContainText('3 new');
  expect((await read.list({collection: routes}))[0].memberId).toBe(ines.id);

  const [roster] = await dropFiles(panel, {'roster.csv': csvOf(rosterAt(randomUUID()))});
  await expect(roster.getByRole('row', {name: /Lee Gone/})).toContainText('stays active');
  await roster.getByLabel('Deactivate Lee Gone').check();
  for (const wayOut of [
    panel.getByRole('link', {name: 'Routes', exact: true}),
    roster.getByRole('button', {name: 'roster.csv'}),
  ]) {
    await wayOut.click();
    await panel.answer('Keep editing');
  }
  await roster.getByRole('button', {name: 'Import roster'}).click();
  await expect(roster.getByRole('status')).toContainText('1 new, 2 changed');
  expect((await read.get(members, lee.id)).active).toBe(false);
});
