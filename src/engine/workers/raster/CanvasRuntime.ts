import type { Size } from '../../../domain/geometry/geometry';

export type CanvasContext = OffscreenCanvasRenderingContext2D;

/** The 2D canvas and the image codecs of a browser worker, or of Node in tests. */
export interface CanvasRuntime {
  createContext(sizePx: Size): CanvasContext;
  /** Draws a JPEG or PNG into the unit square. Resolves to false if it cannot be decoded. */
  drawEncodedImage(context: CanvasContext, bytes: Uint8Array): Promise<boolean>;
  /** Like `drawEncodedImage`, for a JPEG of `sourceSizePx` that fills the canvas. */
  drawJpeg(context: CanvasContext, bytes: Uint8Array, sourceSizePx: Size): Promise<boolean>;
  encodeJpeg(context: CanvasContext, quality: number): Promise<Uint8Array>;
}

/** Runs `draw` on a transparent canvas, and frees it. */
export async function runWithCanvas<Result>(
  runtime: CanvasRuntime,
  sizePx: Size,
  draw: (context: CanvasContext) => Promise<Result>,
): Promise<Result> {
  const context = runtime.createContext(sizePx);
  try {
    return await draw(context);
  } finally {
    // WebKit counts a canvas against a fixed memory limit until it is collected or emptied.
    context.canvas.width = 0;
  }
}
