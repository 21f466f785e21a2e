import PQueue from 'p-queue';
import type { Document } from '../../domain/entities';
import { getDisplayedSize } from '../../domain/geometry/pageGeometry';
import { throwIfAborted } from '../../domain/task';
import type { Storage } from '../../storage/api/Storage';
import { loadCachedThumbnail, type Thumbnail } from './loadCachedThumbnail';
import type { PdfSessions } from '../../documents/PdfSessions';

interface ThumbnailRequest {
  readonly document: Document;
  readonly pageIndex: number;
  readonly sizePx: number;
}

/** Bounds the number of files that a library grid has open at once. */
const renderQueue = new PQueue({ concurrency: 2 });

async function renderThumbnail(
  pdfSessions: PdfSessions,
  { document, pageIndex, sizePx }: ThumbnailRequest,
  signal: AbortSignal,
): Promise<Thumbnail | null> {
  throwIfAborted(signal);
  const session = pdfSessions.isLocked(document) ? null : await pdfSessions.open(document);
  if (session === null) return null;
  try {
    const options = { priority: 'thumbnail', signal } as const;
    const [{ mimeType, base64 }, [geometry]] = await Promise.all([
      session.pdf.renderThumbnail(pageIndex, sizePx, options),
      session.pdf.getPageGeometries(pageIndex, 1, options),
    ]);
    const { width, height } = getDisplayedSize(geometry);
    return { uri: `data:${mimeType};base64,${base64}`, aspectRatio: width / height };
  } finally {
    session.release();
  }
}

/** Never asks for a password: it returns null for a locked document. */
export function loadThumbnail(
  { storage, pdfSessions }: { storage: Pick<Storage, 'thumbnails'>; pdfSessions: PdfSessions },
  request: ThumbnailRequest,
  signal: AbortSignal,
): Promise<Thumbnail | null> {
  return loadCachedThumbnail(storage.thumbnails, request, () =>
    renderQueue.add(() => renderThumbnail(pdfSessions, request, signal)),
  );
}
