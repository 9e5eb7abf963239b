import type {Page} from '@playwright/test';

/** Drops files on the import page, by name, and returns their cards once they are read. */
export async function dropFiles(page: Page, files: Record<string, string | Buffer>) {
  const picked = Object.entries(files).map(([name, content]) => ({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)}));
  await page.locator('input[type=file]').setInputFiles(picked);
  const cards = picked.map(({name}) => page.getByRole('region', {name}));
  for (const card of cards) await card.waitFor();
  return cards;
}
