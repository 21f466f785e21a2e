import { isTransferActive } from '../../cloud/transfers/TransferQueue';
import type { Document } from '../../domain/entities';
import { showError, showToast, showToastAfterOverlays } from '../../ui';
import { promptForDuplicates } from '../../features/import/promptForDuplicates';
import { openDocument } from '../../features/routing/documentRoutes';
import { EXPORT_PROMPTS } from '../../features/share/exportPrompts';
import { useServices, type AppServices } from '../../services/AppServices';
import { PROVIDER_NAMES } from '../../cloud/providerNames';
import { describeCloudError } from '../../ui/errorMessages/cloudMessages';
import { CloudStore } from './CloudStore';
import type { CloudTransfer } from './transferJobs';

const storesByServices = new WeakMap<AppServices, CloudStore>();

/** Reports each failure, but only the last success of a batch: the user may be writing. */
function announceTransfer({ job, state }: CloudTransfer, store: CloudStore): void {
  if (state.status === 'failed') {
    const reason = describeCloudError(state.error, job.provider);
    showToast(`The ${job.direction} failed. ${reason}`, { tone: 'error' });
  }
  if (state.status !== 'completed' || store.queue.transfers.some(isTransferActive)) return;
  const { name, document, folderName } = state.result;
  if (document) {
    showToastAfterOverlays(`Downloaded “${name}” to ${folderName}`, {
      action: { label: 'Open', onPress: () => openDocument(document) },
    });
  } else {
    showToast(`Uploaded “${name}” to ${PROVIDER_NAMES[job.provider]}`);
  }
}

async function confirmDuplicate(existingDocument: Document): Promise<boolean> {
  const choice = await promptForDuplicates([{ existing: existingDocument }]);
  if (choice === 'open') openDocument(existingDocument);
  return choice === 'keep';
}

/** The first call creates the store, so start-up does no cloud work. */
export function useCloudStore(): CloudStore {
  const services = useServices();
  const existingStore = storesByServices.get(services);
  if (existingStore) return existingStore;
  const store: CloudStore = new CloudStore(
    { ...services, ...EXPORT_PROMPTS, confirmDuplicate },
    {
      onSettled: (transfer) => announceTransfer(transfer, store),
      onSaveError: (error) => showError(error, 'Couldn’t save the list of transfers'),
    },
  );
  services.wakeLock.acquireLockWhile(
    () => store.isOnline && store.queue.transfers.some(isTransferActive),
  );
  storesByServices.set(services, store);
  return store;
}
