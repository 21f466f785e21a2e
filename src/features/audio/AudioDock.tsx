import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Document } from '../../domain/entities';
import { useServices } from '../../services/AppServices';
import { BarTextScope, spacing, useTheme, useToastClearance } from '../../ui';
import { RecordingBanner } from './recording/RecordingBanner';
import { hasTopBarControls, RecordingControls } from './recording/RecordingControls';
import { PlayerBar } from './review/PlayerBar';

interface AudioDockProps {
  /** False on every other screen than the workspace, which closes the review. */
  readonly isDocumentShown: boolean;
  readonly onOpenDocument: (document: Document) => void;
}

/**
 * The running recording, its notice and the player. It is rendered below the navigator, so that it
 * shows on every screen and never moves a page under the pen.
 */
export const AudioDock = observer(function AudioDock({
  isDocumentShown,
  onOpenDocument,
}: AudioDockProps): ReactNode {
  const { recordingStore, reviewStore } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { notice } = recordingStore;
  const hasControls = recordingStore.isRecording && !hasTopBarControls();
  const isEmpty = !notice && !hasControls && !reviewStore.isOpen;
  const handleLayout = useToastClearance(!isEmpty, insets.bottom);
  useEffect(() => {
    if (!isDocumentShown) reviewStore.closeReview();
  }, [isDocumentShown, reviewStore]);
  if (isEmpty) return null;
  return (
    <View
      role="region"
      aria-label="Audio"
      onLayout={handleLayout}
      style={{
        // Overlaps the padding that the screen reserves for the home bar.
        marginTop: -insets.bottom,
        paddingBottom: insets.bottom + spacing.xs,
        paddingTop: spacing.xs,
        paddingLeft: insets.left + spacing.sm,
        paddingRight: insets.right + spacing.sm,
        gap: spacing.xs,
        backgroundColor: colors.background,
      }}
    >
      {notice && <RecordingBanner notice={notice} onOpenDocument={onOpenDocument} />}
      <BarTextScope>
        {hasControls && <RecordingControls />}
        {reviewStore.isOpen && <PlayerBar />}
      </BarTextScope>
    </View>
  );
});
