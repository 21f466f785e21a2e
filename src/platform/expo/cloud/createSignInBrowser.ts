import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import type { SignInBrowser } from '../../CloudPlatform';

/** Shows the provider's page and waits for its redirect. */
export type SignInPrompt = (
  request: AuthRequest,
  authorizationEndpoint: string,
  returnUri: string,
) => Promise<AuthSessionResult>;

const promptInSystemBrowser: SignInPrompt = async (request, authorizationEndpoint, returnUri) => {
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const { clientId, state } = request;
  const returnRequest = new AuthRequest({ clientId, state, redirectUri: returnUri });
  return returnRequest.promptAsync({ authorizationEndpoint }, { url });
};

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
      const result = await showPrompt(
        request,
        options.authorizationUrl,
        options.returnUri ?? options.redirectUri,
      );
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
