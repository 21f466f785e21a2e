import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, createThemedStyles, formatCount, Icon, IconButton, spacing, Text } from '../../ui';

interface RedactionBarProps {
  readonly markCount: number;
  readonly onApply: () => void;
  readonly onDismiss: () => void;
}

/** One row above the canvas, so that marks are not mistaken for a finished redaction. */
export function RedactionBar({ markCount, onApply, onDismiss }: RedactionBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Icon name="redact" color="accent" />
      <Text role="status" style={styles.count}>
        {formatCount(markCount, 'mark')}
      </Text>
      <Button variant="plain" label="Apply redactions" onPress={onApply} style={styles.button} />
      <IconButton icon="close" label="Hide this bar" onPress={onDismiss} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.accentSoft,
  },
  count: { flex: 1, paddingLeft: spacing.md },
  button: { flexShrink: 1, paddingHorizontal: spacing.md },
}));
