import { ClipStore } from './ClipStore';
import type { FinishServices } from './finishRecording';
import { RecordingStore, type RecordingServices } from './RecordingStore';
import { ReviewStore, type ReviewStoreServices } from './ReviewStore';

export interface AudioServices {
  readonly clipStore: ClipStore;
  readonly recordingStore: RecordingStore;
  readonly reviewStore: ReviewStore;
}

/** Also begins to recover the clips that a kill left unfinished. */
export function startAudioServices(
  services: FinishServices & RecordingServices & ReviewStoreServices,
): AudioServices {
  const clipStore = new ClipStore(services);
  const recordingStore = new RecordingStore(services, clipStore);
  void recordingStore.recoverRecordings();
  return {
    clipStore,
    recordingStore,
    reviewStore: new ReviewStore(services, clipStore, recordingStore),
  };
}
