import { formatCoordinates, formatDateTime, formatMeasure, titleOf } from '../utils/format.js';

/**
 * What the phone measures now, in the user's units. `values` has an entry for each sensor that the
 * phone has, null if it is silent.
 */
export function snapshotText({ timeMs, fix, whyNoFix, values, placeName }, settings) {
  const line = (label, measure, value) =>
    `${label}: ${Number.isFinite(value) ? formatMeasure(measure, value, settings) : 'no reading'}`;

  const gpsLines = fix
    ? [
        placeName && `Place: ${placeName}`,
        `Coordinates: ${formatCoordinates(fix)}`,
        line('Horizontal accuracy', 'altitude', fix.accuracyM),
        line('GPS altitude', 'altitude', fix.altM),
        line('Speed', 'speed', fix.speedMs),
      ]
    : [`${whyNoFix ?? 'No GPS position'}: no coordinates, altitude or speed`];
  const sensorLines = Object.keys(values).map((kind) => line(titleOf(kind), kind, values[kind]));
  const lines = [`Measured ${formatDateTime(timeMs)}`, ...gpsLines, ...sensorLines];
  return lines.filter(Boolean).join('\n');
}
