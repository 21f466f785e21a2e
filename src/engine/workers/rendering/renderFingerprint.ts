import { toBase64 } from '@exodus/bytes/base64.js';
import { getFrameGeometry } from '../../../domain/geometry/pageGeometry';
import { FINGERPRINT_SIDE_PX } from '../../../domain/revisions/alignment/pageFingerprint';
import type { LoadedPage } from '../reader/PageLoader';
import { renderTile } from './renderPage';

/** Each grey level is the mean of this many pixels squared, which smooths glyph hinting and noise. */
const SAMPLE_COUNT = 2;

export function renderFingerprint(page: LoadedPage): string {
  const { widthPt, heightPt } = getFrameGeometry(page.getFrame());
  const scale = FINGERPRINT_SIDE_PX / Math.max(widthPt, heightPt);
  const [width, height] = [widthPt, heightPt].map((sidePt) =>
    Math.max(1, Math.round(sidePt * scale)),
  );
  const pixelRect = { x: 0, y: 0, width: width * SAMPLE_COUNT, height: height * SAMPLE_COUNT };
  const { pixels } = renderTile(page, { pixelsPerPoint: scale * SAMPLE_COUNT, pixelRect });
  const sums = new Uint16Array(width * height);
  for (let y = 0, offset = 0; y < pixelRect.height; y++) {
    const rowStart = Math.floor(y / SAMPLE_COUNT) * width;
    for (let x = 0; x < pixelRect.width; x++, offset += 4) {
      sums[rowStart + Math.floor(x / SAMPLE_COUNT)] +=
        pixels[offset] + pixels[offset + 1] + pixels[offset + 2];
    }
  }
  return toBase64(Uint8Array.from(sums, (sum) => sum / (3 * SAMPLE_COUNT ** 2)));
}
