import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { transformRect } from '../../src/domain/geometry/matrix';
import { getPageToDisplayMatrix } from '../../src/domain/geometry/pageGeometry';
import type { TextBox } from '../../src/domain/items/pageItems';
import { getLayoutRequest, resizeTextBox, STAMP_SYMBOLS } from '../../src/domain/items/textBox';
import { transformItem } from '../../src/domain/items/itemOperations';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { createPdf } from '../fixtures/pdf';
import { SCRIPT_SAMPLES } from '../fixtures/scriptSamples';
import { buildTextBox } from '../fixtures/textBox';
import { exportAnnotated } from '../support/annotatedExport';
import { createNodeEngine, findInkBounds, openPdfBytes } from '../support/nodeEngine';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';

const TEXT = 'Zażółć\n(a) \\ Tj\n你好';

it.each([
  ['notes', 0],
  ['notes', 90],
  ['flattened', 180],
  ['print', 270],
] as const)(
  'mode %s exports upright text at rotation %i, although the stored height is stale',
  async (mode, rotation) => {
    const geometry = { widthPt: 200, heightPt: 260, rotation };
    const cropBox = { x: 37, y: 91, width: 200, height: 260 };
    const box = buildTextBox(geometry, { text: TEXT });
    const original = await createPdf({ pages: [{ lines: [], cropBox, rotation }] });
    const output = await exportAnnotated(original, mode, [{ items: [box] }]);

    const [{ text, annotations }] = await readPdfPages(output);
    const exportedText = mode === 'notes' ? annotations[0].contents : text;
    expect(exportedText.trim().split(/\s+/)).toEqual(TEXT.split(/\s+/));
    const { x, y } = transformRect(getPageToDisplayMatrix(geometry), box.rect);
    const bounds = findInkBounds(await renderWithPdfJs(output))!;
    expect(Math.hypot(bounds.x - x, bounds.y - y)).toBeLessThan(10);
    expect(bounds.height).toBeGreaterThan(54);
  },
);

it('prints stamps without note numbers or a page of notes', async () => {
  const geometry = { widthPt: 612, heightPt: 792, rotation: 0 } as const;
  const stamps = [
    { text: STAMP_SYMBOLS.tick },
    { text: STAMP_SYMBOLS.cross },
    { text: 'May', isDate: true },
  ];
  const items = stamps.map((fields) => buildTextBox(geometry, { id: fields.text, ...fields }));
  const original = await createPdf({ pages: [{ lines: [] }] });
  const pages = await readPdfPages(await exportAnnotated(original, 'print', [{ items }]));
  expect(pages).toMatchObject([{ text: expect.stringMatching(/^\D*May\D*$/) }]);
});

it('exports every script as text that pdf.js and PDFium extract in logical order', async () => {
  const samples = [...Object.values(SCRIPT_SAMPLES), 'مَرْحَبًا بِكُم', 'no glyph: ᏣᎳᎩ'];
  const geometry = { widthPt: 612, heightPt: 792, rotation: 0 } as const;
  const pages = samples.map((text, pageIndex) => ({
    pageIndex,
    items: [
      resizeTextBox(buildTextBox(geometry, { text, fontSizePt: 10 }), { width: 25, height: 1 }),
    ],
  }));
  const original = await createPdf({ pages: samples.map(() => ({ lines: [] })) });
  const output = await exportAnnotated(original, 'flattened', pages);

  // pdf.js replaces some characters with their compatibility decomposition.
  const normaliseText = (text: string) => text.trim().normalize('NFKC');
  const pdfJsTexts = (await readPdfPages(output)).map(({ text }) => normaliseText(text));
  expect(pdfJsTexts).toEqual(samples.map(normaliseText));
  const pdf = await openPdfBytes(output);
  const layouts = await Promise.all(samples.map((_, pageIndex) => pdf.getTextLayout(pageIndex)));
  expect(layouts.map(({ text }) => text)).toEqual(samples);
  pdf.close();
});

it('keeps every glyph position when a box is fitted to its text and then scaled', async () => {
  const engine = createNodeEngine(new MemoryFileSystem());
  const geometry = { widthPt: 600, heightPt: 800, rotation: 90 } as const;
  const unit = fc.constantFrom('office', 'W', 'i', ' ', ' ', '\n', 'مرحبا', 'שלום', '12');
  const property = fc.asyncProperty(
    fc.string({ unit, minLength: 5, maxLength: 30 }),
    fc.integer({ min: 400, max: 2000 }),
    fc.double({ min: 0.1, max: 10, noNaN: true }),
    async (text, widthPercent, scale) => {
      const box = resizeTextBox(buildTextBox(geometry, { text }), {
        width: widthPercent / 100,
        height: 1,
      });
      const { sizeEm, glyphs } = await engine.callService(
        'layout',
        'layoutTextBox',
        getLayoutRequest(box),
      );
      const scaledBox = transformItem(resizeTextBox(box, sizeEm), [scale, 0, 0, scale, 3, 7]);
      const actual = await engine.callService(
        'layout',
        'layoutTextBox',
        getLayoutRequest(scaledBox as TextBox),
      );
      expect(actual.glyphs).toEqual(glyphs);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
