/** A palm can touch a canvas other than the one under the stylus, so all canvases share this state. */
import { makeMutable } from 'react-native-reanimated';
import { PALM_TIMEOUT_MS } from '../../domain/input/pointerRouter';

/** When a stylus last touched a canvas: `Infinity` while it is down. */
export const lastStylusMs = makeMutable(0);

/** Whether a touch that began now would be a palm. */
export function isStylusInUse(): boolean {
  return Date.now() - lastStylusMs.get() < PALM_TIMEOUT_MS;
}
