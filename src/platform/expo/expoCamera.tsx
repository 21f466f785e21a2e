import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CameraPermission, CameraPreviewProps } from '../Camera';
import { createExternalFile } from './createExternalFile';

const FRAME_SIZE = '1280x720';
/** Android takes the closest smaller size. Its default is the sensor's, which can exceed 50 MP. */
const PHOTO_SIZE = Platform.OS === 'android' ? '4096x3072' : 'Photo';

export const expoCameraPermission: CameraPermission = {
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

export function ExpoCameraPreview({ ref, mode, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  const hasShutter = mode === 'photos';
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto was called after the preview unmounted');
      const { uri } = await viewRef.current.takePictureAsync({
        quality: 0.9,
        shutterSound: hasShutter,
        // Android would otherwise decode, rotate and re-encode the photo.
        skipProcessing: true,
      });
      return createExternalFile(uri, '', undefined);
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      ratio="4:3"
      pictureSize={hasShutter ? PHOTO_SIZE : FRAME_SIZE}
      animateShutter={hasShutter}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
