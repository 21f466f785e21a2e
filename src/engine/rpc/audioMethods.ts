import type { OutputCallbacks } from './writingMethods';

export type RemuxCallbacks = Pick<OutputCallbacks, 'locateFile' | 'startOutput' | 'appendOutput'>;

export interface RemuxResult {
  readonly durationMs: number;
  /** Of the complete output. */
  readonly sizeBytes: number;
}

export interface AudioMethods {
  /** Writes the complete packets of the recording at `path`, which may be truncated, as an `.m4a`. */
  remuxRecording(path: string, callbacks: RemuxCallbacks): Promise<RemuxResult>;
}
