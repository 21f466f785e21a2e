import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, createThemedStyles, Icon, IconButton, ListRow, radii, spacing } from '../../ui';
import { connectAccount } from '../../services/connectAccount';
import { useSetting } from '../../services/useSetting';
import { SYNC_SETTINGS } from '../../sync/drive/syncSettings';
import { confirmDisconnect } from './confirmDisconnect';
import type { AccountStatus, CloudAccount } from '../../cloud/client/CloudAccount';
import { useCloudStore } from './useCloudStore';

const STATUS_TEXTS: Record<AccountStatus, string> = {
  unconfigured: 'Not set up in this version of the app',
  disconnected: 'Not connected',
  connected: 'Connected',
  expired: 'Sign-in expired',
};

const ACTION_LABELS: Partial<Record<AccountStatus, string>> = {
  disconnected: 'Connect',
  connected: 'Browse',
  expired: 'Reconnect',
};

interface DriveRowProps {
  readonly account: CloudAccount;
  readonly isSelected: boolean;
  readonly onBrowse: () => void;
}

export const DriveRow = observer(function DriveRow({
  account,
  isSelected,
  onBrowse,
}: DriveRowProps): ReactNode {
  const styles = useStyles();
  const store = useCloudStore();
  const [syncConnection] = useSetting(SYNC_SETTINGS.connection);
  const { displayName, status, isBusy } = account;
  const isConnected = status === 'connected';
  const actionLabel = ACTION_LABELS[status];
  return (
    <ListRow
      title={displayName}
      subtitle={STATUS_TEXTS[status]}
      isSelected={isSelected}
      leading={
        <View style={[styles.tile, isConnected && styles.connectedTile]}>
          <Icon
            name={status === 'unconfigured' ? 'cloudOff' : 'cloud'}
            color={isConnected ? 'accent' : 'textMuted'}
            isFilled={isConnected}
          />
        </View>
      }
      actions={
        <>
          {(isConnected || status === 'expired') && (
            <IconButton
              icon="disconnect"
              color="textMuted"
              label={`Disconnect ${displayName}`}
              isDisabled={isBusy}
              onPress={() =>
                void confirmDisconnect(
                  store,
                  account,
                  syncConnection?.provider === account.provider,
                )
              }
            />
          )}
          {actionLabel && (
            <Button
              variant={isConnected ? 'primary' : 'secondary'}
              label={actionLabel}
              aria-label={`${actionLabel} ${displayName}`}
              isBusy={isBusy}
              isDisabled={!store.isOnline}
              style={styles.actionButton}
              onPress={isConnected ? onBrowse : () => void connectAccount(account)}
            />
          )}
        </>
      }
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  connectedTile: { backgroundColor: colors.accentSoft },
  actionButton: { minWidth: 88, marginRight: spacing.sm, paddingHorizontal: spacing.md },
}));
