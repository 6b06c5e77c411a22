import { LEVEL_HPA_PER_M } from '../sensing/atmosphere.js';
import { assign, innovationOf, observe } from '../sensing/kalman.js';
import { changeTerms } from './curve.js';
import { distributionOf, normalDensity, normalise } from './mixture.js';
import { AIR, AIR_EXCESS, KNOWN_DATUM, WEATHER, sumOf } from './model.js';
import { byTime } from './timeSeries.js';

// What the user tells the estimate. Each changes it in place, and so the curve and the altitude.

const KNOWN_ERROR_HPA = 1 * LEVEL_HPA_PER_M;
// "No" pins the weather's change down. "Yes" leaves it that of any three hours.
const CONFIRMED_HPA = 0.1;
const ORDINARY_HPA = 1;
// Less than a floor does not count as having moved.
const FLOOR_HPA = 3 * LEVEL_HPA_PER_M;

/** Sets the user's datum so that `levelHpa` reduces to `reducedHpa`. The weather is not touched. */
export function takeKnownHeight(estimate, { levelHpa, reducedHpa, seaLevelHpa }) {
  const { hypotheses, minute } = estimate;
  const terms = [
    [WEATHER, -1],
    [AIR_EXCESS, -1],
    [AIR, minute.levelHpa - levelHpa],
  ];
  for (const { filter } of hypotheses)
    assign(filter, KNOWN_DATUM, terms, KNOWN_ERROR_HPA ** 2, reducedHpa);
  estimate.shiftHpa = seaLevelHpa - reducedHpa;
  estimate.airShiftHpa = distributionOf(hypotheses, sumOf(AIR_EXCESS)).quantile(0.5);
}

/** Takes in the answer to a question (see stormAlert.js and station.js). */
export function takeAnswer({ curve, hypotheses, minute }, { kind, fromMs, changeHpa, isYes }) {
  const [terms, plus] = changeTerms(curve, fromMs);
  const fallHpa =
    changeHpa ?? minute.levelHpa - curve.knots[byTime.center(curve.knots, fromMs)].levelHpa;
  for (const one of hypotheses) {
    if (kind === 'moved' && isYes) {
      const { innovation, variance } = innovationOf(one.filter, terms, fallHpa - plus, 0);
      one.weight *= 1 - Math.exp(-(innovation ** 2 + variance) / FLOOR_HPA ** 2);
    } else {
      const [hpa, errorHpa] = isYes ? [0, ORDINARY_HPA] : [fallHpa, CONFIRMED_HPA];
      one.weight *= normalDensity(observe(one.filter, terms, hpa - plus, errorHpa ** 2));
    }
  }
  normalise(hypotheses);
}
