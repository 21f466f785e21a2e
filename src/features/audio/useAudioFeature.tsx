import { useIsFocused } from 'expo-router';
import { untracked } from 'mobx';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Editor } from '../../editor/Editor';
import type { Document } from '../../domain/entities';
import { Banner, IconButton, spacing, useBackHandler, type MenuItem } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { usePane } from '../../editor/usePane';
import { useServices } from '../../services/AppServices';
import { ClipListSheet } from './ClipListSheet';
import { DocumentAudio } from './DocumentAudio';
import { RecordingIndicator } from './recording/RecordingIndicator';
import { PlayerBar } from './PlayerBar';

/** Recording and review. Call it from an observer. */
export function useAudioFeature(editor: Editor, document: Document): EditorFeature {
  const services = useServices();
  const isFocused = useIsFocused();
  const pane = usePane();
  const hasBarSpace = pane.isWide || document.kind === 'notebook';
  const audio = useMemo(
    () => untracked(() => new DocumentAudio(services, editor)),
    [services, editor],
  );
  const { isRecording, isRecordingElsewhere, isReviewing } = audio;
  useEffect(() => audio.startReactions(), [audio]);
  useEffect(() => (isFocused ? audio.pausePlayback : undefined), [audio, isFocused]);
  useBackHandler(isFocused && pane.isActive && isReviewing, audio.exitReview);

  const recordItem = { label: 'Record', icon: 'mic', onPress: audio.startRecording } as const;
  const reviewItem = {
    label: 'Review',
    icon: 'audio',
    onPress: isReviewing ? audio.exitReview : audio.enterReview,
  } as const;
  const menuItems: MenuItem[] = hasBarSpace || isRecording ? [] : [recordItem, reviewItem];
  if (audio.clips.length > 0 && !isReviewing) {
    menuItems.push({
      label: 'Recordings',
      icon: 'list',
      onPress: () => audio.setClipListVisible(true),
    });
  }
  const barActions = isRecording ? (
    !isRecordingElsewhere && <RecordingIndicator />
  ) : (
    <>
      <IconButton {...recordItem} />
      <IconButton {...reviewItem} isActive={isReviewing} />
    </>
  );
  return {
    barActions: hasBarSpace && barActions,
    menuItems,
    // Below the canvas, so that nothing here moves the page under the pen when it appears.
    footer: (
      <>
        {isRecordingElsewhere && !editor.tools.isReading && (
          <Banner
            icon="mic"
            message="Recording in the other document."
            action={{ label: 'Record here', onPress: audio.startRecording }}
            style={styles.strip}
          />
        )}
        {isRecording && !isRecordingElsewhere && !hasBarSpace && (
          <RecordingIndicator style={styles.strip} />
        )}
        {isReviewing && <PlayerBar audio={audio} />}
        <ClipListSheet audio={audio} documentName={document.name} />
      </>
    ),
  };
}

const styles = StyleSheet.create({ strip: { margin: spacing.sm, marginBottom: spacing.xs } });
