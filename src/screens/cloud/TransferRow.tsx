import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isTransferActive } from '../../cloud/transfers/TransferQueue';
import {
  createThemedStyles,
  Icon,
  IconButton,
  ListRow,
  ProgressBar,
  radii,
  spacing,
} from '../../ui';
import { openDocument } from '../../features/routing/documentRoutes';
import { connectAccount } from '../../services/connectAccount';
import { PROVIDER_NAMES } from '../../cloud/providerNames';
import { describeCloudError } from '../../ui/errorMessages/cloudMessages';
import type { CloudTransfer } from './transferJobs';
import { useCloudStore } from './useCloudStore';

function describeTransfer({ job, state }: CloudTransfer, isOnline: boolean): string {
  const drive = PROVIDER_NAMES[job.provider];
  const isDownload = job.direction === 'download';
  switch (state.status) {
    case 'queued':
      return isOnline ? `Waiting to ${job.direction}` : 'Waiting for a connection';
    case 'running':
      return `${isDownload ? 'Downloading from' : 'Uploading to'} ${drive} · ${state.percent}%`;
    case 'completed':
      return `${isDownload ? 'Downloaded from' : 'Uploaded to'} ${drive}`;
    case 'interrupted':
      return state.failureMessage ?? `The ${job.direction} didn’t finish before the app closed.`;
    case 'failed':
      return describeCloudError(state.error, job.provider);
  }
}

export const TransferRow = observer(function TransferRow({
  transfer,
}: {
  readonly transfer: CloudTransfer;
}): ReactNode {
  const styles = useStyles();
  const { accounts, queue, isOnline } = useCloudStore();
  const { job, state } = transfer;
  const { name, document } = state.status === 'completed' ? state.result : { name: job.name };
  const canRetry = state.status === 'failed' || state.status === 'interrupted';

  const handleRetry = async (): Promise<void> => {
    const account = accounts[job.provider];
    if (account.status === 'connected' || (await connectAccount(account)))
      queue.startTransfer(transfer);
  };

  return (
    <View testID="cloud-transfer" style={styles.card}>
      <ListRow
        title={name}
        subtitle={describeTransfer(transfer, isOnline)}
        icon={state.status === 'completed' ? 'checkCircle' : job.direction}
        leading={canRetry ? <Icon name="alert" color="danger" /> : undefined}
        onPress={document ? () => openDocument(document) : undefined}
        actions={
          <>
            {canRetry && (
              <IconButton
                icon="retry"
                color="accent"
                label={`Retry ${name}`}
                isDisabled={!isOnline}
                onPress={() => void handleRetry()}
              />
            )}
            <IconButton
              icon="close"
              color="textMuted"
              label={`${isTransferActive(transfer) ? 'Cancel' : 'Dismiss'} ${name}`}
              onPress={() => queue.removeTransfers((other) => other === transfer)}
            />
          </>
        }
      />
      {state.status === 'running' && (
        <View style={styles.progress}>
          <ProgressBar label={name} fraction={state.percent / 100} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.control, backgroundColor: colors.surface },
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
