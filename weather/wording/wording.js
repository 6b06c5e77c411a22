import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatChange, formatMeasure, formatRecentTime } from '../../utils/format.js';
import { MINUTE_MS } from '../../utils/time.js';
import { isBlank, isWide } from '../change.js';

// The phone's GPS may give a height only once a minute.
const JUST_NOW_MS = 3 * MINUTE_MS;

const HEIGHT_SOURCES = {
  gps: 'from GPS',
  knownHeight: 'from the height you entered',
  knownPressure: 'from the sea-level pressure you entered',
};

// What else a fall may be, where nobody could say which it is.
const CAUTIONS = { climb: 'cold or warm air', noGps: 'a climb', moving: 'a GPS error' };

/** The barometer's figures in words, for the screen and for notifications alike. */
export function createWording(units, nowMs) {
  const at = (timeMs) => formatRecentTime(timeMs, nowMs);
  const between = ({ fromMs, toMs }) => `from ${at(fromMs)} to ${at(toMs)}`;
  const fell = ({ changeHpa }) =>
    `Pressure fell ${formatMeasure('pressureChange', Math.abs(changeHpa), units)}`;

  function ends({ lowHpa, highHpa }, joint) {
    const [low, high] = [lowHpa, highHpa].map((hpa) => formatChange('pressureRange', hpa, units));
    return `${low.split(' ')[0]} ${joint} ${high}`;
  }

  const change = (range) =>
    isWide(range) ? ends(range, 'to') : formatChange('pressureChange', range.changeHpa, units);

  return {
    at,
    change,

    tendency(tendency) {
      if (isBlank(tendency)) return null;
      const figure = isWide(tendency) ? `Between ${ends(tendency, 'and')}` : change(tendency);
      const since = `since ${at(tendency.fromMs)}`;
      const spans = {
        threeHours: 'in 3 hours',
        here: `${since}, here`,
        ifLevel: `${since}, if you have not changed height`,
        earlier: `${between(tendency)}, where you were`,
      };
      return `${figure} ${spans[tendency.kind] ?? since}`;
    },

    alert: (alert) => ({
      title: `Storm alert at ${at(alert.timeMs)}`,
      body: `${fell(alert)} ${between(alert)}.`,
    }),

    question({ kind, ...fall }) {
      const doubt = kind ? `, unless that is ${CAUTIONS[kind]}` : '';
      const caution = `${fell(fall)} since ${at(fall.fromMs)}${doubt}.`;
      if (kind !== 'goneUp') return { title: 'A storm may be coming', body: caution };
      const body = `${fell(fall)}. If not, a storm may be coming.`;
      const answers = { yes: 'Yes, higher', no: 'No' };
      return { title: `Are you higher up than at ${at(fall.fromMs)}?`, body, answers };
    },

    undo: ({ isSame, fromMs }) =>
      `Undo “${isSame ? 'same' : 'changed'} height since ${at(fromMs)}”`,

    altitude({ altitudeM, heightErrorM, heightSource, isInCabin, ...weather }) {
      if (isInCabin) return 'Not known in a pressurised cabin.';
      if (altitudeM === null) return 'Wait for GPS outdoors, or calibrate.';
      const setMs = heightSource === 'gps' ? weather.lastGpsHeightMs : weather.calibration.timeMs;
      const age =
        nowMs - setMs < JUST_NOW_MS ? 'just now' : `${formatDistanceStrict(setMs, nowMs)} ago`;
      const error = formatMeasure('altitude', Math.max(1, heightErrorM), units);
      const dispute = weather.isHeightDisputed ? ' GPS disagrees: check what you entered.' : '';
      return `Good to about ${error}, ${HEIGHT_SOURCES[heightSource]} ${age}.${dispute}`;
    },
  };
}
