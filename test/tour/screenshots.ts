import {stopsByArea} from './stops';
import {test, walk} from './walk';

const LOOKS = {
  en: [
    {colorScheme: 'light', width: 430, height: 932},
    {colorScheme: 'dark', width: 320, height: 640},
  ],
  es: [
    {colorScheme: 'dark', width: 430, height: 932},
    {colorScheme: 'light', width: 320, height: 640},
  ],
} as const;

for (const [area, stops] of Object.entries(stopsByArea)) {
  for (const locale of ['en', 'es'] as const) {
    test(`${area} in ${locale}`, ({openPhone, openPanel, sample}) =>
      walk(stops, {openPhone, openPanel, sample}, locale, async (page, stop) => {
        for (const {colorScheme, ...size} of LOOKS[locale]) {
          await page.emulateMedia({colorScheme});
          if (!stop.path) await page.setViewportSize(size);
          // Lists and sheets measure themselves again after a resize.
          await page.waitForTimeout(400);
          await page.screenshot({
            path: `build/screenshots/${area}/${stop.path ? 'panel' : 'phone'}-${stop.name}-${locale}-${colorScheme}.png`,
          });
        }
      }));
  }
}
