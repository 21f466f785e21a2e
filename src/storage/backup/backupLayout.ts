import type { ArchivedDocument } from '../archive/archiveFormat';

export const MANIFEST_ENTRY_NAME = 'manifest.json';
/** At the other end of the zip, because nothing can be restored without a manifest. */
export const MANIFEST_COPY_ENTRY_NAME = 'manifest-copy.json';

export function getPagesEntryName(document: ArchivedDocument): string {
  return `pages/${document.id}.jsonl`;
}
