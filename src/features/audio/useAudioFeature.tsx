import { untracked } from 'mobx';
import { useEffect, useMemo, type ReactElement } from 'react';
import { BarButton } from '../../editor/BarButton';
import type { EditorFeature } from '../../editor/EditorFeature';
import { MORE_GROUPS } from '../../editor/menuGroups';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { useServices } from '../../services/AppServices';
import { useIsTablet, type MenuItem } from '../../ui';
import { ClipListSheet } from './clips/ClipListSheet';
import { FlagList } from './clips/FlagList';
import { DocumentAudio } from './DocumentAudio';
import { TopBarRecordingControls } from './recording/RecordingControls';
import { ReviewStatus } from './ReviewStatus';

interface AudioFeature extends EditorFeature {
  /** For the top of the notes list. Null unless a recording of the document has a flag. */
  readonly flagList: ReactElement | null;
  /** Keeps its identity for as long as the editor does. */
  readonly playItem: DocumentAudio['playItem'];
}

/** Recording and review. Call it from an observer. */
export function useAudioFeature({ editor, workspace, panels }: ReaderContext): AudioFeature {
  const services = useServices();
  const isTablet = useIsTablet();
  const audio = useMemo(
    () => untracked(() => new DocumentAudio(services, editor, workspace)),
    [services, editor, workspace],
  );
  useEffect(() => audio.startReactions(), [audio]);
  const { document } = editor.session;
  const { isRecording, isStopping } = services.recordingStore;
  const { clips, isInReview, isReviewToolActive } = audio;

  const recordItem = { label: 'Record', icon: 'mic', onPress: audio.startRecording } as const;
  const reviewItem = { label: 'Review', icon: 'headphones', onPress: audio.toggleReview } as const;
  // A phone's bar fits Record in a notebook, and Review instead during a review.
  const hasBarSpace = isTablet || (document.kind === 'notebook' && !isInReview);
  const isRecordInBar = !isRecording && hasBarSpace;
  // `hasRecording` and `isStopping` wait for no read, so Review appears with the other actions.
  const canReview = (document.hasRecording || clips.length > 0) && (!isRecording || isStopping);
  const isReviewInBar = isInReview || (canReview && hasBarSpace);
  const menuItems: MenuItem[] = isRecording || isRecordInBar ? [] : [recordItem];
  if (canReview && !isReviewInBar) menuItems.push(reviewItem);
  if (clips.length > 0)
    menuItems.push({
      label: 'Recordings',
      icon: 'list',
      onPress: () => audio.setClipListVisible(true),
    });

  return {
    playItem: audio.playItem,
    handlers: [audio.fingerTapHandler],
    barActions: (
      <>
        {isRecordInBar && <BarButton {...recordItem} />}
        {isReviewInBar && <BarButton {...reviewItem} isActive={isReviewToolActive} />}
        {isRecording && isTablet && <TopBarRecordingControls />}
      </>
    ),
    menuItems: menuItems.map((item) => ({ ...item, group: MORE_GROUPS.audio })),
    canvasControls: isInReview && <ReviewStatus audio={audio} />,
    footer: (
      <ClipListSheet
        clips={clips}
        isVisible={audio.isClipListVisible}
        onPlay={audio.playClip}
        onClose={() => audio.setClipListVisible(false)}
      />
    ),
    flagList: clips.some(({ flags }) => flags.length > 0) ? (
      <FlagList
        clips={clips}
        onPlay={(position) => {
          panels.handleJump();
          audio.playClip(position);
        }}
      />
    ) : null,
  };
}
