/** Mono speech at this rate takes about 22 MB an hour. */
export const RECORDING_BITS_PER_SECOND = 48_000;

export interface RecordingStatus {
  readonly positionMs: number;
  /** The input level in dBFS, at most 0. */
  readonly levelDb: number;
  /** True while the system, as for a phone call, withholds the microphone. */
  readonly isInterrupted: boolean;
}

export interface Recording {
  /** Throws the cause when the recording can no longer be written. */
  readStatus(): RecordingStatus;
  /**
   * Interrupts the capture after `timeoutMs`, even while JavaScript timers are suspended. Null cancels
   * that. Absent where the system does not let a recording continue in the background.
   */
  readonly setCaptureTimeout?: (timeoutMs: number | null) => void;
  /** Releases the microphone, also when it rejects. */
  stop(): Promise<void>;
}

/** Records in a format that stays readable when it is truncated. */
export interface AudioRecorder {
  readonly fileExtension: string;
  /** Prompts if the user has not decided yet. Resolves to false on denial. */
  requestPermission(): Promise<boolean>;
  /** Writes to a staging location that survives a kill, until `collectRecording(path)`. */
  startRecording(path: string): Promise<Recording>;
  /** Moves the audio staged for the `FileSystem` path `path` there. Without any, does nothing. */
  collectRecording(path: string): Promise<void>;
  /** Returns each path that has staged audio. */
  listStagedPaths(): Promise<string[]>;
}

export interface PlaybackListener {
  /** Also reports a pause by the system, such as when headphones are unplugged. */
  handlePlayingChange(isPlaying: boolean): void;
  handleEnd(): void;
  handleError(error: unknown): void;
}

export interface Playback {
  /** Cheap enough to call on every frame. */
  getPositionMs(): number;
  seekTo(positionMs: number): Promise<void>;
  /** Keeps the pitch. */
  setRate(rate: number): void;
  play(): void;
  pause(): void;
  /** The listener receives nothing afterwards. */
  close(): void;
}

export interface AudioPlayer {
  /** Resolves when the file is loaded, paused at its start. */
  openPlayback(path: string, listener: PlaybackListener): Promise<Playback>;
}

export interface AudioPlatform {
  readonly recorder: AudioRecorder;
  readonly player: AudioPlayer;
}
