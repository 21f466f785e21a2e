import { makeAutoObservable, observableRef } from 'mobx';
import type { InkStyle } from '../domain/ink/inkPath';
import type { ToolInput } from '../domain/input/pointerEvent';
import type { EraserOptions } from '../domain/tools/eraser';

/** With `none`, every pointer navigates, and extensions receive taps and long presses. */
const TOOL_INPUTS = {
  read: 'none',
  review: 'none',
  pen: 'ink',
  marker: 'ink',
  eraser: 'drag',
  lasso: 'drag',
  highlight: 'drag',
  underline: 'drag',
  squiggly: 'drag',
  strikeout: 'drag',
  sticky: 'none',
  handwrittenInsert: 'none',
  text: 'none',
} satisfies Record<string, ToolInput>;

export type ToolName = keyof typeof TOOL_INPUTS;

export type StylusMode = 'automatic' | 'stylusOnly' | 'fingerAndStylus';

/** Each field is stored as the setting of that name. */
export interface ToolSettings {
  readonly pen: InkStyle;
  readonly marker: InkStyle;
  readonly eraser: Omit<EraserOptions, 'radiusPt'> & { readonly radiusDp: number };
  readonly stylusMode: StylusMode;
  readonly hasDetectedStylus: boolean;
  readonly isShapeSnapEnabled: boolean;
}

const DEFAULT_SETTINGS: ToolSettings = {
  pen: { tool: 'pen', color: '#000000', widthPt: 1.5 },
  marker: { tool: 'marker', color: '#ffd60a', widthPt: 14 },
  eraser: { mode: 'stroke', isMarkerOnly: false, radiusDp: 8 },
  stylusMode: 'automatic',
  hasDetectedStylus: false,
  isShapeSnapEnabled: true,
};

export interface ToolSettingsStore {
  getSetting<Value>(key: string, defaultValue: Value): Value;
  saveSetting(key: string, value: unknown): void;
}

export class ToolStore {
  settings: ToolSettings;

  constructor(
    public activeTool: ToolName,
    private readonly store: ToolSettingsStore,
  ) {
    const entries = Object.entries(DEFAULT_SETTINGS).map(([key, value]) => [
      key,
      store.getSetting<unknown>(key, value),
    ]);
    this.settings = Object.fromEntries(entries) as ToolSettings;
    makeAutoObservable<this, 'store'>(this, { settings: observableRef, store: false });
  }

  get toolInput(): ToolInput {
    return TOOL_INPUTS[this.activeTool];
  }

  get inkStyle(): InkStyle {
    return this.settings[this.activeTool === 'marker' ? 'marker' : 'pen'];
  }

  get canFingerUseTool(): boolean {
    const { stylusMode, hasDetectedStylus } = this.settings;
    return stylusMode === 'automatic' ? !hasDetectedStylus : stylusMode === 'fingerAndStylus';
  }

  selectTool(tool: ToolName): void {
    this.activeTool = tool;
  }

  updateSetting<Key extends keyof ToolSettings>(key: Key, value: ToolSettings[Key]): void {
    if (this.settings[key] === value) return;
    this.settings = { ...this.settings, [key]: value };
    this.store.saveSetting(key, value);
  }
}
