import { compareShallow, reaction } from 'mobx';
import type { RecordingStore } from '../../../documents/recording/RecordingStore';
import type { Unsubscribe } from '../../../domain/task';
import type { Editor } from '../../../editor/Editor';

/** A page that is current for less time was only scrolled past. */
const MIN_VISIT_DURATION_MS = 400;

/** Adds each page at which the view stops to the running recording. */
export function recordPageVisits(
  { model, viewport }: Editor,
  recordingStore: RecordingStore,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopReaction = reaction(
    () => {
      const { isRecording } = recordingStore;
      const pageId = isRecording ? model.pages.at(viewport.currentPageIndex)?.id : undefined;
      return { isRecording, pageId };
    },
    ({ pageId }, previous) => {
      clearTimeout(timer);
      if (pageId === undefined) return;
      const page = { documentId: model.documentId, pageId };
      const arrivedAt = Date.now();
      if (previous?.isRecording === false) recordingStore.recordVisit(page, 'start');
      else
        timer = setTimeout(
          () => recordingStore.recordVisit(page, arrivedAt),
          MIN_VISIT_DURATION_MS,
        );
    },
    { equals: compareShallow, fireImmediately: true },
  );
  return () => {
    stopReaction();
    clearTimeout(timer);
  };
}
