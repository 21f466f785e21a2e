/** Cases that `npm test` runs with PDFium and pdf.js, and the corpus tests with Poppler. */
import { describe, expect, it } from 'vitest';
import { HIDDEN_MARK_CASES, MARK_POINT, MARK_RECT } from '../fixtures/hiddenMarks';
import { createMark, createPolylineStroke } from '../fixtures/marks';
import { createRawPdf } from '../fixtures/rawPdf';
import { exportAnnotated } from './annotatedExport';
import { getColorDistance, getPixel, type Bitmap } from './bitmap';

/** Black on the left, white on the right, each with a 6 pt bar of the other colour. */
const TWO_TONE_CONTENT = '0 0 200 300 re f 300 130 6 80 re f 1 g 100 130 6 80 re f';

export function describeMarkVisibility(
  renderPage: (bytes: Uint8Array) => Bitmap | Promise<Bitmap>,
) {
  describe.each(['notes', 'flattened'] as const)(`mode %s in ${renderPage.name}`, (mode) => {
    it.each(HIDDEN_MARK_CASES)('shows a signature and ink despite %s', async (_, createFile) => {
      const items = [
        ...createMark('signature', MARK_RECT),
        ...createMark('ink', { ...MARK_RECT, x: 120 }),
      ];
      const bitmap = await renderPage(await exportAnnotated(await createFile(), mode, [{ items }]));
      for (const x of [MARK_POINT.x, MARK_POINT.x + 20]) {
        expect(getPixel(bitmap, { ...MARK_POINT, x }), `x ${x}`).toEqual([224, 32, 128]);
      }
    });

    it('shows a signature above an image', async () => {
      const items = [...createMark('signature', MARK_RECT), ...createMark('image', MARK_RECT)];
      const bitmap = await renderPage(
        await exportAnnotated(await createRawPdf({}), mode, [{ items }]),
      );
      expect(getPixel(bitmap, MARK_POINT)).toEqual([224, 32, 128]);
    });

    it('keeps the order of strokes that alternate between two drawings', async () => {
      const items = ['#ff0000', '#00ff00', '#0000ff'].map((color, zIndex) =>
        createPolylineStroke([MARK_POINT], {
          color,
          zIndex,
          widthPt: 10,
          annotationId: `drawing${zIndex % 2}`,
        }),
      );
      const bitmap = await renderPage(
        await exportAnnotated(await createRawPdf({}), mode, [{ items }]),
      );
      expect(getPixel(bitmap, MARK_POINT)).toEqual([0, 0, 255]);
    });

    it('shows a highlight and a marker on black, and keeps black on white paper black', async () => {
      const original = await createRawPdf({ content: TWO_TONE_CONTENT });
      const items = [
        ...createMark('highlight', { x: 20, y: 100, width: 360, height: 20, rotation: 0 }),
        createPolylineStroke(
          [20, 380].map((x) => ({ x, y: 150 })),
          { tool: 'marker', widthPt: 20 },
        ),
      ];
      const bitmap = await renderPage(await exportAnnotated(original, mode, [{ items }]));
      for (const y of [110, 150]) {
        const [onBlack, whiteBar, onWhite, blackBar] = [50, 103, 250, 303].map((x) =>
          getPixel(bitmap, { x, y }),
        );
        expect(getColorDistance(onBlack, [0, 0, 0])).toBeGreaterThan(60);
        expect(getColorDistance(whiteBar, onBlack)).toBeGreaterThan(100);
        expect(getColorDistance(onWhite, [255, 255, 255])).toBeGreaterThan(60);
        expect(blackBar).toEqual([0, 0, 0]);
      }
    });
  });
}
