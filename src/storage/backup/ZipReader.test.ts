import { strToU8, Zip, ZipDeflate, type ZipInputFile } from 'fflate';
import { expect, it } from 'vitest';
import { readText } from '../fileContent';
import { ZipReader } from './ZipReader';

it('reads sizes and offsets past 4 GB', async () => {
  // The zip exists only as a list of chunks, most of which are this one array.
  const zeros = new Uint8Array(50_000_000);
  const chunks: { offset: number; bytes: Uint8Array }[] = [];
  let sizeBytes = 0;
  const zip = new Zip((_error, bytes) => {
    chunks.push({ offset: sizeBytes, bytes });
    sizeBytes += bytes.length;
  });
  const largeEntry: ZipInputFile = { filename: 'large', size: 5e9, crc: 0, compression: 0 };
  zip.add(largeEntry);
  for (let count = 1; count <= 100; count++) largeEntry.ondata!(null, zeros, count === 100);
  const lastEntry = new ZipDeflate('last');
  zip.add(lastEntry);
  lastEntry.push(strToU8('content'), true);
  zip.end();

  const readBytes = async (start: number, length: number) =>
    Buffer.concat(
      chunks.map(({ offset, bytes }) =>
        bytes.subarray(Math.max(0, start - offset), Math.max(0, start + length - offset)),
      ),
    );
  const reader = await ZipReader.open({ sizeBytes, readBytes, close: async () => {} });
  expect(reader.getEntry('large').sizeBytes).toBe(5e9);
  expect(await readText((handleChunk) => reader.readEntry('last', handleChunk))).toBe('content');
});
