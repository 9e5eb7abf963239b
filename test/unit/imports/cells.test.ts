import {openFile} from '../../../domain/imports/file/openFile';
import {nameSuggester} from '../../../domain/imports/people';
import {parseNumber, parseTime} from '../../../domain/imports/table/cells';
import {findDate} from '../../../domain/imports/table/dates';
import {csvOf, workbookOf} from '../../support/importFiles';

const sheetOf = async content => (await openFile(new File([await content], 'file'))).sheets[0];

test.each([
  ['99.8%', '.', 99.8],
  ['99,8 %', ',', 99.8],
  ['1,234', '.', 1234],
  ['1,234', ',', 1.234],
  ['1.234,5', ',', 1234.5],
  ['−.5', '.', -0.5],
  ['1.2E+3', '.', 1200],
  ['98.1%', ',', 98.1],
  ['1,2,3', '.', null],
  ['0x10', '.', null],
  ['1e999', '.', null],
  ['%', '.', null],
])('the number %s with the decimal mark %s', (text, mark, value) => {
  expect(parseNumber(text, mark)).toBe(value);
});

test.each([
  ['a\tb\n1,234\t0,5\n', ','],
  ['a;b\n1,234;0.5\n', '.'],
  ['a;b\n1,234;7\n', ','],
  ['a,b\n"1,234",7\n', '.'],
])('the decimal mark of %j', async (text, mark) => {
  expect((await sheetOf(text)).decimalMark).toBe(mark);
});

test.each([
  ['12:05am', '00:05'],
  ['12:05 P.M.', '12:05'],
  ['9pm', '21:00'],
  ['09:49:59.998', '09:50'],
  ['9/14/2026 2:30 PM', '14:30'],
  ['0,75', '18:00'],
  ['13:00pm', null],
  ['9', null],
])('the time %s', (text, time) => {
  expect(parseTime(text)).toBe(time);
});

test.each([
  ['5/19/2032', '2032-05-19'],
  ['19-May-32', '2032-05-19'],
  ['Waves for May 19, 2032', '2032-05-19'],
  ['19/5/2032', null],
  ['2/30/2032', null],
  ['May 19', null],
])('the date %s', (text, date) => {
  expect(findDate(text)).toBe(date);
});

test('a workbook’s numbers read as they are shown, without losing digits', async () => {
  const cells = [[0.998, '0.0%'], [0, '0.0'], [41207, '0000000'], [88.456, '0.00'], [0.1 + 0.2]];
  const row = cells.map(([value, format]) => ({type: Number, value, format}));
  const {rows} = await sheetOf(workbookOf({Sheet1: [row]}));
  expect(rows[0].cells).toEqual(['99.8%', '0.0', '0041207', '88.456', '0.3']);
});

test.each([csvOf, table => workbookOf({Sheet1: table})])(
  'a file that is read in many pieces loses no cell (%#)',
  async save => {
    const table = Array.from({length: 3000}, (_, n) => [
      `${n}.5%`,
      `${n}.0`,
      `"Ñ", ${'é'.repeat(200)}`,
    ]);
    const {rows} = await sheetOf(save(table));
    expect(rows).toEqual(table.map((cells, index) => ({line: index + 1, cells})));
  },
);

test.each([
  ['INES MARIA MUNOZ', 'Inés Muñoz'],
  ['Muñoz, Inés', 'Inés Muñoz'],
  ['Inés Muñoz Ortega', 'Inés Muñoz'],
  ['Inés Ortega', undefined],
  ['Inés', undefined],
  ['Bo Park Jr.', undefined],
])('the name %s suggests %s', (name, suggested) => {
  const people = ['Inés Muñoz', 'Bo T Park', 'Bo J Park'].map(displayName => ({displayName}));
  expect(nameSuggester(people)(name)?.displayName).toBe(suggested);
});
