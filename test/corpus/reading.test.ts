import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getDisplayedSize } from '../../src/domain/geometry/pageGeometry';
import type { PdfDocument } from '../../src/engine/PdfDocument';
import { getPixel, type Bitmap } from '../support/bitmap';
import { decodeImage, openPdfBytes } from '../support/nodeEngine';
import { renderWithPoppler } from '../support/pdfTools';
import { readPageTexts } from '../support/pageTexts';
import { CORPUS, readCorpusFile } from './manifest';

const GRID_SIZE = 24;
/** Sparse pages with a substituted font or a note icon score lowest, at about 0.92. */
const MIN_SIMILARITY = 0.9;
const ANNOTATION_TYPES = {
  Highlight: 'highlight',
  Underline: 'underline',
  Squiggly: 'squiggly',
  StrikeOut: 'strikeout',
  Text: 'sticky',
  Ink: 'ink',
  FreeText: 'freeText',
};

/** Sums the ink per channel and grid cell, which hides differences in anti-aliasing and hinting. */
function computeInkGrid(bitmap: Bitmap) {
  const grid = new Array<number>(GRID_SIZE * GRID_SIZE * 3).fill(0);
  for (let y = 0; y < bitmap.height; y++) {
    const row = Math.floor((y * GRID_SIZE) / bitmap.height);
    for (let x = 0; x < bitmap.width; x++) {
      const cellIndex = row * GRID_SIZE + Math.floor((x * GRID_SIZE) / bitmap.width);
      getPixel(bitmap, { x, y }).forEach((value, channel) => {
        grid[3 * cellIndex + channel] += 255 - value;
      });
    }
  }
  return grid;
}

function computeCosineSimilarity(first: number[], second: number[]) {
  const dotProduct = first.reduce((sum, value, index) => sum + value * second[index], 0);
  return dotProduct / (Math.hypot(...first) * Math.hypot(...second));
}

describe.each(CORPUS)('$file', (entry) => {
  let pdf: PdfDocument;
  beforeAll(async () => {
    pdf = await openPdfBytes(readCorpusFile(entry.file), entry.password);
  });
  afterAll(() => pdf.close());

  it('has the expected page count and sizes', async () => {
    expect(pdf.pageCount).toBe(entry.pageCount);
    expect(pdf.source.password).toBe(entry.password || null);
    const geometries = await pdf.getPageGeometries(0, entry.pages.length);
    expect(
      geometries.map((page) => ({ ...getDisplayedSize(page), rotation: page.rotation })),
    ).toEqual(
      entry.pages.map(({ width, height, rotation }) => ({
        width: expect.closeTo(width, 1),
        height: expect.closeTo(height, 1),
        rotation,
      })),
    );
  });

  it('has the expected outline, links, annotations and text layer', async () => {
    const links = await Promise.all(
      Array.from({ length: pdf.pageCount }, (_, pageIndex) => pdf.getLinks(pageIndex)),
    );
    const texts = await readPageTexts(pdf, 0, pdf.pageCount);
    expect(texts).not.toContain(null);
    const actual = {
      outlineItemCount: (await pdf.getOutline()).length,
      internalLinkCount: links.flat().filter(({ target }) => target.type === 'internal').length,
      hasTextLayer: texts.some((text) => text?.trim()),
    };
    expect({ ...actual, ...entry }).toMatchObject(actual);
    expect((await pdf.getTextLayout(0)).text).toBe(texts[0]);

    if (!entry.annotationCounts) return;
    const annotations = await pdf.getEmbeddedAnnotations(0, pdf.pageCount);
    for (const [subtype, type] of Object.entries(ANNOTATION_TYPES)) {
      const annotationsOfType = annotations.filter((annotation) => annotation.type === type);
      expect(annotationsOfType, subtype).toHaveLength(entry.annotationCounts[subtype] ?? 0);
    }
  });

  it('renders its first page like Poppler', async () => {
    const { width, height } = entry.pages[0];
    const expected = renderWithPoppler(readCorpusFile(entry.file), {
      password: entry.password,
      pixelsPerPoint: 900 / Math.max(width, height),
    });
    const thumbnail = await pdf.renderThumbnail(0, Math.max(expected.width, expected.height));
    const grids = [decodeImage(thumbnail), expected].map(computeInkGrid);
    expect(computeCosineSimilarity(grids[0], grids[1])).toBeGreaterThan(MIN_SIMILARITY);
  });
});
