import { observable, reaction, when } from 'mobx';
import type { DocumentModel } from '../documents/DocumentModel';
import type { DocumentSession } from '../documents/DocumentSession';
import type { PageMeasurer } from '../documents/PageMeasurer';
import type { PaperStyle } from '../domain/entities';
import { isDarkPaper, parsePaperStyle } from '../domain/paper';
import { SETTINGS } from '../domain/settings';
import type { Unsubscribe } from '../domain/task';
import type { DocumentPdf } from '../documents/PdfPageAdapter';
import type { Storage } from '../storage/api/Storage';
import type { DrawnStroke } from '../canvas/input/pagePointer';
import { ItemSelection } from './ItemSelection';
import type { TileServices } from '../canvas/tiles/tileServices';
import { revealChange } from '../canvas/viewport/revealChange';
import { Viewport } from '../canvas/viewport/Viewport';
import { Toolbox } from './Toolbox';
import { SceneState } from '../canvas/scene/SceneState';
import type { AudioClock } from '../documents/recording/RecordingStore';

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
  readonly settings: Storage['settings'];
  readonly tools: Toolbox;
  readonly viewport: Viewport;
  readonly selection: ItemSelection;
  /** The scenes of the mounted canvases. */
  readonly scenes = observable.set<Record<'isInkDrawn' | 'isPrefetching', boolean>>([], {
    deep: false,
  });
  readonly sceneState = new SceneState();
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
    this.settings = storage.settings;
    this.selection = new ItemSelection(this.model);
    this.viewport = new Viewport(this.model, MAX_ZOOM[kind], {
      canZoomOut: kind === 'pdf',
      isTwoPageView: kind === 'pdf' && this.settings.getSetting(SETTINGS.isTwoPageView),
    });
    this.tools = new Toolbox(this, kind === 'pdf');
    this.restorePosition();
    this.disposers = [
      this.selection.dispose,
      this.tools.subscribe(() => this.selection.clear()),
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
  get pdf(): DocumentPdf | null {
    return this.session.pdfPages?.pdf ?? null;
  }

  get pageMeasurer(): PageMeasurer | null {
    return this.session.pageMeasurer;
  }

  /** Background work waits for this, so that it never delays the first view. */
  get hasDrawnView(): boolean {
    return [...this.scenes].some((scene) => scene.isPrefetching);
  }

  get isNightMode(): boolean {
    return this.settings.getSetting(SETTINGS.isNightMode);
  }

  /** Night mode inverts the canvas, so it draws dark paper as white paper. */
  getDrawnPaperStyle(pageIndex: number): PaperStyle | null {
    const style = this.model.pages.at(pageIndex)?.paperStyle ?? null;
    return style && isDarkPaper(style) && this.isNightMode ? parsePaperStyle(style).ruling : style;
  }

  setAudioClock(clock: AudioClock | null): void {
    this.audioClock = clock;
  }

  async addStroke(stroke: DrawnStroke): Promise<void> {
    const page = this.model.pages.at(stroke.pageIndex);
    if (!page) return;
    const { inkTool } = this.tools;
    const audioPosition = this.audioClock?.(stroke.startedAt) ?? null;
    const content = await this.model.contents.loadContent(page.id);
    const change = inkTool.completeStroke(stroke, content, audioPosition);
    if (change) this.model.applyChange(change);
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
