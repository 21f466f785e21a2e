import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePane } from '../../editor/usePane';
import { useServices } from '../../services/AppServices';
import {
  BarTextScope,
  createThemedStyles,
  Icon,
  radii,
  shadows,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  Touchable,
} from '../../ui';
import type { DocumentAudio } from './DocumentAudio';

/** In a shorter window, the hint would cover much of the page. */
const MIN_HINT_WINDOW_HEIGHT_DP = 500;

/** Floats over the canvas: a hint until the first seek, and then a link to the lecture's document. */
export const ReviewStatus = observer(function ReviewStatus({
  audio,
}: {
  readonly audio: DocumentAudio;
}): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { isActive } = usePane();
  const { review, lectureDocumentId = '', visibleDocumentIds } = useServices().reviewStore;
  if (!review || !isActive) return null;
  const lectureDocument = review.documentsById.get(lectureDocumentId);
  if (review.player.seekCount === 0) {
    return (
      audio.isReviewToolActive &&
      height >= MIN_HINT_WINDOW_HEIGHT_DP && (
        <View style={[styles.container, styles.nonInteractive]}>
          <BarTextScope>
            <Text variant="caption" style={[styles.pill, styles.hint]}>
              Tap your notes to hear that moment.
            </Text>
          </BarTextScope>
        </View>
      )
    );
  }
  if (!lectureDocument || visibleDocumentIds.includes(lectureDocumentId)) return null;
  return (
    <View style={styles.container}>
      <Touchable
        style={[styles.pill, styles.link]}
        onPress={() => audio.showLectureDocument(lectureDocumentId)}
      >
        <BarTextScope>
          <Text variant="label" color="accent" numberOfLines={1} style={styles.name}>
            {`Now in “${lectureDocument.name}”`}
          </Text>
        </BarTextScope>
        <Icon name="arrowRight" color="accent" />
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  nonInteractive: { pointerEvents: 'none' },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  hint: { paddingVertical: spacing.sm },
  link: {
    minHeight: TOUCH_TARGET_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
