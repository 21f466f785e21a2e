import { getRectUnion, type Rect } from '../geometry/geometry';
import { getStrokeBounds } from '../ink/strokeGeometry';
import type { PageItem } from './pageItems';

export function getItemBounds(item: PageItem): Rect {
  if (item.kind === 'stroke') return getStrokeBounds(item);
  return item.kind === 'annotation' ? getRectUnion(item.rects) : item.rect;
}
