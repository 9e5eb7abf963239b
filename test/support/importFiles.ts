import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/universal';
import {openFile} from '../../domain/imports/file/openFile';
import {recognize, whyUnrecognized} from '../../domain/imports/recognize';

// A table is an array of rows, each an array of text, with its header first.

export const csvOf = (table, options = {}) =>
  Papa.unparse(table, {newline: '\n', ...options}) + (options.newline ?? '\n');

/** As a spreadsheet stores what was typed: `99.8%` becomes 0.998, in a format that shows it so. */
function typedCell(cell) {
  if (typeof cell !== 'string') return cell;
  const [, digits, decimals = '', percent] = /^((?:0|[1-9]\d*)(\.\d+)?)(%?)$/.exec(cell) ?? [];
  if (!digits) return cell || null;
  const format = `0${decimals.replace(/\d/g, '0')}${percent}`;
  return {type: Number, value: Number(digits) / (percent ? 100 : 1), format};
}

/** Takes tables by sheet name. */
export async function workbookOf(tables) {
  const sheets = Object.entries(tables).map(([sheet, table]) => ({
    sheet,
    data: table.map(row => row.map(typedCell)),
  }));
  const workbook = await writeExcelFile(sheets).toBlob();
  return Buffer.from(await workbook.arrayBuffer());
}

const eachCell = (table, change) => table.map(row => row.map(change));
const withHeader = ([header, ...rows], change) => [header.map(change), ...rows];
const decimalComma = cell => cell.replace(/^(\d+)\.(\d+%?)$/, '$1,$2');

/** The ways that people save one table, for `test.each`: a name, and table => content. */
export const RESAVED = Object.entries({
  'semicolons and decimal commas': table => csvOf(eachCell(table, decimalComma), {delimiter: ';'}),
  tabs: table => csvOf(table, {delimiter: '\t'}),
  'CRLF and a byte-order mark': table => `\ufeff${csvOf(table, {newline: '\r\n'})}`,
  'no last line break': table => csvOf(table).slice(0, -1),
  'every cell quoted and padded': table =>
    csvOf(
      eachCell(table, cell => ` ${cell} `),
      {quotes: true},
    ),
  'a title row': table => csvOf([['Station report, for internal use'], [], ...table]),
  'blank rows': table => csvOf(table.flatMap(row => [row, row.map(() => ''), []])),
  'upper-case headers': table => csvOf(withHeader(table, cell => cell.toUpperCase())),
  'lower-case headers': table => csvOf(withHeader(table, cell => cell.toLowerCase())),
  'reversed columns': table => csvOf(table.map(row => [...row].reverse())),
  'a workbook': table => workbookOf({Sheet1: table}),
  'a workbook behind a cover sheet': table => workbookOf({Notes: [['Read me']], Data: table}),
});

/** What the importer makes of text or bytes. Rejects with the `Refusal` that a person would read. */
export async function readContent(content, {name = 'export', today = '2026-09-14'} = {}) {
  const file = await openFile(new File([await content], name));
  const reading = recognize(file, today);
  if (!reading) throw whyUnrecognized(file);
  return reading;
}
