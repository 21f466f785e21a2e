/** Recognises a new version of an annotated PDF from a sample of its text. */
import type { Document } from '../../domain/entities';
import { foldText } from '../../domain/text/foldText';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { Storage } from '../../storage/api/Storage';
import type { PdfSessions } from '../PdfSessions';

/** The library is indexed in the background, which may not have reached the latest documents. */
const INDEXED_DOCUMENT_COUNT = 3;
const SAMPLED_PAGE_COUNT = 9;
const PHRASE_COUNT = 4;
const MIN_PHRASE_LENGTH = 10;
const MAX_PHRASE_LENGTH = 28;
/** A much shorter file is an extract. A handout has a fraction of the pages of animated slides. */
const MIN_PAGE_COUNT_RATIO = 0.2;

export interface DetectionServices {
  readonly storage: Pick<Storage, 'files' | 'library' | 'pageTexts' | 'revisions'>;
  readonly pdfSessions: Pick<PdfSessions, 'openSession'>;
  readonly pdfEngine: Pick<PdfEngine, 'openDocument'>;
}

/** Returns `count` indexes of [0, `length`), evenly spaced, or all of them. */
function sampleIndexes(length: number, count: number): number[] {
  const indexes = Array.from({ length: count }, (_, index) =>
    Math.floor(((index + 0.5) * length) / count),
  );
  return [...new Set(indexes)];
}

/** Omits the phrases that most of the pages have, such as a course's footer. */
function samplePhrases(text: string, allTexts: readonly string[]): string[] {
  const characters = Array.from(text);
  if (characters.length < MIN_PHRASE_LENGTH) return [];
  const length = Math.min(MAX_PHRASE_LENGTH, Math.max(MIN_PHRASE_LENGTH, characters.length >> 3));
  const maxPageCount = Math.max(2, allTexts.length / 2);
  return sampleIndexes(characters.length - length + 1, PHRASE_COUNT)
    .map((start) => characters.slice(start, start + length).join(''))
    .filter((phrase) => allTexts.filter((other) => other.includes(phrase)).length <= maxPageCount);
}

async function readSampledTexts(
  { storage, pdfEngine }: DetectionServices,
  fileId: string,
): Promise<string[]> {
  const path = await storage.files.getFilePath(fileId);
  const pdf = await pdfEngine.openDocument({ path, password: null });
  const texts: string[] = [];
  try {
    // One page at a time, so that only one background worker starts.
    for (const pageIndex of sampleIndexes(pdf.pageCount, SAMPLED_PAGE_COUNT)) {
      const [{ text }] = await pdf.extractPageTexts(pageIndex, 1, { priority: 'thumbnail' });
      texts.push(foldText(text));
    }
    return texts;
  } finally {
    pdf.close();
  }
}

async function completeIndex(
  { storage, pdfSessions }: DetectionServices,
  documentId: string,
): Promise<void> {
  if ((await storage.pageTexts.listUnindexedPageIds(documentId)).length === 0) return;
  const document = await storage.library.getDocument(documentId);
  const session = document && (await pdfSessions.openSession(document));
  await session?.textSource.indexMissingPages(session.closeSignal).finally(() => session.release());
}

/** Returns the annotated PDF that has the text of most of `document`'s pages, if there is one. */
export async function findPreviousVersion(
  services: DetectionServices,
  document: Document,
): Promise<Document | null> {
  const { revisions, library } = services.storage;
  if (document.encrypted || document.fileId === null) return null;
  const documentIds = (await revisions.listAnnotatedPdfIds()).filter((id) => id !== document.id);
  if (documentIds.length === 0) return null;
  for (const id of documentIds.slice(0, INDEXED_DOCUMENT_COUNT)) await completeIndex(services, id);
  const texts = await readSampledTexts(services, document.fileId);
  const pages = texts.map((text) => samplePhrases(text, texts)).filter(({ length }) => length > 0);
  const sharedPageCounts = new Map(documentIds.map((id) => [id, 0]));
  for (const phrases of pages) {
    const matchingIds: string[] = [];
    for (const phrase of phrases)
      matchingIds.push(...(await revisions.filterByPhrase(documentIds, phrase)));
    for (const id of new Set(matchingIds)) {
      const matchCount = matchingIds.filter((other) => other === id).length;
      if (2 * matchCount >= phrases.length)
        sharedPageCounts.set(id, (sharedPageCounts.get(id) ?? 0) + 1);
    }
  }
  const candidates = [...sharedPageCounts]
    .filter(([, pageCount]) => 2 * pageCount > pages.length)
    .sort((first, second) => second[1] - first[1]);
  for (const [id] of candidates) {
    const candidate = await library.getDocument(id);
    const isNewVersion =
      candidate !== null &&
      candidate.fileId !== document.fileId &&
      document.pageCount >= MIN_PAGE_COUNT_RATIO * candidate.pageCount;
    if (isNewVersion) return candidate;
  }
  return null;
}
