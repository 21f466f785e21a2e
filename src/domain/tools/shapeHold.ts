/** A stroke snaps to a shape once the pen stays within this radius for this long. */
export const SHAPE_HOLD_MS = 600;
export const SHAPE_HOLD_RADIUS_DP = 3;
