import { action, computed, makeObservable, observableRef, observe } from 'mobx';
import type { DocumentModel } from '../documents/DocumentModel';
import type { InkStyle } from '../domain/ink/inkPath';
import { TOOL_SETTINGS } from '../domain/settings';
import type { Unsubscribe } from '../domain/task';
import { INK_COLORS } from './inkColors';
import { EraserTool } from './tools/EraserTool';
import { InkTool, type InkToolContext } from './tools/InkTool';
import { READ_TOOL } from './tools/readTool';
import type { Tool } from './tools/Tool';

const PEN_BUTTON = { label: 'Pen', icon: 'pen' } as const;
const MARKER_BUTTON = { label: 'Highlighter pen', icon: 'highlighter' } as const;

/** The active tool of one editor, and the tools that every editor has. Features own the others. */
export class Toolbox {
  readonly read = READ_TOOL;
  readonly pen: InkTool;
  readonly marker: InkTool;
  readonly eraser: EraserTool;
  activeTool: Tool;
  /** The pen or the marker, whichever was active last. */
  inkTool: InkTool;
  private readonly initialTool: Tool;
  private readonly previousTools = new WeakMap<Tool, Tool>();

  constructor(
    private readonly context: InkToolContext & { readonly model: DocumentModel },
    startsReading: boolean,
  ) {
    this.pen = new InkTool(context, PEN_BUTTON, TOOL_SETTINGS.pen, INK_COLORS.pen);
    this.marker = new InkTool(context, MARKER_BUTTON, TOOL_SETTINGS.marker, INK_COLORS.marker);
    this.eraser = new EraserTool(context.model, context.settings);
    this.initialTool = startsReading ? this.read : this.pen;
    this.activeTool = this.initialTool;
    this.inkTool = this.pen;
    makeObservable(this, {
      activeTool: observableRef,
      isReading: computed,
      inkTool: observableRef,
      activeInkType: computed,
      selectTool: action,
      exitTool: action,
      releaseFeatureTool: action,
    });
  }

  get isReading(): boolean {
    return this.isActive(this.read);
  }

  /** The kind of ink to expect next. Null while no pointer that the user is known to have writes. */
  get activeInkType(): InkStyle['tool'] | null {
    const { input, canStylusWrite } = this.activeTool;
    const hasStylus = this.context.settings.getSetting(TOOL_SETTINGS.hasDetectedStylus);
    return input === 'ink' || (canStylusWrite && hasStylus) ? this.inkTool.style.tool : null;
  }

  isActive(tool: Tool): boolean {
    return this.activeTool === tool;
  }

  selectTool(tool: Tool): void {
    if (this.isActive(tool)) return;
    const { activeTool, previousTools } = this;
    previousTools.set(
      tool,
      (activeTool.isTransient && previousTools.get(activeTool)) || activeTool,
    );
    this.activeTool = tool;
    if (tool instanceof InkTool) this.inkTool = tool;
  }

  /** If `tool` is active, returns to the one from which it was selected. */
  exitTool(tool: Tool): void {
    if (this.isActive(tool)) this.activeTool = this.previousTools.get(tool) ?? tool;
  }

  /** An editor can outlive its features, whose tools must not stay active. */
  releaseFeatureTool(): void {
    const { read, pen, marker, eraser } = this;
    if (![read, pen, marker, eraser].some((tool) => this.isActive(tool)))
      this.activeTool = this.initialTool;
  }

  /** Calls `listener` synchronously, so that one action can change the tool and then select items. */
  subscribe(listener: () => void): Unsubscribe {
    return observe(this, 'activeTool', listener);
  }
}
