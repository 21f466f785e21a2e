import { useIsFocused } from 'expo-router';
import { computed, observe, reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { Button, IconButton, spacing, useBackHandler } from '../../ui';
import type { ReaderFeature } from '../reader/ReaderFeature';
import type { ReaderStore } from '../reader/ReaderStore';
import { useServices } from '../shell/ServicesContext';
import { AnnotationExtension } from './AnnotationExtension';
import { AnnotationStore } from './AnnotationStore';
import { isTextMarkupType, MARK_TYPES, TEXT_MARKUP_TYPES } from './annotationTypes';
import { CommentExtension } from './CommentExtension';
import { MarkupToolExtension } from './MarkupToolExtension';
import { NoteSheet } from './NoteSheet';
import { PlacementExtension } from './PlacementExtension';

/** Call it from an observer. */
export function useAnnotationStore({ editor, selection }: ReaderStore): AnnotationStore {
  const { storage } = useServices();
  const [annotations] = useState(() => new AnnotationStore(editor, storage.settings));
  const hasActiveAnnotation = computed(() => annotations.activeAnnotation !== null).get();
  useBackHandler(useIsFocused() && hasActiveAnnotation, () => annotations.activateAnnotation(null));
  useEffect(() => {
    const deactivate = (): void => annotations.activateAnnotation(null);
    const unsubscribers = [
      annotations.startInkGrouping(),
      observe(editor.tools, 'activeTool', deactivate),
      reaction(
        () => selection.current !== null,
        (hasSelection) => hasSelection && deactivate(),
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [annotations, editor, selection]);
  return annotations;
}

/** Text markup, sticky notes, handwritten inserts and other apps' comments. Call it from an observer. */
export function useAnnotationFeatures(
  reader: ReaderStore,
  annotations: AnnotationStore,
): ReaderFeature[] {
  const { storage } = useServices();
  const { tools } = reader.editor;
  const [extensions] = useState(() => [
    new PlacementExtension(annotations, reader.document, storage),
    new MarkupToolExtension(annotations, reader.textLayouts),
    new AnnotationExtension(annotations),
    new CommentExtension(reader.session.pdf, tools),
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
