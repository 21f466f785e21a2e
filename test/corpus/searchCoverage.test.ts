import { execFileSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { foldText } from '../../src/domain/text/foldText';
import { getSearchableText } from '../../src/domain/text/pageText';
import { openPdfBytes } from '../support/nodeEngine';
import { withPdfJs } from '../support/pdfReader';
import { CORPUS, getCorpusPath, readCorpusFile } from './manifest';

const PAGE_COUNT = 2;

function listWords(text: string) {
  return foldText(text).match(/\p{L}{3,}/gu) ?? [];
}

async function extractPages(bytes: Uint8Array) {
  const pdf = await openPdfBytes(bytes);
  return pdf.extractPageTexts(0, PAGE_COUNT).finally(() => pdf.close());
}

async function listMissingWords(bytes: Uint8Array, words: readonly string[]) {
  const foldedText = foldText((await extractPages(bytes)).map(getSearchableText).join(' '));
  return words.filter((word) => !foldedText.includes(word));
}

function extractWithPdfJs(bytes: Uint8Array) {
  return withPdfJs(bytes, async (document) => {
    let text = '';
    for (let pageNumber = 1; pageNumber <= Math.min(PAGE_COUNT, document.numPages); pageNumber++) {
      const { items } = await (await document.getPage(pageNumber)).getTextContent();
      for (const item of items) if ('str' in item) text += item.str + (item.hasEOL ? '\n' : '');
      text += ' ';
    }
    return text;
  });
}

describe.each(CORPUS.filter(({ password }) => !password))('$file', ({ file }) => {
  it('has each word that both pdftotext and pdf.js extract', async () => {
    const popplerText = execFileSync('pdftotext', [
      '-q',
      '-l',
      `${PAGE_COUNT}`,
      getCorpusPath(file),
      '-',
    ]);
    const pdfJsWords = new Set(listWords(await extractWithPdfJs(readCorpusFile(file))));
    const words = listWords(popplerText.toString()).filter((word) => pdfJsWords.has(word));
    expect(await listMissingWords(readCorpusFile(file), words)).toEqual([]);
  });

  it('keeps each word when the page or its content is rotated', async () => {
    const words = (await extractPages(readCorpusFile(file))).flatMap(({ text }) => listWords(text));
    for (const options of [['--rotate=+180'], ['--rotate=+90', '--flatten-rotation']]) {
      const qpdfArguments = ['--no-warn', '--warning-exit-0', ...options, getCorpusPath(file), '-'];
      const bytes = new Uint8Array(execFileSync('qpdf', qpdfArguments, { maxBuffer: Infinity }));
      expect(await listMissingWords(bytes, words), options.join(' ')).toEqual([]);
    }
  });
});
