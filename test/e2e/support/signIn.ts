import type {Page} from '@playwright/test';
import {totpFor} from '../../../dev/accounts/totp';
import {PASSWORD} from '../../../dev/project';
import type {Person} from '../../../dev/sample/localCompany';
import {english} from './wording';

/** Through the real screens, which the phone and the panel word alike. */
export async function signIn(page: Page, person: Person, t = english) {
  await page.getByLabel(t('access:signIn.email')).fill(person.email);
  await page.getByLabel(t('access:signIn.password'), {exact: true}).fill(PASSWORD);
  await page.getByRole('button', {name: t('access:signIn.submit'), exact: true}).click();
  if (!person.factor) return;
  await page.getByLabel(t('access:twoFactor.code')).fill(totpFor(person.factor.number).generate());
  await page.getByRole('button', {name: t('access:twoFactor.verify')}).click();
}
