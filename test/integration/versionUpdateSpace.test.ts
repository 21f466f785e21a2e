import { PDFDocument, StandardFonts } from 'pdf-lib';
import { expect, it } from 'vitest';
import { getRectCenter, getRectUnion } from '../../src/domain/geometry/geometry';
import { getWritableRect, type PageSpace } from '../../src/domain/geometry/pageGeometry';
import { splitSourceRect } from '../../src/domain/geometry/sourceMapping';
import { filterItems, getItemBounds } from '../../src/domain/items/itemOperations';
import type { PageItem } from '../../src/domain/items/pageItems';
import { listGlyphRects, snapGap } from '../../src/domain/space/snapGap';
import { getRangeRects } from '../../src/domain/text/textGeometry';
import { buildAnnotation, buildTape } from '../fixtures/sampleLibrary';
import { createUpdateServices, TASK_OPTIONS } from '../support/versionUpdate';

const GEOMETRY = { widthPt: 612, heightPt: 792, rotation: 0 } as const;
const NO_MARGINS = { left: 0, top: 0, right: 0, bottom: 0 };

function listLines(name: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${name}${index} about ${name}topic${index}`);
}

const [LEFT, RIGHT] = [listLines('left', 12), listLines('right', 12)];

/** The lines are 12 pt apart, and those of the right column `rightOffsetPt` lower. */
async function createColumns(columns: string[][], rightOffsetPt = 6, scale = 1) {
  const document = await PDFDocument.create();
  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const page = document.addPage([612 * scale, 792 * scale]);
  columns.forEach((lines, column) =>
    lines.forEach((line, index) => {
      const [x, y] = [60 + 270 * column, 692 - 12 * index - column * rightOffsetPt];
      page.drawText(line, { x: x * scale, y: y * scale, size: 11 * scale, font });
    }),
  );
  return document.save();
}

async function openColumns() {
  const services = await createUpdateServices();
  const document = await services.importBytes(await createColumns([LEFT, RIGHT]));
  const session = await services.documents.openSession(document.id, TASK_OPTIONS.signal);
  await session.loadContent();
  const { model } = session;
  const [page] = model.pages;
  const setSpace = (space: PageSpace) =>
    model.applyChange({
      added: [],
      removed: [],
      removedPages: [{ page, pageIndex: 0 }],
      insertedPages: [{ page: { ...page, space }, pageIndex: 0 }],
    });
  const loadGlyphRects = async () =>
    listGlyphRects(await session.pdfSession!.textSource.loadLayout(0), GEOMETRY);

  /** Opens a gap after `LEFT[4]`, where the right column needs a detour. */
  async function insertGap() {
    const obstacles = { pdfRects: await loadGlyphRects(), noteRects: [] };
    const { positionPt, detours } = snapGap(GEOMETRY, obstacles, { x: 100, y: 151 });
    expect(detours).toHaveLength(1);
    setSpace({
      marginsPt: NO_MARGINS,
      gaps: [{ axis: 'y', offsetPt: positionPt, sizePt: 100, detours }],
    });
  }

  async function locateText(text: string) {
    const layout = await session.pdfPages!.textSource.loadLayout(0);
    const start = layout.text.indexOf(text);
    return getRangeRects(layout, { start, end: start + text.length });
  }

  const addItems = (added: PageItem[]) => model.applyChange({ added, removed: [] });
  const updateToVersion = (bytes: Uint8Array) => services.updateDocument(document, bytes);
  return {
    pageId: page.id,
    setSpace,
    loadGlyphRects,
    insertGap,
    locateText,
    addItems,
    updateToVersion,
  };
}

it('keeps every highlight beside a detour of a gap on its line', async () => {
  const columns = await openColumns();
  await columns.insertGap();
  const lines = [...LEFT.slice(3, 7), ...RIGHT.slice(3, 7)];
  for (const quotedText of lines) {
    const rects = await columns.locateText(quotedText);
    columns.addItems([buildAnnotation(columns.pageId, { type: 'highlight', rects, quotedText })]);
  }
  const { itemsByPage } = await columns.updateToVersion(
    await createColumns([
      ['A new opening', ...LEFT],
      ['Another one', ...RIGHT],
    ]),
  );
  for (const line of lines) {
    const highlight = filterItems(itemsByPage[0], 'highlight').find(
      (item) => item.quotedText === line,
    );
    const [{ y }] = await columns.locateText(line);
    expect(highlight?.rects, line).toMatchObject([{ y: expect.closeTo(y) }]);
  }
});

it.each([0, 3, 9])('cuts no line once the right column lies %d pt lower', async (offsetPt) => {
  const columns = await openColumns();
  await columns.insertGap();
  const { pages } = await columns.updateToVersion(
    await createColumns([['A new opening', ...LEFT], RIGHT], offsetPt),
  );
  expect(pages[0].space?.gaps).toHaveLength(1);
  const glyphRects = await columns.loadGlyphRects();
  expect(glyphRects.filter((rect) => splitSourceRect(pages[0], rect).length > 1)).toEqual([]);
});

it.each([
  ['moves to the other column', () => createColumns([RIGHT, LEFT]), 1],
  ['is twice as large', () => createColumns([LEFT, RIGHT], 6, 2), 2],
  ['is half as large', () => createColumns([LEFT, RIGHT], 6, 0.5), 0.5],
])('keeps notes in their margins when the text %s', async (_, createVersion, scale) => {
  const columns = await openColumns();
  columns.setSpace({ marginsPt: { left: 150, top: 60, right: 150, bottom: 60 }, gaps: [] });
  const positions = [
    { x: -120, y: 140 },
    { x: 640, y: 146 },
    { x: 480, y: -40 },
    { x: 480, y: 810 },
  ];
  const notes = positions.map((position) => ({
    ...buildTape(columns.pageId),
    rect: { ...position, width: 100, height: 10, rotation: 0 as const },
  }));
  columns.addItems(notes);
  const { pages, itemsByPage } = await columns.updateToVersion(await createVersion());
  const [left, right, top, bottom] = notes.map((note) =>
    getItemBounds(itemsByPage[0].find(({ id }) => id === note.id)!),
  );
  const [widthPt, heightPt] = [612 * scale, 792 * scale];
  expect(left.x + left.width).toBeLessThanOrEqual(0);
  expect(right.x).toBeGreaterThanOrEqual(widthPt);
  expect(top.y + top.height).toBeLessThanOrEqual(0);
  expect(bottom.y).toBeGreaterThanOrEqual(heightPt);
  const pageRect = getWritableRect({ widthPt, heightPt, rotation: 0, space: pages[0].space! });
  expect(getRectUnion([pageRect, left, right, top, bottom])).toEqual(pageRect);
  for (const [rect, line] of [
    [left, LEFT[4]],
    [right, RIGHT[4]],
  ] as const) {
    const [lineRect] = await columns.locateText(line);
    expect(Math.abs(getRectCenter(rect).y - getRectCenter(lineRect).y)).toBeLessThan(3 * scale);
  }
});
