import { PDFName } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import type { NotebookExportPage } from '../../src/engine/rpc/writeJob';
import { createAllMarks, createMark, createPolylineStroke, MARK_COLOR } from '../fixtures/marks';
import { buildPdfDocument, createPdf } from '../fixtures/pdf';
import {
  exportAnnotated,
  measureMarkErrorPt,
  renderWithPdfium,
  startsWithBytes,
} from '../support/annotatedExport';
import { getColorDistance, getPixel } from '../support/bitmap';
import { openPdfBytes, runVerifiedJob } from '../support/nodeEngine';
import { readPdfPages, renderWithPdfJs, runWithPdfJs } from '../support/pdfReader';

const RECT = { x: 100, y: 200, width: 80, height: 20, rotation: 0 } as const;
const ALL_ITEMS = createAllMarks().flatMap((mark) => mark.items);
const PRINT_FLAG = 4;
const NON_LATIN_NOTES = [
  'Zażółć gęślą jaźń',
  'Привет, мир',
  'مرحبا',
  'שלום',
  '你好世界',
  'こんにちは',
  '안녕',
  '👍',
];

function createStickyNotes(noteTexts: readonly string[]) {
  return noteTexts.flatMap((noteText, index) =>
    createMark('sticky', { ...RECT, y: 200 + 30 * index }, { noteText }),
  );
}

describe.each([0, 90, 180, 270] as const)('on a cropped page rotated by %i degrees', (rotation) => {
  const cropBox = { x: 37, y: 91, width: 200, height: 260 };
  const geometry = { widthPt: 200, heightPt: 260, rotation };
  const marks = createAllMarks(rotation);
  const items = marks.flatMap((mark) => mark.items);

  it.each(['notes', 'flattened'] as const)('mode %s draws each type within 1 pt', async (mode) => {
    const original = await createPdf({ pages: [{ lines: [], cropBox, rotation }] });
    const output = await exportAnnotated(original, mode, [{ items }]);
    const before = await renderWithPdfJs(original, { pixelsPerPoint: 2 });
    const pdfJsBitmap = await renderWithPdfJs(output, { pixelsPerPoint: 2 });
    const pdfiumBitmap = await renderWithPdfium(output, 520);
    for (const mark of marks) {
      // pdf.js applies the NoRotate flag only in its viewer, not when it renders to one canvas.
      const hasNoRotateFlag = mode === 'notes' && mark.isIcon;
      for (const after of hasNoRotateFlag ? [pdfiumBitmap] : [pdfJsBitmap, pdfiumBitmap]) {
        const errorPt = measureMarkErrorPt(mark, { geometry, pixelsPerPoint: 2, before, after });
        expect(errorPt, mark.type).toBeLessThan(1);
      }
    }
  });

  it('keeps an image upright and translucent', async () => {
    const original = await createPdf({ pages: [{ lines: [], cropBox, rotation }] });
    const image = createMark('image', { ...cropBox, x: 0, y: 0, rotation });
    const bitmap = await renderWithPdfJs(
      await exportAnnotated(original, 'notes', [{ items: image }]),
    );
    expect(getPixel(bitmap, { x: 20, y: 20 })).toEqual([255, 0, 0]);
    expect(getColorDistance(getPixel(bitmap, { x: 180, y: 180 }), [127, 127, 255])).toBeLessThan(3);
  });
});

describe('export with notes', () => {
  it('writes standard annotations with colour, quads, note, appearance and print flag', async () => {
    const items = [...ALL_ITEMS, ...createMark('signature', RECT, { noteText: 'signature note' })];
    const output = await exportAnnotated(await createPdf({ pages: 1 }), 'notes', [{ items }]);
    const [{ annotations }] = await readPdfPages(output);
    expect(annotations.map(({ subtype, contents }) => [subtype, contents])).toEqual([
      ['Stamp', ''],
      ['Highlight', 'highlight note'],
      ['Underline', 'underline note'],
      ['Squiggly', 'squiggly note'],
      ['StrikeOut', 'strikeout note'],
      ['Ink', 'ink note'],
      ['Text', 'sticky note'],
      ['Text', 'handwrittenInsert note'],
      ['Text', 'signature note'],
    ]);
    expect(annotations[1].quadPoints).toEqual([10, 772, 50, 772, 10, 752, 50, 752]);
    expect(annotations[5].inkLists).toEqual([[131, 721, 131, 703, 169, 703]]);
    for (const { color } of annotations.slice(1, 7)) expect(color).toBe(MARK_COLOR);
    for (const { flags, hasAppearance } of annotations) {
      expect([flags & PRINT_FLAG, hasAppearance]).toEqual([PRINT_FLAG, true]);
    }
  });

  it('groups strokes by annotation and tool, and writes the note once', async () => {
    const [annotation, pen] = createMark('ink', RECT, { noteText: 'both tools' });
    const items = [
      annotation,
      pen,
      createPolylineStroke([RECT], { tool: 'marker', annotationId: annotation.id }),
      createPolylineStroke([RECT]),
      createPolylineStroke([RECT]),
      createPolylineStroke([], { annotationId: 'undecodable' }),
    ];
    const output = await exportAnnotated(await createPdf({ pages: 1 }), 'notes', [{ items }]);
    const [{ annotations }] = await readPdfPages(output);
    expect(annotations.map(({ contents, inkLists }) => [contents, inkLists.length])).toEqual([
      ['', 1],
      ['both tools', 1],
      ['', 2],
    ]);
  });

  it.each([true, false])(
    'appends only the marks (useObjectStreams %s)',
    async (useObjectStreams) => {
      const original = await (await buildPdfDocument({ pages: 100 })).save({ useObjectStreams });
      const output = await exportAnnotated(original, 'notes', [
        { pageIndex: 70, items: createMark('highlight', RECT) },
      ]);
      expect(startsWithBytes(output, original)).toBe(true);
      expect(output.length - original.length).toBeLessThan(1500);
      expect((await readPdfPages(output))[70]).toMatchObject({
        text: 'Page 71',
        annotations: [{ subtype: 'Highlight' }],
      });
    },
  );

  it('keeps each note once, in any script, through a second export and import', async () => {
    const noteTexts = [...NON_LATIN_NOTES, 'a) >> /JS (\\ \n endobj', 'þÿ'];
    const first = await exportAnnotated(await createPdf({ pages: 1 }), 'notes', [
      { items: createStickyNotes(noteTexts) },
    ]);
    const second = await exportAnnotated(first, 'notes', [{ items: createStickyNotes(['new']) }]);
    const [{ annotations }] = await readPdfPages(second);
    const imported = await (await openPdfBytes(second)).getEmbeddedAnnotations(0, 1);
    expect(annotations.map(({ contents }) => contents)).toEqual([...noteTexts, 'new']);
    expect(imported.map(({ noteText }) => noteText)).toEqual([...noteTexts, 'new']);
  });

  it('inserts notebook pages after their page and keeps the page labels', async () => {
    const original = await createPdf({
      pages: 4,
      pageLabels: [
        { startIndex: 0, style: 'r' },
        { startIndex: 2, style: 'D' },
      ],
    });
    const notebookPage: NotebookExportPage = {
      geometry: { widthPt: 300, heightPt: 400, rotation: 0 },
      paperStyle: 'grid',
      items: [createPolylineStroke([RECT], { widthPt: 10 })],
    };
    const output = await exportAnnotated(original, 'notes', [
      { pageIndex: 0, insertedPages: [notebookPage, notebookPage] },
      { pageIndex: 3, insertedPages: [notebookPage] },
    ]);
    const texts = (await readPdfPages(output)).map((page) => page.text);
    expect(texts).toEqual(['Page 1', '', '', 'Page 2', 'Page 3', 'Page 4', '']);
    expect(await runWithPdfJs(output, (pdf) => pdf.getPageLabels())).toEqual([
      'i',
      '',
      '',
      'ii',
      '1',
      '2',
      '',
    ]);
    expect(getPixel(await renderWithPdfJs(output, { pageIndex: 2 }), RECT)).toEqual([224, 32, 128]);
    expect(startsWithBytes(output, original)).toBe(true);
  });

  it('exports a file whose cross-reference offset is wrong', async () => {
    const text = Buffer.from(
      await (await buildPdfDocument({ pages: 1 })).save({ useObjectStreams: false }),
    ).toString('latin1');
    const damaged = Buffer.from(text.replace(/startxref\s+\d+/, 'startxref\n7'), 'latin1');
    const output = await exportAnnotated(damaged, 'notes', [
      { items: createStickyNotes(['kept']) },
    ]);
    expect(await readPdfPages(output)).toMatchObject([
      { text: 'Page 1', annotations: [{ contents: 'kept' }] },
    ]);
  });
});

describe('flattened export', () => {
  it('also flattens the marks already in the file, and keeps its text and links', async () => {
    const links = [{ rect: RECT, target: { pageIndex: 0 } }];
    const original = await createPdf({ pages: [{ links, rotation: 90 }] });
    const annotated = await exportAnnotated(original, 'notes', [{ items: ALL_ITEMS }]);
    const output = await exportAnnotated(annotated, 'flattened', []);
    expect(await readPdfPages(output)).toMatchObject([
      { text: 'Page 1', annotations: [{ subtype: 'Link' }] },
    ]);
    const page = {
      geometry: { widthPt: 612, heightPt: 792, rotation: 90 as const },
      pixelsPerPoint: 2,
      before: await renderWithPdfJs(original, { pixelsPerPoint: 2 }),
      after: await renderWithPdfJs(output, { pixelsPerPoint: 2 }),
    };
    for (const mark of createAllMarks()) {
      expect(measureMarkErrorPt(mark, page), mark.type).toBeLessThan(1);
    }
  });

  it('ignores a transform and a clip that the page leaves in effect', async () => {
    const document = await buildPdfDocument({ pages: 1 });
    const stream = document.context.stream('2 0 0 -2 50 700 cm q 0 0 1 1 re W n q');
    document.getPage(0).node.set(PDFName.of('Contents'), document.context.register(stream));
    const items = [createPolylineStroke([RECT], { widthPt: 10 })];
    const output = await exportAnnotated(await document.save(), 'flattened', [{ items }]);
    expect(getPixel(await renderWithPdfJs(output), RECT)).toEqual([224, 32, 128]);
  });
});

it.each([
  ['notes', undefined],
  ['flattened', 'Name'],
] as const)(
  'mode %s shows a signature on an opaque form field with value %s',
  async (mode, value) => {
    const document = await buildPdfDocument({ pages: 1 });
    const field = document.getForm().createTextField('signer');
    field.setText(value);
    field.addToPage(document.getPage(0), { x: 0, y: 560, width: 300, height: 40 });
    const original = await document.save();
    const output = await exportAnnotated(original, mode, [
      { items: createMark('signature', RECT) },
    ]);
    const page = {
      geometry: { widthPt: 612, heightPt: 792, rotation: 0 as const },
      pixelsPerPoint: 1,
      before: await renderWithPdfJs(original),
      after: await renderWithPdfJs(output),
    };
    expect(measureMarkErrorPt({ type: 'signature', rect: RECT }, page)).toBeLessThan(1);
  },
);

describe('export for print', () => {
  it('numbers own and embedded notes from the top, and appends their texts', async () => {
    const original = await exportAnnotated(
      await createPdf({ pages: [{ lines: [] }, { lines: [] }] }),
      'notes',
      [{ items: createStickyNotes(['embedded']) }],
    );
    const output = await exportAnnotated(original, 'print', [
      {
        items: createMark(
          'highlight',
          { ...RECT, y: 90 },
          { noteText: 'check', quotedText: 'Page' },
        ),
      },
      {
        pageIndex: 1,
        items: [
          ...createMark('underline', RECT),
          ...createMark('ink', RECT, { noteText: 'drawn' }),
        ],
      },
    ]);
    const pages = await readPdfPages(output);
    expect(pages.map((page) => page.text.replace(/\s+/g, ' '))).toEqual([
      '1 2',
      '3',
      'Notes 1 Page 1 · “Page” check 2 Page 1 embedded 3 Page 2 drawn',
    ]);
    expect(pages.flatMap((page) => page.annotations)).toEqual([]);
  });

  it('counts inserted notebook pages in page numbers, and numbers their notes', async () => {
    const geometry = { widthPt: 612, heightPt: 792, rotation: 0 } as const;
    const notebookPage = {
      geometry,
      paperStyle: 'blank',
      items: createStickyNotes(['inserted']),
    } as const;
    const output = await exportAnnotated(await createPdf({ pages: 2 }), 'print', [
      { insertedPages: [notebookPage] },
      { pageIndex: 1, items: createStickyNotes(['last']) },
    ]);
    const appendix = (await readPdfPages(output))[3];
    expect(appendix.text.replace(/\s+/g, ' ')).toBe('Notes 1 Page 2 inserted 2 Page 3 last');
  });

  it('draws every script as extractable text in subset fonts', async () => {
    const items = createStickyNotes(NON_LATIN_NOTES);
    const output = await exportAnnotated(await createPdf({ pages: 1 }), 'print', [{ items }]);
    const [, appendix] = await readPdfPages(output);
    for (const noteText of NON_LATIN_NOTES) expect(appendix.text).toContain(noteText);
    expect(output.length).toBeLessThan(150_000);
  });

  it('continues a long note on further pages', async () => {
    const words = Array.from({ length: 900 }, (_, index) => `word${index}`);
    const items = createStickyNotes([words.join(' ')]);
    const pages = await readPdfPages(
      await exportAnnotated(await createPdf({ pages: 1 }), 'print', [{ items }]),
    );
    expect(pages.length).toBeGreaterThan(2);
    expect(pages.flatMap((page) => page.text.match(/word\d+/g) ?? [])).toEqual(words);
  });
});

describe('a protected file', () => {
  const password = 'sésame';

  it.each(['notes', 'flattened'] as const)('keeps its password in mode %s', async (mode) => {
    const original = await createPdf({ pages: 1, password });
    const items = createStickyNotes(['confidential']);
    const output = await exportAnnotated(original, mode, [{ items }], password);
    await expect(readPdfPages(output)).rejects.toThrow(/password/i);
    expect(Buffer.from(output).includes('confidential')).toBe(false);
    const annotations = mode === 'notes' ? [{ contents: 'confidential' }] : [];
    expect(await readPdfPages(output, password)).toMatchObject([{ text: 'Page 1', annotations }]);
  });

  it('is decrypted for printing, with and without notes', async () => {
    const original = await createPdf({ pages: 1, password });
    const withNotes = await exportAnnotated(original, 'print', [{ items: ALL_ITEMS }], password);
    const job = { type: 'decrypted', source: { path: 'input.pdf', password } } as const;
    const withoutNotes = await runVerifiedJob(job, { 'input.pdf': original });
    expect((await readPdfPages(withNotes))[1].text).toContain('sticky note');
    expect(await readPdfPages(withoutNotes.bytes)).toMatchObject([{ text: 'Page 1' }]);
  });
});
