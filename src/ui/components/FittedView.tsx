import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../domain/geometry/geometry';

interface FittedViewProps {
  /** Width divided by height. */
  readonly aspectRatio: number;
  readonly children: (size: Size) => ReactNode;
}

/** Centres the largest box of `aspectRatio` in the available space. */
export function FittedView({ aspectRatio, children }: FittedViewProps): ReactNode {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const size = { width, height: width / aspectRatio };
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <View style={[styles.box, size]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of flow, so that its size does not feed back into the container's.
  box: { position: 'absolute' },
});
