import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { concatenateLazily, readAllBytes, sliceLazily } from '../bytes/LazyBytes';
import { streamOutput } from './streamOutput';

const SOURCE = randomBytes(6_000_000);
const SOURCE_BYTES = {
  length: SOURCE.length,
  subarray: (start: number, end: number) => SOURCE.subarray(start, end),
  origin: { path: 'source.pdf', offset: 0 },
};

it.each([0, 5, 1_000_000])('sends only new and short ranges, from offset %i', async (offset) => {
  const body = sliceLazily(SOURCE_BYTES, 7);
  const bytes = concatenateLazily([
    randomBytes(10),
    concatenateLazily([randomBytes(2), sliceLazily(body, 100, 5_000_000)]),
    sliceLazily(body, 50, 70),
    randomBytes(900_000),
    sliceLazily(body, 5_500_000),
  ]);
  const parts: Buffer[] = [];
  let sentSizeBytes = 0;
  const app = {
    appendOutput: async (base64: string) => {
      parts.push(Buffer.from(base64, 'base64'));
      sentSizeBytes += parts.at(-1)!.length;
    },
    appendFileRange: async (_path: string, start: number, length: number) =>
      void parts.push(SOURCE.subarray(start, start + length)),
  };
  await streamOutput(bytes, offset, app, () => {});
  expect(Buffer.concat(parts).equals(readAllBytes(bytes).subarray(offset))).toBe(true);
  expect(sentSizeBytes).toBe(900_020 + Math.max(12 - offset, 0));
});
