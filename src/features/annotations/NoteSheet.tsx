import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { getItemNote } from '../../domain/items/itemOperations';
import type { Annotation } from '../../domain/items/pageItems';
import { Button, Sheet, Text, TextField } from '../../ui';
import { MissingCharactersNotice } from '../../editor/MissingCharactersNotice';
import type { AnnotationStore } from './AnnotationStore';

function NoteField({
  annotations,
  annotation,
}: {
  readonly annotations: AnnotationStore;
  readonly annotation: Annotation;
}): ReactNode {
  const [text, setText] = useState(annotation.noteText ?? '');
  return (
    <>
      <TextField
        testID="dialog-input"
        label="Note text"
        isLabelHidden
        placeholder="Write a note"
        multiline
        autoFocus
        value={text}
        onChangeText={(value) => {
          setText(value);
          annotations.setNoteText(value);
        }}
      />
      <MissingCharactersNotice text={text} destination="in a printout" />
    </>
  );
}

/** Each keystroke is stored, so no way of closing the sheet loses text. */
export const NoteSheet = observer(function NoteSheet({
  annotations,
}: {
  readonly annotations: AnnotationStore;
}): ReactNode {
  const annotation = annotations.noteEditAnnotation;
  if (annotation === null) return null;
  const quotedText = getItemNote(annotation)?.quotedText ?? null;
  const closeSheet = (): void => annotations.endNoteEdit();
  return (
    <Sheet
      isVisible
      title="Note"
      closeLabel="Close"
      onClose={closeSheet}
      footer={<Button testID="dialog-confirm" label="Done" onPress={closeSheet} />}
    >
      {quotedText !== null && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          “{quotedText}”
        </Text>
      )}
      <NoteField annotations={annotations} annotation={annotation} />
    </Sheet>
  );
});
