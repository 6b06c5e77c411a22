import { formatDuration, formatMeasure } from '../../utils/format.js';

/** "Climb 2", "Run 2". */
export function slopeName(slopes, index) {
  const { direction } = slopes[index];
  const alike = slopes.filter((slope, at) => at <= index && slope.direction === direction);
  return `${direction === 'up' ? 'Climb' : 'Run'} ${alike.length}`;
}

export const slopeFigures = ({ verticalM, distanceM, movingS, maxSpeedMs }, settings) => ({
  Vertical: formatMeasure('altitude', verticalM, settings),
  Distance: formatMeasure('distance', distanceM, settings),
  'Moving time': formatDuration(movingS),
  'Top speed': formatMeasure('speed', maxSpeedMs, settings),
});
