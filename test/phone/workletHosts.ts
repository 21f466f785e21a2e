/** The Babel plugin makes worklets of the callbacks of these functions, without a directive. */
export const WORKLET_HOST_PATTERN =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|use\w+Gesture|with(Timing|Spring|Decay|Repeat)|scheduleOnUI|runOnUI\w*)$/;
