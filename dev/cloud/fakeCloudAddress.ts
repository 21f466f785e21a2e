/** The addresses and registrations that the fake cloud's server and its clients share. */
import type { AppRegistration, CloudProvider } from '../../src/platform/CloudPlatform';

/** The fake listens on an ephemeral port, which the app's server publishes in this file. */
export function getAddressFileName(appPort: number | string): string {
  return `fake-cloud-${appPort}.json`;
}

/** Maps `https://<host>/<path>` to `<fakeOrigin>/<host>/<path>`. */
export function toFakeCloudUrl(fakeOrigin: string, providerUrl: string): string {
  const { host, pathname, search } = new URL(providerUrl);
  return `${fakeOrigin}/${host}${pathname}${search}`;
}

export function createFakeRegistrations(
  redirectUri: string,
): Record<CloudProvider, AppRegistration> {
  return {
    dropbox: { clientId: 'fake-dropbox-client', redirectUri },
    gdrive: { clientId: 'fake-gdrive-client', redirectUri },
    onedrive: { clientId: 'fake-onedrive-client', redirectUri },
    box: { clientId: 'fake-box-client', clientSecret: 'fake-box-secret', redirectUri },
  };
}
