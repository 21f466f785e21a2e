/** A copy without comments must not show what they hid. */
import { PDFString } from 'pdf-lib';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';
import type { ShareOptions } from '../../src/documents/export/shareOptions';
import { createEdit } from '../../src/domain/comments/embeddedMark';
import type { EmbeddedMessage } from '../../src/domain/pdfContent';
import type { PageItem } from '../../src/domain/items/pageItems';
import { buildAnnotationBase, COVER_ITEMS } from '../fixtures/coverItems';
import { createPolylineStroke } from '../fixtures/marks';
import { createRawPdf } from '../fixtures/rawPdf';
import { getPixel } from '../support/bitmap';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { createSendHarness } from '../support/sendHarness';

type Annotation = NonNullable<Parameters<typeof createRawPdf>[0]['annotations']>[number];

const TEXT = 'BT /F 12 Tf 100 200 Td (Secret words) Tj 0 -60 Td (Public words) Tj ET';
const PICTURE = `400 0 0 300 0 0 cm BI /W 40 /H 30 /CS /G /BPC 8 ID ${'@'.repeat(1200)} EI`;
const Rect = [90, 190, 250, 220];
const QuadPoints = [90, 220, 250, 220, 90, 190, 250, 190];
/** `Rect` in page points. */
const COVER_RECT = { x: 90, y: 80, width: 160, height: 30, rotation: 0 } as const;
const BLACK_SQUARE = { entries: { Subtype: 'Square', Rect }, appearance: '0 0 160 30 re f' };
const CLEAN = { isClean: true };
const WHITE = [255, 255, 255];
const GREY = [64, 64, 64];

type ItemFactory = (
  pageId: string,
  addPicture: (alpha: number) => Promise<string>,
) => PageItem | Promise<PageItem>;

async function sendCopy(
  annotations: Annotation[],
  options: Partial<ShareOptions>,
  { content = TEXT, createItem }: { content?: string; createItem?: ItemFactory } = {},
) {
  const { storage, addPdf, sendFile, writeTemporaryFile } = await createSendHarness();
  const document = await addPdf(await createRawPdf({ content, annotations }));
  const [{ id: pageId }] = await storage.pages.listPages(document.id);
  const addPicture = async (alpha: number) => {
    const png = new PNG({ width: 4, height: 4 });
    png.data.fill(alpha);
    return (await writeTemporaryFile('png', PNG.sync.write(png))).id;
  };
  const added = createItem ? [await createItem(pageId, addPicture)] : [];
  await storage.items.commitChange(document.id, { added, removed: [] });
  const { bytes } = await sendFile(document, 'share', options);
  const [page] = await readPdfPages(bytes);
  return { bytes, annotations: page.annotations, words: page.text.trim().split(/\s+/).join(' ') };
}

it.each([
  ['a clean copy', CLEAN],
  ['a clean copy without notes', { ...CLEAN, content: 'original' }],
  ['a copy without the file’s comments', { content: 'original', shouldRemoveFileComments: true }],
] as const)(
  'omits a black rectangle and its words from %s, and paints no box',
  async (_, options) => {
    const { bytes, ...page } = await sendCopy([BLACK_SQUARE], options);
    expect(page).toEqual({ annotations: [], words: 'Public words' });
    expect(getPixel(await renderWithPdfJs(bytes), { x: 220, y: 95 })).toEqual(WHITE);
  },
);

it.each<[string, Annotation]>([
  ['a black highlight', { entries: { Subtype: 'Highlight', Rect, QuadPoints, C: [0, 0, 0] } }],
  [
    'a locked white stamp',
    { entries: { Subtype: 'Stamp', Rect, F: 132 }, appearance: '1 g 0 0 160 30 re f' },
  ],
  [
    'a wide stroke',
    {
      entries: { Subtype: 'Ink', Rect, InkList: [[90, 204, 250, 206]] },
      appearance: '16 w 0 14 m 160 16 l S',
    },
  ],
  ...['Redact', 'Projection', 'Text', 'FileAttachment'].map((Subtype): [string, Annotation] => [
    `a wide opaque /${Subtype} annotation`,
    { ...BLACK_SQUARE, entries: { Subtype, Rect } },
  ]),
])('omits the words beneath %s', async (_, annotation) => {
  const options = { ...CLEAN, shouldApplyFileRedactions: false };
  expect((await sendCopy([annotation], options)).words).toBe('Public words');
});

it.each<[string, Annotation]>([
  ['a highlight', { entries: { Subtype: 'Highlight', Rect, QuadPoints, C: [1, 1, 0] } }],
  ['a frame', { ...BLACK_SQUARE, appearance: '2 w 1 1 158 28 re S' }],
  [
    'a note’s icon',
    { entries: { Subtype: 'Text', Rect: [98, 194, 122, 218] }, appearance: '0 0 24 24 re f' },
  ],
  ['a field, which stays', { ...BLACK_SQUARE, entries: { Subtype: 'Widget', FT: 'Btn', Rect } }],
  ['a hidden rectangle', { ...BLACK_SQUARE, entries: { ...BLACK_SQUARE.entries, F: 2 } }],
])('keeps the words beneath %s', async (_, annotation) => {
  expect((await sendCopy([annotation], CLEAN)).words).toBe('Secret words Public words');
});

it('clears the pixels of a picture beneath a rectangle, and keeps the others', async () => {
  const bitmap = await renderWithPdfJs(
    (await sendCopy([BLACK_SQUARE], CLEAN, { content: PICTURE })).bytes,
  );
  expect([95, 195].map((y) => getPixel(bitmap, { x: 170, y }))).toEqual([WHITE, GREY]);
});

it.each([
  ['deleted', { isDeleted: true }, 'Secret words Public words'],
  ['moved', { isMoved: true, rect: { ...COVER_RECT, y: 140 } }, 'Secret words'],
])('follows a rectangle that the user has %s', async (_, change, expectedWords) => {
  const message = { rank: 0, isLocked: false } as EmbeddedMessage;
  const createItem = (pageId: string) => ({
    ...createEdit(pageId, message, 'shape', COVER_RECT),
    ...change,
  });
  expect((await sendCopy([BLACK_SQUARE], CLEAN, { createItem })).words).toBe(expectedWords);
});

it('follows a filled text box that has grown with the user’s new text', async () => {
  const entries = { Subtype: 'FreeText', Rect, C: [1, 1, 1], DA: PDFString.of('/Helv 12 Tf 0 g') };
  const message = { rank: 0, isLocked: false } as EmbeddedMessage;
  const createItem = (pageId: string) => ({
    ...createEdit(pageId, message, 'freeText', COVER_RECT),
    noteText: [...'abcdefg'].join('\n'),
  });
  const annotations = [{ entries: { ...entries, Contents: PDFString.of('a') } }];
  expect((await sendCopy(annotations, CLEAN)).words).toBe('Public words');
  expect((await sendCopy(annotations, CLEAN, { createItem })).words).toBe('');
});

describe('an item of the user’s', () => {
  const createStamp =
    (alpha: number): ItemFactory =>
    async (pageId, addPicture) => ({
      ...buildAnnotationBase(pageId, COVER_RECT),
      type: 'stamp',
      fileId: await addPicture(alpha),
    });
  const createStroke =
    (widthPt: number): ItemFactory =>
    (pageId) =>
      createPolylineStroke(
        [95, 170, 245].map((x) => ({ x, y: 95 })),
        { pageId, widthPt },
      );
  const readPixels = async (createItem: ItemFactory) => {
    const { bytes } = await sendCopy([], CLEAN, { content: PICTURE, createItem });
    const bitmap = await renderWithPdfJs(bytes);
    return [95, 195].map((y) => getPixel(bitmap, { x: 170, y }));
  };

  it.each<[string, ItemFactory]>([
    ...Object.entries(COVER_ITEMS).map(([name, createItem]): [string, ItemFactory] => [
      name,
      (pageId) => createItem(pageId, COVER_RECT),
    ]),
    ['a stamp', createStamp(255)],
    ['a wide stroke', createStroke(20)],
  ])('that is %s takes its words and pixels out of a clean copy', async (_, createItem) => {
    expect((await sendCopy([], CLEAN, { createItem })).words).toBe('Public words');
    expect(await readPixels(createItem)).toEqual([WHITE, GREY]);
    const { words } = await sendCopy([], { content: 'flattened' }, { createItem });
    expect(words).not.toContain('Secret');
  });

  it.each([
    ['a translucent stamp', createStamp(128)],
    ['a thick strike-through', createStroke(5)],
  ])('that is %s leaves them', async (_, createItem) => {
    expect((await sendCopy([], CLEAN, { createItem })).words).toBe('Secret words Public words');
    expect(await readPixels(createItem)).toEqual([GREY, GREY]);
  });

  it('leaves them if the user keeps the hidden words', async () => {
    const options = { ...CLEAN, hiddenWords: 'keep' } as const;
    const { words } = await sendCopy([], options, { createItem: createStamp(255) });
    expect(words).toBe('Secret words Public words');
  });
});

describe('an unapplied /Redact annotation', () => {
  /** Its rectangle also encloses the second line, which no quad marks. */
  const annotation = {
    entries: { Subtype: 'Redact', Rect: [90, 130, 250, 220], QuadPoints },
    appearance: '1 0 0 RG 1 61 158 28 re S',
  };

  it.each<Partial<ShareOptions>>([
    CLEAN,
    { content: 'original', shouldRemoveFileComments: true },
    { content: 'flattened' },
    { content: 'flattened', pageIndexes: [0] },
    ...(['notes', 'original'] as const).map((content) => ({
      content,
      shouldApplyFileRedactions: true,
    })),
  ])('is applied to a copy with %o', async (options) => {
    const { bytes, ...page } = await sendCopy([annotation], options);
    expect(page).toEqual({ annotations: [], words: 'Public words' });
    expect(await dumpPdfObjects(bytes)).not.toContain('Secret');
    expect(getPixel(await renderWithPdfJs(bytes), { x: 220, y: 95 })).toEqual([0, 0, 0]);
  });

  it.each<Partial<ShareOptions>>([
    {},
    { ...CLEAN, shouldApplyFileRedactions: false },
    { content: 'flattened', shouldApplyFileRedactions: false },
  ])('is not applied to a copy with %o', async (options) => {
    expect((await sendCopy([annotation], options)).words).toBe('Secret words Public words');
  });
});
