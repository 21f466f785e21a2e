import { Rect as SkiaRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { Rect } from '../../domain/geometry/geometry';

interface TextTintProps {
  readonly rects: readonly Rect[];
  readonly color: string;
}

/** A translucent `color` shows on light and dark backgrounds alike, which a multiply blend does not. */
export function TextTint({ rects, color }: TextTintProps): ReactNode {
  return rects.map(({ x, y, width, height }, index) => (
    <SkiaRect key={index} x={x} y={y} width={width} height={height} color={color} />
  ));
}
