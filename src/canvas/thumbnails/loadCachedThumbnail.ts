import type { ThumbnailCache, ThumbnailKey } from '../../storage/api/thumbnails';

export interface Thumbnail {
  readonly uri: string;
  /** Width over height, as displayed. */
  readonly aspectRatio: number;
}

export async function loadCachedThumbnail(
  cache: ThumbnailCache,
  key: ThumbnailKey,
  renderThumbnail: () => Promise<Thumbnail | null>,
): Promise<Thumbnail | null> {
  const cachedJson = await cache.getThumbnail(key);
  if (cachedJson !== null) return JSON.parse(cachedJson) as Thumbnail;
  const thumbnail = await renderThumbnail();
  // A full disk must not hide a thumbnail; it is rendered again next time.
  if (thumbnail) cache.saveThumbnail(key, JSON.stringify(thumbnail)).catch(console.warn);
  return thumbnail;
}
