import { useIsFocused } from 'expo-router';
import { compareShallow, computed, reaction } from 'mobx';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Button, IconButton, spacing, useBackHandler } from '../../ui';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import { useServices } from '../../services/AppServices';
import { AnnotationHandler } from './AnnotationHandler';
import { AnnotationStore } from './AnnotationStore';
import { MARK_TYPES, TEXT_MARKUP_TYPES } from '../../domain/items/markTypes';
import { CommentCache } from './CommentCache';
import { openLinkedNotebook, startMarkerTracking } from './linkedNotebook';
import { MarkupTool } from './MarkupTool';
import { NoteSheet } from './NoteSheet';
import type { Document } from '../../domain/entities';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { usePlacementTools } from './usePlacementTools';
import { createCommentBadgeOverlay } from './commentBadgeOverlay';

/** Call it from an observer. */
export function useAnnotationStore({ editor, textSelection }: ReaderContext): AnnotationStore {
  const { storage } = useServices();
  const [annotations] = useState(() => new AnnotationStore(editor, storage.settings));
  const hasActiveMark = computed(() => annotations.hasActiveMark).get();
  useBackHandler(useIsFocused() && hasActiveMark, () => annotations.activateAnnotation(null));
  useEffect(() => {
    // A notebook's strokes belong to no annotation.
    if (!editor.pdf) return undefined;
    const deactivateAnnotation = (): void => annotations.activateAnnotation(null);
    const unsubscribers = [
      deactivateAnnotation,
      annotations.startInkGrouping(),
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

/** Hit testing is synchronous, so the comments of the visible pages are prefetched. */
function useCommentCache({ editor, pdf }: ReaderContext): CommentCache {
  const comments = useMemo(() => new CommentCache(pdf), [pdf]);
  useEffect(
    () => editor.sceneState.addOverlay(createCommentBadgeOverlay(comments)),
    [comments, editor],
  );
  useEffect(
    () =>
      reaction(
        () => editor.hasDrawnView && editor.viewport.isIdle && editor.viewport.listPageIndexes(),
        // A page that cannot be read shows its own error.
        (pageIndexes) => pageIndexes && void Promise.allSettled([comments.loadPages(pageIndexes)]),
        { fireImmediately: true, equals: compareShallow },
      ),
    [comments, editor],
  );
  return comments;
}

/**
 * Text markup, sticky notes, handwritten inserts and other apps' comments. `onOpenNotebook` must be
 * memoised. Call it from an observer.
 */
export function useAnnotationFeature(
  reader: ReaderContext,
  annotations: AnnotationStore,
  onOpenNotebook: (notebook: Document) => void,
): ReaderFeature {
  const { storage } = useServices();
  const { editor, textSelection } = reader;
  const { tools } = editor;
  const comments = useCommentCache(reader);
  const openNotebook = useCallback(
    (notebookId: string) => openLinkedNotebook(editor, storage, notebookId, onOpenNotebook),
    [editor, storage, onOpenNotebook],
  );
  const handler = useMemo(
    () => new AnnotationHandler(annotations, comments, openNotebook),
    [annotations, comments, openNotebook],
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
    footer: <NoteSheet annotations={annotations} />,
  };
}
