import type {
  DigestFunction,
  NetworkMonitor,
  SecureStorage,
} from '../../src/platform/CloudPlatform';

/** A browser has no keychain. It only ever holds the fake cloud's tokens. */
export const browserSecureStorage: SecureStorage = {
  getSecret: async (key) => localStorage.getItem(key),
  saveSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, () => listener(type === 'online'), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export const digestWithWebCrypto: DigestFunction = async (algorithm, bytes) =>
  new Uint8Array(await crypto.subtle.digest(algorithm, bytes as Uint8Array<ArrayBuffer>));
