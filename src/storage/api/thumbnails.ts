import type { Document } from '../../domain/entities';

export interface ThumbnailKey {
  /** An entry is valid for this `fileId` of a PDF, or this `modifiedAt` of a notebook. */
  readonly document: Pick<Document, 'id' | 'fileId' | 'modifiedAt'>;
  /** Defaults to the first page. */
  readonly pageId?: string;
  readonly sizePx: number;
}

/** `image` is an opaque string, such as a data URI. Stores nothing for an encrypted document. */
export interface ThumbnailCache {
  getThumbnail(key: ThumbnailKey): Promise<string | null>;
  saveThumbnail(key: ThumbnailKey, image: string): Promise<void>;
}
