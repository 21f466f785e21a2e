import { describe, expect, it } from 'vitest';
import { createMemoryStore } from '../../src/search/createMemoryStore';
import { FileStructureSource } from '../../src/search/FileStructureSource';
import { FileTextSource } from '../../src/search/FileTextSource';
import { openPdfBytes } from '../support/nodeEngine';
import { CORPUS, readCorpusFile } from './manifest';

const MAX_PAGE_COUNT = 20;
/** The number of columns side by side on one page of each file, model-labelled. */
const COLUMN_COUNTS: Record<string, { pageIndex: number; columnCount: number }> = {
  'latex-two-column-conference-paper.pdf': { pageIndex: 3, columnCount: 2 },
  'latex-two-column-lorem.pdf': { pageIndex: 1, columnCount: 2 },
  'latex-two-column-tagged-pdf20.pdf': { pageIndex: 1, columnCount: 2 },
  'word-two-column-marked-up.pdf': { pageIndex: 0, columnCount: 2 },
  'indesign-us-constitution.pdf': { pageIndex: 3, columnCount: 2 },
  'signed-federal-register-three-column.pdf': { pageIndex: 2, columnCount: 3 },
  'latex-german-textbook-117-pages.pdf': { pageIndex: 115, columnCount: 2 },
  'scan-ocr-history-book.pdf': { pageIndex: 4, columnCount: 1 },
};

async function openSource(file: string, password: string | null) {
  const pdf = await openPdfBytes(readCorpusFile(file), password);
  return {
    pdf,
    source: new FileStructureSource(pdf, new FileTextSource(pdf, createMemoryStore(pdf.pageCount))),
  };
}

describe.each(CORPUS)('$file', ({ file, password, pageCount }) => {
  it('puts each glyph into exactly one block', async () => {
    const { pdf, source } = await openSource(file, password);
    for (let pageIndex = 0; pageIndex < Math.min(pageCount, MAX_PAGE_COUNT); pageIndex++) {
      const { layout, blocks, columns } = await source.loadStructure(pageIndex);
      const counts = new Uint8Array(layout.text.length);
      for (const { start, end } of blocks.flatMap((block) => block.ranges))
        for (let offset = start; offset < end; offset++) counts[offset]++;
      const isGlyph = (offset: number) =>
        layout.text[offset].trim() !== '' &&
        layout.boxes[4 * offset + 2] > 0 &&
        layout.boxes[4 * offset + 3] > 0;
      expect(
        [...counts.keys()].filter((offset) => isGlyph(offset) && counts[offset] !== 1),
        `page ${pageIndex}`,
      ).toEqual([]);
      expect(columns.flatMap(Object.values).every(Number.isFinite), `page ${pageIndex}`).toBe(true);
    }
    const expected = COLUMN_COUNTS[file];
    if (expected)
      expect((await source.loadStructure(expected.pageIndex)).columns).toHaveLength(
        expected.columnCount,
      );
    pdf.close();
  });
});

it('derives every entry of the outline that the textbook has', async () => {
  const { pdf, source } = await openSource('latex-german-textbook-117-pages.pdf', null);
  const derivedItems = await source.deriveOutline();
  const missingTitles = (await pdf.getOutline())
    .map(({ title }) => title)
    .filter((title) => !derivedItems.some((item) => item.title.endsWith(title)));
  expect(missingTitles).toEqual([]);
});
