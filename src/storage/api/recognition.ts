import type { Document } from '../../domain/entities';
import type { RecognisedLine } from '../../domain/text/recognisedText';

/**
 * The recognised text of scanned pages, in source points. It is user data, and `PageTextCache`
 * appends it to a page's text. Nothing is stored for an encrypted document.
 */
export interface RecognitionRepository {
  /** Does nothing if the page is recognised already, or the document no longer has that file. */
  saveLines(
    document: Pick<Document, 'id' | 'fileId'>,
    pageId: string,
    lines: readonly RecognisedLine[],
  ): Promise<void>;
  /** Null for a page that has not been recognised. */
  getLines(pageId: string): Promise<RecognisedLine[] | null>;
  listDocumentLines(documentId: string): Promise<[pdfPageIndex: number, RecognisedLine[]][]>;
  /** The indexed scans that have not been recognised, by ascending index in the file. */
  listUnrecognisedPageIndexes(documentId: string): Promise<number[]>;
  /** In the order of `enqueueDocument`. The queue belongs to this device. */
  listQueuedDocumentIds(): Promise<string[]>;
  enqueueDocument(documentId: string): Promise<void>;
  dequeueDocument(documentId: string): Promise<void>;
}
