import { router } from 'expo-router';
import { action, computed, makeObservable, observable, observableRef, when } from 'mobx';
import type { Document } from '../../../domain/entities';
import { SETTINGS } from '../../../domain/settings';
import type { Unsubscribe } from '../../../domain/task';
import { yieldToEventLoop } from '../../../domain/timeSlices';
import { CanvasController } from '../../../editor/body/CanvasController';
import { pushDocumentRoute, type RouteTarget } from '../../../features/routing/documentRoutes';
import { useServices, type AppServices } from '../../../services/AppServices';
import { navigateBack } from '../../../ui';
import { createWarmUpEditor } from './createWarmUpEditor';
import type { Pane } from './Pane';
import { WorkspaceStore } from './WorkspaceStore';

/** The previous screen stays at most this long after the tap. */
const HIDDEN_TIMEOUT_MS = 150;
/** The features and the route wait at most this long for the first view. */
const FIRST_VIEW_TIMEOUT_MS = 300;
const WARM_UP_DURATION_MS = 300;

/**
 * The previous screen still shows while `loading` reads the document and `drawing` renders its
 * canvas. `shown` reveals that canvas, which already takes input. `open` adds the tab, the features
 * and a route.
 */
type Phase = 'closed' | 'loading' | 'drawing' | 'shown' | 'open';

/** Opens and closes the workspace, and keeps a route in the navigator's stack while it is open. */
export class WorkspaceLifecycle {
  readonly store: WorkspaceStore;
  /** The hidden canvas shows it for a moment after start-up. */
  warmUpController: CanvasController | null = null;
  private phase: Phase = 'closed';
  private routeState: 'absent' | 'focused' | 'covered' = 'absent';
  /** Set between the phases `closed` and `open`. */
  private opening: { readonly document: Document; readonly controller: AbortController } | null =
    null;

  constructor(private readonly services: AppServices) {
    this.store = new WorkspaceStore(services);
    makeObservable<
      this,
      'phase' | 'routeState' | 'advancePhase' | 'finishOpening' | 'closeWorkspace'
    >(this, {
      warmUpController: observableRef,
      phase: observable,
      routeState: observable,
      hasCanvas: computed,
      isShown: computed,
      isActive: computed,
      isOpen: computed,
      hasRoute: computed,
      startWarmUp: action,
      openDocument: action,
      attachRoute: action,
      setRouteFocused: action,
      advancePhase: action,
      finishOpening: action,
      closeWorkspace: action,
    });
  }

  /** Whether the panes render their own canvas controllers. */
  get hasCanvas(): boolean {
    return this.phase !== 'closed' && this.phase !== 'loading';
  }

  get isShown(): boolean {
    return (this.phase === 'shown' || this.phase === 'open') && this.routeState !== 'covered';
  }

  /** True from the tap, so that assistive technology no longer offers the previous screen. */
  get isActive(): boolean {
    return this.isShown || this.phase === 'loading' || this.phase === 'drawing';
  }

  get isOpen(): boolean {
    return this.phase === 'open';
  }

  get hasRoute(): boolean {
    return this.routeState !== 'absent';
  }

  /** Returns the controller that the pane's canvas renders. */
  getCanvasController(pane: Pane): CanvasController | null {
    if (!this.hasCanvas) return this.warmUpController;
    // The slots of the previous document, which remain for one render, would affect the canvas's size.
    const isViewStale = pane.view !== null && pane.view.reader.editor !== pane.editor;
    return isViewStale ? null : pane.canvasController;
  }

  /** Draws an empty page, so that the first document waits for no module, worklet or shader. */
  startWarmUp(): void {
    if (this.phase !== 'closed' || this.warmUpController) return;
    const editor = createWarmUpEditor(this.services);
    this.warmUpController = new CanvasController(editor, editor.viewport);
    const stopCanvas = this.warmUpController.startReactions();
    const stopWarmUp = action(() => {
      this.warmUpController = null;
      stopCanvas();
      editor.dispose();
    });
    setTimeout(stopWarmUp, WARM_UP_DURATION_MS);
  }

  openDocument(document: Document, target?: RouteTarget): void {
    if (this.phase === 'closed') {
      if (!target && this.canDrawFirst(document)) return this.startOpening(document);
      this.openWorkspace(document.id, target);
      return pushDocumentRoute(document);
    }
    this.finishOpening();
    this.store.openTab(document.id, target);
    // The organiser, if that is the covering screen, asks before discarding changes.
    if (this.routeState === 'covered') router.back();
  }

  /** A route that `openDocument` did not push, as after a reload, opens `documentId`. */
  attachRoute(documentId: string, target?: RouteTarget): Unsubscribe {
    if (this.phase !== 'open') {
      this.closeWorkspace();
      this.openWorkspace(documentId, target);
    }
    this.routeState = 'focused';
    return () => this.closeWorkspace();
  }

  setRouteFocused(isFocused: boolean): void {
    this.routeState = isFocused ? 'focused' : 'covered';
  }

  readonly navigateBack = (): void => {
    if (this.hasRoute) return navigateBack();
    // The router runs this after the push that is still in its queue.
    if (this.isOpen) router.back();
    this.closeWorkspace();
  };

  /** False where the first view depends on a feature, a prompt or the split view's layout. */
  private canDrawFirst({ id, kind, encrypted }: Document): boolean {
    const { storage, tabs } = this.services;
    const isCropped = kind === 'pdf' && storage.settings.getSetting(SETTINGS.isCropEnabled);
    return !encrypted && !isCropped && !tabs.isPaired(id) && !tabs.getReflowTarget(id);
  }

  private openWorkspace(documentId: string, target?: RouteTarget): void {
    this.store.startVisit(documentId, target);
    this.phase = 'open';
  }

  private startOpening(document: Document): void {
    const controller = new AbortController();
    const { signal } = controller;
    const pane = this.store.activePane;
    const timers = [
      setTimeout(() => this.advancePhase('shown'), HIDDEN_TIMEOUT_MS),
      setTimeout(() => this.finishOpening(), FIRST_VIEW_TIMEOUT_MS),
    ];
    signal.addEventListener('abort', () => timers.forEach((timer) => clearTimeout(timer)));
    this.opening = { document, controller };
    this.phase = 'loading';
    if (document.kind === 'pdf') this.preloadFile(document, signal);
    this.store.preloadTab(document.id);

    const requestFirstTiles = async (): Promise<void> => {
      if (pane.canvasSize) pane.editor?.viewport.setViewSize(pane.canvasSize);
      // A request is sent in a chain of microtasks, which React's render would interrupt.
      await yieldToEventLoop();
      if (!signal.aborted) this.advancePhase('drawing');
    };
    const showFirstView = async (): Promise<void> => {
      this.advancePhase('shown');
      // Skia's renderer commits in a task of its own, and draws in the next frame.
      await yieldToEventLoop();
      await new Promise((resolve) => requestAnimationFrame(resolve));
      await yieldToEventLoop();
      if (!signal.aborted) this.finishOpening();
    };
    when(
      () => pane.canvasController !== null,
      () => void requestFirstTiles(),
      { signal },
    );
    when(
      () => pane.canvasController?.scene.isDrawn ?? false,
      () => void showFirstView(),
      { signal },
    );
  }

  /** Lets the engine parse the file while the pages are read. The tab's session reports a failure. */
  private preloadFile(document: Document, signal: AbortSignal): void {
    const session = this.services.pdfSessions.openSession(document).catch(() => null);
    signal.addEventListener('abort', () => void session.then((result) => result?.release()));
  }

  private advancePhase(phase: 'drawing' | 'shown'): void {
    if (this.phase !== 'shown') this.phase = phase;
  }

  private finishOpening(): void {
    if (!this.opening) return;
    const { document } = this.opening;
    this.endOpening();
    this.openWorkspace(document.id);
    pushDocumentRoute(document);
  }

  private endOpening(): void {
    this.opening?.controller.abort();
    this.opening = null;
  }

  private closeWorkspace(): void {
    this.endOpening();
    this.store.endVisit();
    this.phase = 'closed';
    this.routeState = 'absent';
  }
}

const lifecyclesByServices = new WeakMap<AppServices, WorkspaceLifecycle>();

function getWorkspaceLifecycle(services: AppServices): WorkspaceLifecycle {
  const lifecycle = lifecyclesByServices.get(services) ?? new WorkspaceLifecycle(services);
  lifecyclesByServices.set(services, lifecycle);
  return lifecycle;
}

/** Returns the one instance that the workspace and its route share. */
export function useWorkspaceLifecycle(): WorkspaceLifecycle {
  return getWorkspaceLifecycle(useServices());
}
