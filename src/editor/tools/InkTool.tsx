import type { DrawnStroke } from '../../canvas/input/pagePointer';
import type { Viewport } from '../../canvas/viewport/Viewport';
import type { PageContent } from '../../documents/PageContent';
import type { ChangeSet } from '../../domain/changes/changeSet';
import { intersectsRect } from '../../domain/geometry/geometry';
import { getWritableRect } from '../../domain/geometry/pageGeometry';
import { createId } from '../../domain/id';
import type { InkStyle } from '../../domain/ink/inkPath';
import { encodePoints } from '../../domain/ink/pointCodec';
import { getItemBounds } from '../../domain/items/itemOperations';
import type { Stroke } from '../../domain/items/pageItems';
import type { Setting } from '../../domain/settings';
import type { SettingsRepository } from '../../storage/api/records';
import { InkOptions, type InkOptionsProps } from './InkOptions';
import { INPUT_PRIORITY } from './InputHandler';
import type { ToolbarTool, ToolButton, ToolOptions } from './Tool';

export interface InkToolContext {
  readonly viewport: Viewport;
  readonly settings: SettingsRepository;
  readonly reportError: (error: unknown) => void;
}

/** The pen or the highlighter pen. The UI thread captures its stroke, and delivers it complete. */
export class InkTool implements ToolbarTool {
  readonly input = 'ink';
  readonly priority = INPUT_PRIORITY.tool;

  constructor(
    private readonly context: InkToolContext,
    readonly button: ToolButton,
    private readonly setting: Setting<InkStyle>,
    readonly colors: InkOptionsProps['colors'],
  ) {}

  get style(): InkStyle {
    return this.context.settings.getSetting(this.setting);
  }

  get options(): ToolOptions {
    return {
      title: 'Colour and width',
      color: this.style.color,
      content: <InkOptions setting={this.setting} colors={this.colors} />,
    };
  }

  updateStyle(fields: Partial<InkStyle>): void {
    const { settings, reportError } = this.context;
    settings.saveSetting(this.setting, { ...this.style, ...fields }).catch(reportError);
  }

  /** Returns null for a stroke that lies entirely outside its page. */
  completeStroke(
    { pageIndex, style, points, startedAt }: DrawnStroke,
    content: PageContent,
    audioPosition: { readonly clipId: string; readonly offsetMs: number } | null,
  ): ChangeSet | null {
    const stroke: Stroke = {
      ...style,
      kind: 'stroke',
      id: createId(),
      pageId: content.pageId,
      zIndex: content.nextZIndex,
      createdAt: startedAt,
      encodedPoints: encodePoints(points),
      audioClipId: audioPosition?.clipId ?? null,
      audioOffsetMs: audioPosition?.offsetMs ?? null,
      annotationId: null,
    };
    const writableRect = getWritableRect(this.context.viewport.getPageGeometry(pageIndex));
    return intersectsRect(getItemBounds(stroke), writableRect)
      ? { added: [stroke], removed: [] }
      : null;
  }
}
