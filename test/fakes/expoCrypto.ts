/** A fake of expo-crypto, written from its Swift and Kotlin sources. */
import { createCipheriv, createDecipheriv, hash, randomBytes, randomFillSync } from 'node:crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const CryptoDigestAlgorithm = { SHA1: 'SHA-1', SHA256: 'SHA-256' };
export const CryptoEncoding = { BASE64: 'base64' };
export const getRandomValues = (array) => randomFillSync(array);
export const digest = async (algorithm, bytes) =>
  Uint8Array.from(hash(algorithm, bytes, 'buffer')).buffer;
export const digestStringAsync = async (algorithm, text, { encoding }) =>
  hash(algorithm, text, encoding);

export const AESEncryptionKey = { import: async (bytes) => ({ bytes }) };

export const AESSealedData = {
  fromCombined(bytes) {
    if (bytes.length < NONCE_LENGTH + TAG_LENGTH) throw new Error('Invalid SealedData config');
    return { combined: async () => Uint8Array.from(bytes) };
  },
};

export async function aesEncryptAsync(plaintext, key, { nonce, additionalData }) {
  const nonceBytes = randomBytes(nonce.length);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonceBytes).setAAD(additionalData);
  return AESSealedData.fromCombined(
    Buffer.concat([nonceBytes, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync(sealedData, key, { additionalData }) {
  const bytes = await sealedData.combined();
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, NONCE_LENGTH))
    .setAAD(additionalData)
    .setAuthTag(bytes.subarray(-TAG_LENGTH));
  const plaintext = decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH));
  decipher.final();
  return Uint8Array.from(plaintext);
}
