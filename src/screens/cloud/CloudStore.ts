import { makeObservable, observable, runInAction } from 'mobx';
import { getCloudAccounts, type AccountServices } from '../../cloud/client/getCloudAccounts';
import { TransferQueue } from '../../cloud/transfers/TransferQueue';
import type { CloudProvider } from '../../platform/CloudPlatform';
import type { CloudAccount } from '../../cloud/client/CloudAccount';
import { describeCloudError } from '../../ui/errorMessages/cloudMessages';
import {
  runDownload,
  runUpload,
  type CloudTransfer,
  type TransferJob,
  type TransferResult,
  type TransferServices,
} from './transferJobs';

type CloudServices = AccountServices & TransferServices;

interface CloudListeners {
  readonly onSettled: (transfer: CloudTransfer) => void;
  readonly onSaveError: (error: unknown) => void;
}

/** Accounts and transfers. It has the app's lifetime, so transfers continue on other screens. */
export class CloudStore {
  readonly accounts: Record<CloudProvider, CloudAccount>;
  readonly queue: TransferQueue<TransferJob, TransferResult>;
  isOnline = true;

  constructor(services: CloudServices, listeners: CloudListeners) {
    const { settings } = services.storage;
    this.accounts = getCloudAccounts(services);
    this.queue = new TransferQueue({
      ...listeners,
      settings,
      describeFailure: (error, { provider }) => describeCloudError(error, provider),
      runJob: (job, context) =>
        this.accounts[job.provider].runOnDrive((drive) =>
          job.direction === 'download'
            ? runDownload(services, drive, job, context)
            : runUpload(services, drive, job, context),
        ),
    });
    makeObservable(this, { isOnline: observable });
    services.cloudPlatform.networkMonitor.subscribe((isOnline) => {
      // Android also reports changes of signal strength and transport.
      if (isOnline === this.isOnline) return;
      runInAction(() => (this.isOnline = isOnline));
      this.queue.setOnline(isOnline);
    });
  }

  /** Also removes the drive's transfers, which must not run on an account that is connected later. */
  disconnectAccount(account: CloudAccount): Promise<boolean> {
    this.queue.removeTransfers(({ job }) => job.provider === account.provider);
    return account.disconnectDrive();
  }
}
