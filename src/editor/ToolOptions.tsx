import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ToolStore } from '../canvas/ToolStore';
import { MARKER_OPACITY } from '../domain/ink/inkPath';
import {
  Checkbox,
  ColorPicker,
  ColorSwatch,
  createThemedStyles,
  Icon,
  radii,
  SegmentedControl,
  Sheet,
  Slider,
  spacing,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  useAnchorRef,
} from '../ui';
import { INK_COLORS } from './inkColors';

interface ToolProps {
  readonly tools: ToolStore;
}

const ERASER_MODES = [
  { value: 'stroke', label: 'Whole strokes' },
  { value: 'partial', label: 'Partial' },
] as const;

const ERASER_SIZES = [
  { value: 4, label: 'Small' },
  { value: 8, label: 'Medium' },
  { value: 20, label: 'Large' },
];

const InkOptions = observer(function InkOptions({ tools }: ToolProps): ReactNode {
  const styles = useStyles();
  const { inkStyle, settings } = tools;
  const { tool, color, widthPt } = inkStyle;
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
        presets={INK_COLORS[tool]}
        value={color}
        onChange={(value) => tools.updateSetting(tool, { ...inkStyle, color: value })}
      />
      <View style={styles.row}>
        <Text variant="label">Width</Text>
        <Slider
          label="Width"
          value={widthPt}
          valueText={`${widthPt} pt`}
          min={1}
          max={20}
          step={0.5}
          onChange={(value) => tools.updateSetting(tool, { ...inkStyle, widthPt: value })}
          style={styles.slider}
        />
        <Text isTabular style={styles.widthText}>{`${widthPt} pt`}</Text>
      </View>
      <Checkbox
        label="Hold to make shapes"
        isChecked={settings.isShapeSnapEnabled}
        onChange={(isChecked) => tools.updateSetting('isShapeSnapEnabled', isChecked)}
      />
      {(settings.hasDetectedStylus || !tools.canFingerUseTool) && (
        <Checkbox
          label="Write with a finger too"
          isChecked={tools.canFingerUseTool}
          onChange={(isChecked) =>
            tools.updateSetting('stylusMode', isChecked ? 'fingerAndStylus' : 'automatic')
          }
        />
      )}
    </>
  );
});

const EraserOptions = observer(function EraserOptions({ tools }: ToolProps): ReactNode {
  const { eraser } = tools.settings;
  return (
    <>
      <SegmentedControl
        label="Eraser type"
        options={ERASER_MODES}
        value={eraser.mode}
        onChange={(mode) => tools.updateSetting('eraser', { ...eraser, mode })}
      />
      <SegmentedControl
        label="Eraser size"
        options={ERASER_SIZES}
        value={eraser.radiusDp}
        onChange={(radiusDp) => tools.updateSetting('eraser', { ...eraser, radiusDp })}
      />
      <Checkbox
        label="Erase highlighter only"
        isChecked={eraser.isMarkerOnly}
        onChange={(isMarkerOnly) => tools.updateSetting('eraser', { ...eraser, isMarkerOnly })}
      />
    </>
  );
});

/** Shows the active colour, and opens the active tool's options. */
export const ToolOptionsButton = observer(function ToolOptionsButton({
  tools,
  isColorHidden,
}: ToolProps & { readonly isColorHidden?: boolean }): ReactNode {
  const styles = useStyles();
  const anchorRef = useAnchorRef();
  const [isVisible, setIsVisible] = useState(false);
  const isEraser = tools.activeTool === 'eraser';
  const title = isEraser ? 'Erasing options' : 'Colour and width';
  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={title}
        onPress={() => setIsVisible(true)}
        style={styles.button}
      >
        {isEraser || isColorHidden ? (
          <Icon name="sliders" />
        ) : (
          <ColorSwatch color={tools.inkStyle.color} size={28} icon="chevronDown" />
        )}
      </Touchable>
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={title}
        anchorRef={anchorRef}
      >
        {isEraser ? <EraserOptions tools={tools} /> : <InkOptions tools={tools} />}
      </Sheet>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  preview: { alignItems: 'center', borderRadius: radii.control, backgroundColor: colors.paper },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1 },
  widthText: { minWidth: 56, textAlign: 'right' },
}));
