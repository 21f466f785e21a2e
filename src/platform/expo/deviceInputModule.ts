import { requireNativeModule } from 'expo';
import type { Point } from '../../domain/geometry/geometry';
import type { KeyPress } from '../DesktopInput';

interface DeviceInputEvents {
  onKey: KeyPress;
  /** Android only. The position is in dp from the top left of the window. */
  onWheel: Point & { notchesRight: number; notchesUp: number; isCommand: boolean };
}

interface DeviceInputModule {
  /** Idempotent. iOS reports only `commandKeys` with Command, Shift+Command+Z and Backspace. */
  attachListeners(commandKeys: string[]): Promise<void>;
  /** Android only. A `heightDp` of 0 excludes nothing. */
  setExcludedBand(topDp: number, heightDp: number): Promise<void>;
  addListener<Name extends keyof DeviceInputEvents>(
    name: Name,
    listener: (event: DeviceInputEvents[Name]) => void,
  ): { remove(): void };
}

/** `modules/device-input` implements it, because React Native reports no shortcuts or wheel. */
export const deviceInputModule = requireNativeModule<DeviceInputModule>('DeviceInput');
