import type { PDF } from '@libpdf/core';
import { computeLazily, readAllBytes, type LazyBytes } from '../../bytes/LazyBytes';
import { toBytes, toByteString } from './byteStrings';
import { resolveDict, resolveValue, type CosDict } from './model';

/** libpdf's authenticated standard security handler. */
export type SecurityHandler = NonNullable<PDF['context']['info']['securityHandler']>;

const AES_BLOCK_SIZE_BYTES = 16;

export function isStreamEncrypted(handler: SecurityHandler, stream: CosDict): boolean {
  const type = stream.get('Type');
  return handler.shouldEncryptStream(typeof type === 'string' ? type.slice(1) : undefined);
}

/** Removes the stream's Crypt filter, whose name is only valid in its own file, and returns it. */
function removeCryptFilter(stream: CosDict): string | null {
  const [filter, ...otherFilters] = stream.getList('Filter');
  if (resolveValue(filter) !== '/Crypt') return null;
  const [parameters = null, ...otherParameters] = stream.getList('DecodeParms');
  stream.set('Filter', otherFilters.length > 0 ? otherFilters : null);
  stream.set('DecodeParms', otherParameters.length > 0 ? otherParameters : null);
  const name = resolveDict(parameters)?.get('Name');
  return typeof name === 'string' ? name : '/Identity';
}

function roundDownToBlock(sizeBytes: number): number {
  return sizeBytes - (sizeBytes % AES_BLOCK_SIZE_BYTES);
}

export function decryptString(
  handler: SecurityHandler,
  value: string,
  objectNumber: number,
  generation: number,
): string {
  try {
    return toByteString(handler.decryptString(toBytes(value), objectNumber, generation));
  } catch {
    // Not AES ciphertext: a signature's /Contents, and often an empty string, is stored plain.
    return value;
  }
}

/** Null if the data of `stream` is stored without encryption. */
export function createStreamDecryptor(
  handler: SecurityHandler,
  stream: CosDict,
  objectNumber: number,
  generation: number,
): ((data: LazyBytes) => LazyBytes) | null {
  if (removeCryptFilter(stream) === '/Identity' || !isStreamEncrypted(handler, stream)) return null;
  const decryptBytes = (bytes: Uint8Array): Uint8Array => {
    try {
      return bytes.length === 0 ? bytes : handler.decryptStream(bytes, objectNumber, generation);
    } catch (error) {
      throw new SyntaxError(`stream ${objectNumber} cannot be decrypted`, { cause: error });
    }
  };
  return (data) => {
    // In CBC mode the last two blocks decrypt on their own, which gives the padding's length.
    const tailOffset = Math.max(roundDownToBlock(data.length) - 2 * AES_BLOCK_SIZE_BYTES, 0);
    const length = tailOffset + decryptBytes(data.subarray(tailOffset, data.length)).length;
    return computeLazily(length, () => decryptBytes(readAllBytes(data)));
  };
}

export function encryptStreamData(
  handler: SecurityHandler,
  data: LazyBytes,
  objectNumber: number,
  generation: number,
): LazyBytes {
  const encryptBytes = (bytes: Uint8Array): Uint8Array =>
    handler.encryptStream(bytes, objectNumber, generation);
  // What the cipher adds depends only on the length of the last block.
  const tailOffset = Math.max(roundDownToBlock(data.length) - AES_BLOCK_SIZE_BYTES, 0);
  const length = tailOffset + encryptBytes(new Uint8Array(data.length - tailOffset)).length;
  return computeLazily(length, () => encryptBytes(readAllBytes(data)));
}
