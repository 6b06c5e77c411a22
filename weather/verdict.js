import { clamp } from '../utils/clamp.js';
import { TENDENCY_SPAN_MS } from './tendency.js';

// Calm weather moves the pressure by up to this much in 3 hours, beyond the daily tide.
const STEADY_HPA = 1;
// With an end of its range farther off than this, a figure could be a whole pace wrong.
const WIDE_RANGE_HPA = 1.5;
// A low is this far below the pressure of the last two days, or below the usual at sea level.
const LOW_DEPTH_HPA = 8;
const LOW_SEA_LEVEL_HPA = 1000;
// Calm records stay within these, tide apart.
const LONG_FALL_HPA = { change12h: 3, change24h: 5 };

// The Met Office's terms for a 3-hour change.
const PACES = [
  {
    upToHpa: 1.5,
    pace: ' slowly',
    rising: 'Little change, or slowly turning fairer.',
    falling: 'Cloud may build later.',
  },
  {
    upToHpa: 3.5,
    pace: '',
    rising: 'Drier, clearer weather is usually on the way.',
    falling: 'Cloud, wind or rain is often on the way.',
  },
  {
    upToHpa: 6,
    pace: ' quickly',
    rising: 'Strong, gusty wind is likely.',
    falling: 'Strong wind and rain are likely within hours.',
    isSevere: true,
  },
  {
    upToHpa: Infinity,
    pace: ' very rapidly',
    rising: 'Gales and squalls are likely.',
    falling: 'A storm with gales is likely very soon.',
    isSevere: true,
  },
];

// What the rest of the day makes of the last hours.
const CONTEXTS = {
  storm: {
    level: 'Levelling off',
    falling: 'Strong wind or a storm may be coming.',
    otherwise: 'The storm may not be over. Wind is often strongest as the pressure turns.',
  },
  low: {
    level: 'Staying low',
    falling: 'The low is deepening. Expect wind, rain or snow.',
    otherwise: 'Pressure is still low, so bad weather may last or return.',
  },
  longFall: {
    level: 'Levelling off',
    falling: 'It has been falling for hours. Wind or rain is often on the way.',
    otherwise: 'This may be only a pause in the day’s fall.',
  },
};

// A wide range, by the directions of its two ends.
const RANGES = {
  'falling falling': ['falling', 'Falling'],
  'falling steady': ['unsure', 'May be falling'],
  'steady rising': ['unsure', 'May be rising'],
  'rising rising': ['rising', 'Rising'],
};
const UNCLEAR = ['unsure', 'Cannot tell'];

const NO_GPS_RISING = 'Without GPS, a descent looks the same.';
const CAUSES = {
  noGps: 'Without GPS, a climb looks the same.',
  climb: 'On a climb, cold air looks the same as a fall.',
  moving: 'On the move, GPS height is too rough to say more.',
};

/** Whether a change needs both ends of its range, and not one figure. */
export const isWide = ({ changeHpa, lowHpa, highHpa }) =>
  Math.max(changeHpa - lowHpa, highHpa - changeHpa) > WIDE_RANGE_HPA;

// A tide can explain a change, but one that fails to come does not make a change.
const beyondTideHpa = (hpa, tideHpa) => hpa - clamp(tideHpa, Math.min(hpa, 0), Math.max(hpa, 0));

/** The direction and pace of `hpa`, which is a change's figure or an end of its range. */
function paceOf(hpa, { tideHpa, fromMs, toMs }) {
  // Weather wanders, so its changes grow about as the square root of their span.
  const scale = Math.sqrt(TENDENCY_SPAN_MS / (toMs - fromMs));
  const sizeHpa = Math.round(10 * scale * Math.abs(beyondTideHpa(hpa, tideHpa))) / 10;
  if (sizeHpa < STEADY_HPA) return { direction: 'steady' };
  const { pace, isSevere, ...outlooks } = PACES.find(({ upToHpa }) => sizeHpa <= upToHpa);
  const [direction, verb] = hpa > 0 ? ['rising', 'Rising'] : ['falling', 'Falling'];
  return { direction, words: verb + pace, outlook: outlooks[direction], isSevere };
}

function contextOf(weather) {
  const { lastAlert, belowHighHpa, seaLevelHpa } = weather;
  if (lastAlert?.isActive) return CONTEXTS.storm;
  if (belowHighHpa >= LOW_DEPTH_HPA || (seaLevelHpa ?? Infinity) < LOW_SEA_LEVEL_HPA) {
    return CONTEXTS.low;
  }
  const hasFallen = ([name, fallHpa]) =>
    weather[name] && beyondTideHpa(weather[name].changeHpa, weather[name].tideHpa) <= -fallHpa;
  return Object.entries(LONG_FALL_HPA).some(hasFallen) ? CONTEXTS.longFall : null;
}

function steadyOutlook({ kind, changeHpa, tideHpa }) {
  if (kind !== 'threeHours') return 'No sign of a change so far.';
  const isTide = Math.abs(changeHpa) >= STEADY_HPA && changeHpa * tideHpa > 0;
  return isTide
    ? 'This is the usual daily swing, not a change of weather.'
    : 'The weather is likely to stay as it is.';
}

function narrowVerdict(tendency, context) {
  const { direction, words, outlook, isSevere = false } = paceOf(tendency.changeHpa, tendency);
  const isWarning = isSevere || context === CONTEXTS.storm;
  const inContext = context?.[direction === 'falling' ? 'falling' : 'otherwise'];
  return {
    direction,
    words: words ?? context?.level ?? 'Steady',
    outlook: isSevere ? outlook : (inContext ?? outlook ?? steadyOutlook(tendency)),
    isWarning,
  };
}

function wideVerdict(tendency, context) {
  const [low, high] = [tendency.lowHpa, tendency.highHpa].map((hpa) => paceOf(hpa, tendency));
  const isRise = tendency.cause === 'noGps' && tendency.lowHpa + tendency.highHpa > 0;
  const cause = isRise ? NO_GPS_RISING : (CAUSES[tendency.cause] ?? CAUSES.moving);
  const mayBeStorm = context === CONTEXTS.storm || (low.direction === 'falling' && low.isSevere);
  const outlook = mayBeStorm ? `${cause} It could be a storm.` : cause;
  const [direction, words] = RANGES[`${low.direction} ${high.direction}`] ?? UNCLEAR;
  return { direction, words, outlook, isWarning: context === CONTEXTS.storm };
}

/**
 * What the weather log's state means to a person: `{ direction, words, outlook, isWarning }`, or
 * null with no tendency.
 */
export function verdictOf(weather) {
  const { tendency } = weather;
  if (!tendency) return null;
  return (isWide(tendency) ? wideVerdict : narrowVerdict)(tendency, contextOf(weather));
}
