import { hasErrorCode } from '../../cloud/CloudError';
import { PROVIDER_NAMES } from '../../cloud/providerNames';
import type { CloudProvider } from '../../platform/CloudPlatform';
import { RemoteError } from '../../sync/api/RemoteStore';
import { LibraryError } from '../../sync/drive/LibraryError';
import type { DriveSyncStatus } from '../../sync/drive/SyncController';
import type { IconName } from '../../ui/components/icons';
import { describeCloudError } from '../../ui/errorMessages/cloudMessages';
import { formatCount } from '../../ui/formatting/format';

interface StatusMessage {
  readonly text: string;
  readonly icon: IconName;
  /** True if sync waits for the user. */
  readonly needsAttention?: boolean;
  readonly recoveryAction?: 'signIn' | 'setUp';
}

const UPDATE_TEXT =
  'Another device uses a newer version of the app. Update this one to sync everything.';

export function describeSyncError(error: unknown, provider: CloudProvider): string {
  const drive = PROVIDER_NAMES[provider];
  if (error instanceof RemoteError && error.code === 'NEWER_FORMAT') return UPDATE_TEXT;
  if (!(error instanceof LibraryError)) return describeCloudError(error, provider);
  return {
    MISSING: `Sync is paused: its data is no longer in ${drive}. Nothing on this device was deleted.`,
    KEY_MISSING: 'Sync is paused: this device needs your recovery key again.',
    WRONG_KEY: `This isn’t the key of the library in this ${drive} account. Check the key and the account on your other device.`,
    CREATED_CONCURRENTLY:
      'Another device was turning on sync at the same moment. Let it finish, then try again here.',
  }[error.code];
}

function describeFailure(error: unknown, provider: CloudProvider): StatusMessage {
  const drive = PROVIDER_NAMES[provider];
  if (hasErrorCode(error, 'NETWORK', 'TIMEOUT', 'UNAVAILABLE'))
    return { text: `${drive} isn’t responding. Sync will try again.`, icon: 'cloudOff' };
  const problem = { icon: 'alert', needsAttention: true } as const;
  if (hasErrorCode(error, 'SIGN_IN_EXPIRED'))
    return {
      ...problem,
      text: `Sign in to ${drive} again to keep syncing.`,
      recoveryAction: 'signIn',
    };
  if (hasErrorCode(error, 'DRIVE_FULL'))
    return { ...problem, text: `Your ${drive} is full. Free some space there to keep syncing.` };
  const recoveryAction = error instanceof LibraryError ? 'setUp' : undefined;
  return { ...problem, text: describeSyncError(error, provider), recoveryAction };
}

export function describeSyncStatus(
  status: DriveSyncStatus,
  provider: CloudProvider,
): StatusMessage {
  switch (status.type) {
    case 'upToDate':
      return { text: 'Up to date', icon: 'checkCircle' };
    case 'pending':
      return { text: 'Changes will sync shortly', icon: 'cloud' };
    case 'syncing': {
      const { completedCount, totalCount } = status;
      const progress = `${completedCount.toLocaleString()} of ${totalCount.toLocaleString()}`;
      return { text: totalCount > 1 ? `Syncing… ${progress}` : 'Syncing…', icon: 'cloud' };
    }
    case 'offline':
      return { text: 'Offline. Your changes will sync later.', icon: 'offline' };
    case 'waitingForNetwork':
      return {
        text: `${formatCount(status.fileCount, 'large file')} waiting for Wi-Fi`,
        icon: 'clock',
      };
    case 'waitingForDevice':
      return {
        text: `Waiting for ${formatCount(status.fileCount, 'file')} from another device`,
        icon: 'clock',
      };
    case 'needsUpdate':
      return { text: UPDATE_TEXT, icon: 'alert', needsAttention: true };
    case 'failed':
      return describeFailure(status.error, provider);
  }
}
