/** A stamp is a text box, so it moves, scales, recolours and exports like one. */
import type { PagePointer } from '../../canvas/input/pagePointer';
import { getContentSize } from '../../domain/geometry/pageGeometry';
import { createId } from '../../domain/id';
import { createStampRect } from '../../domain/items/annotationFactory';
import { MARK_TYPES } from '../../domain/items/markTypes';
import type { TextBox } from '../../domain/items/pageItems';
import { STAMP_SYMBOLS } from '../../domain/items/textBox';
import { SETTINGS } from '../../domain/settings';
import type { Editor } from '../../editor/Editor';
import { INSERT_GROUPS } from '../../editor/menuGroups';
import { PlacementTool } from '../../editor/PlacementTool';
import { formatDate, showError, type GroupedMenuItem } from '../../ui';
import type { LayoutLoader } from './TextBoxDraft';

/** `fontSizePt` is the size on US Letter. The tick and the cross fit a printed check box. */
const STAMPS = [
  { ...MARK_TYPES.date, fontSizePt: 12, isDate: true, getText: () => formatDate(Date.now()) },
  { ...MARK_TYPES.tick, fontSizePt: 11, getText: () => STAMP_SYMBOLS.tick },
  { ...MARK_TYPES.cross, fontSizePt: 11, getText: () => STAMP_SYMBOLS.cross },
] as const;

/** Exceeds the width of a date in any locale. */
const MAX_WIDTH_EM = 40;

/** Adds `stamp`, centred on `point`, and selects it. */
async function addStamp(
  { model, viewport, selection, settings }: Editor,
  loadLayout: LayoutLoader,
  stamp: (typeof STAMPS)[number],
  { pageId, pageIndex, point }: PagePointer,
): Promise<void> {
  const text = stamp.getText();
  const geometry = viewport.getPageGeometry(pageIndex);
  const { sizeEm } = await loadLayout({ text, maxWidthEm: MAX_WIDTH_EM });
  const { nextZIndex } = await model.contents.loadContent(pageId);
  if (model.getPageIndex(pageId) < 0) return;
  const rect = createStampRect(geometry, point, {
    width: sizeEm.width * stamp.fontSizePt,
    height: sizeEm.height * stamp.fontSizePt,
  });
  const box: TextBox = {
    kind: 'textBox',
    id: createId(),
    pageId,
    zIndex: nextZIndex,
    createdAt: Date.now(),
    rect,
    text,
    fontSizePt: getContentSize(rect).height / sizeEm.height,
    color: settings.getSetting(SETTINGS.textStyle).color,
    ...('isDate' in stamp && { isDate: true }),
  };
  model.applyChange({ added: [box], removed: [] });
  selection.selectItems([box]);
}

export function listStampItems(editor: Editor, loadLayout: LayoutLoader): GroupedMenuItem[] {
  const { tools, model } = editor;
  return STAMPS.map((stamp) => {
    const name = stamp.label.toLowerCase();
    const tool = new PlacementTool(tools, `Tap where the ${name} goes`, (pointer) => {
      model.saveQueue.status
        .trackWrite(addStamp(editor, loadLayout, stamp, pointer))
        .catch((error: unknown) => showError(error, `Couldn’t add the ${name}`));
    });
    const { label, icon } = stamp;
    return { label, icon, group: INSERT_GROUPS.sign, onPress: () => tools.selectTool(tool) };
  });
}
