import PQueue from 'p-queue';
import { useCallback, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import type { Document, Page } from '../../domain/entities';
import { throwIfAborted } from '../../domain/task';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { useServices } from '../../services/AppServices';
import { loadCachedThumbnail } from './loadCachedThumbnail';
import { NOTEBOOK_THUMBNAIL_SIZE_PX, renderNotebookPage } from './renderNotebookPage';

interface NotebookThumbnailProps {
  readonly document: Pick<Document, 'id' | 'modifiedAt'>;
  /** A page and its stored index. Both default to the first page. */
  readonly page?: Page;
  readonly pageIndex?: number;
  readonly style?: ImageProps['style'];
}

// One page's items are in memory at a time.
const renderQueue = new PQueue({ concurrency: 1 });

/** A notebook page as an image. The space stays empty until it is drawn, or if that fails. */
export function NotebookThumbnail({
  document: { id, modifiedAt },
  page,
  pageIndex = 0,
  style,
}: NotebookThumbnailProps): ReactNode {
  const services = useServices();
  const loadThumbnail = useCallback(
    (signal: AbortSignal) => {
      const { thumbnails, pages } = services.storage;
      const document = { id, modifiedAt, fileId: null };
      const key = { document, pageIndex, sizePx: NOTEBOOK_THUMBNAIL_SIZE_PX };
      return loadCachedThumbnail(thumbnails, key, () =>
        renderQueue.add(async () => {
          throwIfAborted(signal);
          return renderNotebookPage(services, page ?? (await pages.getFirstPage(id)), signal);
        }),
      );
    },
    [services, id, modifiedAt, page, pageIndex],
  );
  const uri = useAsyncValue(loadThumbnail).value?.uri;
  return uri ? (
    <Image source={{ uri }} resizeMode="contain" fadeDuration={0} aria-hidden style={style} />
  ) : null;
}
