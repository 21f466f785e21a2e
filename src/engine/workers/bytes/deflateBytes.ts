import { concatenateBytes } from '../../../domain/concatenateBytes';

/** Returns a zlib stream. Reading it through a `Response` would take up to twice as long. */
export async function deflateBytes(bytes: Uint8Array): Promise<Uint8Array> {
  const { readable, writable } = new CompressionStream('deflate');
  const [reader, writer] = [readable.getReader(), writable.getWriter()];
  const chunks: Uint8Array[] = [];
  const readChunks = async (): Promise<void> => {
    for (let result = await reader.read(); !result.done; result = await reader.read())
      chunks.push(result.value);
  };
  await Promise.all([readChunks(), writer.write(bytes as Uint8Array<ArrayBuffer>), writer.close()]);
  return concatenateBytes(chunks);
}
