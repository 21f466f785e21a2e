import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { NavigationStore } from '../../editor/navigation/NavigationStore';
import {
  BarTextScope,
  Button,
  createThemedStyles,
  IconButton,
  spacing,
  useToastClearance,
} from '../../ui';

/** Offers the way back from a jump. It takes a row of its own, so that it covers no text. */
export const ReturnBar = observer(function ReturnBar({
  navigation,
}: {
  readonly navigation: NavigationStore;
}): ReactNode {
  const styles = useStyles();
  const { returnPageIndex } = navigation;
  const handleLayout = useToastClearance(returnPageIndex !== null);
  if (returnPageIndex === null) return null;
  return (
    <View style={styles.bar} onLayout={handleLayout}>
      <BarTextScope>
        <Button
          variant="plain"
          icon="arrowLeft"
          label={`Return to page ${navigation.getPageLabel(returnPageIndex)}`}
          onPress={() => navigation.returnFromJump()}
          style={styles.button}
        />
      </BarTextScope>
      <IconButton
        icon="close"
        label="Stay on this page"
        color="textMuted"
        onPress={() => navigation.clearHistory()}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
  },
  button: { flexShrink: 1 },
}));
