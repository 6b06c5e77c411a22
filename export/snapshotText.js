import { formatCoordinates, formatDateTime, formatMeasure } from '../utils/format.js';

const SENSORS = {
  pressure: 'Pressure',
  temperature: 'Temperature',
  humidity: 'Humidity',
  light: 'Light',
  battery: 'Battery',
};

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
  const sensorLines = Object.entries(SENSORS).map(
    ([kind, label]) => kind in values && line(label, kind, values[kind]),
  );

  return [`Measured ${formatDateTime(timeMs)}`, ...gpsLines, ...sensorLines]
    .filter(Boolean)
    .join('\n');
}
