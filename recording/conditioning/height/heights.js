import { clamp } from '../../../utils/clamp.js';
import { SECOND_MS } from '../../../utils/time.js';
import { judgeBarometer } from './barometerTrust.js';
import { withoutFaults } from './sensorFaults.js';
import { NEW_PROFILE, smoothHeights } from './smoother.js';
import { NEW_TERRAIN, judgeTerrain } from './terrain.js';

// Settled heights cannot be revised, so a better idea of the level is blended in over this long.
const BLEND_S = 600;
// The median over gusts, and the straight lines, cut each crest by this share of its bend over
// two knots either side. A sharper corner than a road's is left as it is.
const CREST = { share: 0.09, mostM: 0.5 };

const START = {
  faults: null,
  terrain: NEW_TERRAIN,
  trust: { isTrusted: true, since: null },
  profile: NEW_PROFILE,
  last: null,
};

function crestM(heightsM, at) {
  const bendM = 2 * heightsM[at] - heightsM[at - 2] - heightsM[at + 2] || 0;
  return clamp(CREST.share * bendM, -CREST.mostM, CREST.mostM);
}

/** A knot's rows with a height and its source, on straight lines to the knots either side. */
function withHeights(rows, [before, knot, after], hasLevel) {
  return rows.map(({ timeMs, isFix, lat, lon, accuracyM, speedMps, movingS, gpsAltM }) => {
    const sinceS = timeMs / SECOND_MS - knot.timeS;
    const other = (sinceS < 0 ? before : after) ?? before ?? after ?? knot;
    const riseM = (sinceS * (other.altM - knot.altM)) / (other.timeS - knot.timeS) || 0;
    const sensor = knot.barometer ? 'barometer' : isFix && gpsAltM !== null ? 'gps' : null;
    const source = hasLevel ? sensor : null;
    const altM = source && knot.altM + riseM;
    return { timeMs, isFix, lat, lon, accuracyM, speedMps, movingS, altM, source };
  });
}

function settle(batches, { to, state }) {
  const [all, settling] = [batches.flat(), batches.slice(0, to).flat()];
  const { last, ...before } = state ?? START;
  const screened = withoutFaults(all, before.faults);
  const terrain = judgeTerrain(before.terrain, screened);
  const trust = judgeBarometer(before.trust, screened, terrain.errorM);
  const knots = trust.isTrusted ? screened : screened.map((knot) => ({ ...knot, barometer: null }));
  const start = trust.isTrusted ? before.profile : { ...before.profile, levelM: null, bumpM: 0 };
  const { heightsM, joinM, profile } = smoothHeights(start, knots, settling.length, terrain);

  const line = knots.map(({ timeS, barometer }, at) => {
    const blendM = last ? (last.altM - joinM) * Math.exp((last.timeS - timeS) / BLEND_S) : 0;
    const altM = heightsM[at] + blendM + (barometer ? crestM(heightsM, at) : 0);
    return { timeS, altM, barometer };
  });
  // Until GPS has given a height, a pressure has no level to go by.
  const hasLevel = terrain.last !== null;
  const around = (at) => [line[at - 1] ?? last, line[at], line[at + 1]];
  const settled = settling.flatMap(({ rows }, at) => withHeights(rows, around(at), hasLevel));
  const end = settling.length - 1;
  const { faults } = knots[end];
  return { settled, state: { faults, terrain, trust, profile, last: hasLevel ? line[end] : null } };
}

// Settles batches of knots into rows. A batch is four minutes or more, and looking ahead by one
// outlasts a GPS error and a cold start.
export const HEIGHTS = { behind: 0, ahead: 1, settle };
