/** What a `Viewport` imports from React Native and its libraries. An animation ends at once. */
export const PixelRatio = { get: () => 1 };

export function makeMutable(value) {
  return { get: () => value, set: (newValue) => void (value = newValue) };
}

export function withTiming(targetValue) {
  return targetValue;
}

export function scheduleOnUI(worklet, ...args) {
  worklet(...args);
}
