import { Unzlib } from 'fflate';
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { CosStream, createDict, resolveValue, type CosValue } from '../objects/model';
import { decodeStream } from '../objects/streamFilters';

const STREAM_SEPARATOR = Uint8Array.of(0x0a);
const INFLATE_STEP_BYTES = 1024;

/** Inflates until the first error. Input from `exactOffset` on is passed byte by byte. */
function inflateUntilError(
  data: Uint8Array,
  exactOffset: number,
): { chunks: Uint8Array[]; endOffset: number } {
  const chunks: Uint8Array[] = [];
  const decoder = new Unzlib((chunk) => chunks.push(chunk));
  let endOffset = 0;
  try {
    while (endOffset < data.length) {
      const length = endOffset < exactOffset ? INFLATE_STEP_BYTES : 1;
      decoder.push(data.subarray(endOffset, endOffset + length));
      endOffset += length;
    }
  } catch {
    // The decoder discards only the output of the failed step.
  }
  return { chunks, endOffset };
}

/** Readers draw a corrupt stream up to its first error, and read one with an unknown filter as it is. */
function recoverStream(stream: CosStream): Uint8Array {
  const filters = stream.getList('Filter').map(resolveValue);
  if (filters.pop() !== '/FlateDecode') return stream.readData();
  const outerStream = new CosStream(createDict({ Filter: filters }), () => stream.readData());
  const data = decodeStream(outerStream) ?? stream.readData();
  const { endOffset } = inflateUntilError(data, Infinity);
  return concatenateBytes(inflateUntilError(data, endOffset).chunks);
}

/** Returns a copy of the operations that readers get from `values`, and whether those are all. */
export function readContent(values: readonly CosValue[]): {
  data: Uint8Array;
  isComplete: boolean;
} {
  const streams = values.map(resolveValue).filter((value) => value instanceof CosStream);
  const chunks = streams.map((stream) => decodeStream(stream));
  return {
    data: concatenateBytes(
      chunks.flatMap((chunk, index) => [chunk ?? recoverStream(streams[index]), STREAM_SEPARATOR]),
    ),
    isComplete: streams.length === values.length && !chunks.includes(null),
  };
}
