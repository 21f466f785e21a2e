import { encodeQR } from 'qr';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii } from '../../ui';

const QUIET_ZONE_MODULE_COUNT = 4;
const MODULE_SIZE_DP = 4;

/** Black on white in both themes, which scanners need. */
export function QrCode({
  text,
  label,
}: {
  readonly text: string;
  readonly label: string;
}): ReactNode {
  const { pathData, moduleCount } = useMemo(() => {
    const rows = encodeQR(text, 'raw', { border: QUIET_ZONE_MODULE_COUNT });
    const squares = rows.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { pathData: squares.join(''), moduleCount: rows.length };
  }, [text]);
  const sizeDp = moduleCount * MODULE_SIZE_DP;
  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={sizeDp} height={sizeDp} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={pathData} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.control, backgroundColor: 'white' },
});
