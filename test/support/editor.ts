import type { Page } from '@playwright/test';
import { captureDownload, expect, getButton } from './app';
import { getColorDistance, type Bitmap, type Rgb } from './bitmap';
import { capturePage } from './canvas';
import { readPdfPages, renderWithPdfJs } from './pdfReader';
import { renderWithPoppler } from './pdfTools';

const SUPERSAMPLING_FACTOR = 4;
const BLOCK_SIZE_PX = 6;
const MAX_BLOCK_COLOR_DISTANCE = 40;

/** Presses an action that is on screen or under "More". */
export async function pressAction(page: Page, name: string) {
  // A closing menu can still contain a button named `name`.
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'More')).toBeVisible();
  if (!(await getButton(page, name).isVisible())) await getButton(page, 'More').click();
  await getButton(page, name).click();
}

/** Waits for the grid, because the document screen shares button names with the organiser. */
export async function showOrganiser(page: Page) {
  await pressAction(page, 'Organise pages');
  await expect(page.getByTestId(/^page-thumbnail-/).first()).toBeVisible();
}

/** Shares the open document with the default options, and returns the bytes sent. */
export async function shareDocument(page: Page) {
  await pressAction(page, 'Share');
  return (await captureDownload(page, () => getButton(page, 'Open in another app').click())).bytes;
}

function getMeanColor({ width, data }: Bitmap, left: number, top: number, size: number) {
  const sums = [0, 0, 0];
  for (let y = top; y < top + size; y++) {
    for (let offset = 4 * (y * width + left), x = 0; x < size; x++, offset += 4) {
      for (let channel = 0; channel < 3; channel++) sums[channel] += data[offset + channel];
    }
  }
  return sums.map((sum) => sum / size ** 2) as Rgb;
}

/**
 * Shares the open document and compares one page with the screen, block by block. The page must be
 * entirely in view. The reader is pdf.js, or Poppler when PDF_RENDERER is "poppler".
 */
export async function expectExportToMatchScreen(page: Page, pageIndex = 0) {
  const screen = await capturePage(page, pageIndex);
  const bytes = await shareDocument(page);
  const { widthPt } = (await readPdfPages(bytes))[pageIndex];
  const renderPage = process.env.PDF_RENDERER === 'poppler' ? renderWithPoppler : renderWithPdfJs;
  const exported = await renderPage(bytes, {
    pageIndex,
    pixelsPerPoint: (SUPERSAMPLING_FACTOR * screen.width) / widthPt,
  });
  const mismatches: object[] = [];
  for (let y = 2; y < screen.height - BLOCK_SIZE_PX - 2; y += BLOCK_SIZE_PX / 2) {
    for (let x = 2; x < screen.width - BLOCK_SIZE_PX - 2; x += BLOCK_SIZE_PX) {
      const distance = getColorDistance(
        getMeanColor(screen, x, y, BLOCK_SIZE_PX),
        getMeanColor(
          exported,
          SUPERSAMPLING_FACTOR * x,
          SUPERSAMPLING_FACTOR * y,
          SUPERSAMPLING_FACTOR * BLOCK_SIZE_PX,
        ),
      );
      if (distance > MAX_BLOCK_COLOR_DISTANCE) mismatches.push({ x, y, distance });
    }
  }
  expect(mismatches.slice(0, 5)).toEqual([]);
  return bytes;
}
