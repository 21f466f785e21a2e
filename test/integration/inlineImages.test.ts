import { describe, expect, it } from 'vitest';
import { createMark } from '../fixtures/marks';
import { createRawPdf } from '../fixtures/rawPdf';
import { SECRET } from '../fixtures/redactionCases';
import { exportAnnotated, renderWithPdfium } from '../support/annotatedExport';
import { getPixel } from '../support/bitmap';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';
import { createRedactionHarness } from '../support/redaction';

const BLACK = [0, 0, 0];
/** Each image is black at its top left, which is at 20, 100 on the page. */
const IMAGES = {
  // The run-length decoder stops before the last byte of the data.
  'no white space before EI': '/W 2 /H 1 /CS /G /BPC 8 /F /RL ID \xff\0\x80@EI',
  'EI within its samples': `/W 16 /H 1 /CS /G /BPC 8 ID \0\0EI${'\0'.repeat(12)}EI`,
};

describe.each(Object.entries(IMAGES))('a page whose inline image has %s', (_, image) => {
  const createSource = () =>
    createRawPdf({
      content: `BT /F 14 Tf 30 250 Td (before ${SECRET}) Tj ET q 160 0 0 40 20 160 cm BI ${image} Q BT /F 14 Tf 30 50 Td (after) Tj ET`,
    });
  const IMAGE_POINT = { x: 25, y: 120 };

  it('keeps the image and the following text when it is redacted', async () => {
    const { openPdf, rasterisedIndexes } = await createRedactionHarness();
    const pdf = await openPdf(await createSource());
    await pdf.markQuery(SECRET);
    const { bytes } = await pdf.applyMarks();
    expect(rasterisedIndexes).toEqual([]);
    expect((await readPdfPages(bytes))[0].text).toMatch(/^before\s*after$/);
    for (const bitmap of [await renderWithPdfJs(bytes), await renderWithPdfium(bytes)])
      expect(getPixel(bitmap, IMAGE_POINT)).toEqual(BLACK);
  });

  it('is divided at a gap', async () => {
    const marginsPt = { left: 0, top: 0, right: 0, bottom: 0 };
    const space = { marginsPt, gaps: [{ axis: 'y' as const, offsetPt: 80, sizePt: 50 }] };
    const bytes = await exportAnnotated(await createSource(), 'notes', [{ space }]);
    expect((await readPdfPages(bytes))[0].text).toMatch(/^before Zq7351\s*after$/);
    for (const bitmap of [await renderWithPdfJs(bytes), await renderWithPdfium(bytes)])
      expect(getPixel(bitmap, { ...IMAGE_POINT, y: 170 })).toEqual(BLACK);
  });

  it('shows a flattened mark', async () => {
    const items = createMark('highlight', { x: 300, y: 20, width: 40, height: 20, rotation: 0 });
    const bytes = await exportAnnotated(await createSource(), 'flattened', [{ items }]);
    for (const bitmap of [await renderWithPdfJs(bytes), await renderWithPdfium(bytes)])
      expect(getPixel(bitmap, { x: 320, y: 30 })).not.toEqual([255, 255, 255]);
  });
});
