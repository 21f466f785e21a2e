import type { CloudPlatform, CloudProvider } from '../../platform/CloudPlatform';
import { CloudSession } from '../auth/CloudSession';
import { createNativeGoogleCredentials } from '../auth/createNativeGoogleCredentials';
import { OAuthCredentials } from '../auth/OAuthCredentials';
import type { CloudDrive } from '../CloudDrive';
import { boxDirectory } from '../directory/boxDirectory';
import { DirectoryClient } from '../directory/DirectoryClient';
import type { DirectoryProtocol } from '../directory/DirectoryProtocol';
import { dropboxDirectory } from '../directory/dropboxDirectory';
import { createGoogleDirectory } from '../directory/googleDirectory';
import { oneDriveDirectory } from '../directory/oneDriveDirectory';
import { DEFAULT_HTTP_TIMING, HttpClient, type HttpTiming } from '../http/HttpClient';
import { listAllEntries } from '../transfers/listAllEntries';
import { boxProtocol } from '../providers/box';
import type { DriveFileSystem, DriveProtocol } from '../providers/DriveProtocol';
import { dropboxProtocol } from '../providers/dropbox';
import { googleDriveProtocol } from '../providers/googleDrive';
import { oneDriveProtocol } from '../providers/oneDrive';
import { downloadFile } from '../transfers/downloadFile';
import { uploadFile } from '../transfers/uploadFile';

const DIRECTORY_PROTOCOL_FACTORIES: Record<CloudProvider, () => DirectoryProtocol> = {
  dropbox: () => dropboxDirectory,
  gdrive: createGoogleDirectory,
  onedrive: () => oneDriveDirectory,
  box: () => boxDirectory,
};

const PROTOCOLS: Record<CloudProvider, DriveProtocol> = {
  dropbox: dropboxProtocol,
  gdrive: googleDriveProtocol,
  onedrive: oneDriveProtocol,
  box: boxProtocol,
};

export interface DriveClient extends CloudDrive {
  readonly directoryClient: DirectoryClient;
}

export interface CloudDriveServices {
  readonly cloudPlatform: CloudPlatform;
  readonly fileSystem: DriveFileSystem;
  readonly httpTiming?: HttpTiming;
}

/** Returns null when the build has no client ID for `provider`. Makes no request. */
export function createCloudDrive(
  provider: CloudProvider,
  { cloudPlatform, fileSystem, httpTiming = DEFAULT_HTTP_TIMING }: CloudDriveServices,
): DriveClient | null {
  const { fetch, digestBytes, secureStorage, signInBrowser, nativeGoogleSignIn } = cloudPlatform;
  const registration = cloudPlatform.registrations[provider];
  if (!registration) return null;
  const protocol = PROTOCOLS[provider];
  const session = new CloudSession(
    provider === 'gdrive' && nativeGoogleSignIn
      ? createNativeGoogleCredentials(nativeGoogleSignIn, protocol.oauth.scopes)
      : new OAuthCredentials({
          config: protocol.oauth,
          registration,
          tokenRef: `cloud.${provider}`,
          http: new HttpClient(fetch, httpTiming),
          secureStorage,
          signInBrowser,
        }),
  );
  const context = { http: new HttpClient(fetch, httpTiming, session), fileSystem, digestBytes };
  return {
    rootFolderId: protocol.rootFolderId,
    directoryClient: new DirectoryClient(
      protocol,
      DIRECTORY_PROTOCOL_FACTORIES[provider](),
      context,
    ),
    signIn: () => session.signIn(),
    signOut: () => session.signOut(),
    async listFolder(folderId, signal) {
      const entries = await listAllEntries(protocol, context.http, folderId, signal);
      return entries.filter((entry) => entry.kind !== 'other');
    },
    downloadFile: (fileId, path, options = {}) =>
      downloadFile(protocol, context, { ...options, fileId, path }),
    uploadFile: (request, options = {}) => uploadFile(protocol, context, request, options),
  };
}
