import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { getSaveQueue } from '../../canvas/model/SaveQueue';
import { applyPageChanges } from '../../domain/changeSet';
import type { Document, Page } from '../../domain/entities';
import { UserFacingError } from '../../ui';
import { useServices } from '../shell/ServicesContext';

export interface StoredDocument {
  readonly document: Document;
  readonly pages: readonly Page[];
}

type StoredDocumentState =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly error: unknown }
  | ({ readonly status: 'ready' } & StoredDocument);

/** Reads a document, and again whenever its screen regains the focus, since another may change it. */
export function useStoredDocument(documentId: string): StoredDocumentState {
  const { storage } = useServices();
  const [state, setState] = useState<StoredDocumentState>({ status: 'loading' });
  useFocusEffect(
    useCallback(() => {
      const readDocument = async (): Promise<void> => {
        const [document, storedPages] = await Promise.all([
          storage.library.getDocument(documentId),
          storage.pages.listPages(documentId),
        ]);
        if (!document) throw new UserFacingError('This document is no longer in your library.');
        const { unsavedChanges } = getSaveQueue(storage.items, documentId);
        const pages = unsavedChanges.reduce<readonly Page[]>(applyPageChanges, storedPages);
        setState({ status: 'ready', document, pages });
      };
      readDocument().catch((error: unknown) => setState({ status: 'failed', error }));
    }, [storage, documentId]),
  );
  return state;
}
