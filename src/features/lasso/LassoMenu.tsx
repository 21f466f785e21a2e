import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import type { Editor } from '../../editor/Editor';
import { findRecolorableItems } from '../../domain/items/recolor';
import { ColorPicker, IconButton, Sheet, useAnchorRef } from '../../ui';
import { INK_COLORS } from '../../editor/inkColors';
import { SelectionMenu } from '../../editor/SelectionMenu';
import { HandwritingActions } from './HandwritingActions';
import { listPenStrokes } from './handwritingConversion';
import { canCopySelection, copySelection, cutSelection, duplicateSelection } from './itemClipboard';
import { recolorItem } from '../../domain/items/itemOperations';
import { isMarkSelected } from '../../editor/selection/isMarkSelected';

/** The actions on selected strokes, text boxes and images. An annotation has a menu of its own. */
export const LassoMenu = observer(function LassoMenu({
  editor,
  children,
}: {
  readonly editor: Editor;
  readonly children: ReactNode;
}): ReactNode {
  const anchorRef = useAnchorRef();
  const [isPickingColor, setIsPickingColor] = useState(false);
  const { selection, model, viewport } = editor;
  const { frame, items, isDragging } = selection;
  if (!frame || isDragging || isMarkSelected(editor)) return null;
  const canCopy = canCopySelection(editor);
  const { coloredItems, tool } = findRecolorableItems(items);
  // Another app's ink is not among the page's items, so a text box could not replace it.
  const content = model.contents.getContent(frame.pageId);
  const penStrokes = listPenStrokes(items).filter(({ id }) => content?.getItem(id));
  const recolorItems = (color: string): void =>
    model.applyChange({
      removed: coloredItems,
      added: coloredItems.map((item) => recolorItem(item, color)),
    });
  return (
    <SelectionMenu
      viewport={viewport}
      pageIndex={frame.pageIndex}
      rect={frame.rect}
      label="Selection"
      onCut={canCopy ? () => cutSelection(editor) : undefined}
      onDelete={() => selection.deleteItems()}
    >
      {canCopy && (
        <>
          <IconButton icon="cut" label="Cut" onPress={() => cutSelection(editor)} />
          <IconButton
            icon="copy"
            label="Copy"
            onPress={() => {
              copySelection(editor);
              selection.clear();
            }}
          />
          <IconButton
            icon="duplicate"
            label="Duplicate"
            onPress={() => duplicateSelection(editor)}
          />
        </>
      )}
      {coloredItems.length > 0 && (
        <IconButton
          ref={anchorRef}
          icon="palette"
          label="Change colour"
          onPress={() => setIsPickingColor(true)}
        />
      )}
      {penStrokes.length > 0 && <HandwritingActions editor={editor} strokes={penStrokes} />}
      {children}
      <IconButton
        icon="trash"
        label="Delete"
        color="danger"
        onPress={() => selection.deleteItems()}
      />
      <Sheet
        isVisible={isPickingColor}
        onClose={() => setIsPickingColor(false)}
        closeLabel="Done"
        title="Colour"
        anchorRef={anchorRef}
      >
        <ColorPicker
          presets={INK_COLORS[tool]}
          value={coloredItems.at(0)?.color ?? INK_COLORS.pen[0].color}
          onChange={recolorItems}
        />
      </Sheet>
    </SelectionMenu>
  );
});
