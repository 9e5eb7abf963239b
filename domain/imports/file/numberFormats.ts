// read-excel-file gives 0.998 for a cell that shows 99.8%, and 42 for the plate 0042. So before it
// reads a sheet, numbers with such a format are turned into the text that they show.

type Show = (value: number) => string;

const BUILT_IN: [id: string, code: string][] = [
  ['2', '0.00'],
  ['9', '0%'],
  ['10', '0.00%'],
];
const MAX_CUSTOM_FORMATS = 1000;
const DIGITS_FORMAT = /^[#,]*(0{1,20})(?:\.(0{0,10})#*)?(?:\\? )?(%?)$/;
const NUMBER_CELL = /(<(?:\w+:)?c\s[^<>]*)(>(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<(?:\w+:)?v>)([^<]+)/g;

const attribute = (name: string): ((tag: string) => string | undefined) => {
  const pattern = new RegExp(`\\s${name}="([^"]*)"`);
  return tag => pattern.exec(tag)?.[1];
};
const formatIdOf = attribute('numFmtId');
const formatCodeOf = attribute('formatCode');
const styleOf = attribute('s');
const typeOf = attribute('t');

/** Without the binary noise of 0.1 + 0.2. */
export const plainNumber = (value: number): string => String(Number(value.toPrecision(15)));

/** Pads as the format does, but doesn't round as it does. */
function showAs(code: string): Show | undefined {
  const [, whole, decimals = '', percent] = DIGITS_FORMAT.exec(code.split(';')[0] ?? '') ?? [];
  if (!whole) return undefined;
  const digits = new Intl.NumberFormat('en-US', {
    useGrouping: false,
    minimumIntegerDigits: whole.length,
    minimumFractionDigits: decimals.length,
    maximumFractionDigits: 10,
    style: percent ? 'percent' : 'decimal',
  });
  return value => digits.format(value);
}

/** By style number. */
export function numberFormatsIn(styles: string): (Show | undefined)[] {
  const custom = (styles.match(/<(?:\w+:)?numFmt\s[^<>]*>/g) ?? [])
    .slice(0, MAX_CUSTOM_FORMATS)
    .map(tag => [formatIdOf(tag), formatCodeOf(tag) ?? ''] as const);
  const byId = new Map([...BUILT_IN, ...custom].map(([id, code]) => [id, showAs(code)]));
  const cellStyles = styles.split('cellXfs')[1]?.match(/<(?:\w+:)?xf\b[^<>]*>/g) ?? [];
  return cellStyles.map(tag => byId.get(formatIdOf(tag)));
}

export const withNumbersAsShown = (sheet: string, formats: (Show | undefined)[]): string =>
  formats.some(Boolean)
    ? sheet.replace(NUMBER_CELL, (cell, tag: string, opening: string, value: string) => {
        const show = formats[Number(styleOf(tag))];
        if (!show || (typeOf(tag) ?? 'n') !== 'n') return cell;
        return `${tag.replace(' t="n"', '')} t="str"${opening}${show(Number(value))}`;
      })
    : sheet;
