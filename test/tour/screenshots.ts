import type {Page} from '@playwright/test';
import {LANGUAGES, type Language} from '../../src/i18n/resources';
import {PANEL_LOOKS, PHONE_LOOKS, wear} from './looks';
import type {Stop} from './stop';
import {stopsByArea} from './stops';
import {emptyStopsByRole} from './stops/empty';
import {test, walk} from './walk';

const programOf = (stop: Stop) => (stop.path ? 'panel' : 'phone');

const shootInto = (folder: string, locale: Language) => async (page: Page, stop: Stop) => {
  for (const look of stop.path ? PANEL_LOOKS : PHONE_LOOKS[locale]) {
    await wear(page, look);
    // Lists and sheets measure themselves again after a resize.
    await page.waitForTimeout(400);
    await page.screenshot({
      path: `build/screenshots/${folder}/${programOf(stop)}-${stop.name}-${locale}-${look.name}.png`,
    });
  }
};

/** Each folder's phone stops and panel stops apart, so that `-g phone` or `-g panel` takes one kind. */
const legsOf = (stopsByFolder: Record<string, Stop[]>) =>
  Object.entries(stopsByFolder)
    .flatMap(([folder, all]) =>
      ['phone', 'panel'].map(program => ({
        folder,
        program,
        stops: all.filter(stop => programOf(stop) === program),
      })),
    )
    .filter(({stops}) => stops.length > 0);

for (const {folder, program, stops} of legsOf(stopsByArea)) {
  test(`${folder} in en on the ${program}`, ({openPhone, openPanel, sample}) =>
    walk(stops, {openPhone, openPanel, sample}, 'en', shootInto(folder, 'en')));
  // The longer wording meets the longer names.
  test(`${folder} in es on the ${program}`, ({openPhone, openPanel, longNamed}) =>
    walk(stops, {openPhone, openPanel, sample: longNamed}, 'es', shootInto(folder, 'es')));
}

for (const {folder: role, program, stops} of legsOf(emptyStopsByRole)) {
  for (const locale of LANGUAGES) {
    test(`empty-${role} in ${locale} on the ${program}`, ({openPhone, openPanel, newCompany}) =>
      walk(
        stops,
        {openPhone, openPanel, sample: newCompany},
        locale,
        shootInto(`empty-${role}`, locale),
      ));
  }
}
