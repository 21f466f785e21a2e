import { concatenateLazily, readWindow, sliceLazily, type LazyBytes } from '../../bytes/LazyBytes';

const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive, which are the frames that a browser decodes. */
const FRAME_MARKERS = new Set([0xc0, 0xc1, 0xc2]);
/** APP0 (JFIF) and APP14 (Adobe) define the colour conversion. The others hold only metadata. */
const isMetadataMarker = (marker: number): boolean =>
  (marker >= 0xe1 && marker <= 0xef && marker !== 0xee) || marker === 0xfe;

interface Jpeg {
  /** Without Exif, XMP, colour profiles and comments, all of which a PDF reader ignores. */
  readonly bytes: LazyBytes;
  /** 0 for an unsupported kind of frame. */
  readonly componentCount: number;
}

/** Reads only the segments before the image data. Returns null if they are malformed. */
export function stripJpegMetadata(bytes: LazyBytes): Jpeg | null {
  const chunks = [sliceLazily(bytes, 0, 2)];
  let componentCount = 0;
  for (let offset = 2; ;) {
    const header = readWindow(bytes, offset, 10);
    const [prefix, marker, lengthHigh, lengthLow] = header;
    if (prefix !== 0xff || header.length < 4) return null;
    if (marker === START_OF_SCAN) {
      return { bytes: concatenateLazily([...chunks, sliceLazily(bytes, offset)]), componentCount };
    }
    // Any marker may be preceded by fill bytes.
    const endOffset = offset + (marker === 0xff ? 1 : 2 + 256 * lengthHigh + lengthLow);
    if (FRAME_MARKERS.has(marker)) componentCount = header[9];
    if (!isMetadataMarker(marker)) chunks.push(sliceLazily(bytes, offset, endOffset));
    offset = endOffset;
  }
}
