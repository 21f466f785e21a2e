import { useCallback, useState } from 'react';
import type { Document, Page } from '../../domain/entities';
import type { Size } from '../../domain/geometry/geometry';
import { useServices } from '../../services/AppServices';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { loadThumbnail } from './loadThumbnail';

interface ThumbnailState {
  /** Undefined until the first load ends, and null while the document is locked. */
  readonly value?: { readonly uri: string; readonly sizePt: Size } | null;
  readonly error?: unknown;
}

const VERSION_FIELDS = ['id', 'fileId', 'modifiedAt'] as const;

/** Loads `page`, by default the first. After an edit, the previous image stays until the next has loaded. */
export function useThumbnail(latestDocument: Document | undefined, page?: Page): ThumbnailState {
  const services = useServices();
  // Each refresh of a listing returns a new object for the same content, which must not reload it.
  const [document, setDocument] = useState(latestDocument);
  if (VERSION_FIELDS.some((field) => document?.[field] !== latestDocument?.[field]))
    setDocument(latestDocument);
  const { value, error } = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) => {
        const thumbnail = document && (await loadThumbnail(services, document, page, signal));
        if (!thumbnail) return thumbnail;
        const { image, sizePt } = thumbnail;
        return { uri: `data:${image.mimeType};base64,${image.base64}`, sizePt };
      },
      [services, document, page],
    ),
  );
  const key = `${document?.id} ${page?.id}`;
  const [lastResult, setLastResult] = useState({ key, value });
  if (value !== undefined && value !== lastResult.value) setLastResult({ key, value });
  if (value !== undefined || error !== undefined) return { value, error };
  return lastResult.key === key ? lastResult : {};
}
