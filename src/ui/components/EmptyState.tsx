import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from './icons';
import { Illustration } from './Illustration';
import { useFontScale } from '../theme/theme';
import { Text } from './Text';
import { spacing } from '../theme/tokens';

const ILLUSTRATION_MIN_WINDOW_HEIGHT_DP = 520;
const TITLE_MAX_WIDTH_DP = 270;

interface EmptyStateProps {
  readonly icon?: IconName;
  readonly title: string;
  readonly message?: string;
  /** The next actions, as buttons. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale('title');
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {height >= ILLUSTRATION_MIN_WINDOW_HEIGHT_DP * fontScale && <Illustration icon={icon} />}
      <View style={styles.texts}>
        <Text
          variant="title"
          role="heading"
          isCentered
          style={{ maxWidth: TITLE_MAX_WIDTH_DP * fontScale }}
        >
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { width: '100%', maxWidth: 380, alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
