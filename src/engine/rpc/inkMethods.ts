import type { InkCommand, Paint } from '../../domain/drawing/drawCommands';
import type { InkPath, InkStyle } from '../../domain/ink/inkPath';
import type { EncodedImage, TileRequest } from './types';

/** Consecutive ink commands that differ only in their points. */
export interface InkRun extends Pick<InkStyle, 'tool' | 'widthPt'> {
  readonly paint: Paint;
  readonly encodedPaths: string[];
}

export interface InkTileRequest extends Pick<TileRequest, 'pixelsPerPoint' | 'pixelRect'> {
  /** A CSS colour. */
  readonly backgroundColor: string;
  /** In drawing order. */
  readonly runs: readonly InkRun[];
}

export const SVG_INK_UNITS_PER_POINT = 20;

export interface InkMethods {
  /** Returns each outline as SVG path data, in units of 1 / `SVG_INK_UNITS_PER_POINT`. */
  formatInkPaths(paths: readonly InkPath[]): string[];
  renderInkTile(request: InkTileRequest): Promise<EncodedImage>;
  /** Only the writing worker calls this, so its binary result never crosses the string bridge. */
  encodeInk(commands: readonly InkCommand[]): Promise<Uint8Array>;
}
