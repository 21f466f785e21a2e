import { execFileSync } from 'node:child_process';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, it } from 'vitest';
import { foldText } from '../../src/domain/text/foldText';
import { getSearchableText } from '../../src/domain/text/pageText';
import { findMatches } from '../../src/domain/text/textSearch';
import { openPdfBytes } from '../support/nodeEngine';
import { runWithPdfJs } from '../support/pdfReader';
import { getPasswordFlags } from '../support/pdfTools';
import { CORPUS, getCorpusPath, readCorpusFile } from './manifest';

const PAGE_COUNT = 3;
/** Both other readers omit the space of "диссертации в" in one scan's text layer. */
const WRONGLY_JOINED_WORDS = 'диссертациив';

function listWords(text: string) {
  return foldText(text).match(/\p{L}{3,}/gu) ?? [];
}

async function extractPages(bytes: Uint8Array, password: string | null = null) {
  const pdf = await openPdfBytes(bytes, password);
  return pdf.extractPageTexts(0, PAGE_COUNT).finally(() => pdf.close());
}

async function listMissingWords(bytes: Uint8Array, words: readonly string[]) {
  const foldedText = foldText((await extractPages(bytes)).map(getSearchableText).join(' '));
  return words.filter((word) => !foldedText.includes(word));
}

function extractWithPdfJs(bytes: Uint8Array, password: string | null) {
  const extractTexts = (document: PDFDocumentProxy) =>
    Array.fromAsync({ length: Math.min(PAGE_COUNT, document.numPages) }, async (_, pageIndex) => {
      const { items } = await (await document.getPage(pageIndex + 1)).getTextContent();
      return items
        .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
        .join('');
    });
  return runWithPdfJs(bytes, extractTexts, password);
}

function extractWithPoppler(file: string, password: string | null) {
  const options = ['-q', '-l', `${PAGE_COUNT}`, ...getPasswordFlags(password)];
  return execFileSync('pdftotext', [...options, getCorpusPath(file), '-'])
    .toString()
    .split('\f');
}

/**
 * Returns each word, alone and with its punctuation, and each pair of words on one line. Shorter
 * neighbours are omitted, because the other readers split letter-spaced words and formulas.
 */
function listQueries(text: string) {
  const patterns = [/([\p{L}\p{M}\p{N}]{2,})/gu, /(\S{2,})/gu];
  const pairPattern = /(?<!\S)(?=((?:\d+|\p{L}{4,}),? \p{L}{5,}))/gu;
  const matches = [
    ...patterns.flatMap((pattern) => [...foldText(text).matchAll(pattern)]),
    ...text.split('\n').flatMap((line) => [...foldText(line).matchAll(pairPattern)]),
  ];
  return [...new Set(matches.map(([, query]) => query))];
}

describe.each(CORPUS)('$file', ({ file, password }) => {
  it('has each word and pair of words that both pdftotext and pdf.js extract', async () => {
    const popplerTexts = extractWithPoppler(file, password);
    const pdfJsTexts = await extractWithPdfJs(readCorpusFile(file), password);
    const pages = await extractPages(readCorpusFile(file), password);
    for (const [pageIndex, page] of pages.entries()) {
      const text = getSearchableText(page);
      const [foldedText, pdfJsText] = [text, pdfJsTexts[pageIndex]].map(foldText);
      const missingQueries = listQueries(popplerTexts[pageIndex]).filter(
        (query) =>
          pdfJsText.includes(query) &&
          !foldedText.includes(query) &&
          !query.includes(WRONGLY_JOINED_WORDS) &&
          findMatches(text, query).length === 0,
      );
      expect(missingQueries, `pageIndex ${pageIndex}`).toEqual([]);
    }
  });
});

describe.each(CORPUS.filter(({ password }) => !password))('$file', ({ file }) => {
  it('keeps each word when the page or its content is rotated', async () => {
    const words = (await extractPages(readCorpusFile(file))).flatMap(({ text }) => listWords(text));
    for (const options of [['--rotate=+180'], ['--rotate=+90', '--flatten-rotation']]) {
      const qpdfArguments = ['--no-warn', '--warning-exit-0', ...options, getCorpusPath(file), '-'];
      const bytes = new Uint8Array(execFileSync('qpdf', qpdfArguments, { maxBuffer: Infinity }));
      expect(await listMissingWords(bytes, words), options.join(' ')).toEqual([]);
    }
  });
});
