// Start needs a fix at least this good.
export const START_ACCURACY_M = 50;
// A fix worse than this never becomes a point.
export const POINT_ACCURACY_M = 30;
// Stored points are at least this far apart.
export const POINT_SPACING_M = 3;
// A speed above this is discarded.
export const MAX_SPEED_MPS = 150;
// After this long without a usable fix, nothing is known of the way in between.
export const SILENCE_MS = 30_000;
