import { useIsFocused } from 'expo-router';
import { compareShallow, computed, observe, reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { Button, IconButton, spacing, useBackHandler } from '../../ui';
import type { ReaderFeature } from '../../editor/ReaderFeature';
import type { ReaderStore } from '../../screens/workspace/ReaderStore';
import { useServices } from '../../services/AppServices';
import { AnnotationExtension } from './AnnotationExtension';
import { AnnotationStore } from './AnnotationStore';
import { isTextMarkupType, MARK_TYPES, TEXT_MARKUP_TYPES } from '../../editor/annotationTypes';
import { CommentCache } from './CommentCache';
import { startMarkerTracking } from './linkedNotebook';
import { MarkupToolExtension } from './MarkupToolExtension';
import { NoteSheet } from './NoteSheet';
import { PlacementExtension } from './PlacementExtension';

/** Call it from an observer. */
export function useAnnotationStore({ editor, selection }: ReaderStore): AnnotationStore {
  const { storage } = useServices();
  const [annotations] = useState(() => new AnnotationStore(editor, storage.settings));
  const hasActiveMark = computed(() => annotations.hasActiveMark).get();
  useBackHandler(useIsFocused() && hasActiveMark, () => annotations.activateAnnotation(null));
  useEffect(() => {
    const deactivate = (): void => annotations.activateAnnotation(null);
    const unsubscribers = [
      annotations.startInkGrouping(),
      startMarkerTracking(editor, storage),
      observe(editor.tools, 'activeTool', deactivate),
      reaction(
        () => selection.current !== null,
        (hasSelection) => hasSelection && deactivate(),
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [annotations, editor, selection, storage]);
  return annotations;
}

/** A tap must know at once whether it is on a comment, so the visible pages load in advance. */
function useCommentCache({ editor, session }: ReaderStore): CommentCache {
  const [comments] = useState(() => new CommentCache(session.pdf));
  useEffect(
    () =>
      reaction(
        () => editor.hasDrawnView && editor.viewport.isAtRest && editor.viewport.listPageIndexes(),
        // A page that cannot be read shows its own error.
        (pageIndexes) => pageIndexes && void Promise.allSettled([comments.loadPages(pageIndexes)]),
        { fireImmediately: true, equals: compareShallow },
      ),
    [comments, editor],
  );
  return comments;
}

/** Text markup, sticky notes, handwritten inserts and other apps' comments. Call it from an observer. */
export function useAnnotationFeatures(
  reader: ReaderStore,
  annotations: AnnotationStore,
): ReaderFeature[] {
  const { storage } = useServices();
  const { tools } = reader.editor;
  const comments = useCommentCache(reader);
  const [extensions] = useState(() => [
    new PlacementExtension(annotations, reader.document, storage),
    new MarkupToolExtension(annotations, reader.textLayouts),
    new AnnotationExtension(annotations, comments),
  ]);
  const isMarking = isTextMarkupType(tools.activeTool);
  const [highlightAction, ...lineActions] = TEXT_MARKUP_TYPES.map((type) => ({
    ...MARK_TYPES[type],
    onPress: () => annotations.markSelection(type, reader.selection),
  }));
  return [
    ...extensions.map((extension) => ({ extension })),
    {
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
          onPress={() => tools.selectTool(isMarking ? 'read' : 'highlight')}
        />
      ),
      insertItems: (['sticky', 'handwrittenInsert'] as const).map((type) => ({
        ...MARK_TYPES[type],
        onPress: () => tools.selectTool(type),
      })),
      footer: <NoteSheet annotations={annotations} />,
    },
  ];
}
