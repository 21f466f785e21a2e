import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CameraHandle, CameraPreviewProps } from '../../platform/Camera';
import type { PlatformServices } from '../../platform/PlatformServices';
import { showError } from '../overlay/toasts';
import { radii } from '../theme/tokens';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { FittedView } from '../components/FittedView';
import { LoadingState } from '../components/Progress';

/** That of a phone's sensor. iOS crops each photo to the shape of the preview. */
const LANDSCAPE_ASPECT_RATIO = 4 / 3;

interface CameraViewProps extends Pick<CameraPreviewProps, 'mode'> {
  readonly services: Pick<
    PlatformServices,
    'cameraPermission' | 'CameraPreview' | 'lifecycle' | 'linkOpener'
  >;
  /** Receives the camera once it can take photos, and null when it stops. Must be memoised. */
  readonly onCameraChange: (camera: CameraHandle | null) => void;
  /** What the user can do without a camera: a sentence, and its buttons. */
  readonly alternative: { readonly message: string; readonly buttons?: ReactNode };
}

/** Asks for permission and shows the camera, or why it is unavailable. It fills a flex parent. */
export function CameraView({
  services: { cameraPermission, CameraPreview, lifecycle, linkOpener },
  mode,
  onCameraChange,
  alternative,
}: CameraViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const [status, setStatus] = useState<'requesting' | 'denied' | 'starting' | 'running' | 'failed'>(
    'requesting',
  );
  const cameraRef = useRef<CameraHandle>(null);

  useEffect(() => {
    if (status === 'requesting') {
      cameraPermission.requestAccess().then(
        (isGranted) => setStatus(isGranted ? 'starting' : 'denied'),
        () => setStatus('failed'),
      );
    }
    if (status !== 'denied') return undefined;
    // Android's prompt backgrounds the app, so prompting here would loop.
    return lifecycle.subscribe('foreground', () => {
      cameraPermission
        .isGranted()
        .then((isGranted) => isGranted && setStatus('starting'), showError);
    });
  }, [status, cameraPermission, lifecycle]);

  useEffect(() => {
    if (status !== 'running') return undefined;
    onCameraChange(cameraRef.current);
    return () => onCameraChange(null);
  }, [status, onCameraChange]);

  if (status === 'requesting') return <LoadingState label="Starting the camera" />;
  if (status === 'denied') {
    return (
      <EmptyState
        title="Camera access is off"
        message={`Allow the camera in Settings. ${alternative.message}`}
      >
        <Button
          label="Open Settings"
          onPress={() => void linkOpener.openAppSettings().catch(showError)}
        />
        {alternative.buttons}
      </EmptyState>
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        title="Can’t start the camera"
        message={`This device has none, or another app is using it. ${alternative.message}`}
      >
        <Button label="Try again" onPress={() => setStatus('requesting')} />
        {alternative.buttons}
      </EmptyState>
    );
  }
  return (
    <FittedView aspectRatio={width > height ? LANDSCAPE_ASPECT_RATIO : 1 / LANDSCAPE_ASPECT_RATIO}>
      {() => (
        <View accessible role="img" aria-label="Camera" style={styles.preview}>
          <CameraPreview
            ref={cameraRef}
            mode={mode}
            onReady={() => setStatus('running')}
            onError={() => setStatus('failed')}
          />
        </View>
      )}
    </FittedView>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden', borderRadius: radii.control, backgroundColor: 'black' },
});
