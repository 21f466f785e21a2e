/** `Uint8Array.toBase64` and `fromBase64` need iOS 18.2, and the app supports 16.4. */

/** Hermes has both, but React Native's types omit them. */
declare function btoa(latin1: string): string;
declare function atob(base64: string): string;

/** Below every JavaScript engine's limit on the argument count. */
const SLICE_SIZE_BYTES = 0x4000;

export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += SLICE_SIZE_BYTES) {
    const slice = bytes.subarray(offset, offset + SLICE_SIZE_BYTES);
    binary += Reflect.apply(String.fromCharCode, null, slice) as string;
  }
  return btoa(binary);
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
