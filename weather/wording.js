import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import {
  UNKNOWN,
  formatChange,
  formatMeasure,
  formatRecentTime,
  formatSignedNumber,
} from '../utils/format.js';
import { MINUTE_MS } from '../utils/time.js';
import { unitOf } from '../utils/units.js';
import { isWide } from './verdict.js';

// The phone's GPS may give a height only once a minute.
const JUST_NOW_MS = 3 * MINUTE_MS;

const HEIGHT_SOURCES = {
  gps: 'from GPS',
  knownHeight: 'from the height you entered',
  knownPressure: 'from the sea-level pressure you entered',
};

/** The barometer's figures in words, for the screen and for notifications alike. */
export function createWording(settings, nowMs) {
  const at = (timeMs) => formatRecentTime(timeMs, nowMs);
  const fell = ({ changeHpa }) =>
    `Pressure fell ${formatMeasure('pressureChange', Math.abs(changeHpa), settings)}`;

  function ends({ lowHpa, highHpa }, joint) {
    const low = formatSignedNumber(lowHpa, unitOf('pressureRange', settings));
    return `${low} ${joint} ${formatChange('pressureRange', highHpa, settings)}`;
  }

  function change(range) {
    if (!range) return UNKNOWN;
    if (isWide(range)) return ends(range, 'to');
    return formatChange('pressureChange', range.changeHpa, settings);
  }

  return {
    at,
    change,

    tendency(tendency) {
      const figure = isWide(tendency) ? `Between ${ends(tendency, 'and')}` : change(tendency);
      const span = tendency.kind === 'threeHours' ? 'in 3 hours' : `since ${at(tendency.fromMs)}`;
      return `${figure} ${span}`;
    },

    alert: (alert) => ({
      title: `Storm alert at ${at(alert.timeMs)}`,
      body: `${fell(alert)} since ${at(alert.fromMs)}. A storm may be coming.`,
    }),

    lastAlert: (alert) => ({
      title: `Last storm alert: ${at(alert.timeMs)}`,
      body: `${fell(alert)} in ${formatDistanceStrict(alert.fromMs, alert.toMs)}.`,
    }),

    question: (question) =>
      ({
        goneUp: {
          title: 'Have you gone up?',
          body: `${fell(question)} since ${at(question.fromMs)}. If not, a storm may be coming.`,
          answers: { yes: 'Yes, gone up', no: 'No' },
        },
        coldAir: {
          title: 'Is it a very cold day?',
          body: `${fell(question)} more than your climb explains since ${at(question.fromMs)}. If not, a storm may be coming.`,
          answers: { yes: 'Yes, very cold', no: 'No' },
        },
        moved: {
          title: `Has the phone moved since ${at(question.fromMs)}?`,
          body: 'If not, the height you set still holds.',
          answers: { yes: 'Yes, moved', no: 'No' },
        },
      })[question.kind],

    altitude({ altitudeM, heightErrorM, heightSource, isInCabin, ...weather }) {
      if (isInCabin) return 'Not known in a pressurised cabin.';
      if (altitudeM === null) return 'Wait for GPS outdoors, or calibrate.';
      const setMs = heightSource === 'gps' ? weather.lastGpsHeightMs : weather.calibration.timeMs;
      const age =
        nowMs - setMs < JUST_NOW_MS ? 'just now' : `${formatDistanceStrict(setMs, nowMs)} ago`;
      const error = formatMeasure('altitude', Math.max(1, heightErrorM), settings);
      const dispute = weather.isHeightDisputed ? ' GPS disagrees: check what you entered.' : '';
      return `Good to about ${error}, ${HEIGHT_SOURCES[heightSource]} ${age}.${dispute}`;
    },
  };
}
