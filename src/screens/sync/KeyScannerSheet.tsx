import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraHandle } from '../../platform/Camera';
import { useServices } from '../../services/AppServices';
import { Button, CameraView, Sheet, showToast, spacing, Text } from '../../ui';
import { scanRecoveryKey } from './scanRecoveryKey';

interface KeyScannerSheetProps {
  readonly onScan: (recoveryKey: string) => void;
  readonly onClose: () => void;
}

export function KeyScannerSheet({ onScan, onClose }: KeyScannerSheetProps): ReactNode {
  const services = useServices();
  const [camera, setCamera] = useState<CameraHandle | null>(null);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const handleScan = useEffectEvent(onScan);
  const handleFailure = useEffectEvent((error: unknown) => {
    console.warn(error);
    showToast('The camera stopped. Scan again, or type the key.', { tone: 'error' });
    onClose();
  });

  useEffect(() => {
    if (!camera) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const onOtherCode = (): void => setHasSeenOtherCode(true);
    scanRecoveryKey(services, camera, { signal, onOtherCode }).then(
      handleScan,
      (error: unknown) => {
        if (!signal.aborted) handleFailure(error);
      },
    );
    return () => controller.abort();
  }, [services, camera]);

  return (
    <Sheet isVisible title="Scan the code" layout="fill" onClose={onClose}>
      <View style={styles.content}>
        <Text color={hasSeenOtherCode ? 'danger' : 'textMuted'} aria-live="polite">
          {hasSeenOtherCode ? 'That code isn’t a recovery key. ' : ''}On your other device, open
          Settings, Sync, Show recovery key.
        </Text>
        <CameraView
          services={services}
          mode="frames"
          onCameraChange={setCamera}
          alternative={{
            message: 'You can also type the key.',
            buttons: <Button variant="secondary" label="Type the key" onPress={onClose} />,
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
