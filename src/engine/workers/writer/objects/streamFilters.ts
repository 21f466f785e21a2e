import { PdfDict, PdfName, PdfNumber, PdfStream } from '@libpdf/core';
import { PdfError } from '../../../rpc/types';
import { deflateBytes } from '../../bytes/deflateBytes';
import { checkDecodedSize, inflateBytes } from './inflateBytes';
import { measureDecodedSize } from './measureDecodedSize';
import { CosStream, resolveDict, resolveValue, type CosDict } from './model';

const DECODE_PARAMETER_KEYS = ['Predictor', 'Colors', 'BitsPerComponent', 'Columns', 'EarlyChange'];

function applyFilter(data: Uint8Array, filter: string, parameters: CosDict | null): Uint8Array {
  if (filter === '/FlateDecode' && !parameters) return inflateBytes(data);
  checkDecodedSize(measureDecodedSize(data, filter, parameters?.getNumber('EarlyChange') ?? 1));
  const decodeParameters = new PdfDict();
  for (const key of DECODE_PARAMETER_KEYS) {
    const value = parameters?.getNumber(key) ?? null;
    if (value !== null) decodeParameters.set(key, PdfNumber.of(value));
  }
  const entries = { Filter: PdfName.of(filter.slice(1)), DecodeParms: decodeParameters };
  return PdfStream.fromDict(entries, data).getDecodedData();
}

/** Returns null when the data is corrupt or its filter is unknown. Throws `STREAM_TOO_LARGE`. */
export function decodeStream(stream: CosStream): Uint8Array | null {
  const parameters = stream.getList('DecodeParms').map(resolveDict);
  let data = stream.readData();
  try {
    for (const [index, filter] of stream.getList('Filter').map(resolveValue).entries()) {
      if (typeof filter === 'string') data = applyFilter(data, filter, parameters[index] ?? null);
    }
    return data;
  } catch (error) {
    if (error instanceof PdfError) throw error;
    return null;
  }
}

export async function createFlateStream(dict: CosDict, data: Uint8Array): Promise<CosStream> {
  const encodedData = await deflateBytes(data);
  dict.set('Filter', '/FlateDecode');
  return new CosStream(dict, () => encodedData);
}
