import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';
import type { Cryptography } from '../../CloudPlatform';

export const expoCryptography: Cryptography = {
  // `getRandomBytes` falls back to `Math.random` under a remote debugger.
  createRandomBytes: (length) => getRandomValues(new Uint8Array(length)),
  async createCipher(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encryptBytes(plaintext, additionalData) {
        // Without a length, Android leaves the nonce to its security provider.
        const options = { additionalData, nonce: { length: 12 } };
        return (await aesEncryptAsync(plaintext, key, options)).combined();
      },
      // Asynchronous, because `fromCombined` throws for a ciphertext that is too short.
      decryptBytes: async (ciphertext, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key, { additionalData }),
    };
  },
};
