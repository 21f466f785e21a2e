import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, IconButton, radii, spacing, Text, Touchable } from '../../ui';
import { PagePicture } from './PagePicture';
import type { ScanStore } from './ScanStore';

const CELL_WIDTH_DP = 56;

export const PageStrip = observer(function PageStrip({
  store,
}: {
  readonly store: ScanStore;
}): ReactNode {
  const styles = useStyles();
  const { draft, selectedIndex } = store;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [widthDp, setWidthDp] = useState(0);
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, (selectedIndex + 0.5) * CELL_WIDTH_DP - widthDp / 2),
    });
  }, [selectedIndex, widthDp]);
  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}
      >
        {draft.pages.map((page, index) => (
          <Touchable
            key={page.photoPath}
            testID={`scan-thumbnail-${index}`}
            aria-label={`Page ${index + 1}`}
            isActive={index === selectedIndex}
            onPress={() => store.showPage(index)}
            style={[styles.cell, index === selectedIndex && styles.selectedCell]}
          >
            <View style={styles.thumbnail}>
              <PagePicture draft={draft} page={page} />
            </View>
            <Text variant="caption" isCentered isTabular>
              {index + 1}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <IconButton
        icon="add"
        label="Add page"
        caption="Add page"
        color="accent"
        onPress={() => store.showStep('camera')}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cell: {
    width: CELL_WIDTH_DP,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selectedCell: { backgroundColor: colors.accentSoft },
  thumbnail: { height: 48 },
}));
