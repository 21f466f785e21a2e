import type { InkPath } from '../../../../domain/ink/inkPath';
import { buildStrokeOutline } from '../../../../domain/ink/outline';
import { flattenContour } from './flattenContour';
import { formatFillColor, formatOperation } from './operators';

export function formatInk(path: InkPath): string {
  let content = `q\n${path.tool === 'marker' ? '/Marker gs\n' : ''}${formatFillColor(path.color)}`;
  for (const vertices of buildStrokeOutline(path).map(flattenContour)) {
    for (let offset = 0; offset < vertices.length; offset += 2) {
      content += formatOperation(offset === 0 ? 'm' : 'l', vertices[offset], vertices[offset + 1]);
    }
  }
  return `${content}f\nQ\n`;
}
