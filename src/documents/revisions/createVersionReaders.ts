import type { VersionName, VersionPair } from '../../domain/revisions/alignment/VersionPair';
import { createTextLayout } from '../../domain/text/textLayout';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { RevisionCallbacks } from '../../engine/rpc/revisionMethods';
import { hasPdfErrorCode } from '../../engine/rpc/types';
import type { PageTextSource } from '../../search/PageTextSource';

export interface VersionFile {
  readonly pdf: PdfDocument;
  /** A library document's, which also has any recognised text. */
  readonly textSource?: PageTextSource;
  /** Reads a range of the file's pages in one query. It omits those whose text is not stored. */
  readonly listStoredTexts?: (startIndex: number, count: number) => Promise<string[]>;
}

type VersionReaders = Pick<
  RevisionCallbacks,
  'readTexts' | 'readFingerprint' | 'readPage' | 'readForm'
>;

/** A page that cannot be read has no text and no image, and does not stop the comparison. */
function tolerateFailedPage<Result>(request: Promise<Result>, fallback: Result): Promise<Result> {
  return request.catch((error: unknown) => {
    if (hasPdfErrorCode(error, 'PAGE_FAILED', 'PAGE_TOO_LARGE', 'STREAM_TOO_LARGE'))
      return fallback;
    throw error;
  });
}

/** Serves the revision service. `onTextsRead` receives the number of pages of each batch. */
export function createVersionReaders(
  files: VersionPair<VersionFile>,
  signal: AbortSignal,
  onTextsRead: (pageCount: number) => void,
): VersionReaders {
  const indexingTasks: Partial<Record<VersionName, Promise<void>>> = {};
  async function readTexts(
    version: VersionName,
    startIndex: number,
    count: number,
  ): Promise<{ text: string }[]> {
    const { pdf, textSource, listStoredTexts } = files[version];
    const storedTexts = await listStoredTexts?.(startIndex, count);
    if (storedTexts?.length === count) return storedTexts.map((text) => ({ text }));
    if (!textSource) return pdf.extractPageTexts(startIndex, count, { signal });
    await (indexingTasks[version] ??= textSource.indexMissingPages(signal));
    return Promise.all(
      Array.from({ length: count }, (_, offset) => textSource.loadPageText(startIndex + offset)),
    );
  }
  return {
    async readTexts(version, startIndex, count) {
      const pages = await readTexts(version, startIndex, count);
      onTextsRead(count);
      return pages.map(({ text }) => text);
    },
    readFingerprint: (version, pageIndex) =>
      tolerateFailedPage(files[version].pdf.renderFingerprint(pageIndex, { signal }), ''),
    async readPage(version, pageIndex) {
      const { pdf, textSource } = files[version];
      const [[geometry], layout] = await Promise.all([
        pdf.getPageGeometries(pageIndex, 1, { signal }),
        tolerateFailedPage(
          textSource?.loadLayout(pageIndex) ?? pdf.getTextLayout(pageIndex, { signal }),
          createTextLayout([]),
        ),
      ]);
      return { geometry, layout };
    },
    readForm: (version) => files[version].pdf.readForm(),
  };
}
