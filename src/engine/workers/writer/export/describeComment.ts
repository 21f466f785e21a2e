import { getAuthorName } from '../../../../domain/comments/threads';
import type { PageItem } from '../../../../domain/items/pageItems';
import { encodeText } from '../objects/byteStrings';
import { CosString, type CosValue } from '../objects/model';

/** Returns null for an empty `text`, which omits the entry. */
export function createText(text: string | null): CosString | null {
  return text ? new CosString(encodeText(text)) : null;
}

export function formatDate(timeMs: number): CosString {
  return new CosString(`D:${new Date(timeMs).toISOString().replace(/[-:T]|\.\d+/g, '')}`);
}

/** The name is the item's ID, so every export of the item has the same one. */
export function describeComment(item: PageItem, userName: string | null): Record<string, CosValue> {
  const author = 'author' in item ? item.author : undefined;
  return {
    NM: createText(item.id),
    T: createText(getAuthorName({ author }, userName)),
    CreationDate: formatDate(item.createdAt),
    M: formatDate('updatedAt' in item ? item.updatedAt : item.createdAt),
    Contents: 'noteText' in item ? createText(item.noteText) : null,
  };
}
