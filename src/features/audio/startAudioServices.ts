import type { PlatformServices } from '../../platform/PlatformServices';
import type { AudioPlatform } from '../../platform/audio';
import { runMaintenance } from '../../storage/runMaintenance';
import type { Storage } from '../../storage/Storage';
import { ClipStore } from './clips/ClipStore';
import { RecordingStore } from './recording/RecordingStore';

export interface AudioServices {
  readonly clipStore: ClipStore;
  readonly recordingStore: RecordingStore;
}

interface Dependencies extends Pick<PlatformServices, 'fileSystem' | 'lifecycle'> {
  readonly audioPlatform: AudioPlatform;
  readonly storage: Storage;
}

/** Also begins to recover the clips that a kill left unfinished. */
export function startAudioServices(dependencies: Dependencies): AudioServices {
  const clipStore = new ClipStore(dependencies);
  void runMaintenance(() => clipStore.finishClips());
  return { clipStore, recordingStore: new RecordingStore(dependencies, clipStore) };
}
