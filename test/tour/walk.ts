import {randomUUID} from 'node:crypto';
import type {Sample} from '../../dev/sample/sample';
import {seedSample} from '../../dev/sample/seedSample';
import type {Language} from '../../src/i18n/resources';
import {test as base, expect, type Fixtures} from '../e2e/support/fixtures';
import type {Phone} from '../e2e/support/phone';
import {wordingIn} from '../e2e/support/wording';
import {putOffDocumentNotice} from './documentNotice';
import {seedNewCompany} from './newCompany';
import {reach} from './reach';
import type {Stop} from './stop';

const newDomain = () => `${randomUUID().slice(0, 6)}.example`;
const ONCE = {scope: 'worker', timeout: 400_000} as const;

export const test = base.extend<object, Record<'sample' | 'longNamed' | 'newCompany', Sample>>({
  sample: [async ({}, use) => use(await seedSample(newDomain())), ONCE],
  longNamed: [
    async ({}, use) => use(await seedSample(newDomain(), 'Santamaría de los Remedios')),
    ONCE,
  ],
  newCompany: [async ({}, use) => use(await seedNewCompany(newDomain())), ONCE],
});

/** Goes to each stop from a fresh start, waits until it has loaded, and hands it over. */
export async function walk(
  stops: Stop[],
  {openPhone, openPanel, sample}: Pick<Fixtures, 'openPhone' | 'openPanel'> & {sample: Sample},
  locale: Language,
  inspect: (page: Phone, stop: Stop) => Promise<void>,
) {
  test.setTimeout(120_000 + stops.length * 60_000);
  const t = wordingIn(locale);
  const open = new Map<string, Phone>();
  for (const stop of stops) {
    await test.step(stop.name, async () => {
      const person = stop.as === 'nobody' ? undefined : sample[stop.as];
      const key = `${stop.as} on the ${stop.path ? 'panel' : 'phone'}`;
      await open.get(key)?.goto(stop.path ?? '/app');
      const page =
        open.get(key) ??
        ((await (stop.path
          ? openPanel(person, stop.path, {locale})
          : openPhone(person, {locale}))) as Phone);
      if (person && !open.has(key) && !stop.path) await putOffDocumentNotice(page, t);
      if (person) {
        open.set(key, page);
        await expect(page.locator(stop.path ? '#content' : '[role=tablist]').last()).toBeAttached();
      }

      await reach(stop, page, t, sample);
      await page.evaluate(() => document.fonts.ready);
      await inspect(page, stop);
      if (!person) await page.close();
    });
  }
}
