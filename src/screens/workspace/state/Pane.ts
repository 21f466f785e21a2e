import { action, makeObservable, observableRef, when } from 'mobx';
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
  /** Null while no feature hooks are mounted. */
  view: DocumentView | null = null;
  private tabController: AbortController | null = null;

  constructor(readonly key: number) {
    makeObservable(this, {
      tab: observableRef,
      editor: observableRef,
      view: observableRef,
      setTab: action,
      setView: action,
    });
  }

  setTab(tab: LoadedTab | null): void {
    if (tab === this.tab) return;
    this.tabController?.abort();
    if (this.editor) this.tab?.releaseEditor(this.editor);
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
    when(
      () => tab.readySession !== null,
      () => (this.editor = tab.readySession && tab.acquireEditor(tab.readySession)),
      { signal },
    );
  }

  setView(view: DocumentView | null): void {
    this.view = view;
  }
}
