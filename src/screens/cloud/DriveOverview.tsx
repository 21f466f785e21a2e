import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, spacing, Text, TOUCH_TARGET_SIZE_DP } from '../../ui';
import type { CloudAccount } from '../../cloud/client/CloudAccount';
import { DriveRow } from './DriveRow';
import type { CloudTransfer } from './transferJobs';
import { TransferRow } from './TransferRow';
import { useCloudStore } from './useCloudStore';

interface DriveOverviewProps {
  readonly selectedAccount: CloudAccount | null;
  readonly onBrowse: (account: CloudAccount) => void;
}

function isCompleted({ state }: CloudTransfer): boolean {
  return state.status === 'completed';
}

/** The four drives, then the transfers. */
export const DriveOverview = observer(function DriveOverview({
  selectedAccount,
  onBrowse,
}: DriveOverviewProps): ReactNode {
  const { accounts, queue } = useCloudStore();
  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      {Object.values(accounts).map((account) => (
        <DriveRow
          key={account.provider}
          account={account}
          isSelected={account === selectedAccount}
          onBrowse={() => onBrowse(account)}
        />
      ))}
      {queue.transfers.length === 0 ? (
        <Text variant="caption" color="textMuted" style={styles.note}>
          A PDF moves only when you download or upload it here. To keep your whole library on
          several devices, turn on Sync in Settings.
        </Text>
      ) : (
        <View style={styles.heading}>
          <Text variant="barTitle" role="heading">
            Transfers
          </Text>
          {queue.transfers.some(isCompleted) && (
            <Button
              variant="plain"
              label="Clear finished"
              onPress={() => queue.removeTransfers(isCompleted)}
            />
          )}
        </View>
      )}
      {queue.transfers
        .map((transfer) => <TransferRow key={transfer.id} transfer={transfer} />)
        .reverse()}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
  note: { padding: spacing.sm },
  heading: {
    minHeight: TOUCH_TARGET_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
});
