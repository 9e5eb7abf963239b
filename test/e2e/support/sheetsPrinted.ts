import type {Page} from '@playwright/test';

const margin = {top: '0.5in', right: '0.5in', bottom: '0.5in', left: '0.5in'};

export async function sheetsPrinted(page: Page, paper = {}) {
  const pdf = await page.pdf({margin, ...paper});
  return String(pdf).match(/\/Type \/Page\b/g).length;
}
