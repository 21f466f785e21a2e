import type { MenuGroup } from '../ui';

/** The groups of the top bar's "More" menu. A row holds four entries. */
export const MORE_GROUPS = {
  /** The panels, and other ways to a page. */
  browse: { title: 'Browse', order: 1 },
  /** Recording is a main job, so it is in view without scrolling on the smallest phone. */
  audio: { title: 'Audio', order: 2 },
  /** Commands that act on the current page. */
  page: { title: 'This page', order: 3 },
  /** Commands that act on the whole document. */
  document: { title: 'Document', order: 4 },
  /** Display modes, which change nothing in the document. */
  view: { title: 'View', order: 5 },
} satisfies Record<string, MenuGroup>;

/** The groups of the toolbar's "Insert" menu. */
export const INSERT_GROUPS = {
  notes: { title: 'Notes', order: 1 },
  sign: { title: 'Sign and fill', order: 2 },
  images: { title: 'Images and clipboard', order: 3 },
  space: { title: 'Room to write', order: 4 },
} satisfies Record<string, MenuGroup>;
