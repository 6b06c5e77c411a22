import { median } from 'simple-statistics';
import { clamp } from '../../utils/clamp.js';
import { RADIANS_PER_DEGREE } from '../../utils/geo.js';
import { blocksOf, spreadOf } from './series.js';

// Reception changes with the scenery, so it is judged afresh every few minutes.
const BLOCK_FIXES = 240;
// From the smoothest phone under open sky to a city street. Anything more is real manoeuvring.
const POSITION_NOISE_MS = { low: 0.15, high: 1.2, untold: 0.7 };
const DOPPLER_NOISE_MS = { low: 0.08, high: 0.35, untold: 0.12 };
const LEAST_ERRORS = 6;
// Doppler errors last a few seconds, so only a part of them shows from one fix to the next.
export const DOPPLER_MEMORY_S = 3.5;
// Any faster, and a change of heading is more likely a real turn than noise.
const SLOW_MS = 1;

const judged = (errors, { low, high, untold }) =>
  errors.length < LEAST_ERRORS ? untold : clamp(spreadOf(errors), low, high);

function positionErrors({ intervalsS, eastMs, northMs }, { from, to }) {
  const errors = [];
  // Two steps apart, so that the jitter of one fix is not counted twice.
  for (let index = from + 2; index < to; index += 2) {
    const scale = Math.sqrt(intervalsS[index] / 2);
    errors.push(
      (eastMs[index] - eastMs[index - 2]) * scale,
      (northMs[index] - northMs[index - 2]) * scale,
    );
  }
  return errors;
}

function dopplerErrors(fixes, { from, to }) {
  const errors = [];
  for (let index = from + 1; index < to; index++) {
    const { timeS, speedMs, headingDeg } = fixes[index];
    const before = fixes[index - 1];
    if (!speedMs || !before.speedMs) continue;
    const shown = Math.sqrt(2 - 2 * Math.exp((before.timeS - timeS) / DOPPLER_MEMORY_S));
    errors.push((speedMs - before.speedMs) / shown);
    if (speedMs > SLOW_MS || !headingDeg || !before.headingDeg) continue;
    const halfTurn = ((headingDeg - before.headingDeg) * RADIANS_PER_DEGREE) / 2;
    const sidewaysMs = 2 * Math.sqrt(speedMs * before.speedMs) * Math.sin(halfTurn);
    errors.push(sidewaysMs / shown);
  }
  return errors;
}

/**
 * How noisy each fix is, judged from the data: `positionNoiseMs` is the false speed that wandering
 * positions show over a second. Reported accuracy says little about the error, but a fix that
 * admits to being worse than usual is: `doubt` is how many times worse.
 */
export function judgeNoise({ fixes, steps }) {
  const accuraciesM = fixes.map(({ accuracyM }) => accuracyM).filter(Boolean);
  const usualM = accuraciesM.length ? median(accuraciesM) : Infinity;
  const doubt = fixes.map(({ accuracyM }) => (accuracyM > usualM ? accuracyM / usualM : 1));
  const positionNoiseMs = new Float64Array(fixes.length);
  const dopplerNoiseMs = new Float64Array(fixes.length);
  for (const block of blocksOf(fixes.length, BLOCK_FIXES)) {
    positionNoiseMs.fill(
      judged(positionErrors(steps, block), POSITION_NOISE_MS),
      block.from,
      block.to,
    );
    dopplerNoiseMs.fill(
      judged(dopplerErrors(fixes, block), DOPPLER_NOISE_MS),
      block.from,
      block.to,
    );
  }
  return { positionNoiseMs, dopplerNoiseMs, doubt };
}
