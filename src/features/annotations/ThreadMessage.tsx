import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAuthorLabel } from '../../documents/notes/noteFilter';
import type { Message } from '../../domain/comments/threads';
import { BarTextScope, formatDateTime, MenuButton, spacing, Text, type MenuItem } from '../../ui';

interface ThreadMessageProps {
  readonly message: Message;
  readonly userName: string | null;
  /** Shown if the message has no text. */
  readonly placeholder: string;
  readonly menuLabel: string;
  readonly menuItems: readonly MenuItem[];
}

export function ThreadMessage({
  message,
  userName,
  placeholder,
  menuLabel,
  menuItems,
}: ThreadMessageProps): ReactNode {
  const { createdAt, noteText } = message;
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.byline}>
          <BarTextScope>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {getAuthorLabel(message, userName)}
            </Text>
            {createdAt !== null && (
              <Text variant="caption" color="textMuted">
                {formatDateTime(createdAt)}
              </Text>
            )}
          </BarTextScope>
        </View>
        <Text selectable color={noteText ? 'text' : 'textMuted'}>
          {noteText || placeholder}
        </Text>
      </View>
      {menuItems.length > 0 && (
        <MenuButton label={menuLabel} icon="moreVertical" items={menuItems} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.xs },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
