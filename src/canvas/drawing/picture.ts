import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { Matrix } from '../../domain/geometry/matrix';

/** Returns the row-major 3 x 3 form. */
export function toSkiaMatrix([a, b, c, d, e, f]: Matrix): number[] {
  'worklet';
  return [a, c, e, b, d, f, 0, 0, 1];
}

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function drawTransformedPicture(canvas: SkCanvas, picture: SkPicture, matrix: Matrix): void {
  canvas.save();
  canvas.concat(toSkiaMatrix(matrix));
  canvas.drawPicture(picture);
  canvas.restore();
}

/** Resolves once a change that React has committed is on screen. */
export function waitForPresentation(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}

/** Returns `picture` at `opacity`, and takes over its disposal. */
export function applyOpacity(picture: SkPicture, opacity: number): SkPicture {
  if (opacity === 1) return picture;
  const paint = Skia.Paint();
  paint.setAlphaf(opacity);
  const result = recordPicture((canvas) => {
    canvas.saveLayer(paint);
    canvas.drawPicture(picture);
    canvas.restore();
  });
  paint.dispose();
  picture.dispose();
  return result;
}
