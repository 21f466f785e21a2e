import type { NativeGoogleSignIn } from '../../platform/CloudPlatform';
import { CloudError } from '../CloudError';
import type { Credentials } from './CloudSession';
import { assertScopesGranted } from './OAuthCredentials';

/** Play services holds the grant and renews access tokens, so the app stores nothing. */
export function createNativeGoogleCredentials(
  google: NativeGoogleSignIn,
  scopes: readonly string[],
): Credentials {
  async function renewAccessToken(rejectedToken: string | null): Promise<string> {
    const accessToken = await google
      .getAccessToken(scopes, rejectedToken)
      .catch((cause: unknown) => {
        throw new CloudError('NETWORK', 'Play services returned no access token', { cause });
      });
    if (accessToken === null)
      throw new CloudError('SIGN_IN_EXPIRED', 'Play services has no signed-in account');
    return accessToken;
  }

  return {
    async signIn() {
      // A cached account would skip the consent screen, also after a scope was denied.
      const grantedScopes = await google
        .signOut(scopes)
        .then(() => google.signIn(scopes))
        .catch((cause: unknown) => {
          throw new CloudError('SIGN_IN_FAILED', 'Play services sign-in failed', { cause });
        });
      if (grantedScopes === null) return null;
      assertScopesGranted(scopes, grantedScopes);
      return renewAccessToken(null);
    },
    renewAccessToken,
    // Revoking would sign out the account's other devices.
    revokeAccess: async () => {},
    deleteCredentials: () => google.signOut(scopes),
  };
}
