import { useCallback, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DocumentModel } from '../../documents/DocumentModel';
import { getDefinition, isAnnotation } from '../../domain/items/itemOperations';
import { MARK_TYPES } from '../../domain/items/markTypes';
import type { Annotation } from '../../domain/items/pageItems';
import { createSnippet, findNoteMatches } from '../../domain/text/textSearch';
import {
  ColorSwatch,
  formatCount,
  radii,
  showError,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../ui';
import { InkPreview } from '../../canvas/thumbnails/InkPreview';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { SnippetText } from '../../ui/components/SnippetText';
import type { NoteEntry } from '../../documents/notes/noteEntry';
import type { NoteList } from '../../documents/notes/NoteList';

const PREVIEW_HEIGHT_DP = 56;

export interface NoteHandlers {
  /** Also scrolls to the entry. */
  readonly onOpenThread: (entry: NoteEntry) => Promise<void>;
}

export interface NotesProps extends NoteHandlers {
  readonly reader: ReaderContext;
  readonly notes: NoteList;
}

interface NoteRowProps extends NotesProps {
  readonly entry: NoteEntry;
  readonly foldedQuery?: string;
}

function AnnotationPreview({
  model,
  annotation,
}: {
  readonly model: DocumentModel;
  readonly annotation: Annotation;
}): ReactNode {
  const { value: preview } = useAsyncValue(
    useCallback(
      async () =>
        getDefinition(annotation).loadPreview?.(annotation, async () =>
          (await model.contents.loadContent(annotation.pageId)).listGroupMembers(annotation),
        ),
      [model, annotation],
    ),
  );
  return (
    <InkPreview
      strokes={preview?.strokes ?? []}
      rotation={preview?.rotation}
      height={PREVIEW_HEIGHT_DP}
    />
  );
}

function renderMatch(text: string, foldedQuery: string | undefined): ReactNode {
  const range = foldedQuery && findNoteMatches(text, foldedQuery).at(0);
  return range ? <SnippetText snippet={createSnippet(text, range)} /> : text;
}

export function NoteRow({
  reader,
  notes,
  onOpenThread,
  entry,
  foldedQuery,
}: NoteRowProps): ReactNode {
  const { colors } = useTheme();
  const { pageIndex, type, color, rects, quotedText, noteText, author, item, replies, isResolved } =
    entry;
  const annotation = isAnnotation(item) ? item : null;
  // A search shows the reply that it has found.
  const reply = foldedQuery
    ? replies.find((message) => findNoteMatches(message.noteText ?? '', foldedQuery).length > 0)
    : replies.at(-1);
  const status = [
    replies.length > 0 && formatCount(replies.length, 'reply', 'replies'),
    isResolved && 'Resolved',
  ].filter(Boolean);
  const { label, icon } = MARK_TYPES[type];
  // Without a layout, a page's entries stay in top-to-bottom order.
  useEffect(() => void Promise.allSettled([notes.locateEntries(entry.pageIndex)]), [notes, entry]);

  async function revealEntry(): Promise<void> {
    Keyboard.dismiss();
    if (reader.editor.pdf) await onOpenThread(entry);
    else await reader.navigation.revealRect(pageIndex, rects[0]);
  }

  return (
    <Touchable
      testID={foldedQuery ? `search-hit-${pageIndex}` : 'note-item'}
      onPress={() => void revealEntry().catch(showError)}
      style={styles.row}
    >
      <ColorSwatch color={color ?? colors.surfaceMuted} icon={isResolved ? 'check' : icon} />
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {[`Page ${reader.navigation.getPageLabel(pageIndex)}`, label, author]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {!!quotedText && (
          <Text color="textMuted" numberOfLines={3} style={styles.text}>
            “{renderMatch(quotedText, foldedQuery)}”
          </Text>
        )}
        {annotation && getDefinition(annotation).loadPreview && (
          <AnnotationPreview model={reader.editor.model} annotation={annotation} />
        )}
        {!!noteText && (
          <Text numberOfLines={6} style={styles.text}>
            {renderMatch(noteText, foldedQuery)}
          </Text>
        )}
        {reply && (
          <Text color="textMuted" numberOfLines={2} style={styles.text}>
            {!!reply.author && `${reply.author}: `}
            {renderMatch(reply.noteText ?? '', foldedQuery)}
          </Text>
        )}
        {status.length > 0 && (
          <Text variant="caption" color="accent">
            {status.join(' · ')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm, borderRadius: radii.control },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  text: { fontSize: 15, lineHeight: 20 },
});
