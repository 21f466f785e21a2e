/** A copy without comments must not show what they hid. */
import { expect, it } from 'vitest';
import type { ShareOptions } from '../../src/documents/export/shareOptions';
import { createEdit } from '../../src/domain/comments/embeddedMark';
import type { EmbeddedMessage } from '../../src/domain/pdfContent';
import type { PageItem } from '../../src/domain/items/pageItems';
import { createBlackBoxes } from '../../src/domain/redaction/createBlackBoxes';
import { createRawPdf } from '../fixtures/rawPdf';
import { getPixel } from '../support/bitmap';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';
import { buildAreaMark } from '../support/redaction';
import { createSendHarness } from '../support/sendHarness';

type Annotation = NonNullable<Parameters<typeof createRawPdf>[0]['annotations']>[number];

const TEXT = 'BT /F 12 Tf 100 200 Td (Secret words) Tj 0 -60 Td (Public words) Tj ET';
const Rect = [90, 190, 250, 220];
const QuadPoints = [90, 220, 250, 220, 90, 190, 250, 190];
/** `Rect` in page points. */
const COVER_RECT = { x: 90, y: 80, width: 160, height: 30, rotation: 0 } as const;
const BLACK_SQUARE = { entries: { Subtype: 'Square', Rect }, appearance: '0 0 160 30 re f' };
const CLEAN = { isClean: true };
const WHITE = [255, 255, 255];

async function sendCopy(
  annotations: Annotation[],
  options: Partial<ShareOptions>,
  { content = TEXT, createItems = (_: string): PageItem[] => [] } = {},
) {
  const { storage, addPdf, sendFile } = await createSendHarness();
  const document = await addPdf(await createRawPdf({ content, annotations }));
  const [{ id: pageId }] = await storage.pages.listPages(document.id);
  await storage.items.commitChange(document.id, { added: createItems(pageId), removed: [] });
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
])('omits the words beneath %s', async (_, annotation) => {
  expect((await sendCopy([annotation], CLEAN)).words).toBe('Public words');
});

it.each<[string, Annotation]>([
  ['a highlight', { entries: { Subtype: 'Highlight', Rect, QuadPoints, C: [1, 1, 0] } }],
  ['a frame', { ...BLACK_SQUARE, appearance: '2 w 1 1 158 28 re S' }],
  ['a hidden rectangle', { ...BLACK_SQUARE, entries: { ...BLACK_SQUARE.entries, F: 2 } }],
])('keeps the words beneath %s', async (_, annotation) => {
  expect((await sendCopy([annotation], CLEAN)).words).toBe('Secret words Public words');
});

it('clears the pixels of a picture beneath a rectangle, and keeps the others', async () => {
  const content = `400 0 0 300 0 0 cm BI /W 40 /H 30 /CS /G /BPC 8 ID ${'@'.repeat(1200)} EI`;
  const bitmap = await renderWithPdfJs((await sendCopy([BLACK_SQUARE], CLEAN, { content })).bytes);
  expect([95, 195].map((y) => getPixel(bitmap, { x: 170, y }))).toEqual([WHITE, [64, 64, 64]]);
});

it.each([
  ['deleted', { isDeleted: true }, 'Secret words Public words'],
  ['moved', { isMoved: true, rect: { ...COVER_RECT, y: 140 } }, 'Secret words'],
])('follows a rectangle that the user has %s', async (_, change, expectedWords) => {
  const message = { rank: 0, isLocked: false } as EmbeddedMessage;
  const createItems = (pageId: string) => [
    { ...createEdit(pageId, message, 'shape', COVER_RECT), ...change },
  ];
  expect((await sendCopy([BLACK_SQUARE], CLEAN, { createItems })).words).toBe(expectedWords);
});

it('omits the words beneath a filled shape of the user’s, as comment import creates it', async () => {
  const createItems = (pageId: string) =>
    createBlackBoxes([buildAreaMark(pageId, COVER_RECT)], COVER_RECT, []);
  expect((await sendCopy([], CLEAN, { createItems })).words).toBe('Public words');
});
