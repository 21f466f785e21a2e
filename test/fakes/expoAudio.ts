/** expo-audio on the fake file system, with the behaviour of its Swift and Kotlin sources. */
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createAdtsRecording } from '../fixtures/adts';
import { File, Paths } from './expoFileSystem';

const DURATION_SECONDS = 2;
const isIos = Platform.OS === 'ios';
let audioMode = { allowsRecording: false, allowsBackgroundRecording: false };

/** The recorders and players that are not released. */
export const nativeObjects = new Set<NativeObject>();

class NativeObject {
  protected readonly events = new EventEmitter();

  constructor() {
    nativeObjects.add(this);
  }

  addListener(event: string, listener: () => void) {
    this.events.on(event, listener);
    return { remove: () => this.events.off(event, listener) };
  }

  release() {
    nativeObjects.delete(this);
  }
}

class AudioRecorder extends NativeObject {
  isRecording = false;
  uri = '';
  readonly usesForegroundService = !isIos && audioMode.allowsBackgroundRecording;
  durationLimitSeconds: number | undefined;
  private startMs: number | null = null;

  constructor(private readonly options: Record<string, string>) {
    super();
    const { extension, outputFormat } = options;
    if (outputFormat !== (isIos ? 'aac ' : 'aac_adts') || extension !== '.aac') {
      throw new Error(`outputFormat ${outputFormat} with extension ${extension} is not ADTS`);
    }
  }

  get currentTime() {
    return this.isRecording ? (Date.now() - this.startMs!) / 1000 : 0;
  }

  async prepareToRecordAsync() {
    const { directory, fileName = `recording-${randomUUID()}`, extension } = this.options;
    const parent = directory === 'document' ? Paths.document : Paths.cache;
    const file = new File(parent, isIos ? 'ExpoAudio' : 'Audio', fileName + extension);
    file.create({ intermediates: true, overwrite: true });
    this.uri = file.uri;
  }

  record({ forDuration = this.durationLimitSeconds } = {}) {
    if (isIos && !audioMode.allowsRecording) throw new Error('RecordingDisabledException');
    if (!isIos && this.isRecording) throw new Error('IllegalStateException');
    this.isRecording = true;
    this.durationLimitSeconds = forDuration;
    if (this.startMs !== null) return;
    this.startMs = Date.now();
    void new File(this.uri).open().writeBytes(createAdtsRecording(1000 * DURATION_SECONDS));
  }

  pause() {
    if (!isIos && !this.isRecording) throw new Error('IllegalStateException');
    this.isRecording = false;
  }

  handleMediaServicesReset() {
    this.isRecording = false;
    return this.prepareToRecordAsync();
  }

  getStatus() {
    return { isRecording: this.isRecording, metering: this.isRecording ? -20 : undefined };
  }

  async stop() {
    this.isRecording = false;
  }
}

class AudioPlayer extends NativeObject {
  isLoaded = false;
  playing = false;
  currentTime = 0;

  constructor(uri: string) {
    super();
    setTimeout(async () => {
      const header = await new File(uri).open().readBytes(8);
      this.isLoaded = String.fromCharCode(...header).endsWith('ftyp');
      this.emitStatus({ error: this.isLoaded ? null : 'Source error' });
    });
  }

  async seekTo(seconds: number, toleranceBeforeMs = Infinity) {
    this.currentTime = isIos && toleranceBeforeMs > 0 ? Math.floor(seconds) : seconds;
  }

  play() {
    this.playing = true;
    this.emitStatus();
    setTimeout(() => this.emitStatus({ didJustFinish: true }));
  }

  pause() {
    this.playing = false;
    this.emitStatus();
  }

  setPlaybackRate() {}

  remove() {}

  private emitStatus(fields = {}) {
    const { isLoaded, playing } = this;
    this.events.emit('playbackStatusUpdate', { isLoaded, playing, ...fields });
  }
}

export const AudioModule = { AudioRecorder };
export const AudioQuality = { HIGH: 0x60 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };
export const createAudioPlayer = ({ uri }: { uri: string }) => new AudioPlayer(uri);
export const requestRecordingPermissionsAsync = async () => ({ granted: true });

export async function setAudioModeAsync(mode: typeof audioMode) {
  audioMode = mode;
}
