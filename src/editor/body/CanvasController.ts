import {
  action,
  compareShallow,
  compareStructural,
  makeObservable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import { scheduleOnUI } from 'react-native-worklets';
import { createId } from '../../domain/id';
import { isDarkPaper } from '../../domain/paper';
import type { Unsubscribe } from '../../domain/task';
import { createShapePoints, recogniseShape } from '../../domain/tools/shapeRecognition';
import { holdUserActivity, reportStrokeStart, reportUserActivity } from '../../domain/userActivity';
import type { DrawnStroke } from '../../canvas/input/pagePointer';
import { waitForPresentation } from '../../canvas/drawing/picture';
import type { Editor } from '../Editor';
import { removeActiveStroke } from '../../canvas/input/activeInk';
import { InputDispatcher } from './InputDispatcher';
import { StrokeDispatcher } from './StrokeDispatcher';
import { snapActiveStroke } from '../../canvas/input/inkCapture';
import {
  createInputContext,
  type CanvasEvent,
  type InputConfig,
  type InputContext,
} from '../../canvas/input/inputContext';
import { Scene } from '../../canvas/scene/Scene';
import { SelectionHandler } from '../selection/SelectionHandler';
import type { Viewport } from '../../canvas/viewport/Viewport';
import type { PageOverlay } from '../../canvas/scene/PageOverlay';
import type { InputHandler } from '../tools/InputHandler';
import { canFingerUseTool } from '../tools/stylusMode';
import { TOOL_SETTINGS } from '../../domain/settings';

/** Runs on the JavaScript thread: configures one canvas's UI-thread input and handles its events. */
export class CanvasController {
  readonly key = createId();
  readonly scene: Scene;
  readonly inputContext: InputContext;
  /** Excludes the active tool. */
  handlers: readonly InputHandler[] = [];
  /** Referentially stable across tool changes, so that no page re-renders. */
  overlays: readonly PageOverlay[] = [];
  private readonly toolOverlay: PageOverlay = {
    renderPageLayer: (layer, page) => {
      const { activeTool, eraser } = this.editor.tools;
      // A stylus's button erases whichever tool is active.
      return (eraser.isErasing ? eraser : activeTool).renderPageLayer?.(layer, page);
    },
  };
  private readonly selectionHandler: SelectionHandler;
  private readonly dispatcher: InputDispatcher;
  private readonly strokeDispatcher: StrokeDispatcher;
  private stylusListener: (() => void) | undefined;

  constructor(
    readonly editor: Editor,
    readonly viewport: Viewport,
  ) {
    this.scene = new Scene(editor, viewport);
    this.selectionHandler = new SelectionHandler(editor);
    const getHandlers = (): InputHandler[] => this.listInputHandlers();
    this.dispatcher = new InputDispatcher(editor.model, viewport, getHandlers, editor.tools.eraser);
    this.strokeDispatcher = new StrokeDispatcher(viewport, this.dispatcher, getHandlers);
    this.inputContext = createInputContext(viewport.sharedCamera, this.getInputConfig(), (event) =>
      this.handleEvent(event),
    );
    makeObservable<this, 'handleEvent'>(this, {
      handlers: observableRef,
      overlays: observableRef,
      setHandlers: action,
      handleEvent: action,
    });
  }

  setHandlers(
    featureHandlers: readonly InputHandler[],
    featureOverlays: readonly PageOverlay[],
  ): void {
    const handlers = [this.selectionHandler, ...featureHandlers];
    const overlays = [...featureOverlays, ...handlers, this.toolOverlay];
    if (compareShallow(overlays, this.overlays)) return;
    this.handlers = handlers;
    this.overlays = overlays;
  }

  setStylusListener(listener: (() => void) | undefined): void {
    this.stylusListener = listener;
  }

  startReactions(): Unsubscribe {
    const stopScene = this.scene.start();
    const stopSelection = this.selectionHandler.startReactions();
    const stopToolUpdates = this.editor.tools.subscribe(() => {
      for (const handler of this.handlers) handler.handleToolChange?.();
    });
    runInAction(() => this.editor.scenes.add(this.scene));
    const stopConfigUpdates = reaction(
      () => this.getInputConfig(),
      (config) => this.inputContext.config.set(config),
      { equals: compareStructural, fireImmediately: true },
    );
    let releaseActivity: Unsubscribe | null = null;
    const stopActivityReports = reaction(
      () => this.viewport.isIdle,
      (isIdle) => {
        reportUserActivity();
        releaseActivity?.();
        releaseActivity = isIdle ? null : holdUserActivity();
      },
      // Opening a document is activity too.
      { fireImmediately: true },
    );
    return () => {
      stopActivityReports();
      releaseActivity?.();
      this.dispatcher.cancelDrag();
      runInAction(() => this.editor.scenes.delete(this.scene));
      stopConfigUpdates();
      stopToolUpdates();
      stopSelection();
      stopScene();
    };
  }

  private listInputHandlers(): InputHandler[] {
    return [this.editor.tools.activeTool, ...this.handlers];
  }

  private getInputConfig(): InputConfig {
    const { tools, settings, model } = this.editor;
    const dragTargets = this.dispatcher.listDragTargets().map((target) => ({
      pageIndex: target.pageIndex,
      rect: { ...target.rect },
      hasToolPrecedence: target.hasToolPrecedence,
    }));
    return {
      toolInput: tools.activeTool.input,
      canFingerUseTool: canFingerUseTool(settings),
      canStylusWrite: tools.activeTool.canStylusWrite ?? false,
      inkStyle: tools.inkTool.style,
      darkPageIndexes: this.scene.pageViews
        .filter(({ paperStyle }) => isDarkPaper(paperStyle))
        .map(({ pageId }) => model.getPageIndex(pageId)),
      canStoreInk: model.saveQueue.status.canStoreInk,
      dragTargets,
    };
  }

  private handleEvent(event: CanvasEvent): void {
    if (event.type === 'strokeBegan' || event.type === 'strokeHeld') reportStrokeStart();
    else if (event.type !== 'stylusDetected') reportUserActivity();
    switch (event.type) {
      case 'strokeBegan':
        this.editor.viewport.focusPage(event.pageIndex);
        return this.strokeDispatcher.handleStrokeStart(this.editor.tools.isReading);
      case 'strokeFinished':
        if (!this.strokeDispatcher.handleStrokeEnd(event.stroke))
          return scheduleOnUI(removeActiveStroke, this.inputContext.ink, event.sequenceNumber);
        return void this.commitStroke(event.sequenceNumber, event.stroke).catch(
          this.editor.reportError,
        );
      case 'strokeHeld':
        return this.snapStroke(event.sequenceNumber, event.stroke);
      case 'capture':
        return this.dispatcher.handleCapture(event.kind, event.sample, event.camera);
      case 'tap':
        return this.dispatcher.handleTap(event.sample, event.camera);
      case 'secondaryClick':
        return this.dispatcher.handleSecondaryClick(event.sample, event.camera);
      case 'multiFingerTap':
        if (event.fingerCount === 2) this.editor.undo();
        if (event.fingerCount === 3) this.editor.redo();
        return;
      case 'stylusDetected':
        return this.handleStylusDown();
    }
  }

  private handleStylusDown(): void {
    const { settings, reportError } = this.editor;
    this.stylusListener?.();
    if (!settings.getSetting(TOOL_SETTINGS.hasDetectedStylus))
      settings.saveSetting(TOOL_SETTINGS.hasDetectedStylus, true).catch(reportError);
  }

  /** The UI thread keeps drawing the stroke until its tiles are on screen. */
  private async commitStroke(sequenceNumber: number, stroke: DrawnStroke): Promise<void> {
    await this.editor.addStroke(stroke);
    await this.editor.waitUntilInkDrawn();
    await waitForPresentation();
    scheduleOnUI(removeActiveStroke, this.inputContext.ink, sequenceNumber);
  }

  private snapStroke(sequenceNumber: number, { points, pageIndex }: DrawnStroke): void {
    if (!this.editor.settings.getSetting(TOOL_SETTINGS.isShapeSnapEnabled)) return;
    const shape = recogniseShape(points, this.viewport.getPageScale(pageIndex));
    if (!shape) return;
    const shapePoints = createShapePoints(shape, points[points.length - 1].timeMs);
    scheduleOnUI(snapActiveStroke, this.inputContext, sequenceNumber, shapePoints);
  }
}
