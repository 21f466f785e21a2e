import { useCallback } from 'react';
import type { Document } from '../../domain/entities';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import type { DocumentTarget } from '../../editor/reader/Workspace';
import { useTextSelectionFeature } from '../../editor/textSelection/useTextSelectionFeature';
import {
  useAnnotationFeature,
  useAnnotationStore,
} from '../../features/annotations/useAnnotationFeature';
import { useAudioFeature } from '../../features/audio/useAudioFeature';
import { useColumnFeature } from '../../features/columns/useColumnFeature';
import { useExcerptFeature } from '../../features/excerpts/useExcerptFeature';
import { useFormFeature } from '../../features/forms/useFormFeature';
import { useImageFeature } from '../../features/images/useImageFeature';
import { useLassoFeature } from '../../features/lasso/useLassoFeature';
import { useLinkFeature } from '../../features/links/useLinkFeature';
import { useNavigatorFeature } from '../../features/navigator/useNavigatorFeature';
import { useNoteList, useNotesFeature } from '../../features/notes/useNotesFeature';
import { usePageViewFeature } from '../../features/pageView/usePageViewFeature';
import { useRedactionFeature } from '../../features/redaction/useRedactionFeature';
import { useSearchFeature } from '../../features/search/useSearchFeature';
import { useSignatureFeature } from '../../features/signatures/useSignatureFeature';
import { useSpaceFeature } from '../../features/space/useSpaceFeature';
import { useTapeFeature } from '../../features/tape/useTapeFeature';
import { useTextBoxFeature } from '../../features/textBox/useTextBoxFeature';
import { useTextViewFeature } from '../../features/textView/useTextViewFeature';
import { useZoomWindowFeature } from '../../features/zoomWindow/useZoomWindowFeature';
import { createSelectionMenuFeature } from './createSelectionMenuFeature';
import { useDocumentActions } from './useDocumentActions';
import { useDocumentTarget } from './useDocumentTarget';
import { useNightMode } from './useNightMode';
import { useNotebookPageFeature } from './useNotebookPageFeature';
import { usePanelFeature } from './usePanelFeature';

/** The features of one view of a notebook or a PDF. Call it from an observer. */
export function useFeatures(reader: ReaderContext, target: DocumentTarget | null): ReaderFeature[] {
  const { editor, workspace } = reader;
  const { document } = editor.session;
  const audio = useAudioFeature(reader);
  const search = useSearchFeature(reader, audio.playItem);
  const annotations = useAnnotationStore(reader);
  const notes = useNoteList(reader);
  const tape = useTapeFeature(editor);
  const links = useLinkFeature(reader, tape.handler.isRevealed);
  const signatures = useSignatureFeature(annotations);
  const excerpts = useExcerptFeature(reader, annotations, target);
  const openBeside = useCallback(({ id }: Document) => workspace.openBeside(id), [workspace]);
  useDocumentTarget(reader, search.store, target);

  // Bar buttons, panels, footers and the entries of one menu group appear in this order.
  const allFeatures: ReaderFeature[] = [
    useTextViewFeature(reader, {
      onActivateMark: (mark) => annotations.activateAnnotation(mark),
      onPressWord: links.showPreview,
      isTapeRevealed: tape.handler.isRevealed,
      toggleTape: (pageIndex, point) => tape.handler.handleInkTap(pageIndex, point, false),
    }),
    useTextSelectionFeature(reader),
    useColumnFeature(reader),
    usePageViewFeature(reader),
    useNavigatorFeature(reader),
    useNotebookPageFeature(editor),
    { ...signatures, appliesTo: 'pdf' },
    useTextBoxFeature(editor),
    useAnnotationFeature(reader, annotations, notes, openBeside, excerpts.markActions),
    useNotesFeature(reader, notes, {
      flagList: audio.flagList,
      getFoldedQuery: () => search.store.results?.foldedQuery,
      onOpenThread: (entry) => annotations.revealThread(reader, entry),
    }),
    audio,
    useDocumentActions(reader),
    excerpts,
    useRedactionFeature(reader),
    tape,
    useImageFeature(editor),
    useLassoFeature(editor, excerpts.lassoActions),
    useSpaceFeature(editor),
    useNightMode(),
    useZoomWindowFeature(editor),
    links,
    useFormFeature(reader, signatures.openSheet, target?.fieldName),
    search,
  ];
  // Slots are keyed by index, which must not shift when a feature's `appliesTo` changes.
  const features = allFeatures.map((feature) =>
    (feature.appliesTo ?? document.kind) === document.kind ? feature : {},
  );
  return [
    usePanelFeature(reader, search.store, features),
    ...features,
    createSelectionMenuFeature(reader, search.store, features),
  ];
}
