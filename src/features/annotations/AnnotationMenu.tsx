import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../domain/comments/threads';
import { getRectUnion } from '../../domain/geometry/geometry';
import { isAnnotation } from '../../domain/items/itemOperations';
import { MARK_TYPES } from '../../domain/items/markTypes';
import { SelectionMenu } from '../../editor/SelectionMenu';
import { Button, formatCount, Icon, IconButton, spacing, Text, useIsTextLarge } from '../../ui';
import { ColorButton } from '../../ui/components/ColorButton';
import type { AnnotationStore } from './AnnotationStore';
import { isNoteEditable } from './NoteEdit';

/** As many as fit beside the note and delete buttons at 360 dp. */
const MENU_COLOR_COUNT = 5;

interface ThreadProps {
  readonly annotations: AnnotationStore;
  readonly thread: Thread;
}

interface AnnotationMenuProps extends ThreadProps {
  readonly onOpenNotebook: (notebookId: string) => void;
  /** Other features' buttons, in the last row. */
  readonly children: ReactNode;
}

function getNoteLabel({ type, noteText }: Thread): string {
  if (type === 'freeText') return 'Edit text';
  return noteText === null ? 'Add note' : 'Edit note';
}

/** A large label would not fit beside the colours. */
function NoteButton({ annotations, thread }: ThreadProps): ReactNode {
  const props = { label: getNoteLabel(thread), onPress: () => annotations.beginNoteEdit(thread) };
  return useIsTextLarge() ? (
    <IconButton {...props} icon="edit" color="accent" />
  ) : (
    <Button {...props} variant="plain" style={styles.noteButton} />
  );
}

/** The user's own mark offers no reply until it has a note, so that marking text stays plain. */
function NotePreview({ annotations, thread }: ThreadProps): ReactNode {
  const { item, type, noteText, author, replies, isResolved, isLocked } = thread;
  const lineCount = useIsTextLarge() ? 2 : 4;
  const text = type === 'freeText' ? null : noteText;
  if (author === undefined && text === null && replies.length === 0) return null;
  const status = [
    replies.length > 0 && formatCount(replies.length, 'reply', 'replies'),
    isResolved && 'Resolved',
    isLocked && 'Locked',
  ];
  const caption = [author, ...status].filter(Boolean).join(' · ');
  return (
    <View style={styles.preview}>
      {isLocked && <Icon name="lock" color="textMuted" size={18} />}
      <View style={styles.texts}>
        {(caption !== '' || text === null) && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {caption || MARK_TYPES[type].label}
          </Text>
        )}
        {text !== null && <Text numberOfLines={lineCount}>{text}</Text>}
      </View>
      <IconButton
        icon="reply"
        label="Reply"
        color="accent"
        onPress={() => annotations.openThread(item)}
      />
    </View>
  );
}

export const AnnotationMenu = observer(function AnnotationMenu({
  onOpenNotebook,
  children,
  ...props
}: AnnotationMenuProps): ReactNode {
  const { annotations, thread } = props;
  const { editor } = annotations;
  const { item, type, rects, quotedText, isLocked } = thread;
  const deleteThread = (): void => annotations.deleteThread(thread);
  return (
    <SelectionMenu
      viewport={editor.viewport}
      pageIndex={editor.model.getPageIndex(item.pageId)}
      rect={getRectUnion(rects)}
      label={`${MARK_TYPES[type].label} options`}
      onDelete={isLocked ? undefined : deleteThread}
    >
      <View style={styles.column}>
        {type === 'detachedMark' && (
          <Text variant="caption" color="textMuted" numberOfLines={5} style={styles.quote}>
            {MARK_TYPES[type].label}
            {quotedText && `: “${quotedText}”`}
          </Text>
        )}
        <NotePreview {...props} />
        {isAnnotation(item) && item.type === 'handwrittenInsert' && (
          <Button
            icon="notebook"
            label="Open notebook"
            onPress={() => onOpenNotebook(item.linkedNotebookId)}
            style={styles.openButton}
          />
        )}
        {!isLocked && (
          <View style={styles.row}>
            {annotations
              .getPalette(thread)
              .slice(0, MENU_COLOR_COUNT)
              .map(({ name, color }) => (
                <ColorButton
                  key={color}
                  name={name}
                  color={color}
                  isActive={color === thread.color}
                  onPress={() => annotations.recolorThread(thread, color)}
                />
              ))}
            {isNoteEditable(thread) && <NoteButton {...props} />}
            <IconButton icon="trash" label="Delete" color="danger" onPress={deleteThread} />
          </View>
        )}
        {children}
      </View>
    </SelectionMenu>
  );
});

const styles = StyleSheet.create({
  column: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  quote: { maxWidth: 340, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  preview: {
    maxWidth: 352,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  openButton: { margin: spacing.xs },
  noteButton: { paddingHorizontal: spacing.sm },
});
