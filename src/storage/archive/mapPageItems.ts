import { mapItemReferences } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import type { StoredFile } from '../api/files';
import { unpackStrokes } from '../rows/packedStrokes';
import type { ArchivedPage } from './archiveFormat';
import { mapEntryId, type ImportPlan } from './planImport';

/** Relates an archive's IDs to those of the library. */
export interface ArchiveMapping {
  readonly plan: ImportPlan;
  /** Keyed by the archive's file IDs. */
  readonly files: ReadonlyMap<string, StoredFile>;
}

/** Returns the items and strokes of `page`, except invalid items and images without their file. */
export function mapPageItems(
  { plan, files }: ArchiveMapping,
  page: ArchivedPage,
  pageId: string,
): PageItem[] {
  const items = page.items.flatMap((item) => (item ? { ...item, pageId } : []));
  return mapItemReferences(items, {
    mapFileId: (fileId) => files.get(fileId)?.id ?? null,
    mapDocumentId: (documentId) => mapEntryId(plan, documentId),
  }).concat(unpackStrokes(pageId, page));
}
