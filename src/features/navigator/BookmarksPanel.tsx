import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, IconButton, ListRow, spacing, VirtualList } from '../../ui';
import { OpenPageThumbnail } from '../../canvas/thumbnails/PageThumbnail';
import { renameBookmark, toggleBookmark } from './bookmarkActions';
import type { NavigatorProps } from './NavigatorProps';

export const BookmarksPanel = observer(function BookmarksPanel({
  state,
}: NavigatorProps): ReactNode {
  const { bookmarks, navigation } = state;
  const labelsByPageId = new Map(bookmarks.labelsByPageId);
  const rows = navigation.pages.flatMap(({ id: pageId }, pageIndex) => {
    const label = labelsByPageId.get(pageId);
    return label === undefined
      ? []
      : { pageId, pageIndex, label, pageName: `Page ${navigation.getPageLabel(pageIndex)}` };
  });
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="bookmark"
        title="No bookmarks yet"
        message="Bookmark a page to find it again here."
      >
        <Button
          label="Add a bookmark"
          variant="secondary"
          onPress={() => void toggleBookmark(bookmarks, navigation)}
        />
      </EmptyState>
    );
  }
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.pageId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      renderItem={({ item: { pageId, pageIndex, label, pageName } }) => (
        <ListRow
          testID={`bookmark-${pageIndex}`}
          title={label || pageName}
          subtitle={label && pageName}
          leading={
            <OpenPageThumbnail
              document={state.editor.session.document}
              page={navigation.pages[pageIndex]}
              style={styles.thumbnail}
            />
          }
          onPress={() => void navigation.jumpTo({ pageIndex, point: null })}
          actions={
            <>
              <IconButton
                icon="edit"
                color="textMuted"
                label={`Rename bookmark ${label || pageName}`}
                onPress={() => void renameBookmark(bookmarks, pageId)}
              />
              <IconButton
                icon="trash"
                color="textMuted"
                label={`Delete bookmark ${label || pageName}`}
                onPress={() => void toggleBookmark(bookmarks, navigation, pageIndex)}
              />
            </>
          }
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  thumbnail: { width: 48, height: 62 },
});
