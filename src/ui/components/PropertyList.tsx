import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing } from '../theme/tokens';

export type Property = readonly [label: string, value: string];

export function PropertyList({
  properties,
}: {
  readonly properties: readonly Property[];
}): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {properties.map(([label, value]) => (
        <View key={label} accessible role="listitem" style={styles.row}>
          <Text color="textMuted">{label}</Text>
          <Text isTabular>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
