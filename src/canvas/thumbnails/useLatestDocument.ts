import { useEffect, useState } from 'react';
import type { Document } from '../../domain/entities';
import { filterItems } from '../../domain/items/itemOperations';
import { useServices } from '../../services/AppServices';
import type { CommittedChange } from '../../storage/api/commits';

/** Longer than the pause between two strokes, so that no thumbnail is rendered during writing. */
const REFRESH_DEBOUNCE_MS = 700;

/** A form value can change calculated fields on any page. */
function affectsPage(change: CommittedChange, documentId: string, pageId: string): boolean {
  if (change.type !== 'content' || change.documentId !== documentId) return false;
  const items = [...change.changeSet.added, ...change.changeSet.removed];
  return items.some((item) => item.pageId === pageId) || filterItems(items, 'formValue').length > 0;
}

/**
 * Returns `document` with a `modifiedAt` that tracks the edits of one page, which a session's
 * document does not. Undefined until it has been read.
 */
export function useLatestDocument(document: Document, pageId: string): Document | undefined {
  const { storage } = useServices();
  const { id } = document;
  const [modifiedAt, setModifiedAt] = useState<number>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const readModifiedAt = (): void => {
      storage.library.getDocument(id).then(
        (storedDocument) => setModifiedAt(storedDocument?.modifiedAt),
        // No cache entry has this time, so the thumbnail is rendered or shows its own failure.
        () => setModifiedAt(Date.now()),
      );
    };
    readModifiedAt();
    const unsubscribe = storage.subscribe(({ changes }) => {
      if (!changes.some((change) => affectsPage(change, id, pageId))) return;
      clearTimeout(timer);
      timer = setTimeout(readModifiedAt, REFRESH_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [storage, id, pageId]);
  return modifiedAt === undefined ? undefined : { ...document, modifiedAt };
}
