import { useEffect, useMemo } from 'react';
import { showError, useBackHandler } from '../../ui';
import type { ReaderFeature } from '../reader/ReaderFeature';
import type { ReaderStore } from '../reader/ReaderStore';
import { useServices } from '../shell/ServicesContext';
import { FieldPanel } from './FieldPanel';
import { createDrawingExtension, createInputExtension } from './formExtensions';
import { FormStore } from './FormStore';

function reportLoadError(error: unknown): void {
  showError(error, 'Couldn’t read the form');
}

/**
 * Fields lie under everything that the user has put on the page. So `drawing` must be the first
 * feature, and `input` must follow those that handle taps on the user's marks.
 */
export function useFormFeatures(
  { editor, session: { pdf } }: ReaderStore,
  _onSign?: unknown,
): Record<'drawing' | 'input', ReaderFeature> {
  const { pdfEngine, storage } = useServices();
  const store = useMemo(() => new FormStore(editor, pdf, pdfEngine), [editor, pdf, pdfEngine]);
  const drawingExtension = useMemo(() => createDrawingExtension(store), [store]);
  const inputExtension = useMemo(() => createInputExtension(store), [store]);
  const { focus, fields } = store;
  const { activeTool } = editor.tools;
  useEffect(() => void store.loadFields(storage.items).catch(reportLoadError), [store, storage]);
  useEffect(() => {
    if (activeTool !== 'read') store.clearFocus();
  }, [store, activeTool]);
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
