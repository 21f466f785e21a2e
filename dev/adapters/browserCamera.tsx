import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { CameraPermission, CameraPreviewProps } from '../../src/platform/Camera';
import { createExternalFile } from './browserDocumentInput';
import { isMediaAccessGranted, requestMediaAccess, stopTracks } from './mediaAccess';

const IDEAL_WIDTHS_PX = { photos: 4096, frames: 1280 };

export const browserCameraPermission: CameraPermission = {
  isGranted: () => isMediaAccessGranted('camera'),
  requestAccess: () => requestMediaAccess('camera'),
};

export function BrowserCameraPreview({
  ref,
  mode,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    const video = videoRef.current!;
    const stream = navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: IDEAL_WIDTHS_PX[mode] },
    });
    stream.then(
      (source) => (video.srcObject = source),
      (error: unknown) => handleError(error),
    );
    return () => void Promise.allSettled([stream.then(stopTracks)]);
  }, [mode]);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current!;
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')!.drawImage(video, 0, 0);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
      return createExternalFile(new File([blob], ''));
    },
  }));
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
