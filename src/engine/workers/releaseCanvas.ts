/** WebKit counts a canvas against a fixed memory limit until it is collected or emptied. */
export function releaseCanvas({ canvas }: OffscreenCanvasRenderingContext2D): void {
  canvas.width = 0;
}
