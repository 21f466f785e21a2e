import { expect, it } from 'vitest';
import { createPdf } from '../fixtures/pdf';
import { openPdfBytes } from '../support/nodeEngine';
import { getRectCenter } from '../../src/domain/geometry/geometry';
import { getGlyphRect } from '../../src/domain/text/textGeometry';
import { extendRangeToWord, getRangeText } from '../../src/domain/text/textSelection';

it.each([
  [{ start: 6, end: 10 }, 12, 'beta gamma'],
  [{ start: 6, end: 10 }, 2, 'alpha beta'],
  [{ start: 6, end: 7 }, 8, 'bet'],
])('extends the range %j towards offset %i as "%s"', async (anchor, offset, expectedText) => {
  const pdf = await openPdfBytes(await createPdf({ pages: [{ lines: ['alpha beta gamma'] }] }));
  const layout = await pdf.getTextLayout(0);
  const point = getRectCenter(getGlyphRect(layout, offset)!);
  expect(getRangeText(layout, extendRangeToWord(layout, anchor, point))).toBe(expectedText);
});
