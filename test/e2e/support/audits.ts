import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {TARGET} from '../../../src/constant/measures';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

export async function seriousViolations(page: Page) {
  await page.evaluate(AXE);
  return page.evaluate(async () => {
    const {violations} = await globalThis.axe.run({
      iframes: false,
      preload: false,
      selectors: false,
      resultTypes: ['violations'],
    });
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  });
}

export const smallTargets = (page: Page) =>
  page
    .locator('[role=button], [role=tab], [role=radio], [role=checkbox], [role=link]')
    .evaluateAll(
      (targets: HTMLElement[], least) =>
        targets
          .filter(
            ({offsetWidth, offsetHeight}) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < least,
          )
          .map(target => target.ariaLabel ?? target.textContent),
      TARGET,
    );

const RAW = {
  isoDate: /\d{4}-\d\d-\d\d/g,
  id: /[0-9a-f]{8}-[0-9a-f]{4}-|[A-Za-z0-9]{20}/g,
  enumOrKey: /\b[a-z]+(_|:)[a-z]+|\b[a-z]{2,}[A-Z][a-z]+/g,
  unfilled: /{{|\b(undefined|null|NaN|Firebase\w*)\b|\[object /g,
};

export async function rawText(page: Page) {
  const text = await page.locator('body').innerText();
  return Object.values(RAW).flatMap(pattern => text.match(pattern) ?? []);
}
