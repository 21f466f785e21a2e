/** With "Prefer Cross-Fade Transitions", iOS reports a `screenY` of 0 for a docked keyboard. */
export function getKeyboardTopDp(
  { screenY, height }: { screenY: number; height: number },
  windowHeightDp: number,
): number {
  return screenY > 0 ? screenY : windowHeightDp - height;
}
