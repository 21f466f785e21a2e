import { TOOL_SETTINGS } from '../../domain/settings';
import type { SettingsRepository } from '../../storage/api/records';

export function canFingerUseTool(settings: SettingsRepository): boolean {
  const stylusMode = settings.getSetting(TOOL_SETTINGS.stylusMode);
  return stylusMode === 'automatic'
    ? !settings.getSetting(TOOL_SETTINGS.hasDetectedStylus)
    : stylusMode === 'fingerAndStylus';
}
