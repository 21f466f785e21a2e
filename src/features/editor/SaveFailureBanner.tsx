import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { getStorageErrorCode } from '../../storage/StorageError';
import { Banner, describeError, type BannerProps } from '../../ui';
import { useServices } from '../shell/ServicesContext';

function describeSaveError(error: unknown): string {
  switch (getStorageErrorCode(error)) {
    case 'DISK_FULL':
      return 'Not saved yet: this device is out of storage space. Free some space, and don’t quit the app.';
    case 'DATABASE_DAMAGED':
      return `Your latest changes can’t be saved. ${describeError(error)}`;
    default:
      return 'Your latest changes aren’t saved yet. The app keeps trying, so don’t quit it.';
  }
}

/** Shown while any document, open or closed, has changes that could not be stored. */
export const SaveFailureBanner = observer(function SaveFailureBanner({
  style,
}: Pick<BannerProps, 'style'>): ReactNode {
  const errors = [...useServices().storage.saveStatus.saveErrors.values()];
  return (
    errors.length > 0 && (
      <Banner tone="error" message={describeSaveError(errors[0])} style={style} />
    )
  );
});
