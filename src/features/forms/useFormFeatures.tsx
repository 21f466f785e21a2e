import { useEffect, useMemo } from 'react';
import type { WidgetLocation } from '../../domain/forms/formField';
import { hideToast, showError, showToast, useBackHandler } from '../../ui';
import type { ReaderFeature } from '../../editor/ReaderFeature';
import type { ReaderStore } from '../../screens/workspace/ReaderStore';
import { useServices } from '../../services/AppServices';
import { FieldPanel } from './FieldPanel';
import { createDrawingExtension, createInputExtension } from './formExtensions';
import { FormStore } from './FormStore';

/**
 * Fields lie under everything that the user has put on the page. So `drawing` must be the first
 * feature, and `input` must follow those that handle taps on the user's marks. `onSign` receives a
 * tapped signature field, and must be memoised.
 */
export function useFormFeatures(
  { editor, session: { pdf } }: ReaderStore,
  onSign: (widget: WidgetLocation) => void,
): Record<'drawing' | 'input', ReaderFeature> {
  const { pdfEngine, storage } = useServices();
  const store = useMemo(() => new FormStore(editor, pdf, pdfEngine), [editor, pdf, pdfEngine]);
  const drawingExtension = useMemo(() => createDrawingExtension(store), [store]);
  const inputExtension = useMemo(() => createInputExtension(store, onSign), [store, onSign]);
  const { focus, fields } = store;
  const { activeTool } = editor.tools;
  useEffect(() => {
    const controller = new AbortController();
    store
      .loadForm(storage.items, controller.signal)
      .catch((error: unknown) => showError(error, 'Couldn’t read the form'));
    return () => controller.abort();
  }, [store, storage]);
  useEffect(() => {
    if (activeTool !== 'read') store.clearFocus();
  }, [store, activeTool]);
  // While a field has the focus, the panel shows the message.
  const toastMessage = !focus && store.problemMessage;
  useEffect(() => {
    if (toastMessage) showToast(toastMessage, { tone: 'error' });
    return toastMessage ? hideToast : undefined;
  }, [toastMessage]);
  useBackHandler(focus !== null, () => store.finishEditing());
  const onPress = (): void => store.focusFirstField();
  return {
    drawing: { extension: drawingExtension },
    input: {
      extension: inputExtension,
      menuItems: fields.length > 0 ? [{ label: 'Fill in form', icon: 'rename', onPress }] : [],
      footer: focus && <FieldPanel store={store} {...focus} />,
    },
  };
}
