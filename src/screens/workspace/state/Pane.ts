import { action, makeObservable, observableRef, reaction, when } from 'mobx';
import type { PageView } from '../../../canvas/scene/PageView';
import type { DocumentSession } from '../../../documents/DocumentSession';
import type { Size } from '../../../domain/geometry/geometry';
import type { Unsubscribe } from '../../../domain/task';
import { CanvasController } from '../../../editor/body/CanvasController';
import type { Editor } from '../../../editor/Editor';
import type { ReaderContext } from '../../../editor/reader/ReaderContext';
import type { ReaderFeature } from '../../../editor/reader/ReaderFeature';
import type { LoadedTab } from './LoadedTab';

/** The result of a document's feature hooks, which the bars and the pane render. */
export interface DocumentView {
  /** Changes whenever the hooks are mounted again. */
  readonly key: string;
  readonly reader: ReaderContext;
  readonly features: readonly ReaderFeature[];
}

/** One side of the workspace. It outlives the tabs that it shows, and so does its canvas. */
export class Pane {
  tab: LoadedTab | null = null;
  /** Null until `tab` is first ready. */
  editor: Editor | null = null;
  /** Null unless `tab` is ready. It requests tiles whether or not React has rendered it yet. */
  canvasController: CanvasController | null = null;
  /** Null while no feature hooks are mounted. */
  view: DocumentView | null = null;
  /** The size of the canvas at its latest layout. */
  canvasSize: Size | null = null;
  private stopCanvas: Unsubscribe | undefined;
  private tabController: AbortController | null = null;

  constructor(readonly key: number) {
    makeObservable(this, {
      tab: observableRef,
      editor: observableRef,
      canvasController: observableRef,
      view: observableRef,
      setTab: action,
      setView: action,
    });
  }

  setTab(tab: LoadedTab | null): void {
    if (tab === this.tab) return;
    this.tabController?.abort();
    const drawnViews = this.canvasController?.scene.detachDrawnViews() ?? [];
    this.replaceCanvasController(null);
    if (this.editor) this.tab?.releaseEditor(this.editor, drawnViews);
    this.editor = null;
    this.tab = tab;
    if (!tab) return;
    this.tabController = new AbortController();
    const { signal } = this.tabController;
    when(
      () => tab.session?.document.deletedAt === null,
      () => tab.loadContent(),
      { signal },
    );
    const showSession = (session: DocumentSession | null): void => {
      if (!session || this.editor) return this.replaceCanvasController(session && this.editor);
      const { editor, pageViews } = tab.acquireEditor(session);
      this.editor = editor;
      this.replaceCanvasController(editor, pageViews);
    };
    reaction(() => tab.readySession, showSession, { fireImmediately: true, signal });
  }

  setView(view: DocumentView | null): void {
    this.view = view;
  }

  setCanvasSize(size: Size): void {
    this.canvasSize = size;
  }

  private replaceCanvasController(
    editor: Editor | null,
    pageViews: readonly PageView[] = [],
  ): void {
    this.stopCanvas?.();
    this.canvasController = editor && new CanvasController(editor, editor.viewport);
    this.canvasController?.scene.attachViews(pageViews);
    this.stopCanvas = this.canvasController?.startReactions();
  }
}
