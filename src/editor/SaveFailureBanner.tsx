import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { MaintenanceTaskName, SaveStatus } from '../storage/SaveStatus';
import { getStorageErrorCode } from '../storage/StorageError';
import { Banner, describeError, type BannerProps } from '../ui';
import { useServices } from '../services/AppServices';

interface SaveFailureBannerProps extends Pick<BannerProps, 'style'> {
  /** Also reports maintenance errors. The editor omits them, because its banner overlaps the page. */
  readonly showsMaintenance?: boolean;
}

const MAINTENANCE_MESSAGES: Record<MaintenanceTaskName, string> = {
  snapshot: 'Your notes are saved, but their automatic recovery copy is out of date.',
  erasure: 'Traces of what you deleted forever may still be on this device.',
  fileDeletion: 'Some deleted files are still on this device.',
  trashExpiry: 'Old items couldn’t be removed from the trash.',
};

function describeSaveFailure(status: SaveStatus): string | null {
  const errors = [...status.saveErrors.values()];
  if (errors.some((error) => getStorageErrorCode(error) === 'DISK_FULL')) {
    return 'Not saved yet: this device is out of storage space. Free some space to keep writing, and don’t quit the app.';
  }
  if (status.blockingError) {
    return `Not saved yet, so writing is paused. ${describeError(status.blockingError)}`;
  }
  if (status.isDiskFull) {
    return 'This device is out of storage space, so writing is paused. Your notes are saved. Free some space to continue.';
  }
  if (errors.length === 0) return null;
  return 'A recent change isn’t saved yet. The app keeps trying, and saves your other changes.';
}

function describeMaintenanceFailure({ maintenanceErrors }: SaveStatus): string | null {
  if (maintenanceErrors.size === 0) return null;
  const [[taskName, error]] = maintenanceErrors;
  const advice = getStorageErrorCode(error) ? describeError(error) : 'The app keeps trying.';
  return `${MAINTENANCE_MESSAGES[taskName]} ${advice}`;
}

/** Shown while the disk is full, or any document, open or closed, has a change that is not stored. */
export const SaveFailureBanner = observer(function SaveFailureBanner({
  style,
  showsMaintenance,
}: SaveFailureBannerProps): ReactNode {
  const { saveStatus } = useServices().storage;
  const message =
    describeSaveFailure(saveStatus) ?? (showsMaintenance && describeMaintenanceFailure(saveStatus));
  return message ? <Banner tone="error" message={message} style={style} /> : null;
});
