import { observable, type IObservableValue } from 'mobx';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { AudioPlatform } from '../../platform/audio';
import { runMaintenance } from '../../storage/runMaintenance';
import type { Storage } from '../../storage/Storage';
import { ClipStore } from './clips/ClipStore';
import { RecordingStore } from './recording/RecordingStore';

export interface AudioServices {
  readonly clipStore: ClipStore;
  readonly recordingStore: RecordingStore;
  /** Identifies the open document that began to play last. Any other pauses. */
  readonly playbackOwner: IObservableValue<object | null>;
}

interface Dependencies extends Pick<PlatformServices, 'fileSystem' | 'lifecycle'> {
  readonly audioPlatform: AudioPlatform;
  readonly storage: Storage;
}

/** Also begins to recover the clips that a kill left unfinished. */
export function startAudioServices(dependencies: Dependencies): AudioServices {
  const clipStore = new ClipStore(dependencies);
  void runMaintenance(() => clipStore.finishClips());
  return {
    clipStore,
    recordingStore: new RecordingStore(dependencies, clipStore),
    playbackOwner: observable.box(null, { deep: false }),
  };
}
