import { hash, randomUUID } from 'node:crypto';
import { digestWithWebCrypto, webCryptography } from '../../dev/cloud/browserCloudAdapters';
import { createFakeRegistrations, toFakeCloudUrl } from '../../dev/cloud/fakeCloudAddress';
import type { CloudPlatform, SignInBrowser } from '../../src/platform/CloudPlatform';

/** Presses "Allow" on the fake's consent page. */
function createConsentingBrowser(fakeOrigin: string): SignInBrowser {
  return {
    async requestAuthorization(request) {
      const codeVerifier = request.usesPkce ? randomUUID().repeat(2) : undefined;
      const query = new URLSearchParams({
        ...request.extraParameters,
        ...(codeVerifier && {
          code_challenge: hash('sha256', codeVerifier, 'base64url'),
          code_challenge_method: 'S256',
        }),
        client_id: request.clientId,
        redirect_uri: request.redirectUri,
        response_type: 'code',
        scope: request.scopes.join(' '),
        state: randomUUID(),
      });
      const response = await fetch(
        toFakeCloudUrl(fakeOrigin, `${request.authorizationUrl}?${query}`),
        {
          method: 'POST',
          body: new URLSearchParams({ decision: 'allow' }),
          redirect: 'manual',
        },
      );
      return {
        code: new URL(response.headers.get('Location')!).searchParams.get('code')!,
        codeVerifier,
      };
    },
  };
}

/** A `CloudPlatform` for Node that sends its requests to the `FakeCloudServer` at `fakeOrigin`. */
export function createNodeCloudPlatform(fakeOrigin: string) {
  const secrets = new Map<string, string>();
  const listeners = new Set<(isOnline: boolean, isCellular: boolean) => void>();
  let isOnline = true;
  let isCellular = false;

  const cloudPlatform: CloudPlatform = {
    registrations: createFakeRegistrations('http://localhost/oauth-redirect.html'),
    async fetch(url, options) {
      if (!isOnline) throw new TypeError('fetch failed: isOnline is false');
      return fetch(toFakeCloudUrl(fakeOrigin, url), options);
    },
    digestBytes: digestWithWebCrypto,
    cryptography: webCryptography,
    secureStorage: {
      getSecret: async (key) => secrets.get(key) ?? null,
      saveSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
    networkMonitor: {
      subscribe(listener) {
        listeners.add(listener);
        listener(isOnline, isCellular);
        return () => listeners.delete(listener);
      },
    },
    signInBrowser: createConsentingBrowser(fakeOrigin),
    nativeGoogleSignIn: null,
  };

  function setOnline(value: boolean, options = { isCellular: false }) {
    isOnline = value;
    isCellular = options.isCellular;
    for (const listener of listeners) listener(isOnline, isCellular);
  }

  return { cloudPlatform, secrets, setOnline };
}
