import { WHITE, type GreyImage } from './greyImage';

/** Wider than the stems of a heading, and narrower than the edge of a shadow. */
const TILE_SIDE_PX = 24;
/** A tile with less contrast holds no text. */
const MIN_TEXT_CONTRAST = 48;
/** Anything darker is a picture or a filled box, whose noise must not be amplified. */
const MIN_PAPER_LEVEL = 56;

interface TileStatistics {
  readonly minimum: number;
  readonly maximum: number;
  readonly mean: number;
}

function measureTile(
  { width, height, pixels }: GreyImage,
  left: number,
  top: number,
): TileStatistics {
  const [right, bottom] = [
    Math.min(left + TILE_SIDE_PX, width),
    Math.min(top + TILE_SIDE_PX, height),
  ];
  let [minimum, maximum, sum] = [WHITE, 0, 0];
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const level = pixels[y * width + x];
      if (level < minimum) minimum = level;
      if (level > maximum) maximum = level;
      sum += level;
    }
  }
  return { minimum, maximum, mean: sum / ((right - left) * (bottom - top)) };
}

function hasLightBackground(tiles: readonly TileStatistics[]): boolean {
  const textTiles = tiles.filter(({ minimum, maximum }) => maximum - minimum > MIN_TEXT_CONTRAST);
  const lightTiles = textTiles.filter(({ minimum, maximum, mean }) => 2 * mean > minimum + maximum);
  return 2 * lightTiles.length > textTiles.length;
}

/**
 * Makes paper evenly white, in place, because Tesseract applies one threshold to the whole page.
 * Its local thresholds are slower, and lose light text on a dark page.
 */
export function removeShadows(image: GreyImage): void {
  const { width, height, pixels } = image;
  const [columnCount, rowCount] = [width, height].map((side) => Math.ceil(side / TILE_SIDE_PX));
  const tiles = Array.from({ length: columnCount * rowCount }, (_, index) =>
    measureTile(
      image,
      (index % columnCount) * TILE_SIDE_PX,
      Math.floor(index / columnCount) * TILE_SIDE_PX,
    ),
  );
  if (!hasLightBackground(tiles)) return;
  // Including the neighbours keeps the box around light text dark.
  const gains = tiles.map((_, index) => {
    const neighbourLevels = [-columnCount, 0, columnCount].flatMap((offset) =>
      [-1, 0, 1].map((step) => tiles[index + offset + step]?.maximum ?? 0),
    );
    return WHITE / Math.max(MIN_PAPER_LEVEL, ...neighbourLevels);
  });
  for (let y = 0; y < height; y++) {
    const rowStartIndex = Math.floor(y / TILE_SIDE_PX) * columnCount;
    for (let x = 0; x < width; x++) {
      const gain = gains[rowStartIndex + ((x / TILE_SIDE_PX) | 0)];
      pixels[y * width + x] = Math.min(WHITE, pixels[y * width + x] * gain);
    }
  }
}
