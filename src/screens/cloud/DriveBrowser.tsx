import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CloudEntry } from '../../cloud/CloudDrive';
import { Breadcrumb, Button, EmptyState, IconButton, spacing } from '../../ui';
import { connectAccount } from '../../services/connectAccount';
import type { CloudAccount } from '../../cloud/client/CloudAccount';
import { DriveFolder } from './DriveFolder';
import { useCloudStore } from './useCloudStore';

interface DriveBrowserProps {
  readonly account: CloudAccount;
  /** From the root's child to the open folder. */
  readonly folderPath: readonly CloudEntry[];
  readonly libraryFolderId: string | null;
  readonly onNavigate: (folderPath: readonly CloudEntry[]) => void;
}

/** The folder is unmounted while it cannot be listed, so it reloads on the next mount. */
export const DriveBrowser = observer(function DriveBrowser({
  account,
  folderPath,
  libraryFolderId,
  onNavigate,
}: DriveBrowserProps): ReactNode {
  const { isOnline } = useCloudStore();
  const [refreshCount, setRefreshCount] = useState(0);
  const handleRefresh = (): void => setRefreshCount(refreshCount + 1);
  const { displayName } = account;
  const remoteFolderId = folderPath.at(-1)?.id ?? null;

  if (!isOnline) {
    return (
      <EmptyState
        icon="offline"
        title="No connection"
        message={`${displayName} will appear again when you’re back online.`}
      />
    );
  }
  if (account.status === 'expired') {
    return (
      <EmptyState
        icon="lock"
        title="Sign in again"
        message={`Your ${displayName} sign-in has expired.`}
      >
        <Button
          label="Reconnect"
          isBusy={account.isBusy}
          onPress={() => void connectAccount(account)}
        />
      </EmptyState>
    );
  }
  return (
    <View style={styles.browser}>
      <View style={styles.header}>
        <View style={styles.breadcrumb}>
          <Breadcrumb
            names={[displayName, ...folderPath.map(({ name }) => name)]}
            onSelect={(index) => onNavigate(folderPath.slice(0, index))}
          />
        </View>
        <IconButton icon="retry" label="Refresh" color="textMuted" onPress={handleRefresh} />
      </View>
      <DriveFolder
        key={`${account.provider} ${remoteFolderId}`}
        account={account}
        remoteFolderId={remoteFolderId}
        libraryFolderId={libraryFolderId}
        refreshCount={refreshCount}
        onRefresh={handleRefresh}
        onOpenFolder={(folder) => onNavigate([...folderPath, folder])}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  browser: { flex: 1, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  breadcrumb: { flex: 1 },
});
