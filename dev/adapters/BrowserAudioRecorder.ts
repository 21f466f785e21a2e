import PQueue from 'p-queue';
import {
  RECORDING_BITS_PER_SECOND,
  type AudioRecorder,
  type Recording,
} from '../../src/platform/audio';
import type { FileSystem } from '../../src/platform/FileSystem';
import { writeFile } from '../../src/storage/fileContent';
import { requestMediaAccess, stopTracks } from './mediaAccess';

const STAGING_DIRECTORY = 'recording';
const CHUNK_DURATION_MS = 1000;
const CONCURRENT_READ_COUNT = 16;
const MICROPHONE_CONSTRAINTS = { audio: { channelCount: 1, echoCancellation: false } };

function getStagingDirectory(path: string): string {
  return `${STAGING_DIRECTORY}/${path}`;
}

function createLevelMeter(stream: MediaStream): { readLevelDb(): number; close(): Promise<void> } {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 8192 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return {
    readLevelDb() {
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.min(1, Math.max(0, ...samples)));
    },
    close: () => context.close(),
  };
}

/** Stages each second as a file of its own, because the browser commits a file only on closing it. */
export class BrowserAudioRecorder implements AudioRecorder {
  readonly fileExtension = 'webm';

  constructor(private readonly fileSystem: FileSystem) {}

  requestPermission(): Promise<boolean> {
    return requestMediaAccess('microphone');
  }

  async startRecording(path: string): Promise<Recording> {
    const stream = await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS);
    const meter = createLevelMeter(stream);
    const recorder = new MediaRecorder(stream, {
      mimeType: 'audio/webm;codecs=opus',
      audioBitsPerSecond: RECORDING_BITS_PER_SECOND,
    });
    let chunkCount = 0;
    let pendingWrite = Promise.resolve();
    let failure: { error: unknown } | null = null;
    recorder.ondataavailable = ({ data }) => {
      pendingWrite = pendingWrite.then(() => this.writeChunk(path, chunkCount++, data));
      pendingWrite.catch((error: unknown) => (failure = { error }));
    };
    const stopEvent = new Promise((resolve) => (recorder.onstop = resolve));
    recorder.start(CHUNK_DURATION_MS);
    const startMs = performance.now();
    let captureTimer: ReturnType<typeof setTimeout> | undefined;
    return {
      readStatus() {
        if (failure) throw failure.error;
        return {
          positionMs: performance.now() - startMs,
          levelDb: meter.readLevelDb(),
          isInterrupted: recorder.state !== 'recording' || stream.getTracks()[0].muted,
        };
      },
      setCaptureTimeout(timeoutMs) {
        clearTimeout(captureTimer);
        if (timeoutMs !== null) captureTimer = setTimeout(() => recorder.stop(), timeoutMs);
      },
      async stop() {
        clearTimeout(captureTimer);
        recorder.stop();
        stopTracks(stream);
        await Promise.all([stopEvent, meter.close()]);
        await pendingWrite;
      },
    };
  }

  async collectRecording(path: string): Promise<void> {
    const chunkPaths = await this.fileSystem.listFiles(getStagingDirectory(path));
    if (chunkPaths.length === 0) return;
    // A file with content is complete: process termination interrupted the deletion of its chunks.
    if (!(await this.fileSystem.getFileSize(path))) {
      const chunks = await new PQueue({ concurrency: CONCURRENT_READ_COUNT }).addAll(
        chunkPaths.sort().map((chunkPath) => () => this.readChunk(chunkPath)),
      );
      await writeFile(this.fileSystem, path, async (appendChunk) => {
        for (const chunk of chunks) await appendChunk(chunk);
      });
    }
    await this.fileSystem.deletePath(getStagingDirectory(path));
  }

  async listStagedPaths(): Promise<string[]> {
    const chunkPaths = await this.fileSystem.listFiles(STAGING_DIRECTORY);
    return [...new Set(chunkPaths.map((path) => path.split('/').slice(1, -1).join('/')))];
  }

  private async readChunk(chunkPath: string): Promise<Uint8Array> {
    const reader = await this.fileSystem.openReader(chunkPath);
    return reader.readBytes(0, reader.sizeBytes).finally(() => reader.close());
  }

  private writeChunk(path: string, chunkIndex: number, data: Blob): Promise<void> {
    const chunkPath = `${getStagingDirectory(path)}/${String(chunkIndex).padStart(6, '0')}`;
    return writeFile(this.fileSystem, chunkPath, async (appendChunk) =>
      appendChunk(await data.bytes()),
    );
  }
}
