export const MIN_RANGE_M = 20;
