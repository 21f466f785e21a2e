/** Android's Back gesture, which intercepts a stroke that begins at the left or right edge. */
export interface EdgeGestures {
  /** Disables the gesture in a band around `windowY`, in dp, instead of the previous band. */
  setExclusionBand(windowY: number): void;
  clearExclusion(): void;
}
