import type { WidgetLocation } from '../../domain/forms/formField';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';
import type { FormStore } from './FormStore';
import { Rect } from '@shopify/react-native-skia';
import { inflateRect } from '../../domain/geometry/geometry';
import { lightColors } from '../../ui/theme/tokens';

const FOCUS_RING_WIDTH_DP = 2;

/** Outlines the focused field, and clears the focus on any tap, without consuming the tap. */
export function createFocusHandler(store: FormStore): InputHandler {
  return {
    priority: INPUT_PRIORITY.formFocus,
    get hasSelection() {
      return store.focus !== null;
    },
    handleTap() {
      store.clearFocus();
      return false;
    },
    handleStrokeStart: () => store.clearFocus(),
    handleToolChange: () => store.clearFocus(),
    renderPageLayer(layer, { pageIndex, scale }) {
      const widget = layer === 'selection' ? store.focus?.widget : undefined;
      if (widget?.pageIndex !== pageIndex) return null;
      const widthPt = FOCUS_RING_WIDTH_DP / scale;
      const rect = inflateRect(widget.rect, widthPt / 2);
      return <Rect rect={rect} style="stroke" strokeWidth={widthPt} color={lightColors.accent} />;
    },
  };
}

export function createFieldHandler(
  store: FormStore,
  onSign: (widget: WidgetLocation) => void,
): InputHandler {
  return {
    priority: INPUT_PRIORITY.formField,
    handleTap(pointer) {
      const target = store.editor.tools.activeTool.targets?.pdfContent && store.findWidget(pointer);
      if (!target) return false;
      if (target.field) store.activateWidget(target);
      else onSign(target.widget);
      return true;
    },
  };
}
