import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { getSaveQueue } from '../../canvas/model/SaveQueue';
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
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const readDocument = async (): Promise<void> => {
      const document = await storage.library.getDocument(documentId);
      if (!document) throw new UserFacingError('This document is no longer in your library.');
      const storedPages = await storage.pages.listPages(documentId);
      const pages = getSaveQueue(storage.items, documentId).applyUnsavedPageChanges(storedPages);
      setState({ status: 'ready', document, pages });
    };
    readDocument().catch((error: unknown) => setState({ status: 'failed', error }));
  }, [isFocused, storage, documentId]);
  return state;
}
