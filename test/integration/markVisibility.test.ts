import { PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { containsPoint } from '../../src/domain/geometry/geometry';
import { createFieldPdf, FIELD_TEXT, GREY_BOX, MARK_RECT } from '../fixtures/hiddenMarks';
import { createMark } from '../fixtures/marks';
import { createPdf } from '../fixtures/pdf';
import { createRawPdf } from '../fixtures/rawPdf';
import { exportAnnotated, renderWithPdfium } from '../support/annotatedExport';
import { findChangedBounds } from '../support/bitmap';
import { describeMarkVisibility } from '../support/markVisibility';
import { openPdfBytes } from '../support/nodeEngine';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';

describeMarkVisibility(renderWithPdfium);
describeMarkVisibility(renderWithPdfJs);

it.each([
  ['empty', 'ink', GREY_BOX, undefined],
  ['filled', 'highlight', `${GREY_BOX} ${FIELD_TEXT}`, PDFString.of('Ada')],
  ['filled', 'signature', `${GREY_BOX} ${FIELD_TEXT}`, PDFString.of('Ada')],
] as const)(
  'an opaque %s field beneath %s looks the same and stays editable',
  async (_, type, appearance, V) => {
    const original = await createFieldPdf(appearance, { V });
    const output = await exportAnnotated(original, 'notes', [
      { items: createMark(type, MARK_RECT) },
    ]);
    const [before, after] = [await renderWithPdfJs(original), await renderWithPdfJs(output)];
    expect(findChangedBounds(before, after, { x: 0, y: 185, width: 400, height: 115 })).toBeNull();
    expect((await readPdfPages(output))[0].annotations).toContainEqual(
      expect.objectContaining({ subtype: 'Widget', flags: 4 }),
    );
  },
);

describe('getDarkRegions', () => {
  const formatText = (size: number) => `BT /F ${size} Tf 10 150 Td (HOME Billing Overview) Tj ET`;
  const readRegions = async (bytes: Uint8Array) => (await openPdfBytes(bytes)).getDarkRegions(0);

  /** Samples the middle of the text line. */
  async function listPointsOutsideRegions(content: string, fontSize: number) {
    const regions = await readRegions(await createRawPdf({ content }));
    const points = Array.from({ length: 150 }, (_, index) => ({
      x: 2 * index,
      y: 150 - fontSize / 3,
    }));
    return points.filter((point) => !regions.some((rect) => containsPoint(rect, point)));
  }

  it.each([9, 18, 48, 96])('ignores bold black text of %i pt', async (size) => {
    expect(await readRegions(await createRawPdf({ content: formatText(size) }))).toEqual([]);
  });

  it.each([9, 18, 48])('includes the gaps in white text of %i pt on black', async (size) => {
    expect(
      await listPointsOutsideRegions(`0 0 400 300 re f 1 g ${formatText(size)}`, size),
    ).toEqual([]);
  });

  it.each([9, 12, 18, 24])(
    'includes a bar behind one line of white text of %i pt',
    async (size) => {
      const content = `0 ${150 - 0.4 * size} 400 ${1.5 * size} re f 1 g ${formatText(size)}`;
      expect(await listPointsOutsideRegions(content, size)).toEqual([]);
    },
  );

  it('returns a header bar of a rotated page in unrotated page points', async () => {
    const bar = { x: 40, y: 200, width: 300, height: 14 };
    const bytes = await createPdf({ pages: [{ filledRects: [bar], rotation: 90 }] });
    expect(await readRegions(bytes)).toEqual([bar]);
  });
});
