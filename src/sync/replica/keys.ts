/** The keys of a scope's registers. docs/developer/sync.md describes their values. */

export const ENTRY_PREFIX = 'entry/';
export const CLIP_PREFIX = 'clip/';
export const PAGE_PREFIX = 'page/';
export const ITEM_PREFIX = 'pageItem/';
export const NOTE_PREFIX = 'pageNote/';
export const RECOGNITION_PREFIX = 'pageText/';
/** Sorts last, so a marker is published after the edits that it stands for. */
export const MARKER_PREFIX = 'write/';

export const ENTRY_KEYS = {
  origin: 'entry/origin',
  name: 'entry/name',
  parent: 'entry/parent',
  trash: 'entry/trash',
  favourite: 'entry/favourite',
  modified: 'entry/modified',
  position: 'entry/position',
  signature: 'entry/signature',
} as const;

export const LAYOUT_KEY = 'page/layout';
/** Never has a version. Its baseline is the page order that was last compared or written. */
export const PAGE_LIST_KEY = 'page/list';

/** The prefixes of the keys that continue with a page ID and belong to its content. */
export const CONTENT_PREFIXES = [ITEM_PREFIX, NOTE_PREFIX, RECOGNITION_PREFIX];

export type PageField = 'exists' | 'paper' | 'order' | 'space' | 'bookmark';

export function getPageFieldKey(pageId: string, field: PageField): string {
  return `${PAGE_PREFIX}${pageId}/${field}`;
}

export function getContentKey(prefix: string, pageId: string, itemKey = ''): string {
  return `${prefix}${pageId}/${itemKey}`;
}

/** Splits "<prefix><ID of a page or clip>/<rest>". */
export function parseKey(key: string): { id: string; rest: string } {
  const startIndex = key.indexOf('/') + 1;
  const endIndex = key.indexOf('/', startIndex);
  if (endIndex < 0) return { id: '', rest: key.slice(startIndex) };
  return { id: key.slice(startIndex, endIndex), rest: key.slice(endIndex + 1) };
}

function isResumeKey(key: string): boolean {
  return key.startsWith(CLIP_PREFIX) && key.endsWith('/resume');
}

/** Whether all devices write `key` as `SHARED_ACTOR`, so that it never grows. */
export function isSharedKey(key: string): boolean {
  return (
    key === ENTRY_KEYS.modified ||
    key === ENTRY_KEYS.position ||
    key.startsWith(MARKER_PREFIX) ||
    isResumeKey(key)
  );
}

/** Whether a change of `key` keeps its document out of the trash of a device that has not seen it. */
export function isContentKey(key: string): boolean {
  if (key.startsWith(ENTRY_PREFIX)) return key === ENTRY_KEYS.origin;
  return !isSharedKey(key) && !key.startsWith(RECOGNITION_PREFIX);
}

/** Whether `key` belongs to the owner's library, and so stays out of an editable copy. */
export function isPersonalKey(key: string): boolean {
  const { parent, trash, favourite, position, signature } = ENTRY_KEYS;
  return (
    [parent, trash, favourite, position, signature].some((other) => other === key) ||
    isResumeKey(key)
  );
}
