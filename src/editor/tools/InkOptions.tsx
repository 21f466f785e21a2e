import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARKER_OPACITY, type InkStyle } from '../../domain/ink/inkPath';
import { TOOL_SETTINGS, type Setting } from '../../domain/settings';
import { useServices } from '../../services/AppServices';
import { useSetting } from '../../services/useSetting';
import { Checkbox, ColorPicker, createThemedStyles, radii, Slider, spacing, Text } from '../../ui';
import { canFingerUseTool } from './stylusMode';
import { WidthPresets } from './WidthPresets';

export interface InkOptionsProps {
  readonly setting: Setting<InkStyle>;
  readonly colors: readonly { readonly name: string; readonly color: string }[];
}

export const InkOptions = observer(function InkOptions({
  setting,
  colors,
}: InkOptionsProps): ReactNode {
  const styles = useStyles();
  const { settings } = useServices().storage;
  const [inkStyle, setInkStyle] = useSetting(setting);
  const [isShapeSnapEnabled, setShapeSnapEnabled] = useSetting(TOOL_SETTINGS.isShapeSnapEnabled);
  const [, setStylusMode] = useSetting(TOOL_SETTINGS.stylusMode);
  const { tool, color, widthPt } = inkStyle;
  const setWidth = (value: number): void => setInkStyle({ ...inkStyle, widthPt: value });
  return (
    <>
      <View aria-hidden style={styles.preview}>
        <Svg width={240} height={56}>
          <Path
            d="M16 36C52 4 84 14 120 28S190 50 224 20"
            fill="none"
            stroke={color}
            strokeWidth={widthPt}
            strokeLinecap="round"
            strokeOpacity={tool === 'marker' ? MARKER_OPACITY : 1}
          />
        </Svg>
      </View>
      <ColorPicker
        presets={colors}
        value={color}
        onChange={(value) => setInkStyle({ ...inkStyle, color: value })}
      />
      <View style={styles.row}>
        <Text variant="label" style={styles.fill}>
          Width
        </Text>
        <WidthPresets inkStyle={inkStyle} onChange={setWidth} />
      </View>
      <View style={styles.row}>
        <Slider
          label="Width"
          value={widthPt}
          valueText={`${widthPt} pt`}
          min={1}
          max={20}
          step={0.5}
          onChange={setWidth}
          style={styles.fill}
        />
        <Text isTabular style={styles.widthText}>{`${widthPt} pt`}</Text>
      </View>
      <Checkbox
        label="Hold to make shapes"
        isChecked={isShapeSnapEnabled}
        onChange={setShapeSnapEnabled}
      />
      {(settings.getSetting(TOOL_SETTINGS.hasDetectedStylus) || !canFingerUseTool(settings)) && (
        <Checkbox
          label="Write with a finger too"
          isChecked={canFingerUseTool(settings)}
          onChange={(isChecked) => setStylusMode(isChecked ? 'fingerAndStylus' : 'automatic')}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  preview: { alignItems: 'center', borderRadius: radii.control, backgroundColor: colors.paper },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  widthText: { minWidth: 56, textAlign: 'right' },
}));
