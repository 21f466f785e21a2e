/** Seeded photos of a sheet on a table, with their true corners. */
import { createCanvas, GlobalFonts, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { FALLBACK_FONT_PATHS } from '../../scripts/engineInputs';
import type { Corners } from '../../src/domain/scan/scanSettings';
import { Random } from '../fixtures/Random';

GlobalFonts.registerFromPath(FALLBACK_FONT_PATHS.latin, 'Sheet');

export const BACKGROUNDS = ['dark', 'wood', 'tiles', 'cluttered', 'light'] as const;
/** Fractions of the sheet. */
export const PICTURE_RECT = { x: 0.55, y: 0.14, width: 0.33, height: 0.2 };
const WORDS =
  'the of a light field river stone between measured value and grows under each winter sample with northern'.split(
    ' ',
  );

/** An A4 page with a heading, 10 pt text, a ruled table and a blue picture. */
export function drawSheet(heading = 'Glacier report', pixelsPerPoint = 2, lineCount = 37): Canvas {
  const random = new Random('sheet');
  const canvas = createCanvas(Math.round(595 * pixelsPerPoint), Math.round(842 * pixelsPerPoint));
  const context = canvas.getContext('2d');
  context.scale(pixelsPerPoint, pixelsPerPoint);
  context.fillStyle = 'white';
  context.fillRect(0, 0, 595, 842);
  context.fillStyle = '#151515';
  context.font = '30px Sheet';
  context.fillText(heading, 64, 90);
  context.font = '10px Sheet';
  for (let y = 128; y < 128 + 13 * lineCount; y += 13) {
    let line = '';
    while (context.measureText(line).width < (y < 300 ? 200 : 420))
      line += `${random.pickItem(WORDS)} `;
    context.fillText(line, 64, y);
  }
  for (let y = 630; y < 760; y += 26)
    for (const x of [64, 220, 376]) context.strokeRect(x, y, 156, 26);
  const { x, y, width, height } = PICTURE_RECT;
  context.fillStyle = '#5b8fc9';
  context.fillRect(595 * x, 842 * y, 595 * width, 842 * height);
  return canvas;
}

function drawBackground(context: SKRSContext2D, background: string, random: Random) {
  const fillRect = (color: string, x = -2, y = -2, width = 5, height = 5) => {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  };
  const formatColor = (hue: number, saturation: number, lightness: number) =>
    `hsl(${Math.round(hue)}, ${Math.round(saturation)}%, ${Math.round(lightness)}%)`;
  context.rotate(random.drawNumber(-0.4, 0.4));
  if (background === 'dark')
    return fillRect(formatColor(random.drawNumber(0, 360), 20, random.drawNumber(10, 35)));
  if (background === 'light')
    return fillRect(
      formatColor(random.drawNumber(20, 220), random.drawNumber(0, 25), random.drawNumber(86, 95)),
    );
  if (background === 'tiles') {
    fillRect('#555');
    const [side, lightness] = [random.drawNumber(0.1, 0.3), random.drawNumber(55, 80)];
    for (let x = -1; x < 2; x += side)
      for (let y = -1; y < 2; y += side)
        fillRect(
          formatColor(40, 10, lightness + random.drawNumber(-6, 6)),
          x,
          y,
          side - 0.012,
          side - 0.012,
        );
    return;
  }
  const lightness = random.drawNumber(30, 68);
  for (let y = -2; y < 3; y += random.drawNumber(0.003, 0.03))
    fillRect(formatColor(30, 45, lightness + random.drawNumber(-7, 7)), -2, y);
  for (let index = 0; background === 'cluttered' && index < 16; index++) {
    context.save();
    context.translate(random.drawNumber(-0.1, 0.9), random.drawNumber(-0.1, 1));
    context.rotate(random.drawNumber(0, Math.PI));
    // Books, pens and, one in five, other paper.
    const color =
      index % 5
        ? formatColor(
            random.drawNumber(0, 360),
            random.drawNumber(0, 80),
            random.drawNumber(10, 70),
          )
        : '#f2f2ee';
    fillRect(
      color,
      0,
      0,
      random.drawNumber(0.1, 0.4),
      index % 3 ? random.drawNumber(0.1, 0.3) : 0.015,
    );
    context.restore();
  }
}

/** Returns a pinhole camera's projection of sheet fractions, with every corner inside the photo. */
function createProjection(random: Random, width: number, height: number, aspectRatio: number) {
  for (;;) {
    const [pitch, yaw, roll] = [
      random.drawNumber(-0.1, 0.5),
      random.drawNumber(-0.25, 0.25),
      random.drawNumber(-0.3, 0.3),
    ];
    const focalLengthPx = random.drawNumber(0.7, 0.95) * height;
    const distance =
      (focalLengthPx * Math.max(1, aspectRatio / 0.75)) / (random.drawNumber(0.55, 0.9) * height);
    const [centerX, centerY] = [
      random.drawNumber(0.44, 0.56) * width,
      random.drawNumber(0.44, 0.56) * height,
    ];
    const projectPoint = (u: number, v: number) => {
      const [sheetX, sheetY] = [(u - 0.5) * aspectRatio, v - 0.5];
      const x = sheetX * Math.cos(roll) - sheetY * Math.sin(roll);
      const y = sheetX * Math.sin(roll) + sheetY * Math.cos(roll);
      const z = x * Math.sin(yaw);
      const scale = focalLengthPx / (distance + z * Math.cos(pitch) - y * Math.sin(pitch));
      return {
        x: centerX + scale * x * Math.cos(yaw),
        y: centerY + scale * (y * Math.cos(pitch) + z * Math.sin(pitch)),
      };
    };
    const corners = [
      projectPoint(0, 0),
      projectPoint(1, 0),
      projectPoint(1, 1),
      projectPoint(0, 1),
    ].map(({ x, y }) => ({ x: x / width, y: y / height }));
    if (corners.every(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) > 0.015))
      return { projectPoint, corners: corners as unknown as Corners };
  }
}

interface PhotoOptions {
  readonly seed: number;
  readonly background?: (typeof BACKGROUNDS)[number];
  readonly heightPx?: number;
}

/** A 3:4 photo in uneven, tinted light, with a cast shadow and sensor noise. */
export function photographSheet(sheet: Canvas, options: PhotoOptions) {
  const { seed, background = 'wood', heightPx: height = 1024 } = options;
  const width = 0.75 * height;
  const random = new Random(`sheet photo ${seed}`);
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.save();
  context.scale(height, height);
  drawBackground(context, background, random);
  context.restore();

  const { projectPoint, corners } = createProjection(
    random,
    width,
    height,
    sheet.width / sheet.height,
  );
  // Small affine cells approximate the perspective. Each overlaps its neighbours.
  const cellCount = 32;
  for (let index = 0; index < cellCount ** 2; index++) {
    const [u, v] = [(index % cellCount) / cellCount, Math.floor(index / cellCount) / cellCount];
    const origin = projectPoint(u, v);
    const [right, below] = [projectPoint(u + 1 / cellCount, v), projectPoint(u, v + 1 / cellCount)];
    context.save();
    context.setTransform(
      right.x - origin.x,
      right.y - origin.y,
      below.x - origin.x,
      below.y - origin.y,
      origin.x,
      origin.y,
    );
    context.beginPath();
    context.rect(-0.15, -0.15, 1.3, 1.3);
    context.clip();
    context.drawImage(sheet, -u * cellCount, -v * cellCount, cellCount, cellCount);
    context.restore();
  }

  const exposure = random.drawNumber(0.72, 0.95);
  const tints = [1, random.drawNumber(0.93, 1), random.drawNumber(0.8, 1)];
  const [slopeX, slopeY] = [random.drawNumber(-0.25, 0.25), random.drawNumber(-0.25, 0.25)];
  const shadow = {
    x: random.drawNumber(0, 0.75),
    y: random.drawNumber(0.85, 1.1),
    radius: random.drawNumber(0.3, 0.5),
    softness: random.drawNumber(0.008, 0.06),
    depth: random.drawNumber(0.25, 0.55),
  };
  const image = context.getImageData(0, 0, width, height);
  const { data } = image;
  const noiseBytes = random.drawBytes(width * height);
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) / height;
    const y = index / width / height;
    const distance = Math.sqrt((x - shadow.x) ** 2 + (y - shadow.y) ** 2);
    const coverage = Math.min(1, Math.max(0, (shadow.radius - distance) / shadow.softness));
    const light =
      exposure * (0.92 + slopeX * (x - 0.4) + slopeY * (y - 0.5)) * (1 - shadow.depth * coverage);
    const noise = (10 * noiseBytes[index]) / 255 - 5;
    for (let channel = 0; channel < 3; channel++)
      data[4 * index + channel] = data[4 * index + channel] * light * tints[channel] + noise;
  }
  context.putImageData(image, 0, 0);
  return { jpeg: canvas.toBuffer('image/jpeg', 88), corners };
}

/** The distance of the worst corner, as a fraction of the photo's height. */
export function measureCornerError(expected: Corners, actual: Corners | null) {
  if (!actual) return Infinity;
  return Math.max(
    ...expected.map(({ x, y }, index) =>
      Math.hypot(0.75 * (x - actual[index].x), y - actual[index].y),
    ),
  );
}
