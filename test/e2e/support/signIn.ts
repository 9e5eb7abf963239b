import type {Page} from '@playwright/test';
import {TOTP} from 'otpauth';
import {totpFor} from '../../../dev/accounts/totp';
import {PASSWORD} from '../../../dev/project';
import type {Person} from '../../../dev/sample/localCompany';
import type {Phone} from './phone';
import {english} from './wording';

const press = (page: Page, name: string) => page.getByRole('button', {name, exact: true}).click();

export async function enterEmail(page: Page, email: string, t = english) {
  await page.getByLabel(t('access:signIn.email')).fill(email);
  await press(page, t('access:steps.email.submit'));
}

export async function enterPassword(page: Page, password = PASSWORD, t = english) {
  await page.getByLabel(t('access:signIn.password'), {exact: true}).fill(password);
  await press(page, t('access:steps.password.submit'));
}

/** The sixth digit sends it. */
export const enterCode = (page: Page, code: string, t = english) =>
  page.getByLabel(t('access:twoFactor.code')).first().fill(code);

/** Through the real screens, which the phone and the panel word alike. */
export async function signIn(page: Page, person: Pick<Person, 'email' | 'factor'>, t = english) {
  await enterEmail(page, person.email, t);
  await enterPassword(page, PASSWORD, t);
  if (!person.factor) return;
  await page.getByLabel(t('access:twoFactor.code')).first().waitFor();
  await enterCode(page, totpFor(person.factor.number).generate(), t);
}

/** Reads the setup key off the screen, as an authenticator app would, and confirms it. */
export async function enrolAuthenticator(page: Page, t = english) {
  const key = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).innerText();
  const authenticator = new TOTP({secret: key.replaceAll(' ', '')});
  await enterCode(page, authenticator.generate(), t);
  return authenticator;
}

export async function saveRecoveryCodes(page: Page, t = english) {
  const list = page.getByRole('list', {name: t('access:codes.list')});
  await list.waitFor();
  const codes = await list.getByRole('listitem').allInnerTexts();
  await press(page, t('access:codes.saved'));
  return codes;
}

/** Answers the offer that follows a first sign-in on a phone with a sensor. */
export const turnOnBiometrics = (page: Page, t = english) =>
  press(page, t('access:biometrics.turnOn'));

export const openAppLink = (page: Page, link: string) =>
  page.goto(`/app?link=${encodeURIComponent(link)}`);

export async function openSettings(phone: Phone, t = english) {
  await phone.openTab(t('tabs.Work'));
  await press(phone, t('settings:titles.settings'));
}

/** From any screen of the phone that has the button. */
export async function signOut(phone: Phone, t = english) {
  await press(phone, t('access:signOut.label'));
  await phone.answer(t('access:signOut.label'));
  await phone.getByLabel(t('access:signIn.email')).waitFor();
}
