/** Runs the real Tesseract on small generated scans. */
import { beforeAll, describe, expect, it } from 'vitest';
import { getRectCenter, type Rect } from '../../src/domain/geometry/geometry';
import { PAPER_STYLES, parsePaperStyle } from '../../src/domain/paper';
import { findMatchRects } from '../../src/domain/text/pageText';
import {
  appendRecognisedLayout,
  appendRecognisedText,
  type RecognisedLine,
} from '../../src/domain/text/recognisedText';
import { getRangeRects } from '../../src/domain/text/textGeometry';
import { createTextLayout } from '../../src/domain/text/textLayout';
import { getQuotedText } from '../../src/domain/text/textSelection';
import type { PdfDocument } from '../../src/engine/PdfDocument';
import type { AnnotatedJob } from '../../src/engine/rpc/writeJob';
import { createMemorySource } from '../../src/engine/workers/pdfium/ByteSource';
import { PageLoader } from '../../src/engine/workers/reader/PageLoader';
import { detectLanguage } from '../../src/engine/workers/recognition/detectLanguage';
import { recogniseScan } from '../../src/engine/workers/recognition/recogniseScan';
import { renderScan } from '../../src/engine/workers/recognition/renderScan';
import { Tesseract } from '../../src/engine/workers/recognition/Tesseract';
import { createPdf } from '../fixtures/pdf';
import { createRawPdf } from '../fixtures/rawPdf';
import { createScannedPdf, SCANNED_TEXT_ORIGIN, type ScannedPage } from '../fixtures/scannedPdf';
import { startsWithBytes } from '../support/annotatedExport';
import { getPdfium, openPdfBytes, runVerifiedJob } from '../support/nodeEngine';
import { readAsset } from '../support/nodeServices';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';

const ENGLISH_LINES = [
  'Harbour traffic fell during the winter',
  'and recovered with the first thaw',
];
const GERMAN_LINES = [
  'Die Größe der Brücke ist nicht bekannt,',
  'und das Ufer wird für sie erhöht.',
];
const FOOTER = 'Scanned with a phone';
const PAGES: ScannedPage[] = [
  { lines: ENGLISH_LINES, footer: FOOTER },
  { lines: ENGLISH_LINES, angleDegrees: 3, isDegraded: true },
  { lines: ENGLISH_LINES, angleDegrees: 178, hasShadow: true },
  { lines: GERMAN_LINES, angleDegrees: 270, rotation: 180 },
  { lines: [] },
];
const EMPTY_LAYOUT = createTextLayout([]);

let bytes: Uint8Array;
let pdf: PdfDocument;
const linesByPage: (readonly RecognisedLine[])[] = [];

beforeAll(async () => {
  bytes = await createScannedPdf(PAGES);
  pdf = await openPdfBytes(bytes);
  for (const pageIndex of PAGES.keys()) {
    linesByPage.push((await pdf.recognisePage({ pageIndex, defaultLanguage: 'eng' })).lines);
  }
}, 120_000);

function findWordRect(pageIndex: number, word: string) {
  return findMatchRects(
    appendRecognisedLayout(EMPTY_LAYOUT, linesByPage[pageIndex]),
    [],
    word,
  )[0][0];
}

function expectNearCenter(actual: Rect, expected: { x: number; y: number }) {
  const { x, y } = getRectCenter(actual);
  expect(
    Math.hypot(x - expected.x, y - expected.y),
    JSON.stringify({ actual, expected }),
  ).toBeLessThan(3);
}

describe('recognisePage', () => {
  it('reads each orientation and language, also in shadow, and omits the real text of the page', () => {
    expect(linesByPage.map((lines) => lines.map(({ text }) => text))).toEqual(
      PAGES.map(({ lines }) => lines),
    );
  });

  it('locates a word and its direction on the unrotated page', () => {
    const center = { x: SCANNED_TEXT_ORIGIN.x + 25, y: SCANNED_TEXT_ORIGIN.y - 4 };
    expectNearCenter(findWordRect(0, 'harbour'), center);
    // "Die" is 20 pt wide, and the page was turned anticlockwise.
    expectNearCenter(findWordRect(3, 'die'), { x: center.y, y: 420 - SCANNED_TEXT_ORIGIN.x - 10 });
    const rotations = [findWordRect(2, 'harbour').rotation, findWordRect(3, 'die').rotation];
    expect(rotations).toEqual([180, 90]);
  });

  it('gives a skewed line rectangles that exclude the next line', () => {
    const layout = appendRecognisedLayout(EMPTY_LAYOUT, linesByPage[1]);
    const rects = getRangeRects(layout, { start: 0, end: ENGLISH_LINES[0].length });
    expect(Math.max(...rects.map(({ height }) => height))).toBeLessThan(20);
    expect(getQuotedText(layout, rects)).toBe(ENGLISH_LINES[0]);
  });

  it('appends the same text to a page and to its layout', async () => {
    const layout = appendRecognisedLayout(await pdf.getTextLayout(0), linesByPage[0]);
    expect(layout.text).toBe([FOOTER, ...ENGLISH_LINES].join('\n'));
    expect(layout.text).toBe(appendRecognisedText(FOOTER, linesByPage[0]));
    expect(layout.boxes).toHaveLength(4 * layout.text.length);
  });
});

it('uses the plain SIMD build where the relaxed one is invalid, as in WebKit', async () => {
  const tesseract = await Tesseract.create((name) =>
    name === 'tesseractRelaxedSimd' ? new Uint8Array() : readAsset(name),
  );
  const loader = new PageLoader(await getPdfium(), createMemorySource(bytes), null);
  const { lines } = recogniseScan(tesseract, loader.visitPage(0, renderScan), 'eng');
  expect(lines.map(({ text }) => text)).toEqual(ENGLISH_LINES);
});

it('classifies an image with a footer as a scan, but no blank page and no page of text', async () => {
  const listFlags = async (file: PdfDocument) =>
    (await file.extractPageTexts(0, 2)).map(({ isScan }) => isScan);
  expect(await listFlags(pdf)).toEqual([true, true]);
  const textPdf = await openPdfBytes(
    await createPdf({ pages: [{ lines: ['Title'] }, { lines: [] }] }),
  );
  expect(await listFlags(textPdf)).toEqual([false, false]);
});

it('classifies letters drawn as outlines as a scan, but no ruled paper', async () => {
  const paperStyles = PAPER_STYLES.filter((style) => parsePaperStyle(style).ruling !== 'blank');
  const geometry = { widthPt: 420, heightPt: 595, rotation: 0 } as const;
  const pages = paperStyles.map((paperStyle) => ({ geometry, paperStyle, items: [] }));
  const job = { type: 'notebook', title: '', pages, imagePathsByFileId: {} } as const;
  const paperPdf = await openPdfBytes((await runVerifiedJob(job, {})).bytes);
  const paperTexts = await paperPdf.extractPageTexts(0, pages.length);
  expect(paperTexts.map(({ isScan }) => isScan)).toEqual(pages.map(() => false));

  const content = '20 20 m 25 32 l 30 20 l f 35 20 m 40 32 l 45 20 l f';
  const outlinePdf = await openPdfBytes(await createRawPdf({ content }));
  expect(await outlinePdf.extractPageTexts(0, 1)).toMatchObject([{ isScan: true }]);
});

it.each([
  ['eng', 'deu', 'It is one of the things that we have to do with care'],
  ['fra', 'eng', 'Les eleves qui sont dans la cour ne sont pas avec nous'],
  ['spa', 'por', 'El rio es muy largo y los barcos pasan por el puente con las velas'],
  ['ita', 'spa', 'Il treno che parte dalla stazione non si ferma nella citta per il guasto'],
  [
    'por',
    'spa',
    'O livro nao foi lido pelos alunos, mas os professores sao da mesma opiniao em um ponto',
  ],
  ['ita', 'ita', 'Tabella 12: 4,5 kg in 1998'],
] as const)('detects %s with the default %s', (expected, defaultLanguage, text) => {
  expect(detectLanguage(text, defaultLanguage)).toBe(expected);
});

describe('the invisible layer', () => {
  async function exportScan(fields: Partial<AnnotatedJob> = {}) {
    const job: AnnotatedJob = {
      type: 'annotated',
      mode: 'notes',
      source: { path: 'input.pdf', password: null },
      pages: [],
      recognisedPages: [...linesByPage.slice(0, 4).entries()],
      imagePathsByFileId: {},
      ...fields,
    };
    return (await runVerifiedJob(job, { 'input.pdf': bytes })).bytes;
  }

  it('is text to pdf.js, changes no pixel and follows the original bytes', async () => {
    const output = await exportScan();
    // pdf.js reports no line break between a page's content and a form XObject.
    expect((await readPdfPages(output)).map(({ text }) => text)).toEqual(
      PAGES.map(({ lines, footer = '' }) => footer + lines.join('\n')),
    );
    const [before, after] = [await renderWithPdfJs(bytes), await renderWithPdfJs(output)];
    expect(Buffer.from(after.data).equals(Buffer.from(before.data))).toBe(true);
    expect(startsWithBytes(output, bytes)).toBe(true);
  });

  it('lies over each word', async () => {
    const output = await openPdfBytes(await exportScan({ mode: 'flattened' }));
    for (const [pageIndex, word] of ['winter', 'thaw', 'winter', 'ufer'].entries()) {
      const [[rect]] = findMatchRects(await output.getTextLayout(pageIndex), [], word);
      expectNearCenter(rect, getRectCenter(findWordRect(pageIndex, word)));
    }
  });

  it('moves with inserted space, and is written once', async () => {
    const marginsPt = { left: 0, top: 0, right: 0, bottom: 0 };
    const space = { marginsPt, gaps: [{ axis: 'y', offsetPt: 85, sizePt: 100 } as const] };
    const pages = [{ pageIndex: 0, space, items: [], insertedPages: [] }];
    const output = await openPdfBytes(await exportScan({ pages }));
    const matches = findMatchRects(await output.getTextLayout(0), [], 'thaw');
    const { x, y } = getRectCenter(findWordRect(0, 'thaw'));
    expect(matches).toHaveLength(1);
    expectNearCenter(matches[0][0], { x, y: y + 100 });
  });
});
