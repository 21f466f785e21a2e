import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { NoteList } from '../../documents/notes/NoteList';
import { getItemKey } from '../../domain/changes/changeSet';
import type { Message, Thread } from '../../domain/comments/threads';
import { MARK_TYPES } from '../../domain/items/markTypes';
import { SETTINGS } from '../../domain/settings';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import {
  BarTextScope,
  Button,
  createThemedStyles,
  IconButton,
  spacing,
  type MenuItem,
} from '../../ui';
import { KeyboardSpacer } from '../../ui/components/KeyboardSpacer';
import type { AnnotationStore } from './AnnotationStore';
import { isNoteEditable } from './NoteEdit';
import { ReplyField } from './ReplyField';
import { ThreadMessage } from './ThreadMessage';

const MAX_LIST_HEIGHT_FRACTION = 0.22;
/** In a lower window, the messages lie beside the buttons and the field. */
const MIN_STACKED_HEIGHT_DP = 480;
const SIDE_BY_SIDE_HEIGHT_DP = 112;

interface ThreadPanelProps {
  readonly reader: ReaderContext;
  readonly annotations: AnnotationStore;
  readonly notes: NoteList;
  readonly thread: Thread;
}

function listMenuItems(annotations: AnnotationStore, thread: Thread, message: Message): MenuItem[] {
  const items: MenuItem[] = [];
  if (isNoteEditable(message)) {
    const label = message.noteText ? 'Edit text' : 'Add note';
    items.push({ label, icon: 'edit', onPress: () => annotations.beginNoteEdit(thread, message) });
  }
  if (message !== thread && !message.isLocked) {
    const onPress = (): void => annotations.deleteReply(message);
    items.push({ label: 'Remove this answer', icon: 'trash', isDestructive: true, onPress });
  }
  return items;
}

const MessageList = observer(function MessageList({
  annotations,
  thread,
  maxHeightDp,
}: ThreadPanelProps & { readonly maxHeightDp: number }): ReactNode {
  const styles = useStyles();
  const listRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const shownReplyCount = useRef(thread.replies.length);
  const userName = annotations.editor.settings.getSetting(SETTINGS.userName);

  function revealNewReply(): void {
    if (thread.replies.length > shownReplyCount.current) listRef.current?.scrollToEnd();
    shownReplyCount.current = thread.replies.length;
  }

  return (
    <ScrollView
      ref={listRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealNewReply}
      style={[styles.list, { maxHeight: maxHeightDp }]}
    >
      <View role="list">
        {[thread, ...thread.replies].map((message) => (
          <ThreadMessage
            key={message.item.id}
            {...{ message, userName }}
            placeholder={message === thread ? MARK_TYPES[thread.type].label : ''}
            menuLabel={message === thread ? 'Note options' : 'Answer options'}
            menuItems={listMenuItems(annotations, thread, message)}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const ThreadActions = observer(function ThreadActions(props: ThreadPanelProps): ReactNode {
  const { reader, annotations, notes, thread } = props;
  const styles = useStyles();
  const { isResolved, isLocked } = thread;

  function renderStepButton(direction: 1 | -1): ReactNode {
    const entry = notes.findAdjacentEntry(thread.item, direction);
    return (
      <IconButton
        icon={direction < 0 ? 'chevronUp' : 'chevronDown'}
        label={direction < 0 ? 'Previous comment' : 'Next comment'}
        isDisabled={!entry}
        onPress={() =>
          entry && void annotations.revealThread(reader, entry).catch(reader.reportError)
        }
      />
    );
  }

  return (
    <View style={styles.actions}>
      <Button
        variant={isResolved ? 'secondary' : 'plain'}
        icon={isResolved ? 'checkCircle' : 'check'}
        label={isResolved ? 'Reopen' : 'Resolve'}
        onPress={() =>
          annotations.addReply(thread, {
            noteText: null,
            state: isResolved ? 'reopened' : 'resolved',
          })
        }
        style={styles.resolveButton}
      />
      {!isLocked && (
        <IconButton
          icon="trash"
          label="Delete"
          color="danger"
          onPress={() => annotations.deleteThread(thread)}
        />
      )}
      <View style={styles.fill} />
      {renderStepButton(-1)}
      {renderStepButton(1)}
      <IconButton
        icon="close"
        label="Close"
        color="textMuted"
        onPress={() => annotations.activateAnnotation(null)}
      />
    </View>
  );
});

/** The active mark's note and replies, below the page, so that the mark stays in view. */
export function ThreadPanel(props: ThreadPanelProps): ReactNode {
  const { annotations, notes, thread } = props;
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const key = getItemKey(thread.item);
  useEffect(() => notes.ensureLoading(), [notes]);
  // The panel and the keyboard take their height from the view.
  useEffect(() => {
    const { viewport, model } = annotations.editor;
    return reaction(
      () => viewport.screenRect.height,
      () => {
        const { item, rects } = annotations.activeThread ?? {};
        if (item && rects) viewport.revealRect(model.getPageIndex(item.pageId), rects[0]);
      },
    );
  }, [annotations]);

  const isStacked = height >= MIN_STACKED_HEIGHT_DP;
  const maxHeightDp = isStacked ? height * MAX_LIST_HEIGHT_FRACTION : SIDE_BY_SIDE_HEIGHT_DP;
  const messages = <MessageList key={key} {...props} maxHeightDp={maxHeightDp} />;
  return (
    <View role="region" aria-label="Comment" style={styles.panel}>
      <View style={styles.content}>
        {!isStacked && <View style={styles.fill}>{messages}</View>}
        <View style={styles.fill}>
          <BarTextScope>
            <ThreadActions {...props} />
          </BarTextScope>
          {isStacked && messages}
          <BarTextScope>
            <ReplyField key={`reply/${key}`} annotations={annotations} thread={thread} />
          </BarTextScope>
        </View>
      </View>
      <KeyboardSpacer />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.surface },
  content: { flexDirection: 'row', width: '100%', maxWidth: 760, alignSelf: 'center' },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingBottom: 0 },
  resolveButton: { flexShrink: 1, paddingHorizontal: spacing.sm },
  list: { flexGrow: 0, paddingHorizontal: spacing.xs },
}));
