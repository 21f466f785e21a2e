/** expo-audio on the fake file system, with the behaviour of its Swift and Kotlin sources. */
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createAdtsRecording } from '../fixtures/adts';
import { File, Paths } from './expoFileSystem';

const DURATION_SECONDS = 2;
const isIos = Platform.OS === 'ios';
let allowsRecording = false;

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
  private startMs = 0;
  private readonly file: File;

  constructor({ directory, fileName, extension, outputFormat }: Record<string, string>) {
    super();
    if (outputFormat !== (isIos ? 'aac ' : 'aac_adts') || extension !== '.aac') {
      throw new Error(`outputFormat ${outputFormat} with extension ${extension} is not ADTS`);
    }
    const parent = directory === 'document' ? Paths.document : Paths.cache;
    this.file = new File(parent, isIos ? 'ExpoAudio' : 'Audio', fileName + extension);
  }

  get currentTime() {
    return this.isRecording ? (Date.now() - this.startMs) / 1000 : 0;
  }

  async prepareToRecordAsync() {
    this.file.create({ intermediates: true });
  }

  record() {
    if (isIos && !allowsRecording) throw new Error('RecordingDisabledException');
    this.isRecording = true;
    this.startMs = Date.now();
    void this.file.open().writeBytes(createAdtsRecording(1000 * DURATION_SECONDS));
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

export async function setAudioModeAsync(mode: { allowsRecording: boolean }) {
  allowsRecording = mode.allowsRecording;
}
