import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { PageView } from '../../../canvas/scene/PageView';
import type { DocumentSession, SessionState } from '../../../documents/DocumentSession';
import { Editor } from '../../../editor/Editor';
import type { AppServices } from '../../../services/AppServices';
import { showError } from '../../../ui';

/** A tab that holds a reference to its session, and so keeps its PDF open and unlocked. */
export class LoadedTab {
  session: DocumentSession | null = null;
  private failure: SessionState | null = null;
  /** Keeps the position, tool and selection while no pane shows the tab. It has no scene. */
  private hiddenEditor: Editor | null = null;
  /** The pages that `hiddenEditor` last showed, with their tiles. */
  private hiddenViews: readonly PageView[] = [];
  private readonly controller = new AbortController();

  constructor(
    private readonly services: AppServices,
    readonly documentId: string,
  ) {
    makeObservable<this, 'failure'>(this, {
      session: observableRef,
      failure: observableRef,
      loadContent: action,
    });
    // The tiles must not outlive the file, which a page edit replaces and locking closes.
    reaction(
      () => this.readySession,
      () => this.releaseTiles(),
      { signal: this.controller.signal },
    );
    this.loadContent();
  }

  get state(): SessionState {
    return this.session?.state ?? this.failure ?? { status: 'loading' };
  }

  /** Null until the document can be edited, and while its pages are being replaced. */
  get readySession(): DocumentSession | null {
    const { session } = this;
    return session?.state.status === 'ready' && session.document.deletedAt === null
      ? session
      : null;
  }

  /** Opens the session or, once that is open, its PDF. Also retries after a failure. */
  loadContent(): void {
    if (this.session) return void this.session.loadContent();
    this.failure = null;
    this.services.documents.openSession(this.documentId, this.controller.signal).then(
      action((session: DocumentSession) => (this.session = session)),
      action((error: unknown) => (this.failure = { status: 'failed', error })),
    );
  }

  /** Creates a second editor for a document that both panes show. The caller disposes `pageViews`. */
  acquireEditor(session: DocumentSession): { editor: Editor; pageViews: readonly PageView[] } {
    const editor = this.hiddenEditor ?? this.createEditor(session);
    const pageViews = this.hiddenViews;
    this.hiddenEditor = null;
    this.hiddenViews = [];
    // A second pane starts with the pages.
    this.services.tabs.setReflowTarget(this.documentId, null);
    return { editor, pageViews };
  }

  releaseEditor(editor: Editor, pageViews: readonly PageView[]): void {
    const { viewport } = editor;
    // A fling would continue on the UI thread, where nothing reports it any more.
    if (!viewport.isIdle) viewport.setPosition(viewport.position);
    const target = viewport.jumpTarget ?? { pageIndex: viewport.currentPageIndex, point: null };
    this.services.tabs.setReflowTarget(this.documentId, viewport.isReflowed ? target : null);
    this.releaseTiles();
    this.hiddenEditor?.dispose();
    this.hiddenEditor = editor;
    this.hiddenViews = pageViews;
  }

  releaseTiles(): void {
    for (const view of this.hiddenViews) view.dispose();
    this.hiddenViews = [];
  }

  dispose(): void {
    this.releaseTiles();
    this.hiddenEditor?.dispose();
    this.controller.abort();
  }

  private createEditor(session: DocumentSession): Editor {
    const { services } = this;
    const editor = new Editor({
      session,
      storage: services.storage,
      tileServices: services,
      reportError: (error) => showError(error, 'Couldn’t save'),
    });
    const { viewport } = editor;
    const target = services.tabs.getReflowTarget(this.documentId);
    viewport.setReflowed(target !== null);
    // The reading position identifies no block or column. A page edit or sync may have moved it.
    if (target?.point && target.pageIndex === viewport.currentPageIndex)
      viewport.scrollToPage(target.pageIndex, target.point);
    return editor;
  }
}
