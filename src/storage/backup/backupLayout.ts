import type { ArchivedDocument } from '../archive/archiveFormat';

export const MANIFEST_ENTRY_NAME = 'manifest.json';

export function getPagesEntryName(document: ArchivedDocument): string {
  return `pages/${document.id}.jsonl`;
}
