import {scorecardTable, thresholdsTable} from '../../dev/sample/scorecards';
import {BAD_WEEK, carl, giveId, publish, rita} from '../support/scores';
import {dropTables} from './support/dropTables';
import {expect, test} from './support/fixtures';

const fact = (page, name: string) => page.getByRole('group', {name, exact: true});

test('a scorecard leads to coaching that is acknowledged and shown to work @scores', async ({
  team,
  openPanel,
  openPhone,
}) => {
  await giveId(team, team.driver, 'ARITA');
  const panel = await openPanel(team.owner, '/import');
  const driver = await openPhone(team.driver);
  await driver.button('Progress').click();
  await expect(driver.text('No scorecard yet')).toBeVisible();

  await test.step('the import lands on the driver’s open screen', async () => {
    const table = scorecardTable('2026-W38', [rita(BAD_WEEK), carl()]);
    table[1][table[0].indexOf('Packages Delivered')] = 'Coming Soon';
    table[2][table[0].indexOf('DSB')] = 'none';
    await dropTables(panel, {'week.csv': table, 'limits.csv': thresholdsTable('2026-W38')});
    await expect(panel.getByRole('region', {name: 'week.csv'})).toContainText(
      /Sep 13 – Sep 19, 2026.*1 matched.*1 unmatched.*8 metrics.*“none” is not a number.*3DSB/,
    );
    await panel.button('Import all 2 files').click();
    await expect(fact(driver, 'Standing: Silver')).toBeVisible();
    await expect(driver.button('POD: 98.1%, Bronze, Target ≥ 99.5%')).toBeVisible();
    await expect(driver.button('Packages Delivered: No data')).toBeVisible();
    await expect(fact(driver, 'What cost the most points')).toContainText(
      'Speeding Event Rate (per trip)−16.0 pts',
    );
    await driver.button('Back').click();
  });

  const owner = await openPhone(team.owner);
  await test.step('the owner sends a filled-in draft', async () => {
    await owner.openTab('Work');
    await owner.button('Coaching').click();
    await owner.button('Coach Rita Ruiz').click();
    await expect(owner.getByRole('textbox', {name: 'Note'})).toHaveValue(
      /Rita.* was 0.32 in 2026-W38. The target is ≤ 0.1 per trip/,
    );
    await owner.getByLabel('Topic').fill('Ease off');
    await owner.button('Send note').click();
    await expect(owner.text('Nobody is waiting for coaching')).toBeVisible();
    await owner.openTab('Sent');
    await expect(owner.text('Not acknowledged yet')).toBeVisible();
  });

  await test.step('the driver acknowledges it without signal', async () => {
    await driver.button('Coaching notes: 1').click();
    await driver.setLink('airplane');
    await driver.button('Acknowledge').click();
    await expect(driver.text(/^Acknowledged ·/)).toBeVisible();
    await driver.setLink('good');
    await expect(owner.text(/^Acknowledged ·/)).toBeVisible();
  });

  await test.step('the next week shows that it worked', async () => {
    await publish(team, 39, [rita(), carl()]);
    await expect(fact(owner, 'Ease off')).toContainText(/Improved.*W380.32.*W390.00/);
    await expect(driver.text('Up from Silver')).toBeVisible();
    await expect(driver.text('Most improved')).toBeVisible();
    await expect(driver.getByRole('img', {name: 'Sep 13: 76.4, Sep 20: 100'})).toBeVisible();
    await driver.getByRole('radio', {name: '2026-W38'}).click();
    await expect(fact(driver, 'Score: 76.4')).toBeVisible();
  });
});

test('an owner links a driver, sorts the team, sets a target, awards a badge and removes a week @scores', async ({
  team,
  openPanel,
  openPhone,
}) => {
  await giveId(team, team.driver, 'ARITA');
  await publish(team, 37, [rita(BAD_WEEK), carl()]);
  await publish(team, 38, [rita({DSB: 0.2}), carl(BAD_WEEK)]);
  const panel = await openPanel(team.owner, '/standing');
  const driver = await openPhone(team.colleague);
  await driver.button('Progress').click();
  await expect(driver.text('No scorecard yet')).toBeVisible();

  const first = panel.getByRole('table', {name: 'Team standing'}).getByRole('row').nth(1);
  await expect(first).toContainText(/Rita Ruiz.*Platinum.*Up from Silver/);
  await panel.button('DSB').click();
  await expect(first).toContainText(/Carl Wei Chen.*Unmatched/);
  await panel.button('Link').click();
  await expect(fact(driver, 'Standing: Silver')).toBeVisible();

  const owner = await openPhone(team.owner);
  await owner.openTab('Work');
  await owner.button('Team standing').click();
  await expect(fact(owner, 'Silver: 1')).toBeVisible();
  await owner.openTab('Fell (1)');
  await expect(owner.text('Rita Ruiz')).toBeHidden();
  await owner.button(/Carl Chen/).click();
  await owner.button('Award a badge').last().click();
  await owner.getByRole('radio', {name: 'Great mentor'}).click();
  await owner.button('Award badge').click();
  await expect(driver.text(/^Great mentor$/)).toBeVisible();

  await panel.button('Remove week').click();
  await panel.answer('Remove week');
  await expect(fact(driver, 'Standing: Platinum')).toBeVisible();
  await panel.getByRole('link', {name: 'Targets'}).click();
  await panel.button('Set target for Packages Delivered').click();
  await panel.getByRole('textbox', {name: 'Target'}).fill('5000');
  await panel.getByLabel('Higher is better').check();
  await panel.answer('Save');
  await expect(driver.button(/^Packages Delivered: \d+, Missed, Target ≥ 5000$/)).toBeVisible();
});

test('another network’s columns are mapped once @scores', async ({team, openPanel}) => {
  const header = ['Courier', 'Period', 'Level', 'On time'];
  const panel = await openPanel(team.owner, '/import');
  await dropTables(panel, {
    'first.csv': [header, [team.driver.email, 'Autumn A', 'Elite', '97.5%']],
  });
  await panel.button('Map columns').click();
  await panel.getByLabel('Person column').selectOption('Courier');
  await panel.getByLabel('Week column').selectOption('Period');
  await panel.getByLabel('Standing column').selectOption('Level');
  await expect(panel.button('Import 1 week')).toBeDisabled();
  await panel.getByLabel('First day').fill('2026-09-07');
  await panel.button('Import 1 week').click();
  await expect(panel.text('Imported 1 row of Autumn A.')).toBeVisible();

  await dropTables(panel, {
    'second.csv': [header, [team.driver.email, '9/14/2026', 'Pro', '91.0%']],
  });
  await panel.button('Import 1 week').click();
  await expect(panel.text('Imported 1 row of 9/14/2026.')).toBeVisible();
  await panel.getByRole('link', {name: 'Team standing'}).click();
  await expect(panel.getByRole('row', {name: /Rita Ruiz/})).toContainText(/Pro.*91\.0%/);
});
