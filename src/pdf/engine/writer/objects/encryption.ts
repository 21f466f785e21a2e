import type { PDF } from '@libpdf/core';
import { toBytes, toByteString } from './byteStrings';
import { CosStream, resolveDict, type CosDict } from './model';

/** libpdf's authenticated standard security handler. */
export type SecurityHandler = NonNullable<PDF['context']['info']['securityHandler']>;

interface Decryptor {
  readonly decryptString: (value: string) => string;
  readonly decryptStream: (dict: CosDict, data: Uint8Array) => CosStream;
}

export function isStreamEncrypted(handler: SecurityHandler, stream: CosDict): boolean {
  const type = stream.get('Type');
  return handler.shouldEncryptStream(typeof type === 'string' ? type.slice(1) : undefined);
}

/** Removes the stream's Crypt filter, whose name is only valid in its own file, and returns it. */
function removeCryptFilter(stream: CosDict): string | null {
  const [filter, ...otherFilters] = stream.getList('Filter');
  if (filter !== '/Crypt') return null;
  const [parameters = null, ...otherParameters] = stream.getList('DecodeParms');
  stream.set('Filter', otherFilters.length > 0 ? otherFilters : null);
  stream.set('DecodeParms', otherParameters.length > 0 ? otherParameters : null);
  const name = resolveDict(parameters)?.get('Name');
  return typeof name === 'string' ? name : '/Identity';
}

export function createDecryptor(
  handler: SecurityHandler,
  objectNumber: number,
  generation: number,
): Decryptor {
  return {
    decryptString(value) {
      try {
        return toByteString(handler.decryptString(toBytes(value), objectNumber, generation));
      } catch {
        // Not AES ciphertext: a signature's /Contents, and often an empty string, is stored plain.
        return value;
      }
    },
    decryptStream(dict, data) {
      const isPlain = removeCryptFilter(dict) === '/Identity' || !isStreamEncrypted(handler, dict);
      return new CosStream(dict, () => {
        if (isPlain || data.length === 0) return data;
        try {
          return handler.decryptStream(data, objectNumber, generation);
        } catch (error) {
          throw new SyntaxError(`stream ${objectNumber} cannot be decrypted`, { cause: error });
        }
      });
    },
  };
}
