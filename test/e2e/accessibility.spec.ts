import {stopsByArea} from '../tour/stops';
import {test, walk} from '../tour/walk';
import {rawText, seriousViolations, smallTargets} from './support/audits';
import {expect} from './support/fixtures';

for (const [area, stops] of Object.entries(stopsByArea)) {
  test(`${area} screens are accessible @a11y`, ({openPhone, openPanel, sample}) =>
    walk(stops, {openPhone, openPanel, sample}, 'en', async (page, {name, path}) => {
      expect.soft(await seriousViolations(page), name).toEqual([]);
      if (path) return;
      expect.soft(await smallTargets(page), `${name}: small targets`).toEqual([]);
      expect.soft(await rawText(page), `${name}: text meant for programs`).toEqual([]);

      const overlays = page.locator('[aria-modal]');
      const open = await overlays.count();
      if (open === 0) return;
      // The browser renderer gives Escape the handler that Android gives its back button.
      await page.keyboard.press('Escape');
      await expect.soft(overlays, `${name}: back closes it`).toHaveCount(open - 1);
    }));
}
