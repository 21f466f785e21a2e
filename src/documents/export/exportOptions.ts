import type { Document } from '../../domain/entities';
import { filterItems } from '../../domain/items/itemOperations';
import type { Storage } from '../../storage/api/Storage';

export type ExportContent = 'notes' | 'flattened' | 'original';

/** What a PDF's export holds. A notebook's export is always the same. */
export interface ExportOptions {
  readonly content: ExportContent;
  /** The user's choice for a linked notebook, by its ID. The others follow their default. */
  readonly notebookChoices: Readonly<Record<string, boolean>>;
  /** Words that the user's ink or image hides. By default, only a flattened copy loses them. */
  readonly hiddenWords?: 'remove' | 'keep';
  /** By default, a PDF with redaction marks loses its attachments. */
  readonly shouldKeepAttachments?: boolean;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = { content: 'notes', notebookChoices: {} };

export interface LinkedNotebook {
  readonly notebook: Document;
  /** False for a notebook that existed before its link, because it may be private. */
  readonly isIncludedByDefault: boolean;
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
  const annotations = await storage.items.listDocumentItems(documentId, ['annotation']);
  for (const marker of filterItems(annotations, 'handwrittenInsert')) {
    const { linkedNotebookId, hasCreatedNotebook } = marker;
    defaultsById.set(linkedNotebookId, defaultsById.get(linkedNotebookId) || hasCreatedNotebook);
  }
  const links: LinkedNotebook[] = [];
  for (const [notebookId, isIncludedByDefault] of defaultsById) {
    const notebook = await storage.library.getDocument(notebookId);
    if (notebook?.deletedAt === null) links.push({ notebook, isIncludedByDefault });
  }
  return links;
}
