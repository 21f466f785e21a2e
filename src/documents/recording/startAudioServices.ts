import { observable, type IObservableValue } from 'mobx';
import { ClipStore } from './ClipStore';
import type { FinishServices } from './finishRecording';
import { RecordingStore, type RecordingServices } from './RecordingStore';

export interface AudioServices {
  readonly clipStore: ClipStore;
  readonly recordingStore: RecordingStore;
  /** Identifies the open document that began to play last. Any other pauses. */
  readonly playbackOwner: IObservableValue<object | null>;
}

/** Also begins to recover the clips that a kill left unfinished. */
export function startAudioServices(services: FinishServices & RecordingServices): AudioServices {
  const clipStore = new ClipStore(services);
  const recordingStore = new RecordingStore(services, clipStore);
  void recordingStore.recoverRecordings();
  return { clipStore, recordingStore, playbackOwner: observable.box(null, { deep: false }) };
}
