import { RADIANS_PER_DEGREE } from '../../utils/geo.js';
import { DOPPLER_MEMORY_S } from './noise.js';
import { SILENCE_S } from './readings.js';
import { blocksOf, lengthOf } from './series.js';

// Headings are checked against the positions every two minutes, given enough travel to tell.
const HEADING_CHECK = { fixes: 120, leastMs: 0.7, share: 0.25, perNoise: 4 };
// A step that leaves the Doppler velocity this far behind has jumped for good.
const LASTING_JUMP_M = 30;
// Doppler errs by a share of the speed too, so at speed the positions are the better guide.
const DOPPLER_SCALE_ERROR = 0.05;
// The same share grows with every second in which a turn could have gone unseen.
const UNSEEN_TURN_PER_S = 0.08;

/** A stuck heading, or a compass's, says nothing of the path. */
function headingsAreFalse(doppler, { steps, positionNoiseMs }, { from, to }) {
  let agreed = 0;
  let claimed = 0;
  for (let index = from; index < to; index++) {
    if (!doppler[index]) continue;
    const { eastMs, northMs } = doppler[index];
    agreed += eastMs * steps.eastMs[index] + northMs * steps.northMs[index];
    claimed += eastMs * eastMs + northMs * northMs;
  }
  const hasTravelled = claimed > (to - from) * HEADING_CHECK.leastMs ** 2;
  const chance = HEADING_CHECK.perNoise * positionNoiseMs[from] * Math.sqrt(claimed);
  return hasTravelled && Math.abs(agreed - claimed) > HEADING_CHECK.share * claimed + chance;
}

function dopplerVelocities(motion) {
  const { fixes, reportedMs } = motion;
  const doppler = reportedMs.map((speedMs, index) => {
    const { headingDeg } = fixes[index];
    if (speedMs === null || (speedMs > 0 && headingDeg === null)) return null;
    const heading = headingDeg * RADIANS_PER_DEGREE;
    return { eastMs: speedMs * Math.sin(heading), northMs: speedMs * Math.cos(heading) };
  });
  for (const block of blocksOf(fixes.length, HEADING_CHECK.fixes)) {
    if (headingsAreFalse(doppler, motion, block)) doppler.fill(null, block.from, block.to);
  }
  return doppler;
}

/**
 * The velocity over each step and its variance: from reported speed and heading (Doppler) as far
 * as they can tell, and from the positions otherwise. A bridge is a step to be taken as it stands.
 */
export function measureVelocity(motion) {
  const { steps, positionNoiseMs, dopplerNoiseMs, doubt } = motion;
  const doppler = dopplerVelocities(motion);
  const eastMs = steps.eastMs.slice();
  const northMs = steps.northMs.slice();
  const dopplerShare = new Float64Array(doppler.length);
  const isBridge = steps.intervalsS.map((intervalS) => intervalS > SILENCE_S);

  const variance = steps.intervalsS.map((intervalS, index) => {
    const positionVariance = (positionNoiseMs[index] * doubt[index]) ** 2 / intervalS;
    const from = doppler[index ? index - 1 : 0];
    const to = doppler[index];
    if (isBridge[index] || !from || !to) return positionVariance;

    const dopplerEastMs = (from.eastMs + to.eastMs) / 2;
    const dopplerNorthMs = (from.northMs + to.northMs) / 2;
    const eastGapMs = dopplerEastMs - eastMs[index];
    const northGapMs = dopplerNorthMs - northMs[index];
    isBridge[index] = lengthOf(eastGapMs, northGapMs) * intervalS > LASTING_JUMP_M;
    if (isBridge[index]) return positionVariance;

    const errorShare =
      DOPPLER_SCALE_ERROR + (intervalS > 1 ? UNSEEN_TURN_PER_S * (intervalS - 1) : 0);
    const unseenVariance = errorShare ** 2 * (dopplerEastMs ** 2 + dopplerNorthMs ** 2);
    const share = positionVariance / (positionVariance + unseenVariance);
    dopplerShare[index] = share;
    eastMs[index] += share * eastGapMs;
    northMs[index] += share * northGapMs;
    // The mean of two readings halves the variance at best, and errors that linger gain far less.
    const dopplerVariance =
      dopplerNoiseMs[index] ** 2 * Math.max(1 / 2, DOPPLER_MEMORY_S / intervalS);
    return share * dopplerVariance + (1 - share) * positionVariance;
  });
  return { measured: { eastMs, northMs, variance, dopplerShare }, isBridge };
}
