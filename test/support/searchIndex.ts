import { createPageText } from '../../src/domain/text/pageText';
import type { TestStorage } from './testStorage';

/** Stores `texts` as the extracted text of the document's first pages. */
export async function savePageTexts(
  { storage }: TestStorage,
  documentId: string,
  texts: readonly string[],
) {
  const pages = await storage.pages.listPages(documentId);
  await storage.pageTexts.savePageTexts(
    documentId,
    texts.map((text, index) => ({ pageId: pages[index].id, ...createPageText('pdfium', text) })),
  );
}

export async function addTextPdf(testStorage: TestStorage, name: string, texts: readonly string[]) {
  const document = await testStorage.addPdf(Buffer.from(name), { name, pageCount: texts.length });
  await savePageTexts(testStorage, document.id, texts);
  return document;
}

export async function buildSearchIndex({ storage }: TestStorage) {
  while (await storage.pageTexts.updateSearchIndex());
}
