import { SECOND_MS } from '../../../utils/time.js';
import { SIGNAL_LOST_MS } from '../../signal.js';

// Slower than the slowest way up a wall, and faster than any weather.
const SLOWEST_CLIMB_MPS = 0.035;
// A climb is told from noise over so many rows.
const REACH = 20;

const climbMps = (from, to) =>
  from.altM === null || to.altM === null
    ? 0
    : ((to.altM - from.altM) * SECOND_MS) / (to.timeMs - from.timeMs);

/** Only within a climb does the height change now, as it did before and does after. */
function isClimbing(rows, at) {
  const nowMps = climbMps(rows[at - 1], rows[at]);
  const isAlike = (rateMps) => rateMps * Math.sign(nowMps) > SLOWEST_CLIMB_MPS;
  return (
    isAlike(nowMps) &&
    isAlike(climbMps(rows[at - REACH] ?? rows[0], rows[at])) &&
    isAlike(climbMps(rows[at], rows[at + REACH] ?? rows.at(-1)))
  );
}

function settle(rows, { from, to, state }) {
  let sinceFixS = state ?? 0;
  const settled = rows.slice(from, to).map((row, offset) => {
    const elapsedMs = row.timeMs - rows[from + offset - 1]?.timeMs;
    const climbs = !row.movingS && elapsedMs <= SIGNAL_LOST_MS && isClimbing(rows, from + offset);
    // A fix brings the time since the last one, of which some may have counted already.
    const movingS = climbs ? elapsedMs / SECOND_MS : Math.max(0, row.movingS - sinceFixS);
    sinceFixS = row.isFix ? 0 : sinceFixS + movingS;
    return movingS === row.movingS ? row : { ...row, movingS };
  });
  return { settled, state: sinceFixS };
}

/** Adds going up and down on the spot, or with no fix, to each row's `movingS`. */
export const CLIMBING = { behind: REACH, ahead: REACH, settle };
