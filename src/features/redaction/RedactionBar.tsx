import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  BarTextScope,
  Button,
  createThemedStyles,
  formatCount,
  Icon,
  IconButton,
  spacing,
  Text,
  useIsTextLarge,
} from '../../ui';

interface RedactionBarProps {
  readonly markCount: number;
  readonly onApply: () => void;
  readonly onDismiss: () => void;
}

/** One row above the canvas, so that marks are not mistaken for a finished redaction. */
export function RedactionBar({ markCount, onApply, onDismiss }: RedactionBarProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.bar}>
      {!isTextLarge && <Icon name="redact" color="accent" />}
      <BarTextScope>
        <Text role="status" style={[styles.count, !isTextLarge && styles.indented]}>
          {formatCount(markCount, 'mark')}
        </Text>
        <Button variant="plain" label="Apply redactions" onPress={onApply} style={styles.button} />
      </BarTextScope>
      <IconButton icon="close" label="Hide this bar" onPress={onDismiss} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.accentSoft,
  },
  count: { flex: 1 },
  indented: { paddingLeft: spacing.sm },
  button: { flexShrink: 1, paddingHorizontal: spacing.sm },
}));
