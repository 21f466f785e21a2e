import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Viewport } from '../../canvas/viewport/Viewport';
import { getRectUnion } from '../../domain/geometry/geometry';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { IconButton, spacing, Text } from '../../ui';
import { SelectionMenu } from '../../editor/SelectionMenu';
import { MARK_TYPES } from '../../domain/items/markTypes';

const MAX_HEIGHT_FRACTION = 0.4;

interface CommentPopoverProps {
  readonly viewport: Viewport;
  /** At least one, all on one page. */
  readonly comments: readonly EmbeddedAnnotation[];
  readonly onClose: () => void;
}

/** Shows other apps' comments beside their mark. They cannot be edited. */
export function CommentPopover({ viewport, comments, onClose }: CommentPopoverProps): ReactNode {
  return (
    <SelectionMenu
      viewport={viewport}
      pageIndex={comments[0].pageIndex}
      rect={getRectUnion(comments.flatMap(({ rects }) => rects))}
      label="Comment"
    >
      <View style={styles.row}>
        <ScrollView
          tabIndex={0}
          style={{ maxHeight: viewport.screenRect.height * MAX_HEIGHT_FRACTION }}
          contentContainerStyle={styles.comments}
        >
          {comments.map(({ type, author, noteText }, index) => (
            <View key={index}>
              <Text variant="caption" color="textMuted">
                {author || MARK_TYPES[type].label}
              </Text>
              <Text selectable>{noteText}</Text>
            </View>
          ))}
        </ScrollView>
        <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
      </View>
    </SelectionMenu>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', flexShrink: 1, maxWidth: 400 },
  comments: { gap: spacing.md, padding: spacing.md, paddingRight: 0 },
});
