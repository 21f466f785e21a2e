import type { InkPath } from '../../../domain/ink/inkPath';
import { buildStrokeOutline } from '../../../domain/ink/outline';
import { SVG_INK_UNITS_PER_POINT } from '../../rpc/inkMethods';

/** Returns the outline as SVG path data. Relative integers take a third of the space of decimals. */
export function formatInkPath(path: InkPath): string {
  return buildStrokeOutline(path)
    .map((contour) => {
      const values = contour.map((valuePt) => Math.round(valuePt * SVG_INK_UNITS_PER_POINT));
      // Both points of a segment are relative to the end of the previous one.
      const offsets = values
        .slice(2)
        .map((value, index) => value - values[index - (index % 4) + (index % 2)]);
      return `M${values[0]} ${values[1]}q${offsets.join(' ')}z`;
    })
    .join('')
    .replaceAll(' -', '-');
}
