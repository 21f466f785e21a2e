import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/AppServices';
import { Button, Sheet, showError, spacing, Text } from '../../ui';
import { QrCode } from './QrCode';

interface RecoveryKeySheetProps {
  readonly recoveryKey: string;
  /** Present while sync is being turned on. */
  readonly onContinue?: () => void;
  readonly onClose: () => void;
}

export function RecoveryKeySheet({
  recoveryKey,
  onContinue,
  onClose,
}: RecoveryKeySheetProps): ReactNode {
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Sheet
      isVisible
      title="Your recovery key"
      closeLabel={onContinue ? 'Cancel' : 'Close'}
      onClose={onClose}
      footer={onContinue && <Button label="Continue" onPress={onContinue} />}
    >
      <View style={styles.row}>
        <QrCode text={recoveryKey} label="The recovery key as a QR code" />
        <View style={styles.column}>
          <Text testID="sync-recovery-key" selectable style={styles.key}>
            {recoveryKey.replace(/(.{14})-/g, '$1\n')}
          </Text>
          <Button
            variant="secondary"
            icon={isCopied ? 'check' : 'copy'}
            label={isCopied ? 'Copied' : 'Copy key'}
            onPress={() =>
              void clipboard.copyText(recoveryKey).then(() => setIsCopied(true), showError)
            }
          />
        </View>
      </View>
      <Text color="textMuted">
        {onContinue && 'This account has no library yet, so this starts one. '}Scan or type this key
        on your other devices. Keep a copy somewhere safe: if you lose the key and all your devices,
        nobody can recover your notes.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  column: { gap: spacing.md },
  key: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 26 },
});
