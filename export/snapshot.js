import { formatCoordinates, formatDateTime, formatMeasure } from '../utils/format.js';

const READING_LABELS = {
  pressure: 'Pressure',
  temperature: 'Temperature',
  humidity: 'Humidity',
  light: 'Light',
  battery: 'Battery',
};

/** What the phone measures now, in the user's units. Unknown values are left out. */
export function snapshotText({ timeMs, fix, readings, placeName }, settings) {
  const line = (label, measure, value) =>
    Number.isFinite(value) && `${label}: ${formatMeasure(measure, value, settings)}`;

  const lines = [
    placeName && `Place: ${placeName}`,
    fix && `Coordinates: ${formatCoordinates(fix)}`,
    line('Accuracy', 'altitude', fix?.accuracyM),
    line('Altitude', 'altitude', fix?.altM),
    line('Speed', 'speed', fix?.speedMs),
    ...Object.entries(READING_LABELS).map(([kind, label]) => line(label, kind, readings[kind])),
  ].filter(Boolean);

  return `Measured ${formatDateTime(timeMs)}\n${lines.join('\n') || 'No readings yet'}`;
}
