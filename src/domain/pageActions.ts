/** The named actions of PDF that turn the page (ISO 32000-2, 12.6.4.12). */
export const PAGE_ACTIONS = ['FirstPage', 'PrevPage', 'NextPage', 'LastPage'] as const;

export type PageAction = (typeof PAGE_ACTIONS)[number];

/** Returns the index of the page to which `action` leads, or null if there is no such page. */
export function resolvePageAction(
  action: PageAction,
  currentPageIndex: number,
  pageCount: number,
): number | null {
  const pageIndex = {
    FirstPage: 0,
    PrevPage: currentPageIndex - 1,
    NextPage: currentPageIndex + 1,
    LastPage: pageCount - 1,
  }[action];
  return pageIndex >= 0 && pageIndex < pageCount ? pageIndex : null;
}
