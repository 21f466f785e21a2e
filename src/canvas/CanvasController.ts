import {
  action,
  compareStructural,
  computed,
  makeObservable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import { scheduleOnUI } from 'react-native-worklets';
import { getDistance } from '../domain/geometry/geometry';
import { SLOP_DP } from '../domain/input/pointerRouter';
import type { Unsubscribe } from '../domain/task';
import { createShapePoints, recogniseShape } from '../domain/tools/shapeRecognition';
import type { CanvasExtension } from './CanvasExtension';
import type { DrawnStroke } from './input/pagePointer';
import { waitForPresentation } from './drawing/picture';
import type { Editor } from '../editor/Editor';
import { EraserExtension } from './EraserExtension';
import { removeActiveStroke } from './input/activeInk';
import { ExtensionInput } from './input/ExtensionInput';
import { snapActiveStroke } from './input/inkCapture';
import {
  createInputContext,
  type CanvasEvent,
  type InputConfig,
  type InputContext,
} from './input/inputContext';
import { Scene } from './scene/Scene';
import { SelectionExtension } from './selection/SelectionExtension';
import type { Viewport } from './viewport/Viewport';

/** The JavaScript thread's half of one canvas: it configures the UI thread and acts on its events. */
export class CanvasController {
  readonly scene: Scene;
  readonly inputContext: InputContext;
  extensions: readonly CanvasExtension[] = [];
  private readonly eraser: EraserExtension;
  private readonly selectionExtension: SelectionExtension;
  private readonly extensionInput: ExtensionInput;
  private stylusListener: (() => void) | undefined;
  /** The `sequenceNumber` of the last stroke that cleared a selection. */
  private deselectingSequenceNumber: number | null = null;

  constructor(
    readonly editor: Editor,
    readonly viewport: Viewport,
  ) {
    this.scene = new Scene(editor, viewport);
    this.eraser = new EraserExtension(editor);
    this.selectionExtension = new SelectionExtension(editor);
    this.extensionInput = new ExtensionInput(editor.model, viewport, () => this.extensions);
    this.inputContext = createInputContext(viewport.live, this.getInputConfig(), (event) =>
      this.handleEvent(event),
    );
    makeObservable<this, 'handleEvent'>(this, {
      extensions: observableRef,
      hasPenSurface: computed,
      setExtensions: action,
      handleEvent: action,
    });
  }

  get hasPenSurface(): boolean {
    return this.editor.tools.activeTool === 'pen' && this.scene.isPrefetching;
  }

  setExtensions(extensions: readonly CanvasExtension[]): void {
    const allExtensions = [this.eraser, this.selectionExtension, ...extensions];
    const isUnchanged =
      allExtensions.length === this.extensions.length &&
      allExtensions.every((extension, index) => extension === this.extensions[index]);
    if (!isUnchanged) this.extensions = allExtensions;
  }

  setStylusListener(listener: (() => void) | undefined): void {
    this.stylusListener = listener;
  }

  start(): Unsubscribe {
    const stopScene = this.scene.start();
    const stopSelection = this.selectionExtension.start();
    runInAction(() => this.editor.scenes.add(this.scene));
    const stopConfigUpdates = reaction(
      () => this.getInputConfig(),
      (config) => this.inputContext.config.set(config),
      { equals: compareStructural, fireImmediately: true },
    );
    return () => {
      this.extensionInput.cancelDrag();
      runInAction(() => this.editor.scenes.delete(this.scene));
      stopConfigUpdates();
      stopSelection();
      stopScene();
    };
  }

  private getInputConfig(): InputConfig {
    const { toolInput, canFingerUseTool, inkStyle } = this.editor.tools;
    const dragTargets = this.extensionInput
      .listDragTargets()
      .map(({ pageIndex, rect, yieldsToTool }) => ({ pageIndex, rect: { ...rect }, yieldsToTool }));
    const { canStoreInk } = this.editor.model.saveQueue.status;
    return { toolInput, canFingerUseTool, inkStyle, canStoreInk, dragTargets };
  }

  private handleEvent(event: CanvasEvent): void {
    switch (event.type) {
      case 'strokeBegan':
        return this.handleStrokeStart(event.sequenceNumber, event.pageIndex);
      case 'strokeFinished':
        if (event.sequenceNumber === this.deselectingSequenceNumber && this.isTap(event.stroke))
          return scheduleOnUI(removeActiveStroke, this.inputContext.ink, event.sequenceNumber);
        return void this.commitStroke(event.sequenceNumber, event.stroke).catch(
          this.editor.reportError,
        );
      case 'strokeHeld':
        return this.snapStroke(event.sequenceNumber, event.stroke);
      case 'capture':
        return this.extensionInput.handleCapture(event.kind, event.sample, event.camera);
      case 'tap':
        return this.extensionInput.handleTap(event.sample, event.camera);
      case 'secondaryClick':
        return this.extensionInput.handleSecondaryClick(event.sample, event.camera);
      case 'multiFingerTap':
        if (event.fingerCount === 2) this.editor.undo();
        if (event.fingerCount === 3) this.editor.redo();
        return;
      case 'stylusDetected':
        this.stylusListener?.();
        return this.editor.tools.updateSetting('hasDetectedStylus', true);
    }
  }

  private handleStrokeStart(sequenceNumber: number, pageIndex: number): void {
    if (this.extensions.some(({ hasSelection }) => hasSelection))
      this.deselectingSequenceNumber = sequenceNumber;
    this.editor.viewport.focusPage(pageIndex);
    for (const extension of this.extensions) extension.handleStrokeStart?.();
  }

  private isTap({ points, pageIndex }: DrawnStroke): boolean {
    const slopPt = SLOP_DP / this.viewport.getPageScale(pageIndex);
    return points.every((point) => getDistance(points[0], point) <= slopPt);
  }

  /** The UI thread keeps drawing the stroke until its tiles are on screen. */
  private async commitStroke(sequenceNumber: number, stroke: DrawnStroke): Promise<void> {
    for (const extension of this.extensions) extension.handleStrokeEnd?.(stroke);
    await this.editor.addStroke(stroke);
    await this.editor.waitUntilInkDrawn();
    await waitForPresentation();
    scheduleOnUI(removeActiveStroke, this.inputContext.ink, sequenceNumber);
  }

  private snapStroke(sequenceNumber: number, { points, pageIndex }: DrawnStroke): void {
    if (!this.editor.tools.settings.isShapeSnapEnabled) return;
    const shape = recogniseShape(points, this.viewport.getPageScale(pageIndex));
    if (!shape) return;
    const shapePoints = createShapePoints(shape, points[points.length - 1].timeMs);
    scheduleOnUI(snapActiveStroke, this.inputContext, sequenceNumber, shapePoints);
  }
}
