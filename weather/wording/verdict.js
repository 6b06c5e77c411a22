import { PACE_HPA, farEndHpa, isBlank, isWide, paceHpa } from '../change.js';

// A low is this far below the pressure of the last two days, or below the usual at sea level.
const LOW_DEPTH_HPA = 8;
const LOW_SEA_LEVEL_HPA = 1000;
// Over 12 or 24 hours, calm records stay within this pace.
const LONG_FALL_HPA = 1.5;

// Every outlook says what it does to the reader.
const plain = (outlook) => ({ outlook, speaksOfStorm: false, isReassuring: false });
const calm = (outlook) => ({ ...plain(outlook), isReassuring: true });
const stormy = (outlook) => ({ ...plain(outlook), speaksOfStorm: true });

// The Met Office's terms for a 3-hour change.
const PACES = [
  {
    belowHpa: 1.6,
    pace: ' slowly',
    rising: calm('Little change, or slowly turning fairer.'),
    falling: plain('Cloud may build later.'),
  },
  {
    belowHpa: PACE_HPA.severe,
    pace: '',
    rising: calm('Drier, clearer weather is usually on the way.'),
    falling: plain('Cloud, wind or rain is often on the way.'),
  },
  {
    belowHpa: 6.1,
    pace: ' quickly',
    rising: plain('Strong, gusty wind is likely.'),
    falling: stormy('Strong wind and rain are likely within hours, perhaps a storm.'),
  },
  {
    belowHpa: Infinity,
    pace: ' very rapidly',
    rising: stormy('Gales and squalls are likely.'),
    falling: stormy('A storm with gales is likely very soon.'),
  },
];

// What the rest of the day makes of the last hours.
const CONTEXTS = {
  storm: {
    level: 'Levelling off',
    falling: stormy('Strong wind or a storm may be coming.'),
    otherwise: stormy('The storm may not be over. Wind is often strongest as the pressure turns.'),
  },
  low: {
    level: 'Staying low',
    falling: plain('The low is deepening. Expect wind, rain or snow.'),
    otherwise: plain('Pressure is still low, so bad weather may last or return.'),
  },
  longFall: {
    level: 'Levelling off',
    falling: plain('It has been falling for hours. Wind or rain is often on the way.'),
    otherwise: plain('This may be only a pause in the day’s fall.'),
  },
  elsewhere: { otherwise: plain('There is no look here to tell what it has done since.') },
  doubtfulFall: {
    otherwise: plain(
      'Pressure is well below an earlier look. Unless you went up, expect bad weather.',
    ),
  },
};

const VERBS = { rising: 'Rising', falling: 'Falling' };
const LOOKALIKES = { rising: 'a descent', falling: 'a climb', steady: 'a change of height' };
const CAUSES = {
  noGps: (direction) => `GPS missed part of this time, so ${LOOKALIKES[direction]} looks the same.`,
  climb: () => 'On a climb, warm or cold air looks the same.',
  moving: () => 'On the move, GPS height is too rough to say more.',
};

function directionOf(change, hpa) {
  const pace = paceHpa(change, hpa);
  if (Math.abs(pace) < PACE_HPA.steady) return 'steady';
  return pace > 0 ? 'rising' : 'falling';
}

function contextOf({ isStormy, belowHighHpa, seaLevelHpa, change12h, change24h, ...weather }) {
  if (isStormy) return CONTEXTS.storm;
  if (belowHighHpa >= LOW_DEPTH_HPA || (seaLevelHpa ?? Infinity) < LOW_SEA_LEVEL_HPA) {
    return CONTEXTS.low;
  }
  const hasFallen = (change) => change && paceHpa(change) <= -LONG_FALL_HPA;
  if ([change12h, change24h].some(hasFallen)) return CONTEXTS.longFall;
  if (weather.tendency.kind === 'earlier') return CONTEXTS.elsewhere;
  return weather.mayHaveFallen || weather.question ? CONTEXTS.doubtfulFall : null;
}

function steadyOutlook(change) {
  const { kind, changeHpa, lowHpa, tideHpa } = change;
  if (directionOf(change, lowHpa) === 'falling') return plain('A slow fall cannot be ruled out.');
  const isTide = directionOf({ ...change, tideHpa: 0 }) !== 'steady' && changeHpa * tideHpa > 0;
  if (isTide) return calm('This is the usual daily swing, not a change of weather.');
  if (kind === 'threeHours') return calm('The weather is likely to stay as it is.');
  return calm('No sign of a change so far.');
}

function sureVerdict(change, context) {
  const [direction, sizeHpa] = [directionOf(change), Math.abs(paceHpa(change))];
  const inContext = context?.[direction === 'falling' ? 'falling' : 'otherwise'];
  if (direction === 'steady') {
    return {
      direction,
      words: context?.level ?? 'Steady',
      ...(inContext ?? steadyOutlook(change)),
    };
  }
  const { pace, [direction]: own } = PACES.find(({ belowHpa }) => sizeHpa < belowHpa);
  const isWarning = sizeHpa >= PACE_HPA.severe;
  return {
    direction,
    words: VERBS[direction] + pace,
    isWarning,
    ...((!isWarning && inContext) || own),
  };
}

function verdictOnCondition(change) {
  const direction = directionOf(change);
  const words = direction === 'steady' ? 'Little change' : `May be ${direction}`;
  const doubt =
    direction === 'steady'
      ? 'Going down would hide a fall.'
      : `It may only be ${LOOKALIKES[direction]}.`;
  return { direction: 'unsure', words, doubt };
}

function verdictOfRange(change) {
  const { lowHpa, highHpa, cause } = change;
  if (isBlank(change))
    return { direction: 'unsure', words: 'Cannot tell', doubt: CAUSES[cause]('steady') };
  const direction = directionOf(change, farEndHpa(change));
  const doubt = CAUSES[cause](direction);
  // The ends as they are shown.
  const isSure = Math.max(lowHpa, -highHpa) >= 0.5;
  return isSure
    ? { direction, words: VERBS[direction], doubt }
    : { direction: 'unsure', words: `May be ${direction}`, doubt };
}

/**
 * What the weather log's state means to a person, or null with no tendency:
 * `{ direction, words, outlook, speaksOfStorm, isReassuring, isWarning }`.
 */
export function verdictOf(weather) {
  const { tendency: change, isStormy = false, question } = weather;
  if (!change) return null;
  const unsure =
    change.kind === 'ifLevel'
      ? verdictOnCondition(change)
      : isWide(change) && verdictOfRange(change);
  if (!unsure) {
    const verdict = sureVerdict(change, contextOf(weather));
    return { ...verdict, isWarning: verdict.isWarning || isStormy };
  }
  // A range may hold a storm only because nothing was seen. A reading has to show the fall.
  const { changeHpa, lowHpa, readHpa = changeHpa } = change;
  const seenHpa = Math.min(changeHpa, Math.max(lowHpa, readHpa));
  const mayBeStorm = isStormy || question || paceHpa(change, seenHpa) <= -PACE_HPA.severe;
  const { doubt, ...verdict } = unsure;
  const outlook = mayBeStorm ? stormy(`${doubt} It could be a storm.`) : plain(doubt);
  return { ...verdict, ...outlook, isWarning: isStormy };
}
