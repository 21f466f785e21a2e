import { useEffect, useMemo } from 'react';
import type { WidgetLocation } from '../../domain/forms/formField';
import { BarTextScope, hideToast, showError, showToast } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { MORE_GROUPS } from '../../editor/menuGroups';
import { useServices } from '../../services/AppServices';
import { FieldPanel } from './FieldPanel';
import { createFormOverlay } from './formOverlay';
import { FormStore } from './FormStore';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';
import { createFieldHandler, createFocusHandler } from './formHandlers';

/** `onSign` receives a tapped signature field, and must be memoised. Call it from an observer. */
export function useFormFeature(
  { editor, pdf, textSource }: ReaderContext,
  onSign: (widget: WidgetLocation) => void,
  targetFieldName?: string,
): EditorFeature {
  const { pdfEngine, storage } = useServices();
  const store = useMemo(
    () => new FormStore(editor, pdf, textSource, pdfEngine),
    [editor, pdf, textSource, pdfEngine],
  );
  const handlers = useMemo(
    () => [createFocusHandler(store), createFieldHandler(store, onSign)],
    [store, onSign],
  );
  const { focus, fields } = store;
  useEffect(() => {
    const controller = new AbortController();
    store
      .loadForm(storage.items, controller.signal)
      .catch((error: unknown) => showError(error, 'Couldn’t read the form'));
    return () => controller.abort();
  }, [store, storage]);
  useEffect(() => {
    if (targetFieldName !== undefined) store.requestFocus(targetFieldName);
  }, [store, targetFieldName]);
  useEffect(() => editor.sceneState.addOverlay(createFormOverlay(store)), [editor, store]);
  // While a field has the focus, the panel shows the message.
  const toastMessage = !focus && store.problemMessage;
  useEffect(() => {
    if (toastMessage) showToast(toastMessage, { tone: 'error' });
    return toastMessage ? hideToast : undefined;
  }, [toastMessage]);
  usePaneBackHandler(focus !== null, () => store.finishEditing());
  const onPress = (): void => store.focusField(fields[0]);
  return {
    handlers,
    menuItems:
      fields.length > 0
        ? [{ label: 'Fill in form', icon: 'rename', group: MORE_GROUPS.document, onPress }]
        : [],
    footer: focus && (
      <BarTextScope>
        <FieldPanel store={store} {...focus} />
      </BarTextScope>
    ),
  };
}
