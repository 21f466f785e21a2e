/** Recognises pictures of real pages, and reads the exported layer back with Poppler. */
import { describe, expect, it } from 'vitest';
import type { RecognisedLine, RecognitionLanguage } from '../../src/domain/text/recognisedText';
import { openPdfBytes, runVerifiedJob } from '../support/nodeEngine';
import { readPdfPages } from '../support/pdfReader';
import { extractWithPoppler, listQpdfProblems } from '../support/pdfTools';
import {
  DEGRADED_SCAN,
  listEvaluationPages,
  measureRecall,
  rasterisePages,
  readExpectedTexts,
} from '../support/recognitionRecall';
import { getCorpusPath, readCorpusFile } from './manifest';

const TIMEOUT_MS = 600_000;

async function recogniseFile(bytes: Uint8Array) {
  const pdf = await openPdfBytes(bytes);
  const linesByPage: (readonly RecognisedLine[])[] = [];
  let defaultLanguage: RecognitionLanguage = 'eng';
  for (let pageIndex = 0; pageIndex < pdf.pageCount; pageIndex++) {
    const { language, lines } = await pdf.recognisePage({ pageIndex, defaultLanguage });
    defaultLanguage = language;
    linesByPage.push(lines);
  }
  const { bytes: output } = await runVerifiedJob(
    {
      type: 'annotated',
      mode: 'notes',
      source: { path: 'input.pdf', password: null },
      pages: [],
      recognisedPages: [...linesByPage.entries()],
      imagePathsByFileId: {},
    },
    { 'input.pdf': bytes },
  );
  const texts = linesByPage.map((lines) => lines.map(({ text }) => text).join('\n'));
  return { texts, output };
}

describe('recognition', { timeout: TIMEOUT_MS }, () => {
  it.each([
    ['clean', {}, 0.97],
    ['degraded', DEGRADED_SCAN, 0.95],
  ])('finds the words of %s pages in reading order', async (_, defects, minRecall) => {
    const pages = listEvaluationPages(getCorpusPath(''));
    const { texts, output } = await recogniseFile(await rasterisePages(pages, defects));
    const { orderedRecall } = measureRecall(pages.map(readExpectedTexts), texts);
    expect(orderedRecall).toBeGreaterThan(minRecall);

    const recognisedTexts = texts.map((text) => [text]);
    const pdfJsTexts = (await readPdfPages(output)).map(({ text }) => text);
    for (const layerTexts of [pdfJsTexts, extractWithPoppler(output, ['-raw'])]) {
      expect(measureRecall(recognisedTexts, layerTexts).orderedRecall).toBeGreaterThan(0.99);
    }
    expect(measureRecall(recognisedTexts, extractWithPoppler(output)).recall).toBeGreaterThan(0.99);
    expect(listQpdfProblems(output)).toEqual([]);
  });

  it.each([
    ['scan-ccitt-epson-article.pdf', 'Optical character recognition'],
    ['scan-jbig2-brochure.pdf', '32 Track MIDI Sequence Recorder'],
  ])('makes %s searchable to Poppler', async (file, phrase) => {
    const { output } = await recogniseFile(readCorpusFile(file));
    expect(extractWithPoppler(output)[0]).toContain(phrase);
  });
});
