import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { NativeGoogleSignIn } from '../../CloudPlatform';

/** The native client exists only after `configure`, which each process must call again. */
function configureClient(scopes: readonly string[]): void {
  GoogleSignin.configure({ scopes: [...scopes] });
}

export const playServicesSignIn: NativeGoogleSignIn = {
  async signIn(scopes) {
    configureClient(scopes);
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    return response.type === 'success' ? response.data.scopes : null;
  },

  async getAccessToken(scopes, rejectedToken) {
    configureClient(scopes);
    if (rejectedToken) await GoogleSignin.clearCachedAccessToken(rejectedToken);
    const response = await GoogleSignin.signInSilently();
    return response.type === 'success' ? (await GoogleSignin.getTokens()).accessToken : null;
  },

  async signOut(scopes) {
    configureClient(scopes);
    await GoogleSignin.signOut();
  },
};
