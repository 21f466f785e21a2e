import type { Rect } from '../../domain/geometry/geometry';

/** Where a document opens, instead of at its reading position. */
export interface DocumentTarget {
  /** Takes precedence over `pageIndex`. Ignored if the page is no longer in the document. */
  readonly pageId?: string;
  readonly pageIndex?: number;
  /** Lines or areas of that page to reveal and tint, in page points. */
  readonly rects?: readonly Rect[];
  /** Text to search for, starting on that page. */
  readonly query?: string;
  /** The fully qualified name of a form field, which gets the focus. */
  readonly fieldName?: string;
}

/** Lets a feature show another document, or another page of its own. */
export interface Workspace {
  /** Selects the document's tab, which is created if necessary. */
  openTab(documentId: string, target?: DocumentTarget): void;
  /** Shows the document in the other pane, or in a tab if the window is too small to split. */
  openBeside(documentId: string, target?: DocumentTarget): void;
}
