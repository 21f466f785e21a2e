import { useCallback } from 'react';
import type { CloudEntry } from '../../cloud/CloudDrive';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import type { CloudAccount } from '../../cloud/client/CloudAccount';
import { sortEntries } from './sortEntries';
import { useCloudStore } from './useCloudStore';

/** Lists a folder, and again after each upload to it. The caller must be a MobX observer. */
export function useDriveListing(
  account: CloudAccount,
  folderId: string | null,
  refreshCount: number,
): { readonly value?: CloudEntry[]; readonly error?: unknown } {
  const uploadCount = useCloudStore().queue.transfers.filter(
    ({ job, state }) =>
      job.direction === 'upload' &&
      job.provider === account.provider &&
      job.remoteFolderId === folderId &&
      state.status === 'completed',
  ).length;
  const listFolder = useCallback(
    (signal: AbortSignal) =>
      account.runOnDrive(async (drive) =>
        sortEntries(await drive.listFolder(folderId ?? drive.rootFolderId, signal)),
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The counts invalidate the listing.
    [account, folderId, refreshCount, uploadCount],
  );
  return useAsyncValue(listFolder);
}
