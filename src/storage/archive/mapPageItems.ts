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

function mapItem({ plan, files }: ArchiveMapping, item: PageItem): PageItem | null {
  if (item.kind === 'annotation' && item.type === 'handwrittenInsert') {
    return { ...item, linkedNotebookId: mapEntryId(plan, item.linkedNotebookId) };
  }
  if (!('fileId' in item)) return item;
  const fileId = files.get(item.fileId)?.id;
  return fileId ? { ...item, fileId } : null;
}

/** Returns the items and strokes of `page`, except invalid items and images without their file. */
export function mapPageItems(
  mapping: ArchiveMapping,
  page: ArchivedPage,
  pageId: string,
): PageItem[] {
  return page.items
    .flatMap((item) => (item && mapItem(mapping, { ...item, pageId })) ?? [])
    .concat(unpackStrokes(pageId, page));
}
