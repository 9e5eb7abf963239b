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

// The browser renderer has no font scale, so this does to each text what a phone's setting would.
function enlargeText() {
  const texts = [...document.querySelectorAll('[dir=auto]:not([aria-hidden])')].filter(
    text => !text.closest('[role=tab]'),
  );
  const sizes = texts
    .map(text => getComputedStyle(text))
    .map(({fontSize, lineHeight}) => ({
      fontSize: `calc(${fontSize} * 1.4)`,
      lineHeight: `calc(${lineHeight} * 1.4)`,
    }));
  texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
}

for (const [area, stops] of Object.entries(stopsByArea)) {
  for (const locale of ['en', 'es'] as const) {
    test(`${area} in ${locale}`, ({openPhone, openPanel, sample}) =>
      walk(stops, {openPhone, openPanel, sample}, locale, async (page, stop) => {
        async function shoot(look) {
          // Lists and sheets measure themselves again after a resize.
          await page.waitForTimeout(400);
          await page.screenshot({
            path: `build/screenshots/${area}/${stop.path ? 'panel' : 'phone'}-${stop.name}-${locale}-${look}.png`,
          });
        }
        for (const {colorScheme, ...size} of LOOKS[locale]) {
          await page.emulateMedia({colorScheme});
          if (!stop.path) await page.setViewportSize(size);
          await shoot(colorScheme);
        }
        if (stop.path || locale !== 'es') return;
        await page.setViewportSize({width: 390, height: 844});
        await page.evaluate(enlargeText);
        await shoot('large');
      }));
  }
}
