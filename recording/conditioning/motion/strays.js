import { range } from 'd3-array';
import { medianOf } from '../median.js';
import { lengthOf, stepsOf } from './series.js';

// Honest fixes land within this of where their neighbours point, even under trees.
const SCATTER_M = 6;
// Hard braking or cornering.
const ACCELERATION_MPS2 = 5;
// A jump that lasts longer than this is believed, however large.
const LONGEST_STRAY_S = 120;
// A lasting jump up to this is a receiver snapping back, and is blended in. A larger one is a leap.
const LONGEST_SNAP_M = 150;
// No turn takes a velocity this far from the median of the twenty steps around it.
const WILD_MPS = 25;
const NEAREST_FIRST = range(1, 11).flatMap((by) => [-by, by]);

/** The median of the four nearest velocities, leaving out those that are jumps themselves. */
function expectedVelocity({ eastMps, northMps }, index) {
  const medianAt = (indices) =>
    [eastMps, northMps].map((rates) => medianOf(indices.map((at) => rates[at])));
  const around = NEAREST_FIRST.map((by) => index + by).filter(
    (at) => at > 0 && at < eastMps.length,
  );
  const [east, north] = medianAt(around);
  const calm = around.filter((at) => lengthOf(eastMps[at] - east, northMps[at] - north) < WILD_MPS);
  return calm.length ? medianAt(calm.slice(0, 4)) : [east, north];
}

/** The fixes cut at each jump, every piece with the jump that leads to it. */
function cutAtJumps(fixes) {
  const { intervalsS, eastMps, northMps } = stepsOf(fixes);
  const pieces = [{ fixes: [fixes[0]], eastM: 0, northM: 0, lengthM: 0, spanS: intervalsS[0] }];
  for (let index = 1; index < fixes.length; index++) {
    const spanS = intervalsS[index];
    const allowedM = SCATTER_M + (ACCELERATION_MPS2 * spanS * spanS) / 2;
    const east = eastMps[index];
    const north = northMps[index];
    // Nearly every step carries on from the one before, and needs no closer look.
    const changeMps = lengthOf(east - eastMps[index - 1], north - northMps[index - 1]);
    if (index === 1 || changeMps * spanS > SCATTER_M) {
      const [usualEast, usualNorth] = expectedVelocity({ eastMps, northMps }, index);
      const eastM = (east - usualEast) * spanS;
      const northM = (north - usualNorth) * spanS;
      if (lengthOf(eastM, northM) > allowedM) {
        pieces.push({ fixes: [fixes[index]], eastM, northM, lengthM: 0, spanS });
        continue;
      }
    }
    const piece = pieces[pieces.length - 1];
    piece.fixes.push(fixes[index]);
    piece.lengthM += lengthOf(east, north) * spanS;
    piece.spanS += spanS;
  }
  return pieces;
}

const jumpM = ({ eastM, northM }) => lengthOf(eastM, northM);

/** A piece is a stray if the fixes around outlast it, and it brings more jump than path. */
const isStray = (piece, savedM, aroundS) =>
  piece.spanS < Math.min(aroundS, LONGEST_STRAY_S) && savedM > piece.lengthM + SCATTER_M;

/** First fixes that froze are not false: the pace after them accounts for the jump. */
function isFalseStart(first, next) {
  const lengthM = Math.max(first.lengthM, (first.spanS * next.lengthM) / next.spanS);
  return isStray({ ...first, lengthM }, jumpM(next), next.spanS);
}

function join(before, after) {
  before.fixes = before.fixes.concat(after.fixes);
  before.lengthM += after.lengthM;
  before.spanS += after.spanS;
}

/** The fixes without those that jump away from the path, in runs that are parted by leaps. */
export function withoutStrays(fixes) {
  if (fixes.length < 6) return [fixes];
  const kept = [];
  for (const piece of cutAtJumps(fixes)) {
    while (kept.length > 1) {
      const [before, middle] = kept.slice(-2);
      const net = { eastM: middle.eastM + piece.eastM, northM: middle.northM + piece.northM };
      const savedM = jumpM(middle) + jumpM(piece) - jumpM(net);
      if (!isStray(middle, savedM, before.spanS + piece.spanS)) break;
      kept.pop();
      Object.assign(piece, net);
    }
    if (kept.length && jumpM(piece) < SCATTER_M) join(kept.at(-1), piece);
    else kept.push(piece);
  }
  while (kept.length > 1 && isStray(kept.at(-1), jumpM(kept.at(-1)), kept.at(-2).spanS)) kept.pop();
  while (kept.length > 1 && isFalseStart(kept[0], kept[1])) kept.shift();

  const runs = [];
  for (const piece of kept) {
    if (runs.length && jumpM(piece) <= LONGEST_SNAP_M) join(runs.at(-1), piece);
    else runs.push(piece);
  }
  return runs.map((run) => run.fixes);
}
