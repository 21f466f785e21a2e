import ExifReader from 'exifreader';
import createHeifModule from 'libheif-js/libheif-wasm/libheif.js';
import { viewColors, type Bitmap } from '../pdfium/Bitmap';

const HEADER_SIZE_BYTES = 65_536;

/** libheif applies the container's rotation and mirroring. Some converters write only the EXIF tag. */
function readUnappliedOrientation(bytes: Uint8Array): number {
  const header = new TextDecoder().decode(bytes.subarray(0, HEADER_SIZE_BYTES));
  if (/irot|imir/.test(header)) return 1;
  try {
    const tags = ExifReader.load(new Uint8Array(bytes).buffer, {
      includeTags: { exif: ['Orientation'] },
    });
    return Number(tags.Orientation?.value ?? 1);
  } catch {
    // Missing or damaged metadata does not affect the pixels.
    return 1;
  }
}

function applyOrientation(source: Bitmap, orientation: number): Bitmap {
  if (orientation < 2 || orientation > 8) return source;
  const isTransposed = orientation >= 5;
  const flipsColumns = [2, 3, 7, 8].includes(orientation);
  const flipsRows = [3, 4, 6, 7].includes(orientation);
  const { width, height } = source;
  const size = isTransposed ? { width: height, height: width } : { width, height };
  const target = { ...size, pixels: new Uint8Array(source.pixels.length) };
  const [sourceColors, targetColors] = [viewColors(source), viewColors(target)];
  for (let y = 0; y < height; y++) {
    const row = flipsRows ? height - 1 - y : y;
    for (let x = 0; x < width; x++) {
      const column = flipsColumns ? width - 1 - x : x;
      const index = isTransposed ? column * height + row : row * width + column;
      targetColors[index] = sourceColors[y * width + x];
    }
  }
  return target;
}

/** Only WebKit decodes HEIC. Each photo gets a new module, because a WebAssembly heap never shrinks. */
export async function decodeHeic(bytes: Uint8Array, wasmBinary: Uint8Array): Promise<Bitmap> {
  const { HeifDecoder } = createHeifModule({ wasmBinary });
  const image = new HeifDecoder().decode(bytes).find((candidate) => candidate.is_primary());
  if (!image) throw new Error('the HEIF container has no primary image');
  const [width, height] = [image.get_width(), image.get_height()];
  const pixels = new Uint8Array(4 * width * height);
  const result = await new Promise((resolve) => image.display({ data: pixels }, resolve));
  if (!result) throw new Error(`libheif failed to decode ${width} x ${height} px`);
  return applyOrientation({ width, height, pixels }, readUnappliedOrientation(bytes));
}
