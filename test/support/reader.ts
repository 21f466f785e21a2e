import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Point } from '../../src/domain/geometry/geometry';
import { createPdf, FIXTURE_TEXT, type FixtureOptions } from '../fixtures/pdf';
import { expect, getButton } from './app';
import { connectPointers, mapFractions, waitForPage } from './canvas';
import { pressAction } from './editor';
import { importPdf, openLibraryItem } from './library';

/** Starts the app, imports `bytes` and waits for the first page. */
export async function openPdf(page: Page, name: string, bytes: Uint8Array) {
  await page.goto('/');
  await importPdf(page, name, bytes);
  await openLibraryItem(page, name);
  await waitForPage(page);
}

export async function openFixturePdf(page: Page, options: FixtureOptions, name = 'Report.pdf') {
  await openPdf(page, name, await createPdf(options));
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

/** Fixture pages are greyscale, so a green pixel belongs to the text selection. */
async function hasSelectionTint(page: Page, point: Point) {
  const screenshot = await page.screenshot({ clip: { ...point, width: 2, height: 2 } });
  const [red, green] = PNG.sync.read(screenshot).data;
  return green - red > 15;
}

/** Long-presses the first word of a fixture line with a finger. */
export async function selectFirstWord(page: Page, lineIndex = 0, pageIndex = 0) {
  const { touch } = await connectPointers(page);
  const point = await locateFixtureText(page, lineIndex, 8, pageIndex);
  await expect.poll(() => hasSelectionTint(page, point)).toBe(false);
  await touch.down(point);
  await expect.poll(() => hasSelectionTint(page, point)).toBe(true);
  await touch.up();
  await expect(getButton(page, 'Copy')).toBeVisible();
}

export async function searchText(page: Page, query: string, expectedStatus: string) {
  await pressAction(page, 'Search');
  await enterSearchQuery(page, query, expectedStatus);
}

/** Requires an open search panel. */
export async function enterSearchQuery(page: Page, query: string, expectedStatus: string) {
  await page.getByTestId('search-input').fill(query);
  await expect(page.getByTestId('search-status')).toHaveText(expectedStatus);
}
