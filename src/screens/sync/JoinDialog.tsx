import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PROVIDER_NAMES } from '../../cloud/providerNames';
import { describeSyncError } from '../../features/sync/syncMessages';
import type { CloudProvider } from '../../platform/CloudPlatform';
import { RECOVERY_KEY_LENGTH, RecoveryKeyError } from '../../sync/drive/recoveryKey';
import { BarTextScope, Button, spacing, Text, TextField } from '../../ui';
import { Dialog } from '../../ui/overlay/Dialog';
import { KeyScannerSheet } from './KeyScannerSheet';

interface JoinDialogProps {
  readonly provider: CloudProvider;
  readonly onJoin: (typedKey: string) => Promise<void>;
  readonly onKeyLost: () => void;
  readonly onClose: () => void;
}

function describeJoinError(error: unknown, provider: CloudProvider): string {
  if (!(error instanceof RecoveryKeyError)) return describeSyncError(error, provider);
  return error.code === 'WRONG_LENGTH'
    ? `A recovery key has ${RECOVERY_KEY_LENGTH} letters and digits. This one has ${error.characterCount}.`
    : 'This key isn’t right. Check it for a typing mistake.';
}

export function JoinDialog({ provider, onJoin, onKeyLost, onClose }: JoinDialogProps): ReactNode {
  const [typedKey, setTypedKey] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isJoining, setIsJoining] = useState(false);
  const [isScanning, setIsScanning] = useState(false);

  function submitKey(text: string): void {
    if (isJoining) return;
    setIsJoining(true);
    onJoin(text).then(onClose, (error: unknown) => {
      setErrorMessage(describeJoinError(error, provider));
      setIsJoining(false);
    });
  }

  if (isScanning) {
    return (
      <KeyScannerSheet
        onScan={(recoveryKey) => {
          setIsScanning(false);
          setTypedKey(recoveryKey);
          submitKey(recoveryKey);
        }}
        onClose={() => setIsScanning(false)}
      />
    );
  }
  return (
    <Dialog
      title="Enter your recovery key"
      message={`Your library is already in ${PROVIDER_NAMES[provider]}.`}
      onClose={onClose}
      buttons={
        <>
          <Button variant="plain" label="Cancel" onPress={onClose} />
          <Button
            testID="dialog-confirm"
            label="Join"
            isBusy={isJoining}
            onPress={() => submitKey(typedKey)}
          />
        </>
      }
    >
      {/* At a larger size, the field would show only a part of the key. */}
      <BarTextScope>
        <TextField
          testID="dialog-input"
          label="Recovery key"
          value={typedKey}
          errorMessage={errorMessage}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          multiline
          submitBehavior="submit"
          enterKeyHint="go"
          onChangeText={(text) => {
            setTypedKey(text);
            setErrorMessage(null);
          }}
          onSubmitEditing={() => submitKey(typedKey)}
        />
      </BarTextScope>
      <Text variant="caption" color="textMuted">
        Your other device shows it in Settings, under Sync.
      </Text>
      <View style={styles.alternatives}>
        <Button
          variant="secondary"
          label="Scan the code"
          onPress={() => {
            Keyboard.dismiss();
            setIsScanning(true);
          }}
        />
        <Button variant="plain" label="Lost key?" onPress={onKeyLost} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
