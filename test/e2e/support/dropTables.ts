import type {Page} from '@playwright/test';
import {csvOf} from '../../support/importFiles';
import {dropFiles} from './dropFiles';

/** Drops tables as CSV files, by file name. */
export const dropTables = (page: Page, tables: Record<string, string[][]>) =>
  dropFiles(
    page,
    Object.fromEntries(Object.entries(tables).map(([name, table]) => [name, csvOf(table)])),
  );
