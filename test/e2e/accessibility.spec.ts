import AxeBuilder from '@axe-core/playwright';
import {TARGET} from '../../src/constant/measures';
import {stopsByArea} from '../tour/stops';
import {test, walk} from '../tour/walk';
import {expect} from './support/fixtures';

const smallTargets = (page, least) =>
  page
    .locator('[role=button], [role=tab], [role=radio], [role=checkbox], [role=link]')
    .evaluateAll(
      (targets, size) =>
        targets
          .filter(
            target =>
              target.offsetWidth > 0 && Math.min(target.offsetWidth, target.offsetHeight) < size,
          )
          .map(target => target.ariaLabel ?? target.textContent),
      least,
    );

for (const [area, stops] of Object.entries(stopsByArea)) {
  test(`${area} screens are accessible @a11y`, ({openPhone, openPanel, sample}) =>
    walk(stops, {openPhone, openPanel, sample}, 'en', async (page, stop) => {
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .options({iframes: false, resultTypes: ['violations']})
        .analyze();
      const serious = violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
      expect.soft(serious, stop.name).toEqual([]);
      if (!stop.path)
        expect.soft(await smallTargets(page, TARGET), `${stop.name}: small targets`).toEqual([]);
    }));
}
