import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Destination } from '../../documents/export/sendDocument';
import {
  createThemedStyles,
  useIsTextLarge,
  Icon,
  radii,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
  Touchable,
  type IconName,
} from '../../ui';

/** The system's share sheet lists both other apps and nearby devices. */
const ACTIONS: readonly { label: string; icon: IconName; destination: Destination }[] = [
  { label: 'Print', icon: 'printer', destination: 'print' },
  { label: 'Email', icon: 'mail', destination: 'email' },
  { label: 'Open in another app', icon: 'externalLink', destination: 'share' },
  { label: 'Send to nearby device', icon: 'nearby', destination: 'share' },
];
/** In a lower window, two rows of buttons would leave no space for the options. */
const MIN_TWO_ROW_HEIGHT_DP = 480;

export function DestinationButtons({
  onSend,
}: {
  readonly onSend: (destination: Destination) => void;
}): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const hasOneRow = height < MIN_TWO_ROW_HEIGHT_DP && width > height;
  return (
    <View style={[styles.actions, hasOneRow && styles.singleRow]}>
      {ACTIONS.map(({ label, icon, destination }) => (
        <Touchable
          key={label}
          aria-label={label}
          style={[
            styles.action,
            isTextLarge && styles.textAction,
            hasOneRow && (destination === 'share' ? styles.wideAction : styles.narrowAction),
          ]}
          onPress={() => onSend(destination)}
        >
          {!isTextLarge && <Icon name={icon} color="accent" />}

          <Text variant="label" isCentered={isTextLarge} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  singleRow: { flexWrap: 'nowrap' },
  action: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  // Without its icon, a large label needs no more lines than a small one.
  textAction: {
    minHeight: TOUCH_TARGET_SIZE_DP,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  narrowAction: { flexBasis: 'auto', flexGrow: 0, gap: spacing.sm },
  wideAction: { flexBasis: 'auto', flexShrink: 1, gap: spacing.sm, paddingRight: spacing.xs },
  label: { flexShrink: 1 },
}));
