import { useIsFocused } from 'expo-router';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { Fragment, useEffect, useState, type ReactNode } from 'react';
import type { Editor } from '../../canvas/Editor';
import { useBackHandler } from '../../ui';
import { usePane } from '../../editor/usePane';
import {
  useAnnotationFeatures,
  useAnnotationStore,
} from '../../features/annotations/useAnnotationFeatures';
import { EditorBody } from '../../editor/EditorBody';
import { useSharedFeatures } from './useSharedFeatures';
import { useShortcut } from '../../editor/useShortcut';
import { useFormFeatures } from '../../features/forms/useFormFeatures';
import { useNotesFeature } from '../../features/notes/useNotesFeature';
import type { PdfSession } from '../../documents/PdfSessions';
import { useServices } from '../../services/AppServices';
import { useSignatureFeature } from '../../features/signatures/useSignatureFeature';
import { useSplitViewFeature } from './useSplitViewFeature';
import { ReturnButton } from '../../features/navigator/ReturnButton';
import { PanelSheet } from './PanelSheet';
import { SidePanel } from './SidePanel';
import type { ReaderFeature } from '../../editor/ReaderFeature';
import { ReaderStore } from './ReaderStore';
import { ReaderTopBar } from './ReaderTopBar';
import { PhoneSearchBar, PhoneSearchResults } from '../../features/search/PhoneSearch';
import { TextSelectionMenu } from '../../editor/textSelection/TextSelectionMenu';
import { useNightMode } from './useNightMode';
import { useReaderActions } from './useReaderActions';
import { useRouteTarget } from './useRouteTarget';

/** Back and Escape leave the most recently entered of these modes. */
function useModeExits(reader: ReaderStore, isPanelInline: boolean): void {
  const { tools } = reader.editor;
  const isFocused = useIsFocused();
  const hasSelection = computed(() => reader.selection.current !== null).get();
  useBackHandler(isFocused && tools.activeTool !== 'read', () => tools.selectTool('read'));
  useBackHandler(isFocused && isPanelInline, () => reader.showPanel(null));
  useBackHandler(isFocused && hasSelection, () => reader.selection.clearSelection());
}

/** Composes the reader from features. It is mounted once for each file. */
export const PdfReader = observer(function PdfReader({
  editor,
  pdfSession,
}: {
  readonly editor: Editor;
  readonly pdfSession: PdfSession;
}): ReactNode {
  const { document } = editor.session;
  const services = useServices();
  const { isWide } = usePane();
  const [reader] = useState(() => new ReaderStore(editor, document, pdfSession, services));
  const isPhoneSearch = !isWide && reader.activePanel === 'search';
  useEffect(() => reader.startBackgroundWork(), [reader]);
  useRouteTarget(reader);
  useShortcut('find', () => reader.focusSearch());
  useModeExits(reader, isWide ? reader.activePanel !== null : isPhoneSearch);

  const annotations = useAnnotationStore(reader);
  const signatures = useSignatureFeature(annotations);
  const forms = useFormFeatures(reader, signatures.openSheet);
  const nightMode = useNightMode();
  // Extensions receive input in this order: a tap clears a selection before it does anything else.
  const features: ReaderFeature[] = [
    forms.drawing,
    { extension: reader.extensions.selection },
    useReaderActions(reader, document),
    ...useAnnotationFeatures(reader, annotations),
    signatures,
    useNotesFeature(reader, annotations),
    ...useSharedFeatures(editor, document),
    { extension: reader.extensions.links },
    forms.input,
    { extension: reader.extensions.search },
    { extension: reader.extensions.bookmarks },
    useSplitViewFeature(document),
    nightMode,
  ];
  const panels = features.flatMap((feature) => feature.panels ?? []);
  const searchProps = {
    reader,
    searchTab: features.find((feature) => feature.searchTab)?.searchTab,
  };

  return (
    <>
      {isPhoneSearch ? (
        <PhoneSearchBar {...searchProps} />
      ) : (
        <ReaderTopBar reader={reader} title={document.name} features={features} panels={panels} />
      )}
      <EditorBody
        editor={editor}
        features={features}
        isNightMode={nightMode.isEnabled}
        getPageLabel={(pageIndex) => reader.navigation.getPageLabel(pageIndex)}
        sidePanel={isWide && <SidePanel {...searchProps} panels={panels} />}
      >
        <ReturnButton reader={reader} />
        <TextSelectionMenu reader={reader}>
          {features.map(({ selectionActions }, index) => (
            <Fragment key={index}>{selectionActions}</Fragment>
          ))}
        </TextSelectionMenu>
        {isPhoneSearch && <PhoneSearchResults {...searchProps} />}
      </EditorBody>
      {!isWide && <PanelSheet reader={reader} panels={panels} />}
    </>
  );
});
