import { toBase64 } from '@exodus/bytes/base64.js';
import type { OutputCallbacks } from '../../rpc/writingMethods';
import type { LazyBytes } from '../bytes/LazyBytes';

/** One MiB of base64: small enough to parse and append without blocking the app's thread. */
const MAX_SENT_SIZE_BYTES = 3 * 256 * 1024;
/** The app reads this much at a time. */
const MAX_COPIED_SIZE_BYTES = 4 * 1024 * 1024;
/** A shorter range of a source crosses the bridge faster than the two calls that copying adds. */
const MIN_COPIED_SIZE_BYTES = 128 * 1024;

/** A range of the output. The app copies it from `origin`, or else receives it as base64. */
interface Segment extends Pick<LazyBytes, 'origin'> {
  readonly offset: number;
  endOffset: number;
}

/** Appends the segments of `bytes`, which is at `offset` in the output. Adjacent sent ones are joined. */
function appendSegments(segments: Segment[], bytes: LazyBytes, offset: number): void {
  const endOffset = offset + bytes.length;
  const previous = segments.at(-1);
  if (bytes.chunks) {
    for (const chunk of bytes.chunks) {
      appendSegments(segments, chunk, offset);
      offset += chunk.length;
    }
  } else if (bytes.origin && bytes.length >= MIN_COPIED_SIZE_BYTES) {
    segments.push({ offset, endOffset, origin: bytes.origin });
  } else if (previous && !previous.origin) {
    previous.endOffset = endOffset;
  } else {
    segments.push({ offset, endOffset });
  }
}

/** Has the app append `bytes` from `startOffset` on. Large unchanged streams do not cross the bridge. */
export async function streamOutput(
  bytes: LazyBytes,
  startOffset: number,
  app: Pick<OutputCallbacks, 'appendOutput' | 'appendFileRange'>,
  reportProgress: (fraction: number) => void,
): Promise<void> {
  const segments: Segment[] = [];
  appendSegments(segments, bytes, 0);
  // Each part is read and encoded while the app writes the previous one.
  let previousCall = Promise.resolve();
  for (const { offset, endOffset, origin } of segments) {
    const maxLength = origin ? MAX_COPIED_SIZE_BYTES : MAX_SENT_SIZE_BYTES;
    for (let start = Math.max(offset, startOffset); start < endOffset; start += maxLength) {
      const end = Math.min(start + maxLength, endOffset);
      reportProgress((start - startOffset) / (bytes.length - startOffset));
      const base64 = origin ? '' : toBase64(bytes.subarray(start, end));
      await previousCall;
      previousCall = origin
        ? app.appendFileRange(origin.path, origin.offset + start - offset, end - start)
        : app.appendOutput(base64);
    }
  }
  await previousCall;
}
