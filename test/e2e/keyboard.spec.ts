import {expect, test} from './support/fixtures';

test('a route is added and staffed in the panel by keyboard alone @a11y', async ({
  team,
  openPanel,
}) => {
  const panel = await openPanel(team.dispatcher);
  const {keyboard} = panel;
  async function tabTo(target) {
    const focused = target.and(panel.locator(':focus'));
    await target.waitFor();
    for (let presses = 0; presses < 30 && !(await focused.count()); presses++)
      await keyboard.press('Tab');
    await expect(target).toBeFocused();
  }

  await tabTo(panel.getByRole('link', {name: 'Routes', exact: true}));
  await keyboard.press('Enter');
  await expect(panel.getByRole('main')).toBeFocused();
  await tabTo(panel.button('Add a route'));
  await keyboard.press('Enter');
  const code = panel.getByLabel('Route code');
  await expect(code).toBeFocused();
  await keyboard.type('CX7');

  await keyboard.press('Escape');
  await expect(panel.button('Keep editing')).toBeFocused();
  await keyboard.press('Escape');
  await expect(code).toBeFocused();
  await keyboard.press('Enter');
  await expect(panel.button('Add a route')).toBeFocused();

  await tabTo(panel.getByRole('row', {name: 'CX7'}).getByRole('combobox').first());
  await keyboard.type('ruíz');
  await expect(panel.getByRole('option', {name: 'Rita Ruiz'})).toHaveAttribute(
    'data-combobox-selected',
  );
  await keyboard.press('Enter');
  await expect(panel.text('Rita Ruiz is on CX7')).toBeVisible();
});
