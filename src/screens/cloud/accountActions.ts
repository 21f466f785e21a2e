import { formatCount, showConfirmDialog, showError, showToast } from '../../ui';
import type { CloudAccount } from './CloudAccount';
import { describeCloudError } from './cloudMessages';
import type { CloudStore } from './CloudStore';

/** False when the user cancels, or after showing a failure. */
export async function connectAccount(account: CloudAccount): Promise<boolean> {
  try {
    return await account.connectDrive();
  } catch (error) {
    showToast(describeCloudError(error, account.provider), { tone: 'error' });
    return false;
  }
}

export async function confirmDisconnect(store: CloudStore, account: CloudAccount): Promise<void> {
  const { displayName, provider } = account;
  const unfinishedCount = store.queue.transfers.filter(
    ({ job, state }) => job.provider === provider && state.status !== 'completed',
  ).length;
  const warning =
    unfinishedCount > 0
      ? ` This cancels ${formatCount(unfinishedCount, 'unfinished transfer')}.`
      : '';
  const isConfirmed = await showConfirmDialog({
    title: `Disconnect ${displayName}?`,
    message: `Your files stay in your library and in ${displayName}.${warning}`,
    confirmLabel: 'Disconnect',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  try {
    if (await store.disconnectAccount(account)) return;
    showToast(
      `Disconnected on this device, but ${displayName} couldn’t be reached. You can also remove this app in your ${displayName} settings.`,
      { tone: 'error' },
    );
  } catch (error) {
    showError(error, `Couldn’t disconnect ${displayName}`);
  }
}
