import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getRectCenter } from '../../src/domain/geometry/geometry';
import { transformRect } from '../../src/domain/geometry/matrix';
import { getPageToDisplayMatrix } from '../../src/domain/geometry/pageGeometry';
import { foldText } from '../../src/domain/text/foldText';
import { getRangeRects } from '../../src/domain/text/textGeometry';
import { findWordAtPoint, getQuotedText } from '../../src/domain/text/textSelection';
import { findMatches, foldQuery } from '../../src/domain/text/textSearch';
import type { PdfDocument } from '../../src/engine/PdfDocument';
import { createMemoryStore } from '../../src/search/createMemoryStore';
import { FileTextSource } from '../../src/search/FileTextSource';
import type { PageHitCount } from '../../src/storage/api/search';
import { openPdfBytes } from '../support/nodeEngine';
import { CORPUS, readCorpusFile } from './manifest';

const TOLERANCE_PT = 1.5;

describe.each(CORPUS.filter((entry) => entry.searchProbes?.length))('$file', (entry) => {
  let pdf: PdfDocument;
  let textSource: FileTextSource;

  beforeAll(async () => {
    pdf = await openPdfBytes(readCorpusFile(entry.file), entry.password);
    textSource = new FileTextSource(pdf, createMemoryStore(pdf.pageCount));
  });
  afterAll(() => pdf.close());

  it.each(entry.searchProbes!)(
    'finds $query ($kind)',
    async ({ query, pageIndex, ...expected }) => {
      const foldedQuery = foldQuery(query)!;
      const hitPages: PageHitCount[] = [];
      await textSource.searchPages(foldedQuery, new AbortController().signal, ({ pages }) =>
        hitPages.push(...pages),
      );
      expect(hitPages).toContainEqual({ pageIndex, hitCount: expected.hitCount });

      const layout = await textSource.loadLayout(pageIndex);
      const ranges = findMatches(layout.text, foldedQuery);
      expect(ranges).toHaveLength(expected.hitCount);
      const rects = getRangeRects(layout, ranges[0]);
      expect(foldText(getQuotedText(layout, rects))).toContain(foldedQuery);
      const word = findWordAtPoint(layout, getRectCenter(rects[0]), 5)!;
      expect(Math.max(word.start, ranges[0].start)).toBeLessThan(Math.min(word.end, ranges[0].end));
      if (!expected.rect) return;

      const [geometry] = await pdf.getPageGeometries(pageIndex, 1);
      const actual = transformRect(getPageToDisplayMatrix(geometry), rects[0]);
      const { x, y, w, h } = expected.rect;
      const horizontal = { actual: [actual.x, actual.x + actual.width], expected: [x, x + w] };
      const vertical = { actual: [actual.y, actual.y + actual.height], expected: [y, y + h] };
      const [along, across] = w >= h ? [horizontal, vertical] : [vertical, horizontal];
      expect(Math.abs(along.actual[0] - along.expected[0])).toBeLessThanOrEqual(TOLERANCE_PT);
      expect(Math.abs(along.actual[1] - along.expected[1])).toBeLessThanOrEqual(TOLERANCE_PT);
      expect(across.actual[0]).toBeLessThan(across.expected[1]);
      expect(across.actual[1]).toBeGreaterThan(across.expected[0]);
    },
  );
});
