import { formatCount, showConfirmDialog, showError, showToast } from '../../ui';
import type { CloudAccount } from '../../cloud/client/CloudAccount';
import type { CloudStore } from './CloudStore';

export async function confirmDisconnect(
  store: CloudStore,
  account: CloudAccount,
  isUsedBySync: boolean,
): Promise<void> {
  const { displayName, provider } = account;
  const unfinishedCount = store.queue.transfers.filter(
    ({ job, state }) => job.provider === provider && state.status !== 'completed',
  ).length;
  const warning =
    unfinishedCount > 0
      ? ` This cancels ${formatCount(unfinishedCount, 'unfinished transfer')}.`
      : '';
  const syncWarning = isUsedBySync ? ' Sync stops until you sign in again.' : '';
  const isConfirmed = await showConfirmDialog({
    title: `Disconnect ${displayName}?`,
    message: `Your files stay in your library and in ${displayName}.${warning}${syncWarning}`,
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
