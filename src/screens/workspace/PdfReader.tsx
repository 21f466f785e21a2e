import { useIsFocused } from 'expo-router';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { Fragment, useState, type ReactNode } from 'react';
import type { Editor } from '../../editor/Editor';
import { useBackHandler } from '../../ui';
import { usePane } from '../../editor/usePane';
import {
  useAnnotationFeatures,
  useAnnotationStore,
} from '../../features/annotations/useAnnotationFeatures';
import { EditorBody } from '../../editor/body/EditorBody';
import { useSharedFeatures } from './useSharedFeatures';
import { useFormFeatures } from '../../features/forms/useFormFeatures';
import { useNotesFeature } from '../../features/notes/useNotesFeature';
import type { PdfSession } from '../../documents/PdfSessions';
import { useSignatureFeature } from '../../features/signatures/useSignatureFeature';
import { useSplitViewFeature } from './useSplitViewFeature';
import { ReturnButton } from '../../features/navigator/ReturnButton';
import { PanelSheet } from './PanelSheet';
import { SidePanel } from './SidePanel';
import type { ReaderFeature } from '../../editor/ReaderFeature';
import { ReaderTopBar } from './ReaderTopBar';
import { PhoneSearchBar, PhoneSearchResults } from '../../features/search/PhoneSearch';
import { TextSelectionMenu } from '../../editor/textSelection/TextSelectionMenu';
import { useNightMode } from './useNightMode';
import { useRouteTarget } from './useRouteTarget';
import type { ReaderContext } from '../../editor/ReaderContext';
import { useReaderContext } from './useReaderContext';
import { useDocumentActions } from './useDocumentActions';
import { useLinkFeature, useTextSelectionFeature } from './useReaderInput';
import { showGoToPageDialog } from '../../features/navigator/showGoToPageDialog';
import { useNavigatorFeature } from '../../features/navigator/useNavigatorFeature';
import { SearchPanel } from '../../features/search/SearchPanel';
import { useSearchFeature } from '../../features/search/useSearchFeature';

/** Back and Escape leave the most recently entered of these modes. */
function useModeExits(reader: ReaderContext, isPanelInline: boolean): void {
  const { tools } = reader.editor;
  const isFocused = useIsFocused();
  const hasSelection = computed(() => reader.textSelection.current !== null).get();
  useBackHandler(isFocused && tools.activeTool !== 'read', () => tools.selectTool('read'));
  useBackHandler(isFocused && isPanelInline, () => reader.panels.showPanel(null));
  useBackHandler(isFocused && hasSelection, () => reader.textSelection.clearSelection());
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
  const { isWide } = usePane();
  const reader = useReaderContext(editor, pdfSession);
  const search = useSearchFeature(reader);
  const [store] = useState(() => ({
    ...reader,
    document,
    session: reader,
    selection: reader.textSelection,
    search: search.store,
    findText: (query: string) => search.store.findText(query),
  }));
  const { activePanel } = reader.panels;
  const isPhoneSearch = !isWide && activePanel === 'search';
  useRouteTarget(editor, search.store);
  useModeExits(reader, isWide ? activePanel !== null : isPhoneSearch);

  const annotations = useAnnotationStore(store);
  const signatures = useSignatureFeature(annotations);
  const forms = useFormFeatures(store, signatures.openSheet);
  const nightMode = useNightMode();
  // Extensions receive input in this order: a tap clears a selection before it does anything else.
  const features: ReaderFeature[] = [
    forms.drawing,
    useTextSelectionFeature(reader),
    useNavigatorFeature(reader),
    useDocumentActions(editor, [
      {
        label: 'Go to page',
        icon: 'arrowRight',
        onPress: () => void showGoToPageDialog(reader.navigation),
      },
    ]),
    ...useAnnotationFeatures(store, annotations),
    signatures,
    useNotesFeature(reader, {
      getFoldedQuery: () => search.store.results?.foldedQuery,
      onActivateAnnotation: (annotation) => annotations.activateAnnotation(annotation),
      onActivateComment: (comment) => annotations.activateComments([comment]),
    }),
    ...useSharedFeatures(editor),
    useLinkFeature(reader),
    forms.input,
    search,
    useSplitViewFeature(document),
    nightMode,
  ];
  const panels = features.flatMap((feature) => feature.panels ?? []);
  const searchProps = {
    search: search.store,
    searchTab: features.find((feature) => feature.searchTab)?.searchTab,
  };
  const searchPanel = {
    name: 'search',
    label: 'Search',
    content: <SearchPanel {...searchProps} />,
  } as const;

  return (
    <>
      {isPhoneSearch ? (
        <PhoneSearchBar {...searchProps} />
      ) : (
        <ReaderTopBar
          reader={reader}
          title={document.name}
          features={features}
          panels={panels}
          onSearch={() => search.store.focusField()}
        />
      )}
      <EditorBody
        editor={editor}
        features={features}
        isNightMode={nightMode.isEnabled}
        getPageLabel={(pageIndex) => reader.navigation.getPageLabel(pageIndex)}
        sidePanel={isWide && <SidePanel store={reader.panels} panels={[...panels, searchPanel]} />}
      >
        <ReturnButton reader={reader} />
        <TextSelectionMenu reader={store}>
          {features.map(({ selectionActions }, index) => (
            <Fragment key={index}>{selectionActions}</Fragment>
          ))}
        </TextSelectionMenu>
        {isPhoneSearch && <PhoneSearchResults {...searchProps} />}
      </EditorBody>
      {!isWide && <PanelSheet store={reader.panels} panels={panels} />}
    </>
  );
});
