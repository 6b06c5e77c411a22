import { haversineM } from '../../utils/geo.js';
import { blocksOf, runsWhere } from './series.js';

// A reported speed and the positions may differ by this factor and margin before it is doubted.
const DISAGREEMENT = { factor: 2, leastMs: 1, perNoise: 4 };
// Some receivers report a trace instead of 0.
const NEXT_TO_NOTHING_MS = 0.1;
// Zeros are checked against the positions about a minute at a time.
const CHECK_S = 60;
// The farthest that a phone at rest drifts in that time.
const DRIFT = { leastM: 12, perAccuracy: 2.5, perNoiseS: 20 };
// Nobody stops dead from a walk for only a few seconds, and positions would show it if they did.
const LAPSE = { longestS: 10, fromMs: 0.7 };

function isLapse(fixes, { from, to }) {
  const [before, after] = [fixes[from - 1], fixes[to]];
  return (
    before?.speedMs > LAPSE.fromMs &&
    after?.speedMs > LAPSE.fromMs &&
    after.timeS - before.timeS <= LAPSE.longestS
  );
}

/** Android reports 0 both for standing and for not knowing. These are the runs of the second kind. */
function falseZeros(run, { fixes, positionNoiseMs }) {
  if (isLapse(fixes, run)) return [run];
  const count = run.to - run.from;
  const spanS = fixes[run.to - 1].timeS - fixes[run.from].timeS;
  const checks = blocksOf(count, Math.max(2, (count * CHECK_S) / Math.max(spanS, CHECK_S)));
  const travels = checks.map(({ from, to }) => {
    const [first, last] = [fixes[run.from + from], fixes[run.from + to - 1]];
    const driftM = Math.max(
      DRIFT.leastM,
      DRIFT.perAccuracy * Math.max(first.accuracyM, last.accuracyM),
      DRIFT.perNoiseS * positionNoiseMs[run.from + from],
    );
    return haversineM(first, last) > driftM;
  });
  // The minutes either side hold the setting off and the stopping.
  return checks
    .filter((_, index) => travels[index - 1] || travels[index] || travels[index + 1])
    .map(({ from, to }) => ({ from: run.from + from, to: run.from + to }));
}

/** The reported speeds, with null for each that the positions contradict. */
export function credibleSpeedsMs(motion) {
  const { fixes, steps, positionNoiseMs, doubt } = motion;
  const speedsMs = fixes.map(({ speedMs }, index) => {
    if (speedMs === null) return null;
    const beforeMs = steps.speedsMs[index];
    const afterMs = steps.speedsMs[index + 1] ?? beforeMs;
    const marginMs =
      DISAGREEMENT.leastMs + DISAGREEMENT.perNoise * positionNoiseMs[index] * doubt[index];
    const isTooFast = speedMs > DISAGREEMENT.factor * Math.max(beforeMs, afterMs) + marginMs;
    // A low speed beats sliding positions, unless it is so low that it may mean "unknown".
    const isTooSlow = speedMs < NEXT_TO_NOTHING_MS && Math.min(beforeMs, afterMs) > marginMs;
    return isTooFast || isTooSlow ? null : speedMs;
  });
  for (const run of runsWhere(fixes.map(({ speedMs }) => speedMs === 0))) {
    for (const { from, to } of falseZeros(run, motion)) speedsMs.fill(null, from, to);
  }
  return speedsMs;
}
