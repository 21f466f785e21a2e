/** Redacts every corpus file, and reads the result with Poppler, pdf.js and qpdf. */
import { describe, expect, it } from 'vitest';
import {
  containsPoint,
  getRectCenter,
  inflateRect,
  intersectsRect,
  type Rect,
} from '../../src/domain/geometry/geometry';
import { transformRect } from '../../src/domain/geometry/matrix';
import { getPageToDisplayMatrix } from '../../src/domain/geometry/pageGeometry';
import type { RedactionMark } from '../../src/domain/items/pageItems';
import { foldText } from '../../src/domain/text/foldText';
import { REDACTION_CASES, SECRET } from '../fixtures/redactionCases';
import { getColorDistance, getPixel, type Bitmap, type RenderOptions } from '../support/bitmap';
import { readPdfPages } from '../support/pdfReader';
import {
  decompressWithQpdf,
  extractImagesWithPoppler,
  extractWithPoppler,
  getPasswordFlags,
  listQpdfProblems,
  renderWithPoppler,
  runPdftotext,
} from '../support/pdfTools';
import { createRedactionHarness } from '../support/redaction';
import { CORPUS, readCorpusFile, type CorpusEntry } from './manifest';

const MAX_WORD_SHIFT_PT = 0.1;
/** Poppler's boxes have other heights than PDFium's. */
const NEIGHBOURHOOD_PT = 3;
const BLOCK_SIDE_PT = 8;
/** A missing letter of body text changes its block by more. */
const MAX_BLOCK_DIFFERENCE = 24;
const WORD_BOX = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;

/** In displayed points of the crop box. */
function readWords(bytes: Uint8Array, password: string | null, pageIndex: number) {
  const range = ['-f', `${pageIndex + 1}`, '-l', `${pageIndex + 1}`];
  const html = runPdftotext(bytes, ['-bbox', '-cropbox', ...range, ...getPasswordFlags(password)]);
  return Array.from(html.matchAll(WORD_BOX), ([, ...fields]) => {
    const [x, y, right, bottom] = fields.map(Number);
    return { text: fields[4], x, y, width: right - x, height: bottom - y };
  });
}

/** Returns the two rarest long words of the page's fullest line, so that one line has two marks. */
function selectQueries(pageText: string, documentText: string): string[] {
  const listCandidates = (line: string) => [
    ...new Set(foldText(line).match(/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}]{2,3}|\p{L}{5,}/gu)),
  ];
  const [candidates = []] = pageText
    .split('\n')
    .map(listCandidates)
    .sort((first, second) => second.length - first.length);
  const countHits = (word: string) => documentText.split(word).length;
  return candidates
    .sort((first, second) => countHits(first) - countHits(second) || second.length - first.length)
    .slice(0, 2);
}

/** Omits what holds no text of the document: names, and the data of fonts, images and profiles. */
function readObjectText(bytes: Uint8Array, password: string | null): string {
  return decompressWithQpdf(bytes, password)
    .toString('latin1')
    .replace(/stream\n[^]*?endstream/g, (stream) =>
      /\0|begincmap|^stream\n%!/.test(stream) ? '' : stream,
    )
    .replace(/<(feff[0-9a-f]*)>/gi, (_, digits) =>
      Buffer.from(digits, 'hex').swap16().toString('utf16le'),
    )
    .replace(/\/[\w#+,.-]+|<\/?[\w:]+|[\w:]+=|^%.*/gm, ' ');
}

async function openEntry({ file, password, pageCount }: CorpusEntry) {
  const harness = await createRedactionHarness(password);
  const source = readCorpusFile(file);
  const pdf = await harness.openPdf(source, pageCount);
  async function mapToDisplay(pageIndex: number, rects: readonly Rect[]) {
    const [geometry] = await pdf.session.pdf.getPageGeometries(pageIndex, 1);
    // Poppler ignores UserUnit.
    const scale = file.startsWith('user-unit') ? getPopplerScale(source, geometry.widthPt) : 1;
    return rects.map((rect) =>
      transformRect(
        [scale, 0, 0, scale, 0, 0],
        transformRect(getPageToDisplayMatrix(geometry), rect),
      ),
    );
  }
  return { ...harness, ...pdf, source, mapToDisplay };
}

function getPopplerScale(bytes: Uint8Array, widthPt: number) {
  return (
    Number(/<page width="(.+?)"/.exec(runPdftotext(bytes, ['-bbox', '-cropbox', '-l', '1']))![1]) /
    widthPt
  );
}

function expectOtherWordsUnmoved(
  before: (Rect & { text: string })[],
  after: Rect[],
  areas: readonly Rect[],
) {
  const movedWords = before.filter(
    (word) =>
      !areas.some((area) => intersectsRect(inflateRect(area, NEIGHBOURHOOD_PT), word)) &&
      !after.some(
        (other) =>
          intersectsRect(other, word) &&
          containsPoint(inflateRect(other, MAX_WORD_SHIFT_PT), word) &&
          (Math.abs(other.x - word.x) <= MAX_WORD_SHIFT_PT || other.width > word.width),
      ),
  );
  expect(movedWords).toEqual([]);
}

/** Compares the means of blocks, since Poppler snaps a glyph to a quarter of a pixel. */
function listChangedBlocks(
  files: Uint8Array[],
  options: RenderOptions,
  ignoredAreas: readonly Rect[],
): Rect[] {
  const [expected, actual] = files.map((file) => renderWithPoppler(file, options));
  const blocks: Rect[] = [];
  for (let y = 0; y + BLOCK_SIDE_PT < actual.height; y += BLOCK_SIDE_PT) {
    for (let x = 0; x + BLOCK_SIDE_PT < actual.width; x += BLOCK_SIDE_PT) {
      let difference = 0;
      for (let index = 0; index < BLOCK_SIDE_PT ** 2; index++) {
        const offset =
          4 *
          ((y + Math.floor(index / BLOCK_SIDE_PT)) * actual.width + x + (index % BLOCK_SIDE_PT));
        difference += (expected.data[offset] - actual.data[offset]) / BLOCK_SIDE_PT ** 2;
      }
      if (Math.abs(difference) > MAX_BLOCK_DIFFERENCE)
        blocks.push({ x, y, width: BLOCK_SIDE_PT, height: BLOCK_SIDE_PT });
    }
  }
  return blocks.filter(
    (block) =>
      !ignoredAreas.some((area) => intersectsRect(inflateRect(area, NEIGHBOURHOOD_PT), block)),
  );
}

function isUniform(bitmap: Bitmap, { x, y, width, height }: Rect): boolean {
  const color = getPixel(bitmap, { x, y });
  for (let row = y; row < y + height; row++) {
    for (let column = x; column < x + width; column++) {
      if (getColorDistance(color, getPixel(bitmap, { x: column, y: row })) > 8) return false;
    }
  }
  return true;
}

function getCentralRect(
  { width, height }: { width: number; height: number },
  fraction: number,
): Rect {
  const [x, y] = [width, height].map((side) => (side * (1 - fraction)) / 2);
  return { x, y, width: width * fraction, height: height * fraction };
}

describe.each(CORPUS)('$file', (entry) => {
  const { password } = entry;
  const hasAnnotations = Object.keys(entry.annotationCounts ?? {}).length > 0;
  const readTexts = (bytes: Uint8Array) => extractWithPoppler(bytes, getPasswordFlags(password));

  // The only text of one file is in the appearance of its signature.
  it.runIf(entry.hasTextLayer !== false && entry.file !== 'signed-visible-signature.pdf')(
    'loses every hit of two words on one line',
    async () => {
      const { source, pageIds, markQuery, applyMarks, mapToDisplay, rasterisedIndexes } =
        await openEntry(entry);
      const texts = readTexts(source);
      const pageIndex = texts.indexOf(
        texts.slice(0, 3).sort((first, second) => second.length - first.length)[0],
      );
      const queries = selectQueries(texts[pageIndex], foldText(texts.join('\n')));
      const marks: RedactionMark[] = [];
      for (const query of queries.length > 0 ? queries : [texts[pageIndex].trim().split(/\s/)[0]])
        marks.push(...(await markQuery(query)));
      expect(marks.length).toBeGreaterThan(0);
      const { bytes } = await applyMarks();
      expect(rasterisedIndexes).toEqual([]);

      const pdfJsTexts = (await readPdfPages(bytes, password)).map(({ text }) => text);
      const results = {
        pdftotext: readTexts(bytes).join('\n'),
        pdfJs: pdfJsTexts.join('\n'),
        objects: readObjectText(bytes, password),
      };
      for (const [reader, text] of Object.entries(results)) {
        const foldedText = foldText(text);
        for (const { quotedText } of new Map(
          marks.map((mark) => [mark.quotedText, mark]),
        ).values()) {
          const offset = foldedText.indexOf(quotedText!);
          expect(
            offset < 0 ? '' : foldedText.slice(Math.max(0, offset - 60), offset + 60),
            `${reader}: ${quotedText}`,
          ).toBe('');
        }
      }
      const rects = marks
        .filter(({ pageId }) => pageId === pageIds[pageIndex])
        .flatMap((mark) => mark.rects);
      const [before, after] = [source, bytes].map((file) => readWords(file, password, pageIndex));
      const areas = await mapToDisplay(pageIndex, rects);
      expectOtherWordsUnmoved(before, after, areas);
      // An annotation under a mark is removed entirely.
      if (!hasAnnotations)
        expect(listChangedBlocks([source, bytes], { password, pageIndex }, areas)).toEqual([]);
      const sourceProblems = listQpdfProblems(source, password);
      expect(listQpdfProblems(bytes, password).length).toBeLessThanOrEqual(sourceProblems.length);
    },
  );

  it('has all content in the centre of its first page redacted', async () => {
    const { source, session, markArea, applyMarks, mapToDisplay, rasterisedIndexes } =
      await openEntry(entry);
    const [{ widthPt, heightPt }] = await session.pdf.getPageGeometries(0, 1);
    const rect = getCentralRect({ width: widthPt, height: heightPt }, 0.6);
    await markArea(rect);
    const { bytes } = await applyMarks();
    expect(rasterisedIndexes).toEqual([]);

    const [area] = await mapToDisplay(0, [rect]);
    const [before, after] = [source, bytes].map((file) => readWords(file, password, 0));
    // Poppler reports a vertical glyph one em too high.
    const errorPt = entry.file.includes('vertical') ? 10 : 0;
    const interior = inflateRect(area, -NEIGHBOURHOOD_PT - errorPt);
    expect(after.filter((word) => containsPoint(interior, getRectCenter(word)))).toEqual([]);
    // A field that intersects the area is removed entirely.
    const vicinity = inflateRect(area, errorPt);
    if (!entry.formFieldCount) expectOtherWordsUnmoved(before, after, [vicinity]);
    const bitmap = renderWithPoppler(bytes, { password, maxSidePx: 400 });
    // The fonts have lost glyphs, and other pages share them.
    for (const pageIndex of new Set([1, entry.pageCount - 1])) {
      if (pageIndex === 0 || pageIndex >= entry.pageCount || entry.annotationCounts?.FileAttachment)
        continue;
      expect(listChangedBlocks([source, bytes], { password, pageIndex }, [])).toEqual([]);
    }
    expect(readTexts(bytes).slice(1)).toEqual(readTexts(source).slice(1));
    expect(getPixel(bitmap, getRectCenter({ x: 0, y: 0, ...bitmap }))).toEqual([0, 0, 0]);
    expect(isUniform(bitmap, getCentralRect(bitmap, 0.55))).toBe(true);
    if (!entry.file.startsWith('scan-')) return;
    // The images of a scan fill most of its page.
    const hasUniformCenter = (image: Bitmap) => isUniform(image, getCentralRect(image, 0.5));
    expect(extractImagesWithPoppler(source, 0).every(hasUniformCenter)).toBe(false);
    expect(extractImagesWithPoppler(bytes, 0).map(hasUniformCenter)).not.toContain(false);
  });
});

it.each(Object.entries(REDACTION_CASES))(
  'Poppler finds no secret in %s',
  async (_, createSource) => {
    const source = await createSource();
    const pdf = await (await createRedactionHarness()).openPdf(source);
    await pdf.markQuery(SECRET);
    const { bytes } = await pdf.applyMarks();
    const readText = (file: Uint8Array) =>
      extractWithPoppler(file, ['-raw']).join().replace(/\s/g, '');
    expect(readText(source)).toContain(SECRET);
    expect(readText(bytes)).toBe(readText(source).replaceAll(SECRET, ''));
    expect(decompressWithQpdf(bytes).toString('latin1')).not.toContain(SECRET);
  },
);
