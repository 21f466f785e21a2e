import type { Page } from '@playwright/test';
import { createPdf, FIXTURE_TEXT, type FixtureOptions } from '../fixtures/pdf';
import { expect, getButton } from './app';
import { connectPointers, mapFractions, waitForPage } from './canvas';
import { pressAction } from './editor';
import { importPdf, openLibraryItem } from './library';

/** Starts the app, imports a generated PDF and waits for its first page. */
export async function openFixturePdf(page: Page, options: FixtureOptions, name = 'Report.pdf') {
  await page.goto('/');
  await importPdf(page, name, await createPdf(options));
  await openLibraryItem(page, name);
  await waitForPage(page);
}

/** Returns the window position of a line of an unrotated fixture page, `offsetPt` along it. */
export async function locateFixtureText(
  page: Page,
  lineIndex: number,
  offsetPt: number,
  pageIndex = 0,
) {
  const { leftPt, firstBaselinePt, lineHeightPt, fontSizePt } = FIXTURE_TEXT;
  const yPt = firstBaselinePt + lineIndex * lineHeightPt - fontSizePt / 3;
  const [point] = await mapFractions(page, [[(leftPt + offsetPt) / 612, yPt / 792]], pageIndex);
  return point;
}

/** Long-presses the first word of a fixture line with a finger. */
export async function selectFirstWord(page: Page, lineIndex = 0, pageIndex = 0) {
  const { touch } = await connectPointers(page);
  await touch.down(await locateFixtureText(page, lineIndex, 8, pageIndex));
  // A timer of the page itself cannot fire before the shorter long-press timer.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 700)));
  await touch.up();
  await expect(getButton(page, 'Copy')).toBeVisible();
}

export async function searchText(page: Page, query: string, expectedStatus: string) {
  if (!(await page.getByTestId('search-input').isVisible())) await pressAction(page, 'Search');
  await page.getByTestId('search-input').fill(query);
  await expect(page.getByTestId('search-status')).toHaveText(expectedStatus);
}
