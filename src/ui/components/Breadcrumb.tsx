import { Fragment, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BarTextScope, Text } from './Text';
import { spacing, TOUCH_TARGET_SIZE_DP } from '../theme/tokens';
import { Touchable } from './Touchable';

interface BreadcrumbProps {
  /** From the root to the current folder. */
  readonly names: readonly string[];
  /** Receives the index in `names` of an ancestor. */
  readonly onSelect: (index: number) => void;
  /** Identifies the part below the root. */
  readonly testID?: string;
}

export function Breadcrumb({ names, onSelect, testID }: BreadcrumbProps): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [rootSegment, ...segments] = names.map((name, index) => {
    const isCurrent = index === names.length - 1;
    const label = (
      <Text variant="label" color={isCurrent ? 'textMuted' : 'accent'} numberOfLines={1}>
        {name}
      </Text>
    );
    return isCurrent ? (
      <View key={index} style={styles.segment}>
        {label}
      </View>
    ) : (
      <Fragment key={index}>
        <Touchable onPress={() => onSelect(index)} style={styles.segment}>
          {label}
        </Touchable>
        <Text color="textMuted" aria-hidden>
          {' › '}
        </Text>
      </Fragment>
    );
  });
  return (
    <View role="navigation" aria-label="Folder path" style={styles.container}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.row}
      >
        <BarTextScope>
          {rootSegment}
          <View testID={testID} style={styles.row}>
            {segments}
          </View>
        </BarTextScope>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  segment: {
    minWidth: TOUCH_TARGET_SIZE_DP,
    maxWidth: 240,
    minHeight: TOUCH_TARGET_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
