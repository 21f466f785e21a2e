import type { CloudAccount } from '../cloud/client/CloudAccount';
import { showToast } from '../ui';
import { describeCloudError } from '../ui/errorMessages/cloudMessages';

/** False when the user cancels, or after showing a failure. */
export async function connectAccount(account: CloudAccount): Promise<boolean> {
  try {
    return await account.connectDrive();
  } catch (error) {
    showToast(describeCloudError(error, account.provider), { tone: 'error' });
    return false;
  }
}
