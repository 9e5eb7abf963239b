/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

export const saveFile = (fileName: string, href: string): void =>
  Object.assign(document.createElement('a'), {href, download: fileName}).click();

export function saveCsv(fileName: string, csv: string): void {
  const href = URL.createObjectURL(new Blob([BYTE_ORDER_MARK, csv], {type: 'text/csv'}));
  saveFile(fileName, href);
  URL.revokeObjectURL(href);
}
