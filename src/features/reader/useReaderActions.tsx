import { router } from 'expo-router';
import { computed } from 'mobx';
import { useState } from 'react';
import type { Document } from '../../domain/entities';
import { IconButton, type MenuItem } from '../../ui';
import { usePane } from '../editor/usePane';
import { runAfterSaving } from '../editor/runAfterSaving';
import { ShareSheet } from '../share/ShareSheet';
import { toggleBookmark } from './navigation/bookmarkActions';
import { showGoToPageDialog } from './navigation/showGoToPageDialog';
import { BookmarksPanel } from './panels/BookmarksPanel';
import { OutlinePanel } from './panels/OutlinePanel';
import { ThumbnailsPanel } from './panels/ThumbnailsPanel';
import type { ReaderFeature } from './ReaderFeature';
import type { ReaderStore } from './ReaderStore';

/** The reader's own panels and commands. Call it from an observer. */
export function useReaderActions(reader: ReaderStore, document: Document): ReaderFeature {
  const { editor, navigation, bookmarks } = reader;
  const { isWide } = usePane();
  const [isSharing, setIsSharing] = useState(false);
  const isBookmarked = computed(() =>
    bookmarks.labelsByPageId.has(navigation.currentPage.id),
  ).get();
  const share = {
    label: 'Share',
    icon: 'share',
    onPress: () => runAfterSaving(editor, 'Couldn’t share', () => setIsSharing(true)),
  } satisfies MenuItem;
  const bookmark = {
    label: isBookmarked ? 'Remove bookmark' : 'Bookmark this page',
    icon: 'bookmark',
    onPress: () => void toggleBookmark(bookmarks, navigation),
  } satisfies MenuItem;
  return {
    panels: [
      {
        name: 'outline',
        label: 'Outline',
        icon: 'outline',
        content: <OutlinePanel reader={reader} />,
      },
      {
        name: 'thumbnails',
        label: 'Thumbnails',
        icon: 'grid',
        content: <ThumbnailsPanel reader={reader} />,
      },
      {
        name: 'bookmarks',
        label: 'Bookmarks',
        icon: 'bookmarks',
        content: <BookmarksPanel reader={reader} />,
      },
    ],
    barActions: isWide && (
      <>
        <IconButton
          {...bookmark}
          isFilled={isBookmarked}
          color={isBookmarked ? 'accent' : 'text'}
        />
        <IconButton {...share} />
      </>
    ),
    menuItems: [
      ...(isWide ? [] : [bookmark, share]),
      {
        label: 'Go to page',
        icon: 'arrowRight',
        onPress: () => void showGoToPageDialog(navigation),
      },
      {
        label: 'Organise pages',
        icon: 'pages',
        onPress: () =>
          runAfterSaving(editor, 'Couldn’t open the pages', () =>
            router.push(`/organiser/${document.id}`),
          ),
      },
    ],
    footer: (
      <ShareSheet document={document} isVisible={isSharing} onClose={() => setIsSharing(false)} />
    ),
  };
}
