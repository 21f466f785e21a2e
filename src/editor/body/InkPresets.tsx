import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { clampValue } from '../../domain/geometry/geometry';
import type { InkStyle } from '../../domain/ink/inkPath';
import { ColorSwatch, createThemedStyles, radii, TOUCH_TARGET_STYLE, Touchable } from '../../ui';
import type { Toolbox } from '../Toolbox';
import type { ToolbarTool } from '../tools/Tool';
import { WIDTH_PRESET_COUNT, WidthPresets } from '../tools/WidthPresets';
import { ToolOptionsButton } from './ToolOptionsButton';

interface InkPresetsProps {
  readonly tools: Toolbox;
  /** The number of buttons that fit. The colours take those that the others leave. */
  readonly slotCount: number;
  readonly onSelectTool: (tool: ToolbarTool) => void;
}

const MIN_COLOR_COUNT = 2;
const MAX_COLOR_COUNT = 4;

/** The colours, widths and options button of a wide toolbar. */
export const InkPresets = observer(function InkPresets({
  tools,
  slotCount,
  onSelectTool,
}: InkPresetsProps): ReactNode {
  const styles = useStyles();
  const { inkTool } = tools;
  const inkStyle = inkTool.style;
  const updateStyle = (fields: Partial<InkStyle>): void => {
    inkTool.updateStyle(fields);
    if (!tools.activeInkType) onSelectTool(inkTool);
  };
  const presets = inkTool.colors.slice(
    0,
    clampValue(slotCount - WIDTH_PRESET_COUNT - 1, MIN_COLOR_COUNT, MAX_COLOR_COUNT),
  );
  return (
    <>
      {presets.map(({ name, color }) => (
        <Touchable
          key={color}
          aria-label={`${name} ink`}
          isActive={color === inkStyle.color}
          onPress={() => updateStyle({ color })}
          style={[TOUCH_TARGET_STYLE, color === inkStyle.color && styles.activeSwatch]}
        >
          <ColorSwatch color={color} size={color === inkStyle.color ? 26 : 20} />
        </Touchable>
      ))}
      <WidthPresets inkStyle={inkStyle} onChange={(widthPt) => updateStyle({ widthPt })} />
      <ToolOptionsButton
        tools={tools}
        isColorHidden={presets.some(({ color }) => color === inkStyle.color)}
      />
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  activeSwatch: { borderRadius: radii.control, backgroundColor: colors.accentSoft },
}));
