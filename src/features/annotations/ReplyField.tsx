import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemKey } from '../../domain/changes/changeSet';
import type { Thread } from '../../domain/comments/threads';
import { SETTINGS } from '../../domain/settings';
import { Button, showError, showTextDialog, spacing, TextField } from '../../ui';
import type { AnnotationStore } from './AnnotationStore';

/** Resolves to false if the user cancels. An empty name is an answer, and is not asked for again. */
async function ensureUserName({ editor: { settings } }: AnnotationStore): Promise<boolean> {
  if (settings.getSetting(SETTINGS.userName) !== null) return true;
  const name = await showTextDialog({
    title: 'Your name',
    message: 'It goes with your comments when you share a PDF. You can leave it empty.',
    label: 'Name',
    confirmLabel: 'Continue',
    onSubmit: (value) => settings.saveSetting(SETTINGS.userName, value.trim()),
  });
  return name !== null;
}

/** Give it the thread's key as its React key. An unsent text stays while the document is open. */
export function ReplyField({
  annotations,
  thread,
}: {
  readonly annotations: AnnotationStore;
  readonly thread: Thread;
}): ReactNode {
  const key = getItemKey(thread.item);
  const [text, setText] = useState(annotations.replyDrafts.get(key) ?? '');

  function updateText(value: string): void {
    annotations.replyDrafts.set(key, value);
    setText(value);
  }

  async function sendReply(): Promise<void> {
    if (!(await ensureUserName(annotations))) return;
    annotations.addReply(thread, { noteText: text.trim(), state: null });
    updateText('');
  }

  return (
    <View style={styles.row}>
      <TextField
        testID="reply-input"
        label="Your answer"
        isLabelHidden
        placeholder="Write a reply"
        multiline
        isCompact
        value={text}
        onChangeText={updateText}
        style={styles.field}
      />
      <Button
        label="Reply"
        isDisabled={text.trim() === ''}
        onPress={() => void sendReply().catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, padding: spacing.sm },
  field: { flex: 1 },
});
