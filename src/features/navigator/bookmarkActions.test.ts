import { observable, runInAction } from 'mobx';
import { expect, it, vi } from 'vitest';
import type { NavigationStore } from '../../editor/navigation/NavigationStore';
import { hideToast } from '../../ui';
import { toggleBookmark } from './bookmarkActions';
import type { BookmarkStore } from './BookmarkStore';

vi.mock('../../ui', () => ({ hideToast: vi.fn(), showToast: vi.fn() }));

it.each([
  ['Page 2 bookmarked', []],
  ['Bookmark removed from page 2', [['second', '']]],
] as const)('hides "%s" when its page is removed', async (message, labels) => {
  const pages = observable([{ id: 'first' }, { id: 'second' }]);
  const navigation = { pages, getPageLabel: (pageIndex: number) => `${pageIndex + 1}` };
  const bookmarks = {
    labelsByPageId: new Map(labels),
    saveBookmark: vi.fn(),
    deleteBookmark: vi.fn(),
  };
  await toggleBookmark(
    bookmarks as unknown as BookmarkStore,
    navigation as unknown as NavigationStore,
    1,
  );
  runInAction(() => pages.shift());
  expect(hideToast).not.toHaveBeenCalledWith(message);
  runInAction(() => pages.shift());
  expect(hideToast).toHaveBeenCalledWith(message);
});
