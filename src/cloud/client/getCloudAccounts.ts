import type { CloudPlatform, CloudProvider } from '../../platform/CloudPlatform';
import type { Storage } from '../../storage/api/Storage';
import { CloudAccount } from './CloudAccount';
import { createCloudDrive, type CloudDriveServices } from './createCloudDrive';

export interface AccountServices extends CloudDriveServices {
  readonly storage: Pick<Storage, 'settings'>;
}

type CloudAccounts = Record<CloudProvider, CloudAccount>;

const accountsByPlatform = new WeakMap<CloudPlatform, CloudAccounts>();

/** Browsing and sync share each account, because two sessions would spend each other's refresh token. */
export function getCloudAccounts(services: AccountServices): CloudAccounts {
  const createAccount = (provider: CloudProvider): CloudAccount =>
    new CloudAccount(provider, createCloudDrive(provider, services), services.storage.settings);
  const accounts = accountsByPlatform.get(services.cloudPlatform) ?? {
    dropbox: createAccount('dropbox'),
    gdrive: createAccount('gdrive'),
    onedrive: createAccount('onedrive'),
    box: createAccount('box'),
  };
  accountsByPlatform.set(services.cloudPlatform, accounts);
  return accounts;
}
