import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Editor } from '../Editor';
import {
  createThemedStyles,
  IconButton,
  MenuButton,
  radii,
  spacing,
  TOUCH_TARGET_SIZE_DP,
} from '../../ui';
import type { EditorFeature } from '../EditorFeature';
import { FeatureSlot } from '../FeatureSlot';
import { InkPresets } from './InkPresets';
import { ToolOptionsButton } from './ToolOptionsButton';
import type { ToolbarTool } from '../tools/Tool';

interface ToolbarProps {
  readonly editor: Editor;
  readonly features: readonly EditorFeature[];
  readonly widthDp: number;
  /** Called after each press of a tool's button, even if that tool was active. */
  readonly onToolPress: (tool: ToolbarTool) => void;
}

const MIN_FULL_WIDTH_DP = 720;
/** Insert, Undo and Redo. */
const FIXED_BUTTON_COUNT = 3;
/** The gaps between the three trays, and beside them. */
const TRAY_SPACING_DP = 4 * spacing.sm;

/** One row. Where it is narrow it has eight slots, two of which change with a PDF's active tool. */
export const Toolbar = observer(function Toolbar({
  editor,
  features,
  widthDp,
  onToolPress,
}: ToolbarProps): ReactNode {
  const styles = useStyles();
  const { tools, model } = editor;
  const isFullWidth = widthDp >= MIN_FULL_WIDTH_DP;
  const isPdf = editor.pdf !== null;
  const { isReading } = tools;
  const inkTools = [
    tools.pen,
    tools.marker,
    tools.eraser,
    ...features.flatMap(({ toolbarTools }) => toolbarTools ?? []),
  ];
  const hasInkOptions = !isPdf || inkTools.some((tool) => tools.isActive(tool));

  const selectTool = (tool: ToolbarTool): void => {
    tools.selectTool(tool);
    onToolPress(tool);
  };
  const renderToolButton = (tool: ToolbarTool): ReactNode => (
    <IconButton
      key={tool.button.label}
      {...tool.button}
      isActive={tools.isActive(tool)}
      onPress={() => selectTool(tool)}
    />
  );
  const readButton = renderToolButton(tools.read);
  const inkButtons = inkTools.map(renderToolButton);
  const featureButtons = <FeatureSlot features={features} slot="toolButton" />;
  const optionsButton = <ToolOptionsButton tools={tools} />;
  const insertButton = (
    <MenuButton
      label="Insert"
      title="Insert"
      icon="add"
      items={features.flatMap(({ insertItems }) => insertItems ?? [])}
    />
  );
  const historyButtons = (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        isDisabled={!model.canUndo}
        onPress={() => editor.undo()}
      />
      <IconButton
        icon="redo"
        label="Redo"
        isDisabled={!model.canRedo}
        onPress={() => editor.redo()}
      />
    </>
  );

  if (!isFullWidth) {
    return (
      <View role="toolbar" aria-label="Tools" style={styles.narrowBar}>
        {inkButtons}
        {hasInkOptions ? optionsButton : featureButtons}
        {isPdf && !isReading ? readButton : insertButton}
        {historyButtons}
      </View>
    );
  }
  const slotCount = Math.floor((widthDp - TRAY_SPACING_DP) / TOUCH_TARGET_SIZE_DP);
  const featureButtonCount = features.filter(({ toolButton }) => Boolean(toolButton)).length;
  const usedSlotCount = Number(isPdf) + inkTools.length + featureButtonCount + FIXED_BUTTON_COUNT;
  return (
    <View role="toolbar" aria-label="Tools" style={styles.fullBar}>
      <View style={styles.tray}>
        {isPdf && readButton}
        {inkButtons}
        {featureButtons}
        {insertButton}
      </View>
      <View style={styles.tray}>
        <InkPresets tools={tools} slotCount={slotCount - usedSlotCount} onSelectTool={selectTool} />
      </View>
      <View style={styles.tray}>{historyButtons}</View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  narrowBar: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: spacing.xs },
  fullBar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  tray: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
