import * as fc from 'fast-check';
import { inflateSync } from 'node:zlib';
import { PNG } from 'pngjs';
import { expect, it, vi } from 'vitest';
import { encodeTile } from './encodeTile';
import { RunDeflater } from './RunDeflater';

const WHITE = [255, 255, 255, 255];

/** Each row is `rowPixels`, and as many white pixels again, twice. */
async function encodeRows(rowPixels: number[][]) {
  const row = [...rowPixels, ...Array(2 * rowPixels.length).fill(WHITE)];
  const bitmap = { width: row.length, height: 2, pixels: Uint8Array.from([row, row].flat(2)) };
  const encodeImage = vi.fn(async () => ({ mimeType: 'image/jpeg', base64: '' }) as const);
  const { base64 } = await encodeTile(bitmap, encodeImage);
  return {
    pixels: bitmap.pixels,
    png: base64 ? PNG.sync.read(Buffer.from(base64, 'base64')) : null,
  };
}

it('writes a zlib stream that inflates to its runs', () => {
  const run = fc.tuple(
    fc.nat(255),
    fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 9000 })),
  );
  const everyLength = Array.from({ length: 520 }, (_, index): [number, number] => [
    index % 256,
    index + 1,
  ]);
  const longestLiterals = Array<[number, number]>(64).fill([255, 1]);
  fc.assert(
    fc.property(fc.array(run), (runs) => {
      const expected = Buffer.concat(runs.map(([byte, length]) => Buffer.alloc(length, byte)));
      const deflater = new RunDeflater(expected.length);
      for (const [byte, length] of runs) deflater.writeRun(byte, length);
      return inflateSync(deflater.finishStream()).equals(expected);
    }),
    { seed: 1, examples: [[everyLength], [longestLiterals]] },
  );
});

it('encodes every grey level exactly', async () => {
  const { pixels, png } = await encodeRows(
    Array.from({ length: 256 }, (_, level) => [level, level, level, 255]),
  );
  expect(png?.data.equals(pixels)).toBe(true);
});

it('keeps the colour of an area, and changes that of an edge by at most 3', async () => {
  const area = Array(8).fill([201, 50, 7, 255]);
  const edges = Array.from({ length: 512 }, (_, index) => [
    index < 256 ? 255 : 0,
    index % 256,
    index % 256,
    255,
  ]);
  const { pixels, png } = await encodeRows([...area, ...edges]);
  expect([...png!.data.subarray(0, 32)]).toEqual(area.flat());
  expect(Math.max(...png!.data.map((value, index) => Math.abs(value - pixels[index])))).toBe(3);
});

it('passes a tile with over 256 colours to encodeImage', async () => {
  const colors = Array.from({ length: 257 }, (_, index) => [
    4 * (index % 64),
    4 * (index >> 6),
    9,
    255,
  ]);
  expect((await encodeRows(colors)).png).toBeNull();
});
