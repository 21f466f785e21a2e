import { observable, observe, reaction, when } from 'mobx';
import type { DocumentModel } from '../documents/DocumentModel';
import type { DocumentSession } from '../documents/DocumentSession';
import type { PageMeasurer } from '../documents/PageMeasurer';
import { intersectsRect } from '../domain/geometry/geometry';
import { createId } from '../domain/id';
import { encodePoints } from '../domain/ink/pointCodec';
import { getItemBounds } from '../domain/items/itemGeometry';
import { getPageRect } from '../domain/geometry/pageGeometry';
import type { Stroke } from '../domain/items/pageItems';
import type { Unsubscribe } from '../domain/task';
import type { PdfDocument } from '../engine/PdfDocument';
import type { Storage } from '../storage/api/Storage';
import type { DrawnStroke } from '../canvas/input/pagePointer';
import { ItemSelection } from './ItemSelection';
import type { TileServices } from '../canvas/tiles/tileServices';
import { ToolStore } from '../canvas/ToolStore';
import { revealChange } from '../canvas/viewport/revealChange';
import { Viewport } from '../canvas/viewport/Viewport';

/** Returns the recording position at `epochMs`, or null when nothing was being recorded. */
export type AudioClock = (epochMs: number) => { clipId: string; offsetMs: number } | null;

export interface EditorOptions {
  readonly session: DocumentSession;
  readonly storage: Pick<Storage, 'settings'>;
  readonly tileServices: TileServices;
  readonly reportError: (error: unknown) => void;
}

const MAX_ZOOM = { notebook: 5, pdf: 8 };

/** One view of a session: what its canvas and its toolbars share. */
export class Editor {
  readonly session: DocumentSession;
  readonly model: DocumentModel;
  readonly tools: ToolStore;
  readonly viewport: Viewport;
  readonly selection: ItemSelection;
  /** The scenes of the mounted canvases. */
  readonly scenes = observable.set<Record<'isInkDrawn' | 'isPrefetching', boolean>>([], {
    deep: false,
  });
  readonly tileServices: TileServices;
  readonly reportError: (error: unknown) => void;
  private readonly disposers: readonly Unsubscribe[];
  private audioClock: AudioClock | null = null;

  constructor({ session, storage, tileServices, reportError }: EditorOptions) {
    const { kind } = session.document;
    this.session = session;
    this.tileServices = tileServices;
    this.reportError = reportError;
    this.model = session.model;
    this.tools = new ToolStore(kind === 'pdf' ? 'read' : 'pen', storage.settings, reportError);
    this.selection = new ItemSelection(this.model);
    // Synchronous, so that one action can change the tool and then select items.
    observe(this.tools, 'activeTool', () => this.selection.clear());
    this.viewport = new Viewport(this.model, MAX_ZOOM[kind]);
    this.restorePosition();
    this.disposers = [
      reaction(
        () => this.model.saveQueue.discardError,
        (error) => reportError(error),
      ),
      reaction(
        () => session.pageEditCount,
        () => this.restorePosition(),
      ),
      this.viewport.dispose,
    ];
    // These loads overlap the mount. After a failure, the scene retries and reports it.
    const pageIndex = this.viewport.currentPageIndex;
    void Promise.allSettled([
      this.pageMeasurer?.measurePage(pageIndex),
      this.model.contents.loadContent(this.model.pages[pageIndex].id),
    ]);
  }

  /** Null for a notebook. A page edit replaces it. */
  get pdf(): PdfDocument | null {
    return this.session.pdfSession?.pdf ?? null;
  }

  get pageMeasurer(): PageMeasurer | null {
    return this.session.pageMeasurer;
  }

  /** Background work waits for this, so that it never delays the first view. */
  get hasDrawnView(): boolean {
    return [...this.scenes].some((scene) => scene.isPrefetching);
  }

  setAudioClock(clock: AudioClock | null): void {
    this.audioClock = clock;
  }

  /** Stores a stroke, unless all of it lies beside the page. */
  async addStroke({ pageIndex, style, points, startedAt }: DrawnStroke): Promise<void> {
    const page = this.model.pages.at(pageIndex);
    if (!page) return;
    const audioPosition = this.audioClock?.(startedAt);
    const content = await this.model.contents.loadContent(page.id);
    const stroke: Stroke = {
      ...style,
      kind: 'stroke',
      id: createId(),
      pageId: page.id,
      zIndex: content.nextZIndex,
      createdAt: startedAt,
      encodedPoints: encodePoints(points),
      audioClipId: audioPosition?.clipId ?? null,
      audioOffsetMs: audioPosition?.offsetMs ?? null,
      annotationId: null,
    };
    const pageRect = getPageRect(this.viewport.getPageGeometry(pageIndex));
    if (intersectsRect(getItemBounds(stroke), pageRect))
      this.model.applyChange({ added: [stroke], removed: [] });
  }

  waitUntilInkDrawn(): Promise<void> {
    return when(() => [...this.scenes].every((scene) => scene.isInkDrawn));
  }

  undo(): void {
    revealChange(this, this.model.undo());
  }

  redo(): void {
    revealChange(this, this.model.redo());
  }

  dispose(): void {
    for (const dispose of this.disposers) dispose();
  }

  private restorePosition(): void {
    if (this.session.readingPosition) this.viewport.setPosition(this.session.readingPosition);
  }
}
