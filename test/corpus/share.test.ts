import { describe, expect, it } from 'vitest';
import { findHiddenWords } from '../../src/documents/export/findHiddenWords';
import type { OrientedRect } from '../../src/domain/geometry/pageGeometry';
import { getRangeRects } from '../../src/domain/text/textGeometry';
import { createPolylineStroke } from '../fixtures/marks';
import type { Bitmap } from '../support/bitmap';
import { renderWithPdfJs, runWithPdfJs } from '../support/pdfReader';
import {
  extractWithPoppler,
  getPasswordFlags,
  listQpdfProblems,
  renderWithPoppler,
} from '../support/pdfTools';
import { createSendHarness } from '../support/sendHarness';
import { CORPUS, readCorpusFile } from './manifest';

const NEW_PASSWORD = 'Grüße 123';
const MAX_SIDE_PX = 240;
/** In levels of 255, averaged over the page. */
const MAX_MEAN_ERROR = 4;

function measureMeanError(expected: Bitmap, actual: Bitmap) {
  let errorSum = 0;
  for (const [index, value] of expected.data.entries())
    errorSum += Math.abs(value - actual.data[index]);
  return errorSum / expected.data.length;
}

/** A line through the middle of `rect`, whose width is `widthRatio` of the text's height. */
function createStrike(
  { x, y, width, height, rotation }: OrientedRect,
  widthRatio: number,
  pageId: string,
) {
  const isSideways = rotation % 180 !== 0;
  const points = [0, 0.5, 1].map((fraction) =>
    isSideways
      ? { x: x + width / 2, y: y + fraction * height }
      : { x: x + fraction * width, y: y + height / 2 },
  );
  return createPolylineStroke(points, {
    pageId,
    widthPt: widthRatio * (isSideways ? width : height),
  });
}

describe.each(CORPUS)('$file', ({ file, password, pageCount, annotationCounts = {} }) => {
  const original = readCorpusFile(file);
  const readTexts = (bytes: Uint8Array, userPassword: string | null) =>
    extractWithPoppler(bytes, getPasswordFlags(userPassword));

  async function addOriginal() {
    const harness = await createSendHarness(password ?? '');
    harness.services.confirmSignatureRemoval = async () => true;
    const document = await harness.addPdf(original, { pageCount, encrypted: !!password });
    return { ...harness, document };
  }

  function expectNoNewProblems(bytes: Uint8Array, userPassword: string | null) {
    const listKinds = (...file: Parameters<typeof listQpdfProblems>) =>
      listQpdfProblems(...file).map((problem) => problem.replace(/\(.*?\)|\d+/g, ''));
    const problems = listKinds(bytes, userPassword);
    const originalProblems = problems.length > 0 ? listKinds(original, password) : [];
    expect(problems.filter((problem) => !originalProblems.includes(problem))).toEqual([]);
  }

  it('is reduced to no more than its size, and looks and reads the same', async () => {
    const { sendFile, document } = await addOriginal();
    const { bytes } = await sendFile(document, 'share', { content: 'original', maxSizeBytes: 1e7 });
    expect(bytes.length).toBeLessThanOrEqual(original.length);
    expectNoNewProblems(bytes, password);
    expect(readTexts(bytes, password)).toEqual(readTexts(original, password));
    const options = { maxSidePx: MAX_SIDE_PX, password };
    const error = measureMeanError(
      renderWithPoppler(original, options),
      renderWithPoppler(bytes, options),
    );
    expect(error).toBeLessThan(MAX_MEAN_ERROR);
    await renderWithPdfJs(bytes, options);
  });

  it('is cleaned, combined with a notebook and protected', async () => {
    const { sendFiles, addNotebook, document } = await addOriginal();
    const options = { isClean: true, isCombined: true, password: NEW_PASSWORD };
    const [{ bytes }] = await sendFiles(
      [document, await addNotebook('Notes', 1)],
      'share',
      options,
    );
    expectNoNewProblems(bytes, NEW_PASSWORD);
    const texts = readTexts(bytes, NEW_PASSWORD);
    expect(texts).toHaveLength(pageCount + 1);
    // Poppler also extracts the text that comments show.
    if (Object.keys(annotationCounts).every((subtype) => /^(Link|Widget)$/.test(subtype)))
      expect(texts.slice(0, -1)).toEqual(readTexts(original, password));
    const summary = await runWithPdfJs(
      bytes,
      async (pdf) => {
        const { info, metadata } = await pdf.getMetadata();
        const annotations = await (await pdf.getPage(1)).getAnnotations();
        return {
          infoKeys: ['Author', 'Title', 'Producer', 'CreationDate'].filter((key) => key in info),
          metadata,
          attachments: await pdf.getAttachments(),
          comments: annotations.filter(({ subtype }) => !/^(Link|Widget)$/.test(subtype)),
          titles: (await pdf.getOutline())?.map(({ title }) => title),
        };
      },
      NEW_PASSWORD,
    );
    expect(summary).toEqual({
      infoKeys: [],
      metadata: null,
      attachments: null,
      comments: [],
      titles: ['Document', 'Notes'],
    });
  });

  it('omits an ink-covered word when flattened, and has no finding for a struck-out one', async (context) => {
    const { services, storage, sendFile, document } = await addOriginal();
    const session = (await services.pdfSessions.openSession(document))!;
    const layout = await session.textSource.loadLayout(0);
    const [popplerText] = readTexts(original, password);
    const isUnique = (text: string, word: string) => text.split(word).length === 2;
    const words = [...layout.text.matchAll(/(?<!\S)[A-Za-z\u0400-\u04ff\d]{5,}(?!\S)/g)].filter(
      ([word]) => isUnique(layout.text, word) && isUnique(popplerText, word),
    );
    if (words.length === 0) context.skip();
    const { 0: word, index: start } = words[words.length >> 1];
    const [rect] = getRangeRects(layout, { start, end: start + word.length });
    const [{ id: pageId }] = await storage.pages.listPages(document.id);
    const addStrike = (widthRatio: number) =>
      storage.items.commitChange(document.id, {
        added: [createStrike(rect, widthRatio, pageId)],
        removed: [],
      });

    await addStrike(0.2);
    expect(await findHiddenWords(services, document)).toEqual([]);
    await addStrike(0.9);
    const { bytes } = await sendFile(document, 'share', { content: 'flattened' });
    expectNoNewProblems(bytes, password);
    const [text] = readTexts(bytes, password);
    expect(text).not.toContain(word);
    const lostWords = words
      .map(([other]) => other)
      .filter((other) => other !== word && !text.includes(other));
    expect(lostWords).toEqual([]);
  });
});
