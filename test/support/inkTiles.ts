import { when } from 'mobx';
import type { InkLayers } from '../../src/canvas/tiles/InkLayers';
import type { Rect } from '../../src/domain/geometry/geometry';

/** Resolves once `layers` has the tiles of `rect`, at one pixel per point. */
export function renderInkTiles(layers: InkLayers, rect: Rect): Promise<void> {
  layers.setView({ pixelsPerPoint: 1, visibleRect: rect, prefetchRect: rect, isBaseScale: true });
  return when(() => layers.isComplete);
}
