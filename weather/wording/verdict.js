import { PACE_HPA, isBlank, isWide, paceHpa } from '../change.js';

// A low is this far below the pressure of the last two days, or below the usual at sea level.
// Cold air under a mountain lowers the sea-level figure too.
const LOW_HPA = { depth: 8, seaLevel: 1000, perM: 0.01 };
// Over 12 or 24 hours, calm records stay within this pace.
const LONG_FALL_HPA = 1.5;

// Every outlook says what it does to the reader.
const plain = (outlook) => ({ outlook, speaksOfStorm: false, isReassuring: false });
const calm = (outlook) => ({ ...plain(outlook), isReassuring: true });
const stormy = (outlook) => ({ ...plain(outlook), speaksOfStorm: true });

// The Met Office's terms for a 3-hour change, each up to its pace.
const PACES = [
  [-6.1, 'Falling very rapidly', stormy('A storm with gales is likely very soon.')],
  [-3.6, 'Falling quickly', stormy('Strong wind and rain are likely soon, perhaps a storm.')],
  [-1.6, 'Falling', plain('Cloud, wind or rain is often on the way.')],
  [0, 'Falling slowly', plain('Cloud may build later.')],
  [1.5, 'Rising slowly', calm('Little change, or slowly turning fairer.')],
  [3.5, 'Rising', calm('Drier, clearer weather is usually on the way.')],
  [6, 'Rising quickly', plain('Strong, gusty wind is likely.')],
  [Infinity, 'Rising very rapidly', stormy('Gales and squalls are likely.')],
];

// What the rest of the day makes of the last hours.
const STORM = {
  falling: stormy('Strong wind or a storm may be coming.'),
  otherwise: stormy('The storm may not be over. Wind is often strongest as the pressure turns.'),
};
const LOW = {
  level: 'Staying low',
  falling: plain('The low is deepening. Expect wind, rain or snow.'),
  otherwise: plain('Pressure is still low, so bad weather may last or return.'),
};
const LONG_FALL = {
  falling: plain('It has been falling for hours. Wind or rain is often on the way.'),
  otherwise: plain('This may be only a pause in the day’s fall.'),
};
const ELSEWHERE = { level: 'Steady', otherwise: plain('There is no look here yet to tell more.') };
const DOUBTFUL = { otherwise: plain('It fell earlier. Unless you went up, expect bad weather.') };

const LOOKALIKES = { rising: 'a descent', falling: 'a climb', steady: 'a change of height' };
const CAUSES = {
  noGps: (direction) => `GPS missed part of this time, so ${LOOKALIKES[direction]} looks the same.`,
  climb: () => 'Over so much height, warm or cold air looks the same.',
  moving: () => 'On the move, GPS height is too rough to say more.',
};

const directionOf = (pace) =>
  Math.abs(pace) < PACE_HPA.steady ? 'steady' : pace > 0 ? 'rising' : 'falling';

function contextOf({ isStormy, belowHighHpa, seaLevelHpa, change12h, change24h, ...weather }) {
  const hasFallen = (change) => change && paceHpa(change) <= -LONG_FALL_HPA;
  if (isStormy) return STORM;
  const lowHpa = LOW_HPA.seaLevel - LOW_HPA.perM * (weather.altitudeM ?? 0);
  if (belowHighHpa >= LOW_HPA.depth || (seaLevelHpa ?? Infinity) < lowHpa) return LOW;
  if ([change12h, change24h].some(hasFallen)) return LONG_FALL;
  if (weather.tendency.kind === 'earlier') return ELSEWHERE;
  return weather.mayHaveFallen || weather.question ? DOUBTFUL : null;
}

const isSwing = (change) => directionOf(paceHpa({ ...change, tideHpa: 0 })) !== 'steady';

function steadyOutlook(change) {
  const mayFall = paceHpa(change, change.lowHpa) <= -PACE_HPA.steady;
  if (mayFall) return plain('A slow fall cannot be ruled out.');
  if (isSwing(change)) return calm('This is the usual daily swing, not a change of weather.');
  if (change.kind === 'threeHours') return calm('The weather is likely to stay as it is.');
  return calm('No sign of a change so far.');
}

function sureVerdict(change, context) {
  const pace = paceHpa(change);
  const [direction, isWarning] = [directionOf(pace), Math.abs(pace) >= PACE_HPA.severe];
  const [, words, outlook] =
    direction === 'steady'
      ? [0, context ? (context.level ?? 'Levelling off') : 'Steady', steadyOutlook(change)]
      : PACES.find(([mostHpa]) => pace <= mostHpa);
  const inContext = !isWarning && context?.[direction === 'falling' ? 'falling' : 'otherwise'];
  return { direction, words, isWarning: isWarning || context === STORM, ...(inContext || outlook) };
}

/** The `words` for a reading on a condition, or for a wide range, and the `doubt` that is left. */
function unsureVerdict(change, context) {
  const { lowHpa, highHpa, kind, cause } = change;
  if (kind === 'ifLevel') {
    const way = directionOf(paceHpa(change));
    const doubt = isSwing(change) ? 'It fits the daily swing.' : 'Going down would hide a fall.';
    if (way === 'steady')
      return { words: 'Little change', doubt: context?.otherwise.outlook ?? doubt };
    return { words: `May be ${way}`, doubt: `It may only be ${LOOKALIKES[way]}.` };
  }
  // A range leans if one end is twice as far from no change as the other.
  if (isBlank(change) || Math.max(-lowHpa, highHpa) < 2 * Math.min(-lowHpa, highHpa))
    return { words: 'Hard to tell', doubt: CAUSES[cause]('steady') };
  const [direction, words] = lowHpa + highHpa > 0 ? ['rising', 'Rising'] : ['falling', 'Falling'];
  const doubt = CAUSES[cause](direction);
  // The ends are shown to the whole hPa.
  const isSure = Math.max(lowHpa, -highHpa) >= 0.5;
  return isSure ? { direction, words, doubt } : { words: `May be ${direction}`, doubt };
}

/** `{ direction, words, outlook, speaksOfStorm, isReassuring, isWarning }`, or null with no tendency. */
export function verdictOf(weather) {
  const { tendency: change, isStormy, question } = weather;
  if (!change) return null;
  if (change.kind !== 'ifLevel' && !isWide(change)) return sureVerdict(change, contextOf(weather));
  // A range may hold a storm only because nothing was seen. A reading has to show the fall.
  const { changeHpa, lowHpa, readHpa = changeHpa } = change;
  const seenHpa = Math.min(changeHpa, Math.max(lowHpa, readHpa));
  const mayBeStorm = question || paceHpa(change, seenHpa) <= -PACE_HPA.severe;
  const { doubt, ...verdict } = unsureVerdict(change, mayBeStorm ? null : contextOf(weather));
  const outlook = mayBeStorm ? stormy(`${doubt} It could be a storm.`) : plain(doubt);
  const inStorm = isStormy && STORM[changeHpa < 0 ? 'falling' : 'otherwise'];
  return { direction: 'unsure', ...verdict, ...(inStorm || outlook), isWarning: isStormy };
}
