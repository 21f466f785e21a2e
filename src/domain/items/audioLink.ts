/** Relates an item to the moment of a recording at which it was added. */
import { getDefinition } from './itemOperations';
import type { PageItem } from './pageItems';

export interface AudioPosition {
  readonly clipId: string;
  readonly offsetMs: number;
}

/** True for a type whose schema has the fields of a link. A group's members have their own. */
export function canLinkAudio(item: PageItem): boolean {
  const { schema, isGroup } = getDefinition(item);
  return !isGroup && 'audioClipId' in schema.shape;
}

export function getAudioLink(item: PageItem): AudioPosition | null {
  if (!('audioClipId' in item) || !item.audioClipId) return null;
  return { clipId: item.audioClipId, offsetMs: item.audioOffsetMs ?? 0 };
}

/** Returns a value for comparing items regardless of their links. */
export function omitAudioLink(item: PageItem): object {
  return { ...item, audioClipId: undefined, audioOffsetMs: undefined };
}
