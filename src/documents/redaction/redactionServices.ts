import { replacesContent } from '../../domain/comments/ranks';
import type { Document } from '../../domain/entities';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { FileSystem } from '../../platform/FileSystem';
import type { Storage } from '../../storage/api/Storage';
import type { PdfSessions } from '../PdfSessions';

export interface RedactionServices {
  readonly storage: Pick<
    Storage,
    'bookmarks' | 'excerpts' | 'files' | 'items' | 'library' | 'pages' | 'settings'
  >;
  readonly fileSystem: FileSystem;
  readonly pdfEngine: Pick<PdfEngine, 'callService' | 'openDocument' | 'serveFiles' | 'writePdf'>;
  readonly pdfSessions: Pick<PdfSessions, 'openSession'>;
  /** Tells the user which pages, by the document's indexes, have become images. */
  reportRasterisedPages?(document: Document, pageIndexes: readonly number[]): Promise<void>;
}

export async function hasRedactionMarks(
  { items }: Pick<Storage, 'items'>,
  { id, kind }: Document,
): Promise<boolean> {
  return kind === 'pdf' && (await items.listDocumentItems(id, ['redaction'])).length > 0;
}

/** Whether the stored file has a comment that the user has deleted or rewritten. */
export async function hasReplacedComments(
  { items }: Pick<Storage, 'items'>,
  { id, kind }: Document,
): Promise<boolean> {
  return (
    kind === 'pdf' && (await items.listDocumentItems(id, ['embeddedEdit'])).some(replacesContent)
  );
}
