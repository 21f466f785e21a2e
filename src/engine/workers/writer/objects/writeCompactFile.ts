import type { LazyBytes } from '../../bytes/LazyBytes';
import { toByteString } from './byteStrings';
import { CosFileWriter } from './CosFileWriter';
import { inlineReferences } from './createSecurityHandler';
import { CosString, createDict, resolveDict, resolveValue, type CosDict } from './model';
import type { SourceFile } from './sourceFile';

interface CompactFileOptions {
  readonly catalog: CosDict;
  readonly info: CosDict | null;
  readonly version: number;
  /** The encrypted file whose passwords and permissions the output takes, if any. */
  readonly protectedSource: Pick<SourceFile, 'reader'> | null;
  /** Receives the number of bytes written so far. */
  readonly onProgress?: (sizeBytes: number) => void;
}

/** Writes a complete file that contains only the objects reachable from `catalog` and `info`. */
export function writeCompactFile(options: CompactFileOptions): Promise<LazyBytes> {
  const { catalog, info, version, protectedSource, onProgress } = options;
  const id = new CosString(toByteString(crypto.getRandomValues(new Uint8Array(16))));
  const trailer = createDict({
    Root: catalog.toReference(),
    Info: info && info.toReference(),
    ID: [id, id],
  });
  const reader = protectedSource?.reader;
  if (reader?.securityHandler) {
    // A reader needs all of /Encrypt before it can open an object stream.
    const encryptionDict = resolveDict(inlineReferences(reader.trailer.get('Encrypt')));
    trailer.set('Encrypt', encryptionDict?.toReference() ?? null);
    // The key is derived from the first ID.
    trailer.set('ID', [resolveValue(reader.trailer.getArray('ID')[0] ?? new CosString('')), id]);
  }
  return new CosFileWriter(trailer, reader?.securityHandler ?? null).writeFile(version, onProgress);
}
