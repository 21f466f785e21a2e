import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { createInkCommand } from '../../domain/drawing/drawCommands';
import { getRectUnion, inflateRect } from '../../domain/geometry/geometry';
import type { InkPath } from '../../domain/ink/inkPath';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import { transformRect } from '../../domain/geometry/matrix';
import { getUprightMatrix, type Rotation } from '../../domain/geometry/pageGeometry';
import { radii, spacing, useTheme } from '../../ui';
import { svgPainter } from './svgPainter';

/** Bounds the cost of one preview. A longer drawing is truncated. */
const MAX_STROKE_COUNT = 80;

export const StrokePath = memo(function StrokePath({
  stroke,
}: {
  readonly stroke: InkPath;
}): ReactNode {
  return svgPainter.drawInk(createInkCommand(stroke));
});

interface InkPreviewProps {
  readonly strokes: readonly InkPath[];
  /** The page rotation at which the ink is upright. */
  readonly rotation?: Rotation;
  readonly height: number;
}

/** Ink fitted into a strip of paper. It is SVG, because a browser allows few Skia canvases. */
export function InkPreview({ strokes, rotation = 0, height }: InkPreviewProps): ReactNode {
  const { colors } = useTheme();
  const shownStrokes = strokes.slice(0, MAX_STROKE_COUNT);
  const matrix = getUprightMatrix(rotation);
  const viewBox =
    shownStrokes.length > 0 &&
    inflateRect(transformRect(matrix, getRectUnion(shownStrokes.map(getStrokeBounds))), 2);
  return (
    <View
      aria-hidden
      testID="ink-preview"
      style={{
        height,
        padding: spacing.xs,
        borderRadius: 2 * radii.page,
        backgroundColor: colors.paper,
      }}
    >
      {viewBox && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
        >
          <G transform={`rotate(${rotation})`}>
            {shownStrokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} />
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}
