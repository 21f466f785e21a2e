import type { Document } from '../../domain/entities';
import { filterItems } from '../../domain/items/itemOperations';
import type { Storage } from '../../storage/api/Storage';

export type ExportContent = 'notes' | 'flattened' | 'original';

/** What a PDF's export holds. A notebook's export is always the same. */
export interface ExportOptions {
  readonly content: ExportContent;
  /** The user's choice for a linked notebook, by its ID. The others follow their default. */
  readonly notebookChoices: Readonly<Record<string, boolean>>;
  /** Words that the user's items hide. By default, only a flattened copy loses them. */
  readonly hiddenWords?: 'remove' | 'keep';
  /** Applies the /Redact annotations that another app has left in the file. */
  readonly shouldApplyFileRedactions?: boolean;
  /** By default, a PDF with redaction marks loses its attachments. */
  readonly shouldKeepAttachments?: boolean;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = { content: 'notes', notebookChoices: {} };

/** By default only in a flattened copy, whose recipient could no longer apply them. */
export function appliesFileRedactions(options: ExportOptions): boolean {
  return options.shouldApplyFileRedactions ?? options.content === 'flattened';
}

export interface LinkedNotebook {
  readonly notebook: Document;
  /** False for a notebook that existed before its link, which may be private, and if `isSourceMarked`. */
  readonly isIncludedByDefault: boolean;
  /** The PDF has redaction marks, which do not reach the notebook's handwriting. */
  readonly isSourceMarked: boolean;
}

export function isNotebookIncluded(link: LinkedNotebook, options: ExportOptions): boolean {
  return options.notebookChoices[link.notebook.id] ?? link.isIncludedByDefault;
}

/** In page order, once each, without notebooks that are in the trash. */
export async function listLinkedNotebooks(
  storage: Pick<Storage, 'items' | 'library'>,
  documentId: string,
): Promise<LinkedNotebook[]> {
  const defaultsById = new Map<string, boolean>();
  const items = await storage.items.listDocumentItems(documentId, ['annotation', 'redaction']);
  const isSourceMarked = filterItems(items, 'redaction').length > 0;
  for (const marker of filterItems(items, 'handwrittenInsert')) {
    const { linkedNotebookId, hasCreatedNotebook } = marker;
    defaultsById.set(linkedNotebookId, defaultsById.get(linkedNotebookId) || hasCreatedNotebook);
  }
  const links: LinkedNotebook[] = [];
  for (const [notebookId, isCreatedFromPdf] of defaultsById) {
    const notebook = await storage.library.getDocument(notebookId);
    const isIncludedByDefault = isCreatedFromPdf && !isSourceMarked;
    if (notebook?.deletedAt === null) links.push({ notebook, isIncludedByDefault, isSourceMarked });
  }
  return links;
}
