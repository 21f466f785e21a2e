import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarTextScope, Text } from '../components/Text';
import { spacing } from '../theme/tokens';
import { FloatingPanel } from './FloatingPanel';
import { Overlay } from './Overlay';

/** In a shorter window, stacked buttons would leave no space for the message. */
const MIN_STACKED_WINDOW_HEIGHT_DP = 500;

interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /** Called by Back and Escape. A backdrop press is ignored, so an accidental touch loses no input. */
  readonly onClose: () => void;
  readonly buttons: ReactNode;
  /** True for more buttons than fit in a row. They are stacked, with the last on top. */
  readonly hasManyButtons?: boolean;
  /** Keeps the end of `children` in view when large text or the keyboard makes the body scroll. */
  readonly hasInput?: boolean;
  readonly children?: ReactNode;
}

export function Dialog({
  title,
  message,
  onClose,
  buttons,
  hasManyButtons,
  hasInput,
  children,
}: DialogProps): ReactNode {
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT_DP && hasManyButtons;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const revealInput = (): void => {
    if (hasInput) scrollRef.current?.scrollToEnd({ animated: false });
  };
  return (
    <Overlay onClose={onClose} closesOnBackdropPress={false}>
      <FloatingPanel label={title} width={400}>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          onLayout={revealInput}
          onContentSizeChange={revealInput}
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
        <View style={[styles.buttons, isStacked ? styles.stack : styles.row]}>
          <BarTextScope>{buttons}</BarTextScope>
        </View>
      </FloatingPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  stack: { flexDirection: 'column-reverse' },
  buttons: {
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.lg,
  },
});
