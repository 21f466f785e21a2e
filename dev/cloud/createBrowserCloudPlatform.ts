import type { CloudPlatform } from '../../src/platform/CloudPlatform';
import {
  createSignInBrowser,
  type SignInPrompt,
} from '../../src/platform/expo/cloud/createSignInBrowser';
import {
  browserNetworkMonitor,
  browserSecureStorage,
  digestWithWebCrypto,
  webCryptography,
} from './browserCloudAdapters';
import { createFakeRegistrations, getAddressFileName, toFakeCloudUrl } from './fakeCloudAddress';

const POPUP_POLL_INTERVAL_MS = 200;

let fakeOrigin: string | undefined;

async function resolveFakeCloudUrl(providerUrl: string): Promise<string> {
  if (!fakeOrigin) {
    const response = await fetch(`/${getAddressFileName(location.port)}`, { cache: 'no-store' });
    fakeOrigin = ((await response.json()) as { origin: string }).origin;
  }
  return toFakeCloudUrl(fakeOrigin, providerUrl);
}

/** Resolves with the URL that oauth-redirect.html posts, or null when the popup closes first. */
function waitForRedirect(popup: Window): Promise<string | null> {
  const { promise, resolve } = Promise.withResolvers<string | null>();
  const handleMessage = (event: MessageEvent<string>): void => {
    if (event.source === popup && event.origin === location.origin) resolve(event.data);
  };
  window.addEventListener('message', handleMessage);
  const timer = setInterval(() => popup.closed && resolve(null), POPUP_POLL_INTERVAL_MS);
  return promise.finally(() => {
    window.removeEventListener('message', handleMessage);
    clearInterval(timer);
    popup.close();
  });
}

/** expo-web-browser's popup would redirect to a second instance of the app. */
const promptInPopup: SignInPrompt = async (request, providerUrl) => {
  const authorizationEndpoint = await resolveFakeCloudUrl(providerUrl);
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const popup = window.open(url, '_blank', 'width=420,height=560');
  if (!popup) throw new Error('window.open returned null: the sign-in popup was blocked');
  const redirectUrl = await waitForRedirect(popup);
  return redirectUrl === null ? { type: 'dismiss' } : request.parseReturnUrl(redirectUrl);
};

/** Routes every provider URL to the fake cloud, so the browser never contacts a real drive. */
export function createBrowserCloudPlatform(): CloudPlatform {
  return {
    registrations: createFakeRegistrations(`${location.origin}/oauth-redirect.html`),
    fetch: async (url, options) => fetch(await resolveFakeCloudUrl(url), options),
    digestBytes: digestWithWebCrypto,
    cryptography: webCryptography,
    secureStorage: browserSecureStorage,
    networkMonitor: browserNetworkMonitor,
    signInBrowser: createSignInBrowser(promptInPopup),
    nativeGoogleSignIn: null,
  };
}
