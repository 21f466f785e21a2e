import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { InkStyle } from '../../domain/ink/inkPath';
import { createThemedStyles, radii, TOUCH_TARGET_STYLE, Touchable } from '../../ui';

/** The medium width is the tool's default. */
const PRESETS = [
  { label: 'Thin line', heightDp: 2, widthsPt: { pen: 1, marker: 8 } },
  { label: 'Medium line', heightDp: 4, widthsPt: { pen: 1.5, marker: 14 } },
  { label: 'Thick line', heightDp: 8, widthsPt: { pen: 3, marker: 20 } },
];

export const WIDTH_PRESET_COUNT = PRESETS.length;

interface WidthPresetsProps {
  readonly inkStyle: InkStyle;
  readonly onChange: (widthPt: number) => void;
}

export function WidthPresets({
  inkStyle: { tool, widthPt },
  onChange,
}: WidthPresetsProps): ReactNode {
  const styles = useStyles();
  return PRESETS.map(({ label, heightDp, widthsPt }) => (
    <Touchable
      key={label}
      aria-label={label}
      isActive={widthsPt[tool] === widthPt}
      onPress={() => onChange(widthsPt[tool])}
      style={[TOUCH_TARGET_STYLE, widthsPt[tool] === widthPt && styles.activeButton]}
    >
      <View style={[styles.line, { height: heightDp }]} />
    </Touchable>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  activeButton: { borderRadius: radii.control, backgroundColor: colors.accentSoft },
  line: { width: 22, borderRadius: radii.page, backgroundColor: colors.text },
}));
