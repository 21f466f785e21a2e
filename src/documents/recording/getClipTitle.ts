import type { AudioClip } from '../../domain/entities';

/** `clipIndex` is the clip's index among those of its document. */
export function getClipTitle({ name }: AudioClip, clipIndex: number): string {
  return name ?? `Recording ${clipIndex + 1}`;
}
