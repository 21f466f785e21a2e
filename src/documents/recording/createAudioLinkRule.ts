import { getItemKey } from '../../domain/changes/changeSet';
import { canLinkAudio, getAudioLink, type AudioPosition } from '../../domain/items/audioLink';
import { isStroke } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import type { ChangeRule } from '../DocumentModel';
import type { AudioClock } from './RecordingStore';

/**
 * Links each added item to the position of `clock` at its `createdAt`. A stroke has its link already.
 * `handleNewItem` receives the latest new item of a change that has such a position.
 */
export function createAudioLinkRule(
  clock: AudioClock,
  handleNewItem: (item: PageItem, position: AudioPosition) => void,
): ChangeRule {
  return (change) => {
    const updatedKeys = new Set(change.removed.map(getItemKey));
    const added: PageItem[] = [];
    const removed: PageItem[] = [];
    let latest: { item: PageItem; position: AudioPosition } | undefined;
    for (const item of change.added) {
      const position = canLinkAudio(item) ? clock(item.createdAt) : null;
      if (!position) continue;
      if (!updatedKeys.has(getItemKey(item)) && item.createdAt >= (latest?.item.createdAt ?? 0))
        latest = { item, position };
      if (isStroke(item) || getAudioLink(item)) continue;
      removed.push(item);
      added.push({
        ...item,
        ...{ audioClipId: position.clipId, audioOffsetMs: position.offsetMs },
      });
    }
    if (latest) handleNewItem(latest.item, latest.position);
    return { added, removed };
  };
}
