import type { Unsubscribe } from '../domain/task';

export type CloudProvider = 'dropbox' | 'gdrive' | 'onedrive' | 'box';

/** This app's entry in a provider's developer console. */
export interface AppRegistration {
  readonly clientId: string;
  /** Only Box, which has no PKCE, needs one. */
  readonly clientSecret?: string;
  readonly redirectUri: string;
  /** The app's own URI, where `redirectUri` is an HTTPS address that forwards to it. */
  readonly returnUri?: string;
}

/** Keys match `[\w.-]+`. Values are ASCII, of any length. */
export interface SecureStorage {
  getSecret(key: string): Promise<string | null>;
  /** A failed write leaves the previous value. */
  saveSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, possibly asynchronously, and then each change. */
  subscribe(listener: (isOnline: boolean, isCellular: boolean) => void): Unsubscribe;
}

interface AuthorizationRequest extends Omit<AppRegistration, 'clientSecret'> {
  readonly authorizationUrl: string;
  readonly scopes: readonly string[];
  readonly usesPkce: boolean;
  readonly extraParameters?: Readonly<Record<string, string>>;
}

interface AuthorizationGrant {
  readonly code: string;
  readonly codeVerifier?: string;
}

/** The interactive half of the OAuth code flow. It generates and checks `state` and PKCE. */
export interface SignInBrowser {
  /** Null when the user closes the page or denies access. */
  requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationGrant | null>;
}

/** Google allows no redirect to an Android app, so Play services holds the credentials there. */
export interface NativeGoogleSignIn {
  /** Returns the granted scopes, or null when the user cancels. */
  signIn(scopes: readonly string[]): Promise<readonly string[] | null>;
  /** Never returns `rejectedToken`. Null when the user must sign in again. */
  getAccessToken(scopes: readonly string[], rejectedToken: string | null): Promise<string | null>;
  signOut(scopes: readonly string[]): Promise<void>;
}

interface FetchResponse {
  readonly status: number;
  readonly headers: { get(name: string): string | null };
  readonly body: { getReader(): { read(): Promise<{ value?: Uint8Array }> } } | null;
}

/** The part of `fetch` that expo/fetch, browsers and Node implement alike. */
export type FetchFunction = (
  url: string,
  options: {
    method: string;
    headers: Record<string, string>;
    body: string | Uint8Array<ArrayBuffer> | undefined;
    credentials: 'omit';
    signal: AbortSignal;
  },
) => Promise<FetchResponse>;

export type DigestFunction = (
  algorithm: 'SHA-1' | 'SHA-256',
  bytes: Uint8Array,
) => Promise<Uint8Array>;

/** AES-256-GCM. A ciphertext is a random 12-byte nonce, the encrypted bytes and a 16-byte tag. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless the key, `ciphertext` and `additionalData` are those of the encryption. */
  decryptBytes(ciphertext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  createRandomBytes(length: number): Uint8Array;
  createCipher(key: Uint8Array): Promise<Cipher>;
}

export interface CloudPlatform {
  /** A provider is absent when the build has no client ID for it. */
  readonly registrations: Partial<Record<CloudProvider, AppRegistration>>;
  readonly fetch: FetchFunction;
  readonly digestBytes: DigestFunction;
  readonly cryptography: Cryptography;
  readonly secureStorage: SecureStorage;
  readonly networkMonitor: NetworkMonitor;
  readonly signInBrowser: SignInBrowser;
  /** Null where Google signs in through `signInBrowser`. */
  readonly nativeGoogleSignIn: NativeGoogleSignIn | null;
}
