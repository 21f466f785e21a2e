import { useCallback, type ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { expandToPixelGrid } from '../../canvas/tiles/tileGrid';
import { inflateRect, scaleRect, type Rect } from '../../domain/geometry/geometry';
import { getContentSize } from '../../domain/geometry/pageGeometry';
import { mapRectToSource } from '../../domain/geometry/sourceMapping';
import { describeError, radii, Text } from '../../ui';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { lightColors } from '../../ui/theme/tokens';
import type { ReaderContext } from '../reader/ReaderContext';
import type { ReflowedBlock } from './reflowedBlock';

const PADDING_PT = 1;
const MAX_SIDE_PX = 2400;
const MAX_LABEL_LENGTH = 200;

interface BlockImageProps {
  readonly reader: Pick<ReaderContext, 'editor' | 'pdf'>;
  readonly block: ReflowedBlock;
  readonly fontSizeDp: number;
  readonly maxWidthDp: number;
  /** Opaque rectangles over the figure, in page points. */
  readonly covers?: readonly { readonly rect: Rect; readonly color: string }[];
}

/** Shows a figure as the page has it, upright, with its text at `fontSizeDp` if it fits. */
export function BlockImage({
  reader,
  block,
  fontSizeDp,
  maxWidthDp,
  covers = [],
}: BlockImageProps): ReactNode {
  const { editor, pdf } = reader;
  const { pageIndex, rotation, bodySizePt } = block;
  const getSourceRect = useCallback(
    () => inflateRect(mapRectToSource(editor.model.pages[pageIndex] ?? {}, block.rect), PADDING_PT),
    [editor, pageIndex, block],
  );
  const rect = getSourceRect();
  const uprightSize = getContentSize({ ...rect, rotation });
  const scale = Math.min(fontSizeDp / bodySizePt, maxWidthDp / uprightSize.width);
  const { value: tile, error } = useAsyncValue(
    useCallback(
      (signal) => {
        const sourceRect = getSourceRect();
        const maxScale = MAX_SIDE_PX / Math.max(sourceRect.width, sourceRect.height);
        const pixelsPerPoint = Math.min(maxScale, scale * PixelRatio.get());
        const pixelRect = expandToPixelGrid(scaleRect(sourceRect, pixelsPerPoint));
        return pdf.renderTile({ pageIndex, pixelsPerPoint, pixelRect }, { signal });
      },
      [pdf, pageIndex, getSourceRect, scale],
    ),
  );
  if (error) return <Text color="danger">Couldn’t show the figure. {describeError(error)}</Text>;
  return (
    <View
      accessible
      role="img"
      aria-label={`Figure ${block.text.slice(0, MAX_LABEL_LENGTH)}`.trim()}
      aria-busy={!tile}
      style={[
        styles.frame,
        { width: uprightSize.width * scale, height: uprightSize.height * scale },
      ]}
    >
      {tile && (
        <View
          style={{
            width: rect.width * scale,
            height: rect.height * scale,
            transform: [{ rotate: `${rotation}deg` }],
          }}
        >
          <Image
            aria-hidden
            source={{ uri: `data:${tile.mimeType};base64,${tile.base64}` }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
          {covers.map((cover, index) => {
            const { x, y, width, height } = scaleRect(
              mapRectToSource(editor.model.pages[pageIndex] ?? {}, cover.rect),
              scale,
            );
            const position = { left: x - rect.x * scale, top: y - rect.y * scale, width, height };
            return (
              <View
                key={index}
                style={[styles.cover, position, { backgroundColor: cover.color }]}
              />
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute' },
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.page,
    backgroundColor: lightColors.paper,
  },
});
