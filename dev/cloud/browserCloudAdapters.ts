import type {
  Cryptography,
  DigestFunction,
  NetworkMonitor,
  SecureStorage,
} from '../../src/platform/CloudPlatform';

type Bytes = Uint8Array<ArrayBuffer>;

const NONCE_LENGTH = 12;

/** A browser has no keychain. It only ever holds the fake cloud's tokens and keys. */
export const browserSecureStorage: SecureStorage = {
  getSecret: async (key) => localStorage.getItem(key),
  saveSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, () => listener(type === 'online', false), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine, false);
    return () => controller.abort();
  },
};

export const digestWithWebCrypto: DigestFunction = async (algorithm, bytes) =>
  new Uint8Array(await crypto.subtle.digest(algorithm, bytes as Bytes));

export const webCryptography: Cryptography = {
  createRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  async createCipher(keyBytes) {
    const key = await crypto.subtle.importKey('raw', keyBytes as Bytes, 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
    return {
      async encryptBytes(plaintext, additionalData) {
        const iv = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
        const parameters = { name: 'AES-GCM', iv, additionalData: additionalData as Bytes };
        const encryptedBytes = await crypto.subtle.encrypt(parameters, key, plaintext as Bytes);
        const ciphertext = new Uint8Array(NONCE_LENGTH + encryptedBytes.byteLength);
        ciphertext.set(iv);
        ciphertext.set(new Uint8Array(encryptedBytes), NONCE_LENGTH);
        return ciphertext;
      },
      async decryptBytes(ciphertext, additionalData) {
        const iv = ciphertext.slice(0, NONCE_LENGTH);
        const parameters = { name: 'AES-GCM', iv, additionalData: additionalData as Bytes };
        const encryptedBytes = ciphertext.subarray(NONCE_LENGTH) as Bytes;
        return new Uint8Array(await crypto.subtle.decrypt(parameters, key, encryptedBytes));
      },
    };
  },
};
