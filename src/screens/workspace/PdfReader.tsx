import { useIsFocused } from 'expo-router';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import type { Editor } from '../../editor/Editor';
import { useBackHandler } from '../../ui';
import { usePane } from '../../editor/usePane';
import {
  useAnnotationFeature,
  useAnnotationStore,
} from '../../features/annotations/useAnnotationFeature';
import { EditorBody } from '../../editor/body/EditorBody';
import { useSharedFeatures } from './useSharedFeatures';
import { useFormFeature } from '../../features/forms/useFormFeature';
import { useNotesFeature } from '../../features/notes/useNotesFeature';
import type { PdfPageAdapter } from '../../documents/PdfPageAdapter';
import { useSignatureFeature } from '../../features/signatures/useSignatureFeature';
import { useSplitViewFeature } from './useSplitViewFeature';
import { ReturnButton } from '../../features/navigator/ReturnButton';
import { PanelSheet } from './PanelSheet';
import { SidePanel } from './SidePanel';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import { ReaderTopBar } from './ReaderTopBar';
import { PhoneSearchBar, PhoneSearchResults } from '../../features/search/PhoneSearch';
import { TextSelectionMenu } from '../../editor/textSelection/TextSelectionMenu';
import { useNightMode } from './useNightMode';
import { useRouteTarget } from './useRouteTarget';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { useReaderContext } from './useReaderContext';
import { useDocumentActions } from './useDocumentActions';
import { showGoToPageDialog } from '../../features/navigator/showGoToPageDialog';
import { useNavigatorFeature } from '../../features/navigator/useNavigatorFeature';
import { SearchPanel } from '../../features/search/SearchPanel';
import { useSearchFeature } from '../../features/search/useSearchFeature';
import { useLinkFeature } from '../../features/links/useLinkFeature';
import { useTextSelectionFeature } from '../../editor/textSelection/useTextSelectionFeature';
import { openNotebookBeside } from './openNotebookBeside';

/** Back and Escape exit the most recently entered of these modes. */
function useModeBackHandlers(reader: ReaderContext, isPanelInline: boolean): void {
  const { tools } = reader.editor;
  const isFocused = useIsFocused();
  const hasSelection = computed(() => reader.textSelection.activeSelection !== null).get();
  useBackHandler(isFocused && !tools.isReading, () => tools.selectTool(tools.read));
  useBackHandler(isFocused && isPanelInline, () => reader.panels.showPanel(null));
  useBackHandler(isFocused && hasSelection, () => reader.textSelection.clearSelection());
}

/** Composes the reader from features. It is mounted once for each `pdfPages.key`. */
export const PdfReader = observer(function PdfReader({
  editor,
  pdfPages,
}: {
  readonly editor: Editor;
  readonly pdfPages: PdfPageAdapter;
}): ReactNode {
  const { document } = editor.session;
  const { isWide } = usePane();
  const reader = useReaderContext(editor, pdfPages);
  const search = useSearchFeature(reader);
  const { activePanel } = reader.panels;
  const isPhoneSearch = !isWide && activePanel === 'search';
  useRouteTarget(editor, search.store);
  useModeBackHandlers(reader, isWide ? activePanel !== null : isPhoneSearch);

  const annotations = useAnnotationStore(reader);
  const signatures = useSignatureFeature(annotations);
  const nightMode = useNightMode();
  // Menus, panels and footers appear in this order.
  const features: ReaderFeature[] = [
    useTextSelectionFeature(reader),
    useNavigatorFeature(reader),
    useDocumentActions(editor, [
      {
        label: 'Go to page',
        icon: 'arrowRight',
        onPress: () => void showGoToPageDialog(reader.navigation),
      },
    ]),
    useAnnotationFeature(reader, annotations, openNotebookBeside),
    signatures,
    useNotesFeature(reader, {
      getFoldedQuery: () => search.store.results?.foldedQuery,
      onActivateAnnotation: (annotation) => annotations.activateAnnotation(annotation),
      onActivateComment: (comment) => annotations.activateComments([comment]),
    }),
    ...useSharedFeatures(editor),
    useLinkFeature(reader),
    useFormFeature(reader, signatures.openSheet),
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
        <TextSelectionMenu
          viewport={editor.viewport}
          selection={reader.textSelection}
          onFindText={(text) => search.store.findText(text)}
        >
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
