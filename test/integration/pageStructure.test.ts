import { beforeAll, describe, expect, it, vi } from 'vitest';
import { Viewport } from '../../src/canvas/viewport/Viewport';
import {
  createStructureSource,
  type PageStructureSource,
} from '../../src/documents/PageStructureSource';
import type { Page } from '../../src/domain/entities';
import { getRectCenter } from '../../src/domain/geometry/geometry';
import { listFlowRanges, listReflowedBlocks } from '../../src/domain/structure/readingOrder';
import { findCrossReference } from '../../src/domain/structure/references';
import { listBlockWords } from '../../src/domain/structure/words';
import { getGlyphRect } from '../../src/domain/text/textGeometry';
import { TextSelectionStore } from '../../src/editor/textSelection/TextSelectionStore';
import type { PdfDocument } from '../../src/engine/PdfDocument';
import { ColumnNavigator } from '../../src/features/columns/ColumnNavigator';
import { findReferencePreview, loadLinkPreview } from '../../src/features/links/findPreview';
import { createMemoryStore } from '../../src/search/createMemoryStore';
import { FileStructureSource } from '../../src/search/FileStructureSource';
import { FileTextSource } from '../../src/search/FileTextSource';
import { createContentPdf, showText } from '../fixtures/contentPdf';
import { createPaperPdf, PAPER_COLUMNS } from '../fixtures/paperPdf';
import { createPdf } from '../fixtures/pdf';
import { openPdfBytes } from '../support/nodeEngine';

vi.mock('react-native', () => import('../fakes/uiThread'));
vi.mock('react-native-reanimated', () => import('../fakes/uiThread'));
vi.mock('react-native-worklets', () => import('../fakes/uiThread'));
vi.mock('@shopify/react-native-skia', () => ({}));

const { signal } = new AbortController();
const geometry = { widthPt: 612, heightPt: 792, rotation: 0 } as const;
const pages: Page[] = [0, 1].map((index) => ({
  id: `${index}`,
  pdfPageIndex: index,
  paperStyle: null,
  geometry,
}));
let pdf: PdfDocument;
let textSource: FileTextSource;
let structureSource: PageStructureSource;

function createSources(file: PdfDocument, documentPages = pages) {
  const textSource = new FileTextSource(file, createMemoryStore(file.pageCount));
  return {
    textSource,
    structureSource: createStructureSource({ pdf: file, textSource }, documentPages, textSource),
  };
}

async function locateText(pageIndex: number, text: string) {
  const layout = await textSource.loadLayout(pageIndex);
  const offset = layout.text.replaceAll('\n', ' ').indexOf(text);
  return { layout, offset, point: getRectCenter(getGlyphRect(layout, offset)!) };
}

beforeAll(async () => {
  pdf = await openPdfBytes(await createPaperPdf());
  ({ textSource, structureSource } = createSources(pdf));
});

describe('analysis', () => {
  it('finds the columns, and the type of each block in reading order', async () => {
    const listTypes = async (pageIndex: number) =>
      (await structureSource.loadStructure(pageIndex)).blocks.map(
        ({ type, columnIndex }) => `${columnIndex} ${type}`,
      );
    expect(await listTypes(0)).toEqual(
      '0 heading,1 heading,1 paragraph,1 paragraph,2 paragraph,2 heading,2 paragraph,-1 running,-1 running'.split(
        ',',
      ),
    );
    expect(await listTypes(1)).toEqual(
      '0 paragraph,0 figure,0 caption,0 heading,0 paragraph,1 heading,1 paragraph,1 paragraph,1 paragraph,-1 running,-1 running'.split(
        ',',
      ),
    );
  });

  it('gives the same columns without font styles, as recognised text has', async () => {
    const loadLayout = async (pageIndex: number) => ({
      ...(await textSource.loadLayout(pageIndex)),
      styleRuns: undefined,
    });
    const file = {
      pdf: { ...pdf },
      textSource: Object.create(textSource, { loadLayout: { value: loadLayout } }),
    };
    const { columns } = await createStructureSource(file, pages, file.textSource).loadStructure(0);
    expect(columns.slice(1).map(({ x }) => Math.round(x))).toEqual(PAPER_COLUMNS.leftPt);
  });

  it('joins a paragraph across a column break', async () => {
    const structure = await structureSource.loadStructure(0);
    const texts = listReflowedBlocks(structure).map((block) =>
      listBlockWords(structure.layout, block)
        .map(({ text, separator }) => text + separator)
        .join(''),
    );
    expect(texts).toHaveLength(6);
    expect(texts[3]).toContain('runs from the left column into the right one.');
  });

  it.each([0, 90, 180, 270] as const)(
    'removes a line-end hyphen on a page rotated by %i',
    async (rotation) => {
      const content =
        showText('An inter-') +
        showText('national well-', 40, 216) +
        showText('known text', 40, 192);
      const sources = createSources(
        await openPdfBytes(await createContentPdf(content, { rotation })),
      );
      const structure = await sources.structureSource.loadStructure(0);
      const words = structure.blocks.flatMap((block) => listBlockWords(structure.layout, block));
      expect(words.map(({ text, separator }) => text + separator).join('')).toBe(
        'An international well-known text',
      );
    },
  );

  it('moves the blocks below an inserted space, and keeps their order', async () => {
    const marginsPt = { left: 0, top: 0, right: 0, bottom: 0 };
    const space = { marginsPt, gaps: [{ axis: 'y', offsetPt: 120, sizePt: 200 }] } as const;
    const original = await structureSource.loadStructure(0);
    const { columns } = await createSources(pdf, [
      { ...pages[0], space },
    ]).structureSource.loadStructure(0);
    expect(columns.map(({ y }, index) => Math.round(y - original.columns[index].y))).toEqual([
      0, 200, 200,
    ]);
  });

  it('derives an outline without the title', async () => {
    const outline = await structureSource.deriveOutline();
    expect(
      outline.map(({ title, depth, destination }) => [title, depth, destination?.pageIndex]),
    ).toEqual([
      ['1 Introduction', 0, 0],
      ['1.1 Scope', 1, 0],
      ['2 Method', 0, 1],
      ['References', 0, 1],
    ]);
  });

  it('reports the progress of an outline by pages', async () => {
    const onProgress = vi.fn();
    const longPdf = await openPdfBytes(await createPdf({ pages: 48 }));
    const source = new FileStructureSource(longPdf, createSources(longPdf).textSource);
    await source.deriveOutline({ onProgress });
    expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
  });

  it('bounds the content from its header to its page number', async () => {
    const { x, y, width, height } = (await structureSource.loadContentBounds(0))!;
    [54, 45, 557, 732].forEach((edgePt, index) =>
      expect(Math.abs([x, y, x + width, y + height][index] - edgePt)).toBeLessThan(3),
    );
  });
});

describe('previews', () => {
  it.each([
    ['2] and', ['[2] B. Okafor']],
    ['Smith, 2020', ['[3] C. Smith.']],
    ['Figure 1 here', ['', 'Figure 1: Tim']],
  ])('finds the target of "%s"', async (text, expectedTexts) => {
    const { layout, offset } = await locateText(0, text);
    const reference = findCrossReference(layout.text, offset)!;
    const preview = await findReferencePreview(
      { textSource, structureSource },
      reference,
      { pageIndex: 0, offset },
      signal,
    );
    expect(preview?.destination.pageIndex).toBe(1);
    expect(preview?.blocks.map((block) => block.text.slice(0, 13))).toEqual(expectedTexts);
  });

  it.each(['see [9]', 'in Figure 7', '(Smith, 1999)', 'Eq. (2)', 'in [0, 1]'])(
    'finds none for "%s"',
    async (text) => {
      const reference = findCrossReference(text, text.length - 2);
      const origin = { pageIndex: 0, offset: 0 };
      expect(
        reference &&
          (await findReferencePreview({ textSource, structureSource }, reference, origin, signal)),
      ).toBeNull();
    },
  );

  it('shows the entry below the point of a link', async () => {
    const { point } = await locateText(1, '[2] B.');
    const destination = { pageIndex: 1, point: { x: point.x - 12, y: point.y - 10 } };
    const { blocks } = await loadLinkPreview({ textSource, structureSource }, destination);
    expect(blocks.map(({ text }) => text.slice(0, 6))).toEqual(['[2] B.']);
  });
});

describe('a page break', () => {
  it('does not put the running header or the page number into a selection', async () => {
    const [start, end] = [await locateText(0, 'starts here'), await locateText(1, 'second page')];
    const createPointer = (pageIndex: number, { point }: typeof start) => ({
      ...{ pageIndex, point, pageId: `${pageIndex}`, scale: 1, pointerType: 'touch' as const },
      screenPoint: { x: 0, y: 500 * pageIndex },
      mapToPage: () => point,
    });
    const selection = new TextSelectionStore(
      () => ({ textSource, structureSource }),
      expect.unreachable as never,
    );
    const anchor = { start: start.offset, end: start.offset + 6 };
    selection.beginSelectionDrag(createPointer(0, start), () => anchor).move(createPointer(1, end));
    await selection.waitForPages();
    expect(selection.text.replaceAll('\n', ' ')).toBe('starts here and finishes on the second');
    expect(selection.activeSelection?.map(({ pageIndex }) => pageIndex)).toEqual([0, 1]);
  });

  it('skips a figure and its caption on a page that is selected whole', async () => {
    const structure = await structureSource.loadStructure(1);
    const text = listFlowRanges(structure, null, null).map(({ start, end }) =>
      structure.layout.text.slice(start, end),
    );
    expect(text.join()).toContain('2 Method');
    expect(text.join()).not.toMatch(/Figure 1|Journal/);
  });
});

describe('ColumnNavigator', () => {
  function createView() {
    const getPageIndex = Number;
    const viewport = new Viewport({ pages, storedPages: pages, getPageIndex }, 8);
    viewport.setViewSize({ width: 360, height: 480 });
    const columns = new ColumnNavigator(viewport, structureSource);
    /** Does what the UI thread's report and the idle timer do after an animation. */
    async function finishAnimation(animation: Promise<void>) {
      await animation;
      const { x, y, zoom } = viewport.sharedCamera;
      viewport.setCamera({ x: x.get(), y: y.get(), zoom: zoom.get() });
      await columns.updateActiveColumn();
    }
    return { viewport, columns, finishAnimation };
  }

  it('fits the tapped column, and steps through every column in both directions', async () => {
    const { viewport, columns, finishAnimation } = createView();
    const { point } = await locateText(0, 'Earlier');
    await finishAnimation(
      columns.toggleFit({
        pageIndex: 0,
        point,
        screenPoint: viewport.mapRectToScreen(0, { ...point, width: 0, height: 0 }),
      }),
    );
    const getFittedColumn = async () => {
      for (const pageIndex of viewport.listPageIndexes()) {
        const rects = (await structureSource.loadStructure(pageIndex)).columns.map((rect) =>
          viewport.mapRectToScreen(pageIndex, rect),
        );
        const index = rects.findIndex(
          ({ x, y, width, height }) =>
            Math.abs(x - 8) + Math.abs(width - 344) < 1 && y < 480 && y + height > 40,
        );
        if (index >= 0) return `${pageIndex}/${index}`;
      }
    };
    const visitColumns = async (direction: 1 | -1) => {
      const visited = new Set([await getFittedColumn()]);
      for (let stepCount = 0; stepCount < 12; stepCount++) {
        await finishAnimation(columns.queueStep(direction));
        visited.add(await getFittedColumn());
      }
      return [...visited];
    };
    expect(await visitColumns(1)).toEqual(['0/1', '0/2', '1/0', '1/1']);
    expect(await visitColumns(-1)).toEqual(['1/1', '1/0', '0/2', '0/1', '0/0']);
  });

  it('zooms out as far as the column of a revealed rectangle needs', async () => {
    const { viewport } = createView();
    viewport.setCamera({ x: 0, y: 0, zoom: 5 });
    const { point } = await locateText(0, 'starts here');
    const column = (await structureSource.loadStructure(0)).columns[2];
    const hit = { ...point, width: 20, height: 10 };
    viewport.revealRectInColumn(0, hit, column);
    expect(viewport.mapRectToScreen(0, column)).toMatchObject({
      x: expect.closeTo(8),
      width: expect.closeTo(344),
    });
    expect(getRectCenter(viewport.mapRectToScreen(0, hit)).y).toBeCloseTo(240);
  });
});
