import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { spacing } from '../theme/tokens';
import { FloatingPanel } from './FloatingPanel';
import { Overlay } from './Overlay';

interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /** Called by Back and Escape. A backdrop press is ignored, so an accidental touch loses no input. */
  readonly onClose: () => void;
  readonly buttons: ReactNode;
  readonly children?: ReactNode;
}

export function Dialog({ title, message, onClose, buttons, children }: DialogProps): ReactNode {
  return (
    <Overlay onClose={onClose} closesOnBackdropPress={false}>
      <FloatingPanel label={title} width={400}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
          {children}
        </ScrollView>
        <View style={styles.buttons}>{buttons}</View>
      </FloatingPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.lg,
  },
});
