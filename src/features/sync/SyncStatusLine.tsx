import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { CloudProvider } from '../../platform/CloudPlatform';
import { useServices } from '../../services/AppServices';
import { connectAccount } from '../../services/connectAccount';
import { getSyncController } from '../../services/sync/loadSync';
import {
  BarTextScope,
  Button,
  createThemedStyles,
  Icon,
  radii,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
} from '../../ui';
import { describeSyncStatus } from './syncMessages';

interface SyncStatusLineProps {
  readonly provider: CloudProvider;
  readonly onSetUp: () => void;
  readonly style?: ViewProps['style'];
}

/** The status, and the one action that advances it. */
export const SyncStatusLine = observer(function SyncStatusLine({
  provider,
  onSetUp,
  style,
}: SyncStatusLineProps): ReactNode {
  const styles = useStyles();
  const controller = getSyncController(useServices());
  const { text, icon, needsAttention, recoveryAction } = describeSyncStatus(
    controller.status,
    provider,
  );
  const account = controller.accounts[provider];
  const action = {
    signIn: { label: 'Sign in', onPress: () => void connectAccount(account) },
    setUp: { label: 'Set up again', onPress: onSetUp },
    sync: { label: 'Sync now', onPress: () => void controller.syncNow() },
  }[recoveryAction ?? 'sync'];
  return (
    <View style={[styles.line, needsAttention && styles.problem, style]}>
      <BarTextScope>
        <Icon name={icon} size={18} color={needsAttention ? 'danger' : 'textMuted'} />
        <Text
          testID="sync-status"
          role={needsAttention ? 'alert' : undefined}
          variant="caption"
          color={needsAttention ? 'text' : 'textMuted'}
          isTabular
          style={styles.text}
        >
          {text}
        </Text>
        <Button
          variant="plain"
          {...action}
          isDisabled={!controller.isOnline || account.isBusy}
          style={styles.action}
        />
      </BarTextScope>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  line: {
    minHeight: TOUCH_TARGET_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  problem: { backgroundColor: colors.dangerSoft },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%', paddingHorizontal: spacing.md },
}));
