import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import type { AppRegistration, CloudPlatform, DigestFunction } from '../../CloudPlatform';
import { createSignInBrowser } from './createSignInBrowser';
import { expoCryptography } from './expoCryptography';
import { expoNetworkMonitor } from './expoNetworkMonitor';
import { expoSecureStorage } from './expoSecureStorage';
import { playServicesSignIn } from './playServicesSignIn';

/** The bundler inlines each `process.env.EXPO_PUBLIC_*` expression. */
declare const process: { readonly env: Readonly<Record<string, string | undefined>> };

function createRegistration(
  clientId: string | undefined,
  redirectUri: string,
  options?: Pick<AppRegistration, 'clientSecret' | 'returnUri'>,
): AppRegistration | undefined {
  return clientId ? { clientId, redirectUri, ...options } : undefined;
}

function readRegistrations(): CloudPlatform['registrations'] {
  const googleClientId =
    Platform.OS === 'android'
      ? process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const googleScheme = googleClientId?.split('.').reverse().join('.');
  const boxClientSecret = process.env.EXPO_PUBLIC_BOX_CLIENT_SECRET;
  const boxClientId = boxClientSecret && process.env.EXPO_PUBLIC_BOX_CLIENT_ID;
  const boxReturnUri = `boxsdk-${boxClientId}://boxsdkoauth2redirect`;
  return {
    dropbox: createRegistration(
      process.env.EXPO_PUBLIC_DROPBOX_CLIENT_ID,
      'pdfnotetaking://oauth/dropbox',
    ),
    gdrive: createRegistration(googleClientId, `${googleScheme}:/oauth2redirect`),
    onedrive: createRegistration(
      process.env.EXPO_PUBLIC_ONEDRIVE_CLIENT_ID,
      'pdfnotetaking://oauth/onedrive',
    ),
    box: createRegistration(boxClientId, process.env.EXPO_PUBLIC_BOX_REDIRECT_URI || boxReturnUri, {
      clientSecret: boxClientSecret,
      returnUri: boxReturnUri,
    }),
  };
}

const digestBytes: DigestFunction = async (algorithm, bytes) => {
  const { SHA1, SHA256 } = CryptoDigestAlgorithm;
  return new Uint8Array(
    await digest(algorithm === 'SHA-1' ? SHA1 : SHA256, bytes as Uint8Array<ArrayBuffer>),
  );
};

export function createExpoCloudPlatform(): CloudPlatform {
  return {
    registrations: readRegistrations(),
    fetch,
    digestBytes,
    cryptography: expoCryptography,
    secureStorage: expoSecureStorage,
    networkMonitor: expoNetworkMonitor,
    signInBrowser: createSignInBrowser(),
    nativeGoogleSignIn: Platform.OS === 'android' ? playServicesSignIn : null,
  };
}
