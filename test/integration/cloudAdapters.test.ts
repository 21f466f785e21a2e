/** One contract for the phone and browser adapters. The Expo fakes follow the modules' native sources. */
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  browserNetworkMonitor,
  browserSecureStorage,
  webCryptography,
} from '../../dev/cloud/browserCloudAdapters';
import { expoCryptography } from '../../src/platform/expo/cloud/expoCryptography';
import { expoNetworkMonitor } from '../../src/platform/expo/cloud/expoNetworkMonitor';
import { expoSecureStorage } from '../../src/platform/expo/cloud/expoSecureStorage';
import { playServicesSignIn } from '../../src/platform/expo/cloud/playServicesSignIn';

const createDevice = () => ({
  items: new Map<string, string>(),
  remainingWriteCount: Infinity,
  onLine: true,
  window: new EventTarget(),
  networkListeners: new Set<(state: object) => void>(),
  google: {
    scopes: null as string[] | null,
    isSignedIn: false,
    isCancelled: false,
    tokenNumber: 1,
  },
});
let device = createDevice();

function writeItem(key: string, value: string) {
  if (device.remainingWriteCount-- <= 0) throw new Error('remainingWriteCount is 0');
  device.items.set(key, value);
}

function setOnline(isOnline: boolean) {
  device.onLine = isOnline;
  device.window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  for (const listener of device.networkListeners) listener({ isConnected: isOnline });
}

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key: string) => device.items.get(key) ?? null,
  deleteItemAsync: async (key: string) => void device.items.delete(key),
  async setItemAsync(key: string, value: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`key ${key} is invalid`);
    if (value.length > 2048) throw new Error(`value length ${value.length} exceeds 2048`);
    writeItem(key, value);
  },
}));

vi.mock('expo-crypto', () => import('../fakes/expoCrypto'));

vi.mock('expo-network', () => ({
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  getNetworkStateAsync: async () => ({ isConnected: device.onLine, isInternetReachable: false }),
  addNetworkStateListener(listener) {
    device.networkListeners.add(listener);
    return { remove: () => device.networkListeners.delete(listener) };
  },
}));

vi.mock('@react-native-google-signin/google-signin', () => {
  function getClient() {
    if (!device.google.scopes) throw new Error('apiClient is null - call configure() first');
    return device.google;
  }
  const signOut = async () => void (getClient().isSignedIn = false);
  return {
    GoogleSignin: {
      configure: ({ scopes }) => (device.google.scopes = scopes),
      hasPlayServices: async () => true,
      async signIn() {
        if (getClient().isCancelled) return { type: 'cancelled', data: null };
        getClient().isSignedIn = true;
        return { type: 'success', data: { scopes: getClient().scopes } };
      },
      signInSilently: async () => ({
        type: getClient().isSignedIn ? 'success' : 'noSavedCredentialFound',
      }),
      getTokens: async () => ({ accessToken: String(device.google.tokenNumber) }),
      async clearCachedAccessToken(token: string) {
        if (token === String(device.google.tokenNumber)) device.google.tokenNumber++;
      },
      signOut,
    },
  };
});

beforeEach(() => {
  device = createDevice();
  vi.stubGlobal('navigator', device);
  vi.stubGlobal('window', device.window);
  vi.stubGlobal('localStorage', {
    getItem: (key: string) => device.items.get(key) ?? null,
    setItem: writeItem,
    removeItem: (key: string) => device.items.delete(key),
  });
  return () => vi.unstubAllGlobals();
});

describe.each([
  ['Expo', expoSecureStorage],
  ['browser', browserSecureStorage],
])('%s SecureStorage', (_platform, storage) => {
  it('stores, replaces and deletes a value of any length', async () => {
    expect(await storage.getSecret('cloud.box')).toBeNull();
    for (const value of ['0123456'.repeat(1000), 'short', 'x'.repeat(3600)]) {
      await storage.saveSecret('cloud.box', value);
      expect(await storage.getSecret('cloud.box')).toBe(value);
    }
    await storage.deleteSecret('cloud.box');
    await storage.deleteSecret('cloud.box');
    expect(device.items.size).toBe(0);
  });

  it.each([0, 1, 2, 3, 4])('stores a value atomically when write %i fails', async (writeIndex) => {
    const [previousValue, nextValue] = ['a'.repeat(5000), 'b'.repeat(5000)];
    await storage.saveSecret('key', previousValue);
    device.remainingWriteCount = writeIndex;
    const [{ status }] = await Promise.allSettled([storage.saveSecret('key', nextValue)]);
    expect(await storage.getSecret('key')).toBe(status === 'fulfilled' ? nextValue : previousValue);
  });
});

describe.each([
  ['Expo', expoNetworkMonitor],
  ['browser', browserNetworkMonitor],
])('%s NetworkMonitor', (_platform, monitor) => {
  it('reports the current state, then each change until unsubscribed', async () => {
    const states: boolean[] = [];
    const unsubscribe = monitor.subscribe((isOnline) => states.push(isOnline));
    await new Promise(setImmediate);
    setOnline(false);
    unsubscribe();
    setOnline(true);
    expect(states).toEqual([true, false]);
  });

  it('does not let the initial state override a newer change', async () => {
    const listener = vi.fn();
    monitor.subscribe(listener);
    setOnline(false);
    await new Promise(setImmediate);
    expect(listener).toHaveBeenLastCalledWith(false, false);
  });
});

it('reports a cellular connection on a phone', () => {
  const listener = vi.fn();
  expoNetworkMonitor.subscribe(listener);
  for (const type of ['CELLULAR', 'WIFI'])
    for (const notify of device.networkListeners) notify({ isConnected: true, type });
  expect(listener.mock.calls).toEqual([
    [true, true],
    [true, false],
  ]);
});

describe.each([
  ['Expo', expoCryptography, webCryptography],
  ['browser', webCryptography, expoCryptography],
])('%s Cryptography', (_platform, cryptography, otherCryptography) => {
  const key = cryptography.createRandomBytes(32);
  const additionalData = Uint8Array.of(1, 2);

  it.each([0, 1000])('encrypts %i bytes with a new nonce, for either platform', async (length) => {
    const plaintext = cryptography.createRandomBytes(length);
    const cipher = await cryptography.createCipher(key);
    const ciphertext = await cipher.encryptBytes(plaintext, additionalData);
    expect(ciphertext).toHaveLength(length + 28);
    expect(await cipher.encryptBytes(plaintext, additionalData)).not.toEqual(ciphertext);
    const otherCipher = await otherCryptography.createCipher(key);
    expect(await otherCipher.decryptBytes(ciphertext, additionalData)).toEqual(plaintext);
  });

  it('rejects a wrong key, wrong additional data and a truncated ciphertext', async () => {
    const cipher = await cryptography.createCipher(key);
    const ciphertext = await cipher.encryptBytes(key, additionalData);
    const otherCipher = await cryptography.createCipher(cryptography.createRandomBytes(32));
    await expect(otherCipher.decryptBytes(ciphertext, additionalData)).rejects.toThrow();
    await expect(cipher.decryptBytes(ciphertext, Uint8Array.of(1))).rejects.toThrow();
    for (const length of [0, 20, 59])
      await expect(
        cipher.decryptBytes(ciphertext.slice(0, length), additionalData),
      ).rejects.toThrow();
  });
});

describe('Play services sign-in', () => {
  const scopes = ['drive'];

  it('persists across a restart, replaces a rejected token and ends on sign-out', async () => {
    expect(await playServicesSignIn.signIn(scopes)).toEqual(scopes);
    device.google.scopes = null;
    const token = await playServicesSignIn.getAccessToken(scopes, null);
    expect([token, await playServicesSignIn.getAccessToken(scopes, token)]).toEqual(['1', '2']);
    await playServicesSignIn.signOut(scopes);
    expect(await playServicesSignIn.getAccessToken(scopes, null)).toBeNull();
  });

  it('returns null when the user cancels', async () => {
    device.google.isCancelled = true;
    expect(await playServicesSignIn.signIn(scopes)).toBeNull();
  });
});
