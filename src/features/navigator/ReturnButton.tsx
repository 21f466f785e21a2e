import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, createThemedStyles, IconButton, radii, shadows, spacing } from '../../ui';
import type { ReaderContext } from '../../editor/reader/ReaderContext';

export const ReturnButton = observer(function ReturnButton({
  reader: { navigation, editor },
}: {
  readonly reader: ReaderContext;
}): ReactNode {
  const styles = useStyles();
  const { returnPageIndex } = navigation;
  if (returnPageIndex === null || !editor.tools.isReading) return null;
  return (
    <View style={styles.container}>
      <Button
        variant="plain"
        icon="undo"
        label={`Return to page ${navigation.getPageLabel(returnPageIndex)}`}
        onPress={() => navigation.returnFromJump()}
        style={styles.button}
      />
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
  container: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  button: { paddingLeft: spacing.md, paddingRight: 0 },
}));
