import { formatDuration } from '../../utils/format.js';

/** "Climb 2", "Run 2". */
export function slopeName(slopes, index) {
  const { direction } = slopes[index];
  const alike = slopes.filter((slope, at) => at <= index && slope.direction === direction);
  return `${direction === 'up' ? 'Climb' : 'Run'} ${alike.length}`;
}

export const slopeFigures = ({ verticalM, distanceM, movingS, maxSpeedMs }, show) => ({
  Vertical: show('altitude', verticalM),
  Distance: show('distance', distanceM),
  'Moving time': formatDuration(movingS),
  'Top speed': show('speed', maxSpeedMs),
});
