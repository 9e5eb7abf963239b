import {test as base, expect, type BrowserContextOptions, type Page} from '@playwright/test';
import {SETTINGS_KEY, type PhoneSettings} from '../../../dev/browser/settings';
import type {Person} from '../../../dev/sample/localCompany';
import {originOf} from '../../../dev/stack/ports';
import type {Language} from '../../../src/i18n/resources';
import {createTeam, type Team} from '../../support/team';
import {asPhone, asScreen, type Phone, type Screen} from './phone';
import {signIn} from './signIn';
import {wordingIn} from './wording';

interface Options extends BrowserContextOptions {
  locale?: Language;
}

export interface Fixtures {
  team: Team;
  openBrowser(options: Options): Promise<Page>;
  /** Each call is another phone. Without a person it stays on the sign-in screen. */
  openPhone(
    person?: Person,
    options?: Options & {settings?: Partial<PhoneSettings>},
  ): Promise<Phone>;
  openPanel(person?: Person, path?: string, options?: Options): Promise<Screen>;
}

export const test = base.extend<Fixtures>({
  team: async ({}, use) => use(await createTeam()),

  async openBrowser({browser}, use) {
    const pages: Page[] = [];
    const faults: string[] = [];
    await use(async options => {
      const context = await browser.newContext({
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      });
      const page = await context.newPage();
      page.on('pageerror', error => faults.push(error.stack || error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(faults, 'errors that the app threw or reported').toEqual([]);
  },

  openPhone: ({openBrowser}, use) =>
    use(async (person, {settings, locale = 'en', ...options} = {}) => {
      const origin = originOf('phone');
      const localStorage = [
        {name: SETTINGS_KEY, value: JSON.stringify({sensor: 'absent', ...settings})},
      ];
      const storageState = {cookies: [], origins: [{origin, localStorage}]};
      const phone = asPhone(
        await openBrowser({
          baseURL: origin,
          viewport: {width: 390, height: 844},
          storageState,
          locale,
          ...options,
        }),
      );
      await phone.goto('/app');
      if (person) await signIn(phone, person, wordingIn(locale));
      return phone;
    }),

  openPanel: ({openBrowser}, use) =>
    use(async (person, path = '/', {locale = 'en', ...options} = {}) => {
      const panel = asScreen(
        await openBrowser({
          baseURL: originOf('panel'),
          viewport: {width: 1360, height: 860},
          locale,
          ...options,
        }),
      );
      await panel.goto(path);
      if (person) await signIn(panel, person, wordingIn(locale));
      return panel;
    }),
});

export {expect};
