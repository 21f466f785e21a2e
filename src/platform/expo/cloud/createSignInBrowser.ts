import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import type { SignInBrowser } from '../../CloudPlatform';

/** Shows the provider's page and waits for its redirect. */
export type SignInPrompt = (
  request: AuthRequest,
  authorizationEndpoint: string,
) => Promise<AuthSessionResult>;

const promptInSystemBrowser: SignInPrompt = (request, authorizationEndpoint) =>
  request.promptAsync({ authorizationEndpoint });

export function createSignInBrowser(showPrompt = promptInSystemBrowser): SignInBrowser {
  return {
    async requestAuthorization(options) {
      // No `clientSecret` here: `AuthRequest` would put it in the page's URL.
      const request = new AuthRequest({
        clientId: options.clientId,
        redirectUri: options.redirectUri,
        scopes: [...options.scopes],
        usePKCE: options.usesPkce,
        extraParams: options.extraParameters,
      });
      const result = await showPrompt(request, options.authorizationUrl);
      if (result.type === 'success') {
        return { code: result.params.code, codeVerifier: request.codeVerifier };
      }
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new Error(`authorization failed with error ${result.error?.code}`);
      }
      return null;
    },
  };
}
