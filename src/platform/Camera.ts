import type { ComponentType, Ref } from 'react';
import type { ExternalFile } from './DocumentInput';

export interface CameraPermission {
  /** Never prompts. */
  isGranted(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether access is granted. */
  requestAccess(): Promise<boolean>;
}

export interface CameraHandle {
  /** Returns a JPEG, which may have an EXIF orientation. Calls must not overlap. */
  takePhoto(): Promise<ExternalFile>;
}

export interface CameraPreviewProps {
  readonly ref: Ref<CameraHandle>;
  /** `photos` have full resolution and a shutter. `frames` are small and silent, for polling. */
  readonly mode: 'photos' | 'frames';
  /** `takePhoto` must not be called before this. It can be called more than once. */
  onReady(): void;
  /** There is no camera, or it could not be started. */
  onError(error: unknown): void;
}

/** Fills its parent with the back camera's picture. Mount it only with permission. */
export type CameraPreview = ComponentType<CameraPreviewProps>;
