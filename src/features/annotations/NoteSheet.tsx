import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../services/AppServices';
import { Button, Sheet, Text, TextField } from '../../ui';
import { MissingCharactersNotice } from '../../editor/MissingCharactersNotice';
import type { AnnotationStore } from './AnnotationStore';
import type { NoteEdit } from './NoteEdit';

function NoteField({
  noteEdit,
  documentId,
}: {
  readonly noteEdit: NoteEdit;
  readonly documentId: string;
}): ReactNode {
  const { documents } = useServices();
  // The next keystroke would overwrite a text that has arrived from another device.
  useEffect(() => documents.holdRemoteChanges(documentId), [documents, documentId]);
  const [text, setText] = useState(noteEdit.initialText ?? '');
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
          noteEdit.setText(value);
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
  const { noteEdit } = annotations;
  if (!noteEdit?.isActive) return null;
  const { quotedText } = noteEdit;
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
      <NoteField noteEdit={noteEdit} documentId={annotations.editor.model.documentId} />
    </Sheet>
  );
});
