import { useCallback, useState, type ReactNode } from 'react';
import { Image, View, type ViewProps } from 'react-native';
import type { Document } from '../../domain/entities';
import type { Size } from '../../domain/geometry/geometry';
import type { Rotation } from '../../domain/geometry/pageGeometry';
import { createThemedStyles, Icon, radii, shadows } from '../../ui';
import { useServices } from '../../services/AppServices';
import { loadThumbnail } from './loadThumbnail';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';

const DEFAULT_MAX_SIDE_PX = 360;
const A4_ASPECT_RATIO = Math.SQRT1_2;

interface PdfThumbnailProps {
  readonly document: Document;
  readonly pageIndex: number;
  readonly maxSidePx?: number;
  /** Added to the page's own rotation. */
  readonly rotation?: Rotation;
  /** Gives the frame its size. The page is fitted and centred in it. */
  readonly style?: ViewProps['style'];
}

function getFittedSize(frame: Size, aspectRatio: number, rotation: Rotation): Size {
  const [maxWidth, maxHeight] =
    rotation % 180 === 0 ? [frame.width, frame.height] : [frame.height, frame.width];
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** A page with its corners and shadow, or a lock while the document is locked. */
export function PdfThumbnail({
  document: latestDocument,
  pageIndex,
  maxSidePx = DEFAULT_MAX_SIDE_PX,
  rotation = 0,
  style,
}: PdfThumbnailProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const [frameSize, setFrameSize] = useState<Size>({ width: 0, height: 0 });
  // Each refresh of a listing yields a new object for the same file, which must not reload it.
  const [document, setDocument] = useState(latestDocument);
  if (document.id !== latestDocument.id || document.fileId !== latestDocument.fileId)
    setDocument(latestDocument);
  const { value: thumbnail, error } = useAsyncValue(
    useCallback(
      (signal: AbortSignal) =>
        loadThumbnail(services, { document, pageIndex, sizePx: maxSidePx }, signal),
      [services, document, pageIndex, maxSidePx],
    ),
  );
  const size = getFittedSize(frameSize, thumbnail?.aspectRatio ?? A4_ASPECT_RATIO, rotation);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      <View style={[styles.page, size, { transform: [{ rotate: `${rotation}deg` }] }]}>
        {thumbnail && (
          <Image source={{ uri: thumbnail.uri }} style={styles.image} fadeDuration={0} />
        )}
        {thumbnail === null && <Icon name="lock" color="textMuted" />}
        {error !== undefined && <Icon name="alert" color="textMuted" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  page: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.page,
    backgroundColor: colors.surfaceMuted,
    boxShadow: shadows.page,
  },
  image: { width: '100%', height: '100%', borderRadius: radii.page },
}));
