import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { MAX_SPEED_MPS } from '../../recording/limits.js';
import { UNKNOWN, formatDuration } from '../../utils/format.js';

const HEIGHT_SOURCES = { barometer: 'Barometer', gps: 'GPS alone', both: 'Barometer, GPS' };

const measured = (measure, field) => (track, show) => show(measure, track[field]);
const clockTime = (field) => (track) =>
  format(track[field], isSameDay(track.startedAt, track.endedAt) ? 'HH:mm' : 'd MMM, HH:mm');

const WORDINGS = {
  Distance: measured('distance', 'distanceM'),
  Duration: ({ durationS }) => formatDuration(durationS),
  'Moving time': ({ movingS }) => formatDuration(movingS),
  // Rounded as shown, so that the two add up to the duration.
  'Time stopped': (track) => formatDuration(track.durationS - Math.round(track.movingS)),
  Started: clockTime('startedAt'),
  Ended: clockTime('endedAt'),
  'Moving speed': (track, show) => show('speed', track.distanceM / track.movingS),
  'Average speed': measured('speed', 'avgSpeedMs'),
  'Max speed': ({ hasDiscardedSpeeds, maxSpeedMs }, show) =>
    hasDiscardedSpeeds ? `over ${show('speed', MAX_SPEED_MPS)}` : show('speed', maxSpeedMs),
  'Min speed': measured('speed', 'minSpeedMs'),
  Ascent: measured('altitude', 'ascentM'),
  Descent: measured('altitude', 'descentM'),
  'Max altitude': measured('altitude', 'maxAltM'),
  'Min altitude': measured('altitude', 'minAltM'),
  'Average altitude': measured('altitude', 'avgAltM'),
  'Heights from': ({ heightSource }) => HEIGHT_SOURCES[heightSource] ?? UNKNOWN,
  Count: ({ count }) => count,
  Vertical: measured('altitude', 'verticalM'),
  'Vertical rate': (slopes, show) => show('verticalRate', slopes.verticalM / slopes.movingS),
};

/** The texts of these figures, by label, for a track, a part of one, or slopes. */
export const figuresOf = (track, labels, show) =>
  Object.fromEntries(labels.map((label) => [label, WORDINGS[label](track, show)]));
