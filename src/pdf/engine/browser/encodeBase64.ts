/** Below every JavaScript engine's limit on the argument count. */
const SLICE_SIZE_BYTES = 0x4000;

/** `Uint8Array.toBase64` needs iOS 18.2, and the app supports 16.4. */
export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += SLICE_SIZE_BYTES) {
    const slice = bytes.subarray(offset, offset + SLICE_SIZE_BYTES);
    binary += Reflect.apply(String.fromCharCode, null, slice) as string;
  }
  return btoa(binary);
}
