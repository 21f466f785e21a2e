import { PROVIDER_NAMES } from '../../cloud/providerNames';
import { isAbortError } from '../../domain/task';
import { describeSyncError } from '../../features/sync/syncMessages';
import type { CloudProvider } from '../../platform/CloudPlatform';
import { connectAccount } from '../../services/connectAccount';
import type { DriveLibrary } from '../../sync/drive/driveLibraries';
import type { SetupStep, SyncConnector } from '../../sync/drive/SyncConnector';
import type { SyncController } from '../../sync/drive/SyncController';
import { runWithProgress, showChoiceDialog, showConfirmDialog, showToast } from '../../ui';

/** Resolves to null after showing a failure, or on cancel. */
async function runDriveTask<Result>(
  provider: CloudProvider,
  label: string,
  runTask: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await runWithProgress(label, ({ signal }) => runTask(signal));
  } catch (error) {
    if (!isAbortError(error)) showToast(describeSyncError(error, provider), { tone: 'error' });
    return null;
  }
}

/** Always signs in, so that the user chooses the account. Resolves to the step that remains, if any. */
export async function beginSetup(
  { accounts, connector }: SyncController,
  provider: CloudProvider,
): Promise<SetupStep | null> {
  if (!(await connectAccount(accounts[provider]))) return null;
  return runDriveTask(provider, `Looking in ${PROVIDER_NAMES[provider]}…`, (signal) =>
    connector.beginSetup(provider, signal),
  );
}

/** Resolves to the step that remains, if another device has created a library first. */
export function createLibrary(
  connector: SyncConnector,
  provider: CloudProvider,
  recoveryKey: string,
): Promise<SetupStep | null> {
  return runDriveTask(provider, 'Turning on sync…', (signal) =>
    connector.createLibrary(provider, recoveryKey, signal),
  );
}

/** Resolves to the first step of a new setup, or to null if the user keeps the drive's copy. */
export async function promptForLibraryReset(
  connector: SyncConnector,
  provider: CloudProvider,
  libraries: readonly DriveLibrary[],
): Promise<SetupStep | null> {
  const drive = PROVIDER_NAMES[provider];
  const isConfirmed = await showConfirmDialog({
    title: 'Start again with a new key?',
    message: `Any device that syncs shows the key in Settings, under Sync. Without the key, nobody can read the copy in ${drive}. Erasing that copy changes nothing on your devices, but whatever is only in ${drive} is lost for good.`,
    confirmLabel: 'Erase and start again',
    isDestructive: true,
  });
  if (!isConfirmed) return null;
  return runDriveTask(provider, `Erasing the copy in ${drive}…`, (signal) =>
    connector.restartSetup(provider, libraries, signal),
  );
}

export async function confirmTurnOff(
  connector: SyncConnector,
  provider: CloudProvider,
): Promise<void> {
  const drive = PROVIDER_NAMES[provider];
  const isConfirmed = await showConfirmDialog({
    title: 'Turn off sync?',
    message: 'Everything stays on this device. You can turn sync on again at any time.',
    confirmLabel: 'Turn off',
  });
  if (!isConfirmed) return;
  const erasesDrive = await showChoiceDialog({
    title: `Also erase the copy in ${drive}?`,
    message: `Your other devices would then stop syncing, and keep what they have. ${drive} may keep deleted files for a while, still encrypted.`,
    choices: [
      { value: true, label: 'Erase it', variant: 'danger' },
      { value: false, label: 'Keep it' },
    ],
    cancelLabel: null,
  });
  if (erasesDrive === null) return;
  await runDriveTask(provider, 'Turning off sync…', (signal) =>
    connector.turnOff({ erasesDrive }, signal),
  );
}
