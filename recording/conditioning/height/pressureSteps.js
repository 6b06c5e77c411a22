import { SECOND_MS } from '../../../utils/time.js';
import { medianOf } from '../median.js';
import { NEVER_MS } from '../window.js';

// A window, a fan or a door steps the pressure at once. No traveller changes their climb so fast.
// A gust stays below this, and is left to the knots' medians: half of one would pass for a lasting step.
// At a track's ends no median reaches past it.
const STEP = { leastMps: 6.5, atEndsMps: 4, perScatter: 6, calmMps: 1.5, leastM: 4 };
// The pressure has settled this long after a step, and a gust that began with one is over.
const SETTLING_MS = 7 * SECOND_MS;
const NEIGHBOURS = 6;

function climbMps(rows, at) {
  const [fromM, toM] = [rows[at - 1]?.barometerAltM ?? NaN, rows[at]?.barometerAltM ?? NaN];
  const elapsedMs = Math.max(SECOND_MS, rows[at]?.timeMs - rows[at - 1]?.timeMs);
  return ((toM - fromM) * SECOND_MS) / elapsedMs;
}

/** How far the change at this row departs from those around it, and whether that is a step. */
function oddityOf(rows, at) {
  const ratesMps = [];
  for (let near = at - NEIGHBOURS; near <= at + NEIGHBOURS; near++) {
    const rateMps = climbMps(rows, near);
    if (!Number.isNaN(rateMps)) ratesMps.push(rateMps);
  }
  const usualMps = medianOf(ratesMps);
  const scatterMps = medianOf(ratesMps.map((rateMps) => Math.abs(rateMps - usualMps)));
  const oddMps = climbMps(rows, at) - usualMps || 0;
  // Among repeats, a slow or frozen sensor is catching up. With no fix, it may be a lift.
  const repeats = (by) => climbMps(rows, at + by) === 0;
  const catchesUp = repeats(-1) && (repeats(-2) || repeats(1));
  const canStep = !catchesUp && rows[at].isFix && rows[at - 1]?.isFix;
  const leastMps = ratesMps.length > 2 * NEIGHBOURS ? STEP.leastMps : STEP.atEndsMps;
  return {
    oddM: (oddMps * (rows[at].timeMs - rows[at - 1].timeMs)) / SECOND_MS,
    isStep:
      canStep &&
      scatterMps < STEP.calmMps &&
      Math.abs(oddMps) > leastMps + STEP.perScatter * scatterMps,
  };
}

function settle(rows, { from, to, state }) {
  let { steppedM, untilMs } = state ?? { steppedM: 0, untilMs: NEVER_MS };
  const settled = rows.slice(from, to).map((row, offset) => {
    const at = from + offset;
    const { timeMs, barometerAltM } = row;
    if (barometerAltM === null || at < 2) return row;
    const bendM = barometerAltM - 2 * rows[at - 1].barometerAltM + rows[at - 2].barometerAltM;
    // Nearly every reading carries on from those before, and needs no closer look.
    if (timeMs <= untilMs || Math.abs(bendM) > STEP.leastM / 2) {
      const { oddM, isStep } = oddityOf(rows, at);
      if (isStep) untilMs = timeMs + SETTLING_MS;
      if (timeMs <= untilMs) steppedM += oddM;
    }
    if (timeMs > untilMs && Math.abs(steppedM) < STEP.leastM) steppedM = 0;
    return steppedM ? { ...row, barometerAltM: barometerAltM - steppedM } : row;
  });
  return { settled, state: { steppedM, untilMs } };
}

export const PRESSURE_STEPS = { behind: NEIGHBOURS + 1, ahead: NEIGHBOURS, settle };
