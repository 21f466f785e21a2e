import type { ReactNode } from 'react';
import type { PageContent } from '../../documents/PageContent';
import type { PaperStyle } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { ItemLayer } from '../../domain/items/ItemDefinition';
import type { ImageServices } from '../drawing/imagePictures';
import type { TileServices } from '../tiles/tileServices';

export type DrawingServices = ImageServices & TileServices;

const OVERLAY_LAYERS = ['images', 'markup', 'objects', 'selection'] as const;

/** Each lies beneath the items of the layer with its name. `selection` lies above all items. */
export type PageLayerName = (typeof OVERLAY_LAYERS)[number];

export function isOverlayLayer(layer: ItemLayer): layer is ItemLayer & PageLayerName {
  return OVERLAY_LAYERS.some((name) => name === layer);
}

export interface RenderedPage {
  readonly pageId: string;
  readonly pageIndex: number;
  readonly geometry: PageGeometry;
  /** Null for a PDF page. */
  readonly paperStyle: PaperStyle | null;
  readonly isNightMode: boolean;
  readonly content: PageContent;
  /** The dp per page point when the view was last idle. */
  readonly scale: number;
  readonly pixelsPerPoint: number;
  readonly services: DrawingServices;
  /** Observable. Empty until the request of the first call resolves. */
  readonly getDarkRegions: () => readonly Rect[];
}

/** Draws on pages what is not a stored item. It may read MobX observables. */
export interface PageOverlay {
  /** Returns Skia elements in page points. The app's React context is not available in them. */
  renderPageLayer?(layer: PageLayerName, page: RenderedPage): ReactNode;
}
