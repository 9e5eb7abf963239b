import type {Page} from '@playwright/test';
import {OPENED_LINK_KEY} from '../../../dev/browser/links';
import {LINK_CHANNEL, SETTINGS_KEY, type PhoneSettings} from '../../../dev/browser/settings';
import {LINK_PATH, type LinkMode, type LinkState} from '../../../dev/gateway/linkState';

type Name = string | RegExp;

export type Screen = ReturnType<typeof asScreen>;
export type Phone = ReturnType<typeof asPhone>;

/** A page with the short forms that most steps need. A string matches a whole name. */
export const asScreen = (page: Page) =>
  Object.assign(page, {
    button: (name: Name) => page.getByRole('button', {name, exact: true}),
    /** Screens under the top one stay in the page, hidden. */
    text: (text: Name) => page.getByText(text).filter({visible: true}),
    answer: (name: Name) =>
      page.getByRole('dialog').last().getByRole('button', {name, exact: true}).click(),
  });

export const asPhone = (page: Page) =>
  Object.assign(asScreen(page), {
    openTab: (name: Name) => page.getByRole('tab', {name}).last().click(),

    async setLink(mode: LinkMode, more: Partial<LinkState> = {}) {
      await page.request.post(LINK_PATH, {data: {mode, ...more}});
      await page.evaluate(channel => new BroadcastChannel(channel).postMessage(null), LINK_CHANNEL);
    },

    configure: (change: Partial<PhoneSettings>) =>
      page.evaluate(
        ({key, next}) =>
          localStorage.setItem(
            key,
            JSON.stringify({...JSON.parse(localStorage.getItem(key) ?? '{}'), ...next}),
          ),
        {key: SETTINGS_KEY, next: change},
      ),

    openedLink: () =>
      page.evaluate(key => JSON.parse(localStorage.getItem(key) ?? 'null'), OPENED_LINK_KEY),

    /** Sets a `DateField` to `YYYY-MM-DD` or `HH:mm`. */
    async pickDate(label: string, value: string) {
      await page.getByRole('button', {name: `${label}:`}).click();
      const picker = page.getByRole('dialog', {name: label}).last();
      await picker.locator('input').fill(value);
      await picker.getByRole('button').last().click();
    },
  });
