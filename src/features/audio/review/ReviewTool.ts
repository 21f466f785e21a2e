import type { PagePointer } from '../../../canvas/input/pagePointer';
import type { DocumentModel } from '../../../documents/DocumentModel';
import type { AudioClip } from '../../../domain/entities';
import { INPUT_PRIORITY } from '../../../editor/tools/InputHandler';
import type { Tool } from '../../../editor/tools/Tool';
import { findTappedStroke } from './findTappedStroke';

interface ReviewedAudio {
  readonly clips: readonly AudioClip[];
  playClip(clipId: string, offsetMs: number, pageId: string): void;
}

/** Plays the recording from the time at which a tapped stroke was written. */
export class ReviewTool implements Tool {
  readonly input = 'none';
  readonly priority = INPUT_PRIORITY.tool;
  readonly targets = { annotations: 'activateIcons' } as const;

  constructor(
    private readonly model: DocumentModel,
    private readonly audio: ReviewedAudio,
  ) {}

  handleTap(pointer: PagePointer): boolean {
    const content = this.model.contents.getContent(pointer.pageId);
    const stroke = content && findTappedStroke(content, pointer, this.audio.clips);
    if (!stroke?.audioClipId) return false;
    this.audio.playClip(stroke.audioClipId, stroke.audioOffsetMs ?? 0, stroke.pageId);
    return true;
  }
}
