import { crc32 } from 'node:zlib';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, it, vi } from 'vitest';
import { createQuarterImage } from '../../../test/fixtures/marks';
import { createJpegPhoto, LOCATION_TEXT } from '../../../test/fixtures/photos';
import { getColorDistance, getPixel } from '../../../test/support/bitmap';
import { createTestStorage } from '../../../test/support/testStorage';
import { BYTES_PER_PIXEL, getDecodedSidePx } from '../../domain/items/imageGeometry';
import { importImage } from './importImage';

vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../../test/support/headlessSkia')).loadHeadlessSkia(),
);

async function importBytes(sourceBytes: Uint8Array, sizeBytes: number | null = null) {
  const services = await createTestStorage();
  const uri = `data:;base64,${Buffer.from(sourceBytes).toString('base64')}`;
  const release = vi.fn(async () => {});
  const { fileId, sizePx } = await importImage(services, {
    uri,
    name: '',
    sizeBytes,
    release,
  }).finally(() => expect(release).toHaveBeenCalledOnce());
  const reader = await services.fileSystem.openReader(
    await services.storage.files.getFilePath(fileId),
  );
  const bytes = Buffer.from(await reader.readBytes(0, reader.sizeBytes));
  const context = createCanvas(sizePx.width, sizePx.height).getContext('2d');
  context.drawImage(await loadImage(bytes), 0, 0);
  return { bytes, sizePx, bitmap: context.getImageData(0, 0, sizePx.width, sizePx.height) };
}

function createPngWithDeclaredSide(sidePx: number) {
  const png = Buffer.from(createQuarterImage());
  png.writeUInt32BE(sidePx, 16);
  png.writeUInt32BE(sidePx, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

it('stores a large photo upright, downscaled and without metadata', async () => {
  const { bytes, sizePx, bitmap } = await importBytes(createJpegPhoto(2600, 1300));
  expect(sizePx).toEqual({ width: 1200, height: 2400 });
  expect(getColorDistance(getPixel(bitmap, { x: 600, y: 100 }), [200, 30, 30])).toBeLessThan(5);
  expect(getColorDistance(getPixel(bitmap, { x: 600, y: 2300 }), [30, 30, 200])).toBeLessThan(5);
  expect(['JFIF', 'Exif', LOCATION_TEXT].filter((text) => bytes.includes(text))).toEqual(['JFIF']);
});

it('keeps the size and transparency of a small PNG', async () => {
  const { sizePx, bitmap } = await importBytes(createQuarterImage());
  expect(sizePx).toEqual({ width: 16, height: 16 });
  expect([...bitmap.data.subarray(-4)]).toEqual([0, 0, 255, 128]);
});

it.each([
  ['an empty file', Buffer.of(), null, /isn’t a JPEG/],
  ['a PDF', Buffer.from('%PDF-1.7'), null, /isn’t a JPEG/],
  ['a truncated header', createJpegPhoto(400, 200).subarray(0, 120), null, /damaged/],
  ['400 megapixels', createPngWithDeclaredSide(20_000), null, /65 megapixels/],
  ['a 60 MB file', createQuarterImage(), 60_000_000, /50\sMB/],
])('rejects %s', async (_name, bytes, sizeBytes, expectedMessage) => {
  await expect(importBytes(bytes, sizeBytes)).rejects.toThrow(expectedMessage);
});

it.each([1, 7, 500])('decodes a page of %i images into at most 32 MB at any zoom', (imageCount) => {
  const sidePx = getDecodedSidePx({ width: 600, height: 600 }, 40, imageCount);
  expect(imageCount * sidePx ** 2 * BYTES_PER_PIXEL).toBeLessThanOrEqual(32_000_000);
});
