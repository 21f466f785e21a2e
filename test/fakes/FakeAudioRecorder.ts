import type { AudioRecorder } from '../../src/platform/audio';
import { createAdtsRecording } from '../fixtures/adts';
import type { MemoryFileSystem } from './MemoryFileSystem';

/** Records the phone's format. A test advances `status.positionMs`. */
export class FakeAudioRecorder implements AudioRecorder {
  readonly fileExtension = 'aac';
  isPermissionGranted = true;
  activeCount = 0;
  status = { positionMs: 0, levelDb: -20, isInterrupted: false };
  captureTimeoutMs: number | null = null;
  writeError: Error | null = null;
  private readonly statusesByPath = new Map<string, { positionMs: number }>();

  constructor(private readonly fileSystem: MemoryFileSystem) {}

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async startRecording(path: string) {
    this.status = { ...this.status, positionMs: 0, isInterrupted: false };
    this.statusesByPath.set(path, this.status);
    this.activeCount++;
    return {
      readStatus: () => {
        if (this.writeError) throw this.writeError;
        return this.status;
      },
      setCaptureTimeout: (timeoutMs: number | null) => void (this.captureTimeoutMs = timeoutMs),
      stop: async () => void this.activeCount--,
    };
  }

  async listStagedPaths() {
    return [...this.statusesByPath.keys()];
  }

  async collectRecording(path: string) {
    const status = this.statusesByPath.get(path);
    if (status) this.fileSystem.files.set(path, createAdtsRecording(status.positionMs));
    this.statusesByPath.delete(path);
  }
}
