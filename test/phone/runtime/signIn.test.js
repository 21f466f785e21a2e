import { openAuthSessionAsync } from 'expo-web-browser';
import { hash } from 'node:crypto';
import { createSignInBrowser } from '../../../src/platform/expo/cloud/createSignInBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const REQUEST = {
  authorizationUrl: 'https://provider.invalid/authorize',
  clientId: 'client',
  redirectUri: 'pdfnotetaking://oauth/dropbox',
  scopes: ['files'],
  usesPkce: true,
};

/** `getQuery` maps the request's `state` to the query of the redirect. */
function requestAuthorization(getQuery) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: `${REQUEST.redirectUri}?${getQuery(new URL(url).searchParams.get('state'))}`,
  }));
  return createSignInBrowser().requestAuthorization(REQUEST);
}

it('returns the code and the verifier of the PKCE challenge', async () => {
  const { code, codeVerifier } = await requestAuthorization((state) => `code=1&state=${state}`);
  const challenge = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(
    'code_challenge',
  );
  expect([code, hash('sha256', codeVerifier, 'base64url')]).toEqual(['1', challenge]);
});

it.each(['code=1&state=other', 'code=1'])('rejects the redirect %s', async (query) => {
  await expect(requestAuthorization(() => query)).rejects.toThrow('state_mismatch');
});

it('returns null when the user denies access or closes the browser', async () => {
  expect(await requestAuthorization((state) => `error=access_denied&state=${state}`)).toBeNull();
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await createSignInBrowser().requestAuthorization(REQUEST)).toBeNull();
});
