import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../services/AppServices';
import {
  createThemedStyles,
  IconButton,
  radii,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  useBackHandler,
  useTheme,
} from '../../../ui';
import { ClipListSheet } from '../clips/ClipListSheet';
import { FlagButton } from '../clips/FlagButton';
import { PlayButton, SkipButton, SpeedButton } from './playerButtons';
import { Scrubber } from './Scrubber';

const MIN_SINGLE_ROW_WIDTH_DP = 600;
/** A narrower single row leaves the list of recordings to More, and omits the duration. */
const MIN_FULL_ROW_WIDTH_DP = 740;

/** The controls of the open review. */
export const PlayerBar = observer(function PlayerBar(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { reviewStore } = useServices();
  const [isListVisible, setIsListVisible] = useState(false);
  const { width } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH_DP;
  const isCompact = isSingleRow && width < MIN_FULL_ROW_WIDTH_DP;
  useBackHandler(true, reviewStore.closeReview);
  const { origin, clips, review, isFinishing } = reviewStore;
  if (!origin) return null;
  const player = review?.player;
  const isLoading = isFinishing || clips.some(({ durationMs }) => durationMs !== null);
  const trailingButtons = (
    <>
      {!isCompact && (
        <IconButton icon="list" label="Recordings" onPress={() => setIsListVisible(true)} />
      )}
      <IconButton icon="close" label="Close player" onPress={reviewStore.closeReview} />
    </>
  );
  return (
    <View role="group" aria-label="Audio player" style={styles.container}>
      {(!player || isFinishing) && (
        <View style={styles.status}>
          {isLoading && <ActivityIndicator aria-label="Preparing" color={colors.accent} />}
          <Text role="status" color="textMuted" style={styles.fill}>
            {isLoading ? 'Preparing the recording…' : 'This recording can’t be played.'}
          </Text>
          {!player && trailingButtons}
        </View>
      )}
      {player && !isSingleRow && <Scrubber player={player} />}
      {player && (
        <View style={styles.controls}>
          {!isSingleRow && <SpeedButton player={player} />}
          <SkipButton player={player} direction={-1} />
          <PlayButton player={player} />
          <SkipButton player={player} direction={1} />
          {isSingleRow && (
            <View style={styles.scrubber}>
              <Scrubber player={player} isDurationHidden={isCompact} />
            </View>
          )}
          {isSingleRow && <SpeedButton player={player} />}
          <FlagButton addFlag={reviewStore.addFlag} />
          {trailingButtons}
        </View>
      )}
      <ClipListSheet
        clips={clips}
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
        onPlay={(position) => {
          setIsListVisible(false);
          reviewStore.playClip(origin, clips, position);
        }}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { padding: spacing.xs, borderRadius: radii.control, backgroundColor: colors.surface },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE_DP,
    paddingLeft: spacing.xs,
  },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
  scrubber: { flex: 1 },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
}));
