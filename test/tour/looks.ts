import type {Page} from '@playwright/test';

interface Look {
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  /** The phone grows until nothing is left to scroll to. */
  whole?: boolean;
  largeText?: boolean;
}

/** Between them, the two languages see each theme at each width. */
export const PHONE_LOOKS: Record<'en' | 'es', Look[]> = {
  en: [
    {name: 'dark', colorScheme: 'dark', width: 320, height: 640},
    {name: 'light', colorScheme: 'light', width: 430, height: 932},
  ],
  es: [
    {name: 'dark', colorScheme: 'dark', width: 430, height: 932},
    {name: 'light', colorScheme: 'light', width: 320, height: 640, whole: true},
    {name: 'large', colorScheme: 'light', width: 360, height: 780, whole: true, largeText: true},
  ],
};

/** The last leaves the panel at a desk's width, where the next stop begins. */
export const PANEL_LOOKS: Look[] = [
  {name: 'narrow', colorScheme: 'light', width: 320, height: 932},
  {name: 'dark', colorScheme: 'dark', width: 1360, height: 860},
  {name: 'light', colorScheme: 'light', width: 1360, height: 860},
];

const TALLEST = 1500;

// The browser renderer has no font scale, so this does to each text what a phone's setting would.
// It can't see `maxFontSizeMultiplier`, so a capped label grows further here than on a phone.
function enlargeText() {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] > span')].filter(
    text => !text.closest('[aria-hidden=true]'),
  );
  const sizes = texts.map(text => {
    const {fontSize, lineHeight} = getComputedStyle(text);
    const isTabLabel = fontSize === '11px' && text.closest('[role=tab]');
    const scale = isTabLabel ? 1.2 : 1.4;
    return {fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})`};
  });
  texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
}

function heightOutOfView() {
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const scrollers = [...top.querySelectorAll('div')].filter(
    view =>
      view.checkVisibility({visibilityProperty: true}) &&
      getComputedStyle(view).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map(view => view.scrollHeight - view.clientHeight));
}

export async function wear(page: Page, {colorScheme, width, height, whole, largeText}: Look) {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize({width, height});
  if (largeText) await page.evaluate(enlargeText);
  if (!whole) return;
  const needed = height + (await page.evaluate(heightOutOfView));
  await page.setViewportSize({width, height: Math.min(needed, TALLEST)});
}
