import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import {
  createThemedStyles,
  Icon,
  IconButton,
  Menu,
  radii,
  Text,
  TOUCH_TARGET_SIZE_DP,
  Touchable,
  useAnchorRef,
} from '../../../ui';
import type { PlayerStore } from '../../../documents/recording/PlayerStore';
import { PLAYBACK_RATES } from '../../../documents/recording/Review';

export interface PlayerProps {
  readonly player: PlayerStore;
}

const SKIP_SECONDS = 10;

export const PlayButton = observer(function PlayButton({ player }: PlayerProps): ReactNode {
  const styles = useStyles();
  const { isPlaying } = player;
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      color="onAccent"
      isFilled
      style={styles.playButton}
      onPress={() => (isPlaying ? player.pause() : player.play())}
    />
  );
});

export function SkipButton({ player, direction }: PlayerProps & { direction: -1 | 1 }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${direction < 0 ? 'Rewind' : 'Forward'} ${SKIP_SECONDS} seconds`}
      style={styles.button}
      onPress={() => player.skipBy(direction * SKIP_SECONDS * 1000)}
    >
      <Icon name={direction < 0 ? 'rotateLeft' : 'rotateRight'} size={30} />
      <Text allowFontScaling={false} style={styles.skipText}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

export const SpeedButton = observer(function SpeedButton({ player }: PlayerProps): ReactNode {
  const styles = useStyles();
  const anchorRef = useAnchorRef();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const items = PLAYBACK_RATES.map((rate) => ({
    label: `${rate}×`,
    isChecked: rate === player.rate,
    onPress: () => player.setRate(rate),
  }));
  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={`Speed ${player.rate}×`}
        style={styles.button}
        onPress={() => setIsMenuVisible(true)}
      >
        <Text variant="label" isTabular>{`${player.rate}×`}</Text>
      </Touchable>
      <Menu
        title="Playback speed"
        items={items}
        anchorRef={anchorRef}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: TOUCH_TARGET_SIZE_DP,
    height: TOUCH_TARGET_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  playButton: { width: 56, backgroundColor: colors.accent },
  skipText: { position: 'absolute', top: 18, fontSize: 10, lineHeight: 12, fontWeight: '700' },
}));
