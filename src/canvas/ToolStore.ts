import { makeAutoObservable } from 'mobx';
import type { InkStyle } from '../domain/ink/inkPath';
import type { ToolInput } from '../domain/input/pointerEvent';
import { TOOL_SETTINGS, type SettingValue } from '../domain/settings';
import type { SettingsRepository } from '../storage/api/records';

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

type ToolSettings = {
  readonly [Key in keyof typeof TOOL_SETTINGS]: SettingValue<(typeof TOOL_SETTINGS)[Key]>;
};

/** The active tool of one editor. All editors share the tools' settings. */
export class ToolStore {
  constructor(
    public activeTool: ToolName,
    private readonly repository: SettingsRepository,
    private readonly reportError: (error: unknown) => void,
  ) {
    makeAutoObservable<this, 'repository' | 'reportError'>(this, {
      repository: false,
      reportError: false,
    });
  }

  get settings(): ToolSettings {
    const entries = Object.entries(TOOL_SETTINGS).map(([key, setting]) => [
      key,
      this.repository.getSetting<unknown>(setting),
    ]);
    return Object.fromEntries(entries) as ToolSettings;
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
    this.repository.saveSetting<unknown>(TOOL_SETTINGS[key], value).catch(this.reportError);
  }
}
