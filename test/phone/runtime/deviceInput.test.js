import { Platform, TextInput } from 'react-native';
import { deviceInputModule } from '../../../src/platform/expo/deviceInputModule';
import { expoDesktopInput, expoEdgeGestures } from '../../../src/platform/expo/expoDeviceInput';

const emitEvent = (event) => deviceInputModule.addListener.mock.lastCall[1](event);

// Android reports the key's label in upper case, and iOS the command's input in lower case.
it.each([
  ['undo', { key: 'Z', isCommand: true, isShift: false }, null, 1],
  ['redo', { key: 'z', isCommand: true, isShift: true }, null, 1],
  ['undo', { key: 'Z', isCommand: false, isShift: false }, null, 0],
  ['delete', { key: '\b', isCommand: false, isShift: false }, null, 1],
  ['delete', { key: '\b', isCommand: false, isShift: false }, {}, 0],
])(
  'reports %s for %j, with focused input %j, %i times',
  (shortcut, keyPress, focusedInput, expectedCount) => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
    const listener = jest.fn();
    expoDesktopInput.subscribeToShortcut(shortcut, listener);
    emitEvent(keyPress);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

it('reports the wheel only over the view, relative to it', () => {
  const listener = jest.fn();
  const view = { getBoundingClientRect: () => ({ x: 400, y: 100, width: 400, height: 600 }) };
  expoDesktopInput.subscribeToWheel(view, listener);
  for (const x of [50, 450])
    emitEvent({ x, y: 120, notchesRight: 0, notchesUp: -2, isCommand: false });
  expect(listener.mock.calls).toEqual([
    [{ position: { x: 50, y: 20 }, delta: { x: 0, y: 128 }, isZooming: false }],
  ]);
});

it('excludes a band of 200 dp from the Back gesture, on Android only', () => {
  expoEdgeGestures?.setExclusionBand(300);
  expoEdgeGestures?.clearExclusion();
  expect(deviceInputModule.setExcludedBand.mock.calls).toEqual(
    Platform.OS === 'android'
      ? [
          [230, 200],
          [0, 0],
        ]
      : [],
  );
});
