/** Bytes that are read or computed on request. A `Uint8Array` is the trivial implementation. */
export interface LazyBytes {
  readonly length: number;
  /** Requires 0 <= `start` <= `end` <= `length`. The caller must not modify the result. */
  subarray(start: number, end: number): Uint8Array;
  /** Set if the bytes are a range of the file at the `FileSystem` path. */
  readonly origin?: { readonly path: string; readonly offset: number };
  /** Set for a concatenation. */
  readonly chunks?: readonly LazyBytes[];
}

let lastComputed: { readonly owner: LazyBytes; readonly bytes: Uint8Array } | null = null;

export function readAllBytes(bytes: LazyBytes): Uint8Array {
  return bytes.subarray(0, bytes.length);
}

/** Returns fewer than `maxLength` bytes only at the end of `bytes`. */
export function readWindow(bytes: LazyBytes, offset: number, maxLength: number): Uint8Array {
  return bytes.subarray(Math.min(offset, bytes.length), Math.min(offset + maxLength, bytes.length));
}

export function sliceLazily(bytes: LazyBytes, offset: number, endOffset = bytes.length): LazyBytes {
  const { origin } = bytes;
  return {
    length: endOffset - offset,
    origin: origin && { path: origin.path, offset: origin.offset + offset },
    subarray: (start, end) => bytes.subarray(offset + start, offset + end),
  };
}

export function concatenateLazily(chunks: readonly LazyBytes[]): LazyBytes {
  const offsets = new Float64Array(chunks.length + 1);
  chunks.forEach(({ length }, index) => (offsets[index + 1] = offsets[index] + length));

  function findChunkIndex(offset: number): number {
    let [low, high] = [0, chunks.length - 1];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (offsets[middle + 1] > offset) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  return {
    length: offsets[chunks.length],
    chunks,
    subarray(start, end) {
      const readChunk = (index: number): Uint8Array =>
        chunks[index].subarray(
          Math.max(start, offsets[index]) - offsets[index],
          Math.min(end, offsets[index + 1]) - offsets[index],
        );
      const firstIndex = findChunkIndex(start);
      if (end <= offsets[firstIndex + 1]) return readChunk(firstIndex);
      const bytes = new Uint8Array(end - start);
      for (let index = firstIndex; offsets[index] < end; index++) {
        bytes.set(readChunk(index), Math.max(offsets[index] - start, 0));
      }
      return bytes;
    },
  };
}

/**
 * Only the latest result of all such values is cached. If `computeBytes` is randomised, as
 * encryption is, two reads agree only when no other computed value is read between them.
 */
export function computeLazily(length: number, computeBytes: () => Uint8Array): LazyBytes {
  const owner: LazyBytes = {
    length,
    subarray(start, end) {
      if (lastComputed?.owner !== owner) lastComputed = { owner, bytes: computeBytes() };
      const { bytes } = lastComputed;
      if (bytes.length === length) return bytes.subarray(start, end);
      throw new RangeError(`computeBytes returned ${bytes.length} bytes, expected ${length}`);
    },
  };
  return owner;
}
