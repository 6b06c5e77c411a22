export const SLOPE_FIGURES = ['Vertical', 'Distance', 'Moving time', 'Max speed'];

/** "Climb 2", "Run 2". */
export function slopeName(slopes, index) {
  const { direction } = slopes[index];
  const alike = slopes.filter((slope, at) => at <= index && slope.direction === direction);
  return `${direction === 'up' ? 'Climb' : 'Run'} ${alike.length}`;
}
