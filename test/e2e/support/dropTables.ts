import type {Page} from '@playwright/test';
import {csvOf} from '../../support/importFiles';
import {dropFiles} from './dropFiles';

/** Drops tables on the import page as CSV files, by file name, and waits until they are read. */
export async function dropTables(page: Page, tables: Record<string, string[][]>) {
  const names = Object.keys(tables);
  await dropFiles(page, Object.fromEntries(names.map(name => [name, csvOf(tables[name])])));
  for (const name of names) await page.getByRole('region', {name}).waitFor();
}
