import {palettes} from '../../../src/constant/colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['accent', 'success', 'caution', 'danger', 'neutral'];
const SURFACES = ['page', 'pageMuted', 'card', 'inset'];
const FILLS = [
  'brand',
  'accentFill',
  'accentDeep',
  'successFill',
  'dangerFill',
  'night',
  'nightBlue',
];
const TEXT_PAIRS = [
  ...['text', 'secondary', 'brandText', ...TONES].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ...TONES.flatMap(tone => [tone, 'text', 'secondary'].map(text => [text, `${tone}Tint`])),
  ...FILLS.map(fill => ['onFill', fill]),
];

test.each(Object.entries(palettes))('%s text and outlines meet WCAG AA', (_name, colors) => {
  expect(
    TEXT_PAIRS.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5),
  ).toEqual([]);
  expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
});
