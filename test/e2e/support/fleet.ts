import type {Team} from '../../support/team';
import {expect} from './fixtures';
import type {Phone} from './phone';
import {onDisk} from './phoneDisk';

export async function routeWithVan(team: Team, label: string) {
  const van = await team.addVan(label, {type: 'Cargo Van'});
  await team.addRoute('CX7', {memberId: team.driver.id, vehicleId: van.id});
  return van;
}

export const vanCard = (phone: Phone) => phone.getByRole('group', {name: 'Your van'});

/** Goes into airplane mode as soon as the app has fetched ahead, without opening anything. */
export async function loseSignal(phone: Phone) {
  await expect(vanCard(phone)).toBeVisible();
  await expect.poll(() => onDisk(phone, 'inspectionKits')).toHaveLength(1);
  await phone.setLink('airplane');
  await expect(phone.text(/^Offline$/)).toBeVisible();
}

export const answerFor = (phone: Phone, item: string, answer: 'Pass' | 'Fail') =>
  phone.getByRole('radiogroup', {name: item, exact: true}).getByRole('radio', {name: answer});

export async function shoot(phone: Phone, ...titles: string[]) {
  for (const name of titles) {
    await phone.getByRole('dialog', {name}).getByRole('button', {name: 'Take photo'}).click();
    await expect(phone.getByRole('dialog', {name})).toBeHidden();
  }
}

export async function openVan(phone: Phone, label: string) {
  await phone.openTab('Work');
  await phone.button('Fleet').click();
  await phone.button(new RegExp(`^${label}`)).click();
}

/** The pictures in view that really hold an image. */
export const photosShown = (phone: Phone) =>
  phone
    .getByRole('button', {name: /^(Photo: |Close-up)/})
    .locator('img')
    .evaluateAll(images => images.filter(image => image.naturalWidth > 0).length);
