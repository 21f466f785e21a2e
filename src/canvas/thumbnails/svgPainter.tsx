import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Painter } from '../../domain/drawing/Painter';
import type { Contour } from '../../domain/ink/contour';
import { buildStrokeOutline } from '../../domain/ink/outline';

export function formatOutline(contours: readonly Contour[]): string {
  return contours
    .map(([x, y, ...curves]) => `M${x} ${y}Q${curves.map((value) => value.toFixed(2)).join(' ')}Z`)
    .join('');
}

/** Paints the previews of ink and of paper, because a browser allows few Skia canvases. */
export const svgPainter: Pick<Painter<ReactNode>, 'drawInk' | 'drawPath'> = {
  drawInk: ({ path, paint: { color, opacity } }) => (
    <Path d={formatOutline(buildStrokeOutline(path))} fill={color} fillOpacity={opacity} />
  ),
  drawPath: ({ polylines, paint: { color, opacity }, lineWidthPt }) => (
    <Path
      d={polylines.map((points) => `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`).join('')}
      opacity={opacity}
      {...(lineWidthPt === undefined
        ? { fill: color }
        : { fill: 'none', stroke: color, strokeWidth: lineWidthPt })}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ),
};
