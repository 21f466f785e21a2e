import type { Page } from '@playwright/test';
import { getRectCenter, type Point } from '../../src/domain/geometry/geometry';
import { invertMatrix, transformPoint, transformRect } from '../../src/domain/geometry/matrix';
import { getDisplayedSize, getPageToDisplayMatrix } from '../../src/domain/geometry/pageGeometry';
import { expect, expectAccessible, getButton, pressButtons, test } from '../support/app';
import { findChangedBounds, type Bitmap } from '../support/bitmap';
import { capturePage, clickOnPage, dragOnPage, waitForPage } from '../support/canvas';
import { expectExportToMatchScreen, pressAction, shareDocument } from '../support/editor';
import { submitDialogText } from '../support/library';
import { readPdfPages } from '../support/pdfReader';
import { reloadAfterSaving } from '../support/saving';
import { openFixturePdf, searchText, selectFirstWord } from '../support/reader';
import { switchToDocument } from '../support/workspace';

const CROP_BOX = { x: 31, y: 57, width: 344, height: 300 };
const GEOMETRIES = ([0, 90, 180, 270] as const).map((rotation) => ({
  widthPt: CROP_BOX.width,
  heightPt: CROP_BOX.height,
  rotation,
}));
/** The word "Target" on the first fixture line, in page points. */
const WORD_RECT = { x: 72, y: 85, width: 46.2, height: 19 };
const TARGET_POINT = getRectCenter(WORD_RECT);

function getPageFractions(pageIndex: number, point: Point): [number, number] {
  const { x, y } = transformPoint(getPageToDisplayMatrix(GEOMETRIES[pageIndex]), point);
  const { width, height } = getDisplayedSize(GEOMETRIES[pageIndex]);
  return [x / width, y / height];
}

/** Returns the bounds, in page points, of the pixels that differ from `before`. */
async function measureMark(page: Page, pageIndex: number, before: Bitmap) {
  const { width, height } = before;
  const bounds = findChangedBounds(before, await capturePage(page, pageIndex), {
    x: 2,
    y: 2,
    width: width - 4,
    height: height - 4,
  });
  const scale = getDisplayedSize(GEOMETRIES[pageIndex]).width / width;
  return transformRect(
    invertMatrix(getPageToDisplayMatrix(GEOMETRIES[pageIndex])),
    transformRect([scale, 0, 0, scale, 0, 0], bounds!),
  );
}

function dragOverWord(page: Page, pageIndex: number) {
  const points = [WORD_RECT.x + 1, WORD_RECT.x + WORD_RECT.width - 1].map((x) =>
    getPageFractions(pageIndex, { x, y: TARGET_POINT.y }),
  );
  return dragOnPage(page, points, pageIndex);
}

async function drawSignature(page: Page) {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({ position: { x: 40, y: 60 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 40, y: 120 } });
  await pad.hover({ position: { x: 240, y: 120 } });
  await page.mouse.up();
  await getButton(page, 'Save').click();
}

interface TypeCase {
  name: string;
  /** Null for a mark that is exported as page content. */
  subtype: string | null;
  addMark(page: Page, pageIndex: number): Promise<void>;
  /** Without it, the mark must span `WORD_RECT`. */
  center?: Point;
}

const MARKUP_SUBTYPES = {
  Highlight: 'Highlight',
  Underline: 'Underline',
  'Squiggly underline': 'Squiggly',
  Strikeout: 'StrikeOut',
};

const MARKUP_CASES = Object.entries(MARKUP_SUBTYPES).map(([name, subtype]): TypeCase => ({
  name,
  subtype,
  async addMark(page, pageIndex) {
    if (pageIndex === 0) await pressButtons(page, 'Mark text', name);
    await dragOverWord(page, pageIndex);
  },
}));

const POINT_CASES: TypeCase[] = [
  {
    name: 'Drawing',
    subtype: 'Ink',
    center: TARGET_POINT,
    async addMark(page, pageIndex) {
      await pressButtons(page, 'Pen');
      await dragOverWord(page, pageIndex);
      await pressButtons(page, 'Read');
      await clickOnPage(page, getPageFractions(pageIndex, TARGET_POINT), pageIndex);
    },
  },
  {
    name: 'Sticky note',
    subtype: 'Text',
    center: TARGET_POINT,
    async addMark(page, pageIndex) {
      await pressButtons(page, 'Insert', 'Sticky note');
      await clickOnPage(page, [0.5, 0.5], pageIndex);
      await submitDialogText(page, 'Moved');
      await expect(page.getByRole('dialog')).toBeHidden();
      await dragOnPage(page, [[0.5, 0.5], getPageFractions(pageIndex, TARGET_POINT)], pageIndex);
    },
  },
  {
    name: 'Handwritten pages',
    subtype: 'Text',
    center: TARGET_POINT,
    async addMark(page, pageIndex) {
      await pressButtons(page, 'Insert', 'Handwritten pages');
      await clickOnPage(page, getPageFractions(pageIndex, TARGET_POINT), pageIndex);
      if (pageIndex > 0) return page.getByText('Notes on Report').click();
      await pressButtons(page, 'New notebook');
      await expect(getButton(page, 'Search')).toBeHidden();
      await waitForPage(page);
      await switchToDocument(page, 'Report.pdf');
      await expect(getButton(page, 'Search')).toBeVisible();
      await clickOnPage(page, getPageFractions(pageIndex, TARGET_POINT), pageIndex);
    },
  },
  {
    name: 'Signature',
    subtype: null,
    center: TARGET_POINT,
    async addMark(page, pageIndex) {
      await pressButtons(page, 'Insert', 'Signature');
      await (pageIndex === 0 ? drawSignature(page) : pressButtons(page, 'Place signature 1'));
      await expect(page.getByRole('dialog')).toBeHidden();
      await clickOnPage(page, getPageFractions(pageIndex, TARGET_POINT), pageIndex);
    },
  },
];

/** `emptyPages` are the pixels of each page without a mark. */
async function expectMarksOnTarget(
  page: Page,
  { name, subtype, addMark, center }: TypeCase,
  emptyPages: Bitmap[],
) {
  for (const [pageIndex, before] of emptyPages.entries()) {
    await addMark(page, pageIndex);
    await expect(page.getByRole('toolbar', { name: `${name} options` })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(async () => {
      const bounds = await measureMark(page, pageIndex, before);
      const { x, y } = getRectCenter(bounds);
      expect(Math.abs(x - (center ?? TARGET_POINT).x)).toBeLessThan(1);
      expect(Math.abs(y - (center ?? TARGET_POINT).y)).toBeLessThan(
        center ? 1 : WORD_RECT.height / 2,
      );
      // A line's round caps and the pixel grid add to its width.
      if (!center) expect(Math.abs(bounds.width - WORD_RECT.width)).toBeLessThan(4);
    }).toPass({ timeout: 20_000 });
  }
  // On a single canvas, pdf.js ignores the NoRotate flag of a Text annotation.
  const bytes = await expectExportToMatchScreen(page, subtype === 'Text' ? 0 : 1);
  const [{ annotations }] = await readPdfPages(bytes);
  expect(
    annotations.map((annotation) => annotation.subtype).filter((value) => value !== 'Popup'),
  ).toEqual(subtype ? [subtype] : []);
}

/** Undoes every change, and leaves any tool. */
async function resetDocument(page: Page) {
  await expect(page.getByRole('dialog')).toBeHidden();
  while (await getButton(page, 'Undo').isEnabled()) await page.keyboard.press('Control+z');
  if (await getButton(page, 'Read').isVisible()) await pressButtons(page, 'Read');
}

for (const [kind, typeCases] of Object.entries({
  'text markup': MARKUP_CASES,
  'other mark': POINT_CASES,
})) {
  test(`each ${kind} is within 1 pt of its target on cropped pages at each rotation`, async ({
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width: 360, height: 1760 });
    await openFixturePdf(page, {
      pages: GEOMETRIES.map(({ rotation }) => ({ lines: ['Target'], cropBox: CROP_BOX, rotation })),
    });
    const emptyPages: Bitmap[] = [];
    for (const pageIndex of GEOMETRIES.keys()) emptyPages.push(await capturePage(page, pageIndex));
    for (const typeCase of typeCases) {
      await test.step(typeCase.name, () => expectMarksOnTarget(page, typeCase, emptyPages));
      await resetDocument(page);
    }
  });
}

test('lists, filters and finds a yellow highlight with a note', async ({ page }) => {
  await openFixturePdf(page, { pages: [{ lines: ['Alpha', '', '', '', 'Beta'] }, {}, {}] });
  await selectFirstWord(page);
  await pressButtons(page, 'Highlight');
  await expect(getButton(page, 'Yellow')).toHaveAttribute('aria-pressed', 'true');
  await pressButtons(page, 'Add note');
  await page.getByTestId('dialog-input').pressSequentially('check');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await selectFirstWord(page, 4);
  await pressButtons(page, 'Underline', 'Green', 'Delete', 'Undo');
  const [{ annotations }] = await readPdfPages(await shareDocument(page));
  expect(annotations.filter(({ subtype }) => subtype !== 'Popup')).toMatchObject([
    { subtype: 'Highlight', color: '#ffd60a', contents: 'check' },
    { subtype: 'Underline', color: '#15803d' },
  ]);

  await reloadAfterSaving(page);
  await waitForPage(page);
  await pressAction(page, 'Notes');
  await expect(page.getByTestId('note-item')).toHaveText([/Page 1.*Alpha.*check/, /Page 1.*Beta/]);
  await expectAccessible(page);
  await pressButtons(page, 'Only green');
  await expect(page.getByTestId('note-item')).toHaveText([/Beta/]);
  await pressButtons(page, 'Filter by type', 'Highlight');
  await expect(page.getByTestId('note-item')).toHaveText([/Alpha/]);
  await pressButtons(page, 'Cancel');
  await searchText(page, 'CHECK', 'No results');
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(page.getByTestId('search-status')).toHaveText('1 result');
  await page.getByTestId('search-hit-0').click();
  await expect(page.getByTestId('reply-input')).toBeVisible();
});

test('keeps a placed signature when the saved one is deleted', async ({ page }) => {
  await openFixturePdf(page, { pages: 1 });
  await pressButtons(page, 'Insert', 'Signature');
  await drawSignature(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await clickOnPage(page, [0.5, 0.5]);
  await pressButtons(page, 'Insert', 'Signature', 'Delete signature 1');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('signature-pad')).toBeVisible();
  await reloadAfterSaving(page);
  await waitForPage(page);
  await pressAction(page, 'Notes');
  await expect(
    page.getByTestId('note-item').getByTestId('ink-preview').locator('path'),
  ).toHaveCount(1);
});
