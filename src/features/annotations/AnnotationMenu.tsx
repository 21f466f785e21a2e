import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRectUnion } from '../../domain/geometry/geometry';
import type { Annotation } from '../../domain/items/pageItems';
import { Button, IconButton, spacing, Text } from '../../ui';
import { SelectionMenu } from '../../editor/SelectionMenu';
import type { AnnotationStore } from './AnnotationStore';
import { MARK_TYPES } from '../../domain/items/markTypes';
import { ColorButton } from '../../ui/components/ColorButton';

/** As many as fit beside the note and delete buttons at 360 dp. */
const MENU_COLOR_COUNT = 5;

interface AnnotationMenuProps {
  readonly annotations: AnnotationStore;
  readonly annotation: Annotation;
  readonly onOpenNotebook: (notebookId: string) => void;
}

export function AnnotationMenu({
  annotations,
  annotation,
  onOpenNotebook,
}: AnnotationMenuProps): ReactNode {
  const { editor } = annotations;
  const { type, pageId, rects, noteText } = annotation;

  const deleteAnnotation = (): void => annotations.deleteAnnotation(annotation);

  return (
    <SelectionMenu
      viewport={editor.viewport}
      pageIndex={editor.model.getPageIndex(pageId)}
      rect={getRectUnion(rects)}
      label={`${MARK_TYPES[type].label} options`}
      onDelete={deleteAnnotation}
    >
      <View style={styles.column}>
        {type === 'detachedMark' && (
          <Text variant="caption" color="textMuted" numberOfLines={5} style={styles.note}>
            {MARK_TYPES[type].label}
            {annotation.quotedText && `: “${annotation.quotedText}”`}
          </Text>
        )}
        {noteText !== null && (
          <Text numberOfLines={4} style={styles.note}>
            {noteText}
          </Text>
        )}
        {type === 'handwrittenInsert' && (
          <Button
            icon="notebook"
            label="Open notebook"
            onPress={() => onOpenNotebook(annotation.linkedNotebookId)}
            style={styles.openButton}
          />
        )}
        <View style={styles.row}>
          {annotations
            .getPalette(annotation)
            .slice(0, MENU_COLOR_COUNT)
            .map(({ name, color }) => (
              <ColorButton
                key={color}
                name={name}
                color={color}
                isActive={color === annotation.color}
                onPress={() => annotations.recolorAnnotation(annotation, color)}
              />
            ))}
          <Button
            variant="plain"
            label={noteText === null ? 'Add note' : 'Edit note'}
            onPress={() => annotations.beginNoteEdit(annotation)}
            style={styles.noteButton}
          />
          <IconButton icon="trash" label="Delete" color="danger" onPress={deleteAnnotation} />
        </View>
      </View>
    </SelectionMenu>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  note: { maxWidth: 340, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  openButton: { margin: spacing.xs },
  noteButton: { paddingHorizontal: spacing.sm },
});
