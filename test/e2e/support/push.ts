import {expect, type Page} from '@playwright/test';
import {TRAY_PATH, type TrayEntry} from '../../../dev/push/protocol';
import type {LocalCompany, Person} from '../../../dev/sample/localCompany';
import {phonesOf} from '../../../functions/src/notifications/pushDirectory';

/** A phone registers a moment after sign-in. Wait for it before doing what should push. */
export const untilRegistered = (company: LocalCompany, person: Person, phones = 1) =>
  expect.poll(() => phonesOf(company.read, [person.id])).toHaveLength(phones);

/** What the phone's notification tray holds, newest first. */
export const pushesOn = async (phone: Page): Promise<TrayEntry[]> =>
  (await phone.request.get(TRAY_PATH)).json();

/** Waits for a push whose title holds this text. */
export async function expectPush(phone: Page, title: string) {
  const find = async () => (await pushesOn(phone)).find(push => push.title.includes(title));
  await expect.poll(find, {message: `a push titled "${title}"`}).toBeDefined();
  return (await find()) as TrayEntry;
}

export async function tapPush(phone: Page, title: string) {
  const {id} = await expectPush(phone, title);
  await phone.request.post(TRAY_PATH, {data: {tap: id}});
}
