import { expect, it } from 'vitest';
import type { PageSpace } from '../../src/domain/geometry/pageGeometry';
import { exportAnnotated } from '../support/annotatedExport';
import { openPdfBytes } from '../support/nodeEngine';
import { measureSpaceMismatch } from '../support/pageSpace';
import { runWithPdfJs } from '../support/pdfReader';
import { extractFirstPageWithPoppler, renderWithPoppler } from '../support/pdfTools';
import { CORPUS, readCorpusFile } from './manifest';

const GLYPH_TOLERANCE_PT = 24;
const MAX_MISMATCH_FRACTION = 0.002;

/** Its watermark has glyphs of 150 pt, which the export keeps whole. */
const WATERMARKED_FILE = 'annotated-ink-on-tax-form.pdf';
/** Poppler also extracts the text outside its crop box, which the export's media box excludes. */
const CROPPED_FILE = 'rotated-cropped-scaled-pages.pdf';

const removeWhitespace = (text: string) => text.replace(/\s/g, '');

function extractFirstPageWithPdfJs(bytes: Uint8Array, password: string | null) {
  return runWithPdfJs(
    bytes,
    async (document) => {
      const { items } = await (await document.getPage(1)).getTextContent();
      return items.map((item) => ('str' in item ? item.str : '')).join('');
    },
    password,
  );
}

it.each(CORPUS)('exports $file with margins and gaps', async ({ file, password }) => {
  const original = readCorpusFile(file);
  const pdf = await openPdfBytes(original, password);
  const [geometry] = await pdf.getPageGeometries(0, 1);
  pdf.close();
  const [axis, lengthPt] =
    geometry.rotation % 180 === 0
      ? (['y', geometry.heightPt] as const)
      : (['x', geometry.widthPt] as const);
  const detours = [{ startPt: 300, endPt: 500, shiftPt: 5 }];
  const space: PageSpace = {
    marginsPt: { left: 60, top: 40, right: 80, bottom: 20 },
    gaps: [0.2, 0.55].map((fraction) => ({
      axis,
      offsetPt: fraction * lengthPt,
      sizePt: 90,
      detours,
    })),
  };
  const output = await exportAnnotated(original, 'notes', [{ space }], password);

  const extractors = [extractFirstPageWithPdfJs, extractFirstPageWithPoppler];
  for (const extractText of file === CROPPED_FILE ? [extractFirstPageWithPdfJs] : extractors) {
    expect
      .soft(removeWhitespace(await extractText(output, password)), extractText.name)
      .toBe(removeWhitespace(await extractText(original, password)));
  }
  // Poppler ignores UserUnit.
  if (file.startsWith('user-unit')) return;
  const [before, after] = [original, output].map((bytes) => renderWithPoppler(bytes, { password }));
  expect(
    measureSpaceMismatch(before, after, { ...geometry, space }, GLYPH_TOLERANCE_PT),
  ).toBeLessThan(MAX_MISMATCH_FRACTION * (file === WATERMARKED_FILE ? 3 : 1));
});
