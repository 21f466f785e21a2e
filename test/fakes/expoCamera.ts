/** expo-camera, as its Swift and Kotlin sources behave. */
import { Component } from 'react';

export const cameraState = {
  isGranted: true,
  /** The `file:` URI of the next photo, which the test has written. */
  photoUri: '',
  pictureOptions: [] as object[],
};

const getPermission = async () => ({ granted: cameraState.isGranted });

export const Camera = {
  getCameraPermissionsAsync: getPermission,
  requestCameraPermissionsAsync: getPermission,
};

export class CameraView extends Component<{ onCameraReady(): void; onMountError(event): void }> {
  override componentDidMount() {
    if (cameraState.isGranted) this.props.onCameraReady();
    else this.props.onMountError({ message: 'Camera permissions not granted' });
  }

  async takePictureAsync(options: object) {
    cameraState.pictureOptions.push(options);
    return { uri: cameraState.photoUri };
  }

  override render() {
    return null;
  }
}
