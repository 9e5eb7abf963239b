import type {Page} from '@playwright/test';
import {csvOf} from '../../support/importFiles';

/** Drops tables on the import page as CSV files, by file name, and waits until they are read. */
export async function dropTables(page: Page, tables: Record<string, string[][]>) {
  const files = Object.entries(tables).map(([name, table]) => ({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(csvOf(table)),
  }));
  await page.locator('input[type=file]').setInputFiles(files);
  for (const {name} of files) await page.getByRole('region', {name}).waitFor();
}
