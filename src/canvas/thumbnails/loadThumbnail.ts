import { compareShallow } from 'mobx';
import PQueue from 'p-queue';
import type { PdfSessions } from '../../documents/PdfSessions';
import { listHiddenRanks } from '../../domain/comments/ranks';
import type { Document, Page } from '../../domain/entities';
import type { Size } from '../../domain/geometry/geometry';
import { getDisplayedSize } from '../../domain/geometry/pageGeometry';
import { splitSourceRect } from '../../domain/geometry/sourceMapping';
import { isBlendedItem } from '../../domain/items/itemOperations';
import { getPageGeometry } from '../../domain/pages/page';
import { throwIfAborted } from '../../domain/task';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { EncodedImage } from '../../engine/rpc/types';
import type { Storage } from '../../storage/api/Storage';
import type { DrawingServices } from '../scene/PageOverlay';
import { listChangedWidgets } from './listChangedWidgets';
import { loadEmbeddedLayer, renderEditedPage } from './loadEmbeddedLayer';
import { renderPageImage, THUMBNAIL_SIZE_PX } from './renderPageImage';

interface ThumbnailServices extends DrawingServices {
  readonly storage: Pick<Storage, 'files' | 'items' | 'pages' | 'thumbnails'>;
  readonly pdfSessions: Pick<PdfSessions, 'isLocked' | 'openSession'>;
}

export interface Thumbnail {
  readonly image: EncodedImage;
  /** As displayed. */
  readonly sizePt: Size;
}

interface CacheEntry extends Thumbnail {
  /** The document's `modifiedAt` when `image` was rendered. */
  readonly modifiedAt: number;
  /** The PDF page alone, if `image` shows more. Only other `hiddenRanks` invalidate it. */
  readonly pdfImage?: EncodedImage;
  readonly hiddenRanks?: readonly number[];
}

type RenderedEntry = Omit<CacheEntry, 'modifiedAt'>;

/** Bounds the number of files and of pages' items that a grid has in memory. */
const renderQueue = new PQueue({ concurrency: 2 });

async function renderPdfPage(
  services: ThumbnailServices,
  { document, page, pdf }: { document: Document; page: Page; pdf: PdfDocument },
  staleEntry: CacheEntry | null,
  signal: AbortSignal,
): Promise<RenderedEntry> {
  const pageIndex = page.pdfPageIndex;
  if (typeof pageIndex !== 'number') throw new TypeError(`page ${page.id} has no pdfPageIndex`);
  const options = { priority: 'thumbnail', signal } as const;
  const items = await services.storage.items.listPageItems(page.id);
  const editedPage = { pdf, pdfPageIndex: pageIndex, space: page.space, items };
  const hiddenRanks = listHiddenRanks(items);
  const isCached = staleEntry && compareShallow(staleEntry.hiddenRanks ?? [], hiddenRanks);
  const [pdfImage, [sourceGeometry], embeddedLayer, widgets] = await Promise.all([
    isCached
      ? (staleEntry.pdfImage ?? staleEntry.image)
      : renderEditedPage(editedPage, THUMBNAIL_SIZE_PX, options),
    pdf.getPageGeometries(pageIndex, 1, options),
    loadEmbeddedLayer(editedPage, THUMBNAIL_SIZE_PX, options),
    listChangedWidgets(services, document, pdf, pageIndex),
  ]);
  const geometry = { ...sourceGeometry, space: page.space ?? undefined };
  const sizePt = getDisplayedSize(geometry);
  if (items.length === 0 && widgets.length === 0 && !page.space) return { image: pdfImage, sizePt };
  const regions = items.some(isBlendedItem) ? await pdf.getDarkRegions(pageIndex, options) : [];
  const darkRegions = regions.flatMap((region) => splitSourceRect(page, region));
  const source = { pdf, image: pdfImage, widgets, darkRegions, embeddedLayer };
  const image = await renderPageImage(services, { geometry, items, source }, signal);
  return { image, sizePt, pdfImage, hiddenRanks };
}

async function renderEntry(
  services: ThumbnailServices,
  document: Document,
  page: Page | null,
  staleEntry: CacheEntry | null,
  signal: AbortSignal,
): Promise<RenderedEntry | null> {
  const { storage, pdfSessions } = services;
  if (!page || pdfSessions.isLocked(document)) return null;
  const geometry = getPageGeometry(page);
  if (page.paperStyle && geometry) {
    const items = await storage.items.listPageItems(page.id);
    const image = await renderPageImage(
      services,
      { geometry, items, source: page.paperStyle },
      signal,
    );
    return { image, sizePt: getDisplayedSize(geometry) };
  }
  const session = await pdfSessions.openSession(document);
  if (!session) return null;
  return renderPdfPage(services, { document, page, pdf: session.pdf }, staleEntry, signal).finally(
    () => session.release(),
  );
}

/**
 * Returns `page`, by default the first, with everything on it. Never prompts for a password: it
 * returns null for a locked document.
 */
export async function loadThumbnail(
  services: ThumbnailServices,
  document: Document,
  page: Page | undefined,
  signal: AbortSignal,
): Promise<Thumbnail | null> {
  const { thumbnails, pages } = services.storage;
  const { id, modifiedAt } = document;
  const key = { document, pageId: page?.id, sizePx: THUMBNAIL_SIZE_PX };
  const entry = JSON.parse((await thumbnails.getThumbnail(key)) ?? 'null') as CacheEntry | null;
  if (entry?.modifiedAt === modifiedAt) return entry;
  const thumbnail = await renderQueue.add(async () => {
    throwIfAborted(signal);
    return renderEntry(services, document, page ?? (await pages.getFirstPage(id)), entry, signal);
  });
  // A full disk must not hide a thumbnail; it is rendered again next time.
  if (thumbnail)
    thumbnails.saveThumbnail(key, JSON.stringify({ ...thumbnail, modifiedAt })).catch(console.warn);
  return thumbnail;
}
