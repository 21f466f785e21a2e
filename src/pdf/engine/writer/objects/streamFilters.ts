import { PdfDict, PdfName, PdfNumber, PdfStream } from '@libpdf/core';
import { Unzlib, unzlibSync } from 'fflate';
import { concatenateBytes } from '../../concatenateBytes';
import { CosStream, resolveDict, resolveValue, type CosDict } from './model';

const DECODE_PARAMETER_KEYS = ['Predictor', 'Colors', 'BitsPerComponent', 'Columns', 'EarlyChange'];

/** Reused, because fflate otherwise allocates 128 KB for each stream, however small. */
const inflateBuffer = new Uint8Array(1 << 20);

/** Accepts truncated data, as viewers do. Throws on corrupt data, which libpdf would discard. */
function inflateBytes(data: Uint8Array): Uint8Array {
  try {
    const bytes = unzlibSync(data, { out: inflateBuffer });
    if (bytes.length < inflateBuffer.length) return bytes.slice();
  } catch {
    // The streaming decoder tells truncated data from corrupt data.
  }
  const chunks: Uint8Array[] = [];
  new Unzlib((chunk) => chunks.push(chunk)).push(data);
  return concatenateBytes(chunks);
}

function applyFilter(data: Uint8Array, filter: string, parameters: CosDict | null): Uint8Array {
  if (filter === '/FlateDecode' && !parameters) return inflateBytes(data);
  const decodeParameters = new PdfDict();
  for (const key of DECODE_PARAMETER_KEYS) {
    const value = parameters?.getNumber(key) ?? null;
    if (value !== null) decodeParameters.set(key, PdfNumber.of(value));
  }
  const entries = { Filter: PdfName.of(filter.slice(1)), DecodeParms: decodeParameters };
  return PdfStream.fromDict(entries, data).getDecodedData();
}

/** Returns null when the data is corrupt or its filter is unknown. */
export function decodeStream(stream: CosStream): Uint8Array | null {
  const parameters = stream.getList('DecodeParms').map(resolveDict);
  let data = stream.readData();
  try {
    for (const [index, filter] of stream.getList('Filter').map(resolveValue).entries()) {
      if (typeof filter === 'string') data = applyFilter(data, filter, parameters[index] ?? null);
    }
    return data;
  } catch {
    return null;
  }
}

export async function createFlateStream(dict: CosDict, data: Uint8Array): Promise<CosStream> {
  const input = new ReadableStream({
    start(controller) {
      controller.enqueue(data);
      controller.close();
    },
  });
  const output = input.pipeThrough(new CompressionStream('deflate'));
  const encodedData = new Uint8Array(await new Response(output).arrayBuffer());
  dict.set('Filter', '/FlateDecode');
  return new CosStream(dict, () => encodedData);
}
