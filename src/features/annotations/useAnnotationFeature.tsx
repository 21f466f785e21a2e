import { compareShallow, computed, reaction } from 'mobx';
import { Observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Button, IconButton, showError, spacing } from '../../ui';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import { useServices } from '../../services/AppServices';
import { AnnotationHandler } from './AnnotationHandler';
import { AnnotationStore } from './AnnotationStore';
import { MARK_TYPES, TEXT_MARKUP_TYPES } from '../../domain/items/markTypes';
import { openLinkedNotebook, startMarkerTracking } from './linkedNotebook';
import { MarkupTool } from './MarkupTool';
import { NoteSheet } from './NoteSheet';
import type { Document } from '../../domain/entities';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { usePlacementTools } from './usePlacementTools';
import { createEmbeddedMarkOverlay } from './embeddedMarkOverlay';
import { MORE_GROUPS } from '../../editor/menuGroups';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';
import { runCommentImport } from './runCommentImport';
import { ThreadPanel } from './ThreadPanel';
import type { NoteList } from '../../documents/notes/NoteList';

/** Call it from an observer. */
export function useAnnotationStore({ editor, textSelection }: ReaderContext): AnnotationStore {
  const { storage } = useServices();
  const [annotations] = useState(() => new AnnotationStore(editor, storage.settings));
  const hasActiveMark = computed(() => annotations.activeThread !== null).get();
  usePaneBackHandler(hasActiveMark, () => annotations.activateAnnotation(null));
  useEffect(() => {
    // A notebook's strokes belong to no annotation.
    if (!editor.pdf) return undefined;
    const deactivateAnnotation = (): void => annotations.activateAnnotation(null);
    const unsubscribers = [
      deactivateAnnotation,
      annotations.startChangeRules(),
      startMarkerTracking(editor, storage),
      reaction(
        () => textSelection.activeSelection !== null,
        (hasSelection) => hasSelection && deactivateAnnotation(),
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [annotations, editor, textSelection, storage]);
  return annotations;
}

/**
 * Hit testing is synchronous, so the comments of the visible pages are prefetched. So are those of
 * the adjacent pages, which then have their badges in their first frame.
 */
function useEmbeddedMarks({ editor, pdf }: ReaderContext): void {
  useEffect(() => {
    if (!editor.pdf) return undefined;
    const { model, viewport, sceneState } = editor;
    const loadPage = (pageIndex: number): Promise<void> =>
      model.embeddedMarks.loadPage(model.pages[pageIndex].id);
    const loadNearbyPages = (visibleIndexes: readonly number[]): void => {
      const adjacentIndexes = [Math.max(...visibleIndexes) + 1, Math.min(...visibleIndexes) - 1];
      const pageIndexes = [...visibleIndexes, ...adjacentIndexes];
      // A page that cannot be read shows its own error.
      void Promise.allSettled(pageIndexes.filter((index) => index in model.pages).map(loadPage));
    };
    const unsubscribers = [
      sceneState.addOverlay(createEmbeddedMarkOverlay(model.embeddedMarks)),
      reaction(
        () => editor.hasDrawnView && viewport.isIdle && viewport.listPageIndexes(),
        (pageIndexes) => pageIndexes && loadNearbyPages(pageIndexes),
        { fireImmediately: true, equals: compareShallow },
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [editor, pdf]);
}

/**
 * Text markup, sticky notes, handwritten inserts, the file's comments, and threads.
 * `onOpenNotebook` and `menuActions` must be memoised. Call it from an observer.
 */
export function useAnnotationFeature(
  reader: ReaderContext,
  annotations: AnnotationStore,
  notes: NoteList,
  onOpenNotebook: (notebook: Document) => void,
  menuActions: ReactNode,
): ReaderFeature {
  const services = useServices();
  const { storage } = services;
  const { editor, textSelection } = reader;
  const { tools } = editor;
  useEmbeddedMarks(reader);
  const openNotebook = useCallback(
    (notebookId: string) => openLinkedNotebook(editor, storage, notebookId, onOpenNotebook),
    [editor, storage, onOpenNotebook],
  );
  const handler = useMemo(
    () => new AnnotationHandler(annotations, openNotebook, menuActions),
    [annotations, openNotebook, menuActions],
  );
  // The tool stays active when a change of the pages replaces `reader`.
  const [markupTool] = useState(
    () => new MarkupTool(annotations, () => editor.session.pdfPages ?? reader),
  );
  const isMarking = tools.isActive(markupTool);
  const [highlightAction, ...lineActions] = TEXT_MARKUP_TYPES.map((type) => ({
    ...MARK_TYPES[type],
    onPress: () => annotations.markSelection(type, textSelection),
  }));
  return {
    appliesTo: 'pdf',
    ...usePlacementTools(annotations, openNotebook),
    handlers: [handler],
    menuItems: [
      {
        label: 'Import comments',
        icon: 'import',
        group: MORE_GROUPS.document,
        onPress: () =>
          void runCommentImport(services, reader).catch((error: unknown) =>
            showError(error, 'Couldn’t import the comments'),
          ),
      },
    ],
    selectionActions: (
      <>
        <Button
          {...highlightAction}
          variant="secondary"
          style={{ paddingHorizontal: spacing.md }}
        />
        {lineActions.map((lineAction) => (
          <IconButton key={lineAction.label} {...lineAction} />
        ))}
      </>
    ),
    toolButton: (
      <IconButton
        icon="underline"
        label="Mark text"
        isActive={isMarking}
        onPress={() =>
          isMarking ? tools.selectTool(tools.read) : markupTool.activateWithType('highlight')
        }
      />
    ),
    footer: (
      <>
        <Observer>
          {() => {
            const thread = annotations.isThreadOpen && annotations.activeThread;
            return thread ? <ThreadPanel {...{ reader, annotations, notes, thread }} /> : null;
          }}
        </Observer>
        <NoteSheet annotations={annotations} />
      </>
    ),
  };
}
