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

/** The rows with a height and its source, on straight lines through `{ timeS, altM, barometer }`. */
function withHeights(rows, line, hasLevel) {
  let next = Math.min(1, line.length - 1);
  return rows.map(({ timeMs, isFix, lat, lon, accuracyM, speedMps, gpsAltM }) => {
    const timeS = timeMs / SECOND_MS;
    while (next < line.length - 1 && line[next].timeS < timeS) next++;
    const after = line[next];
    const before = line[next - 1] ?? after;
    const share =
      before.timeS === after.timeS ? 1 : (timeS - before.timeS) / (after.timeS - before.timeS);
    const { barometer } = share < 0.5 ? before : after;
    const sensor = barometer ? 'barometer' : isFix && gpsAltM !== null ? 'gps' : null;
    const source = hasLevel ? sensor : null;
    const altM = source && before.altM + share * (after.altM - before.altM);
    return { timeMs, isFix, lat, lon, accuracyM, speedMps, altM, source };
  });
}

function settle(all, { to, state }) {
  const { last, ...before } = state ?? START;
  const screened = withoutFaults(all, before.faults);
  const terrain = judgeTerrain(before.terrain, screened);
  const trust = judgeBarometer(before.trust, screened, terrain.errorM);
  const knots = trust.isTrusted ? screened : screened.map((knot) => ({ ...knot, barometer: null }));
  const start = trust.isTrusted ? before.profile : { ...before.profile, levelM: null, bumpM: 0 };
  const { heightsM, joinM, profile } = smoothHeights(start, knots, to, terrain);

  const line = knots.map(({ timeS, barometer }, at) => {
    const blendM = last ? (last.altM - joinM) * Math.exp((last.timeS - timeS) / BLEND_S) : 0;
    const altM = heightsM[at] + blendM + (barometer ? crestM(heightsM, at) : 0);
    return { timeS, altM, barometer };
  });
  const rows = all.slice(0, to).flatMap((knot) => knot.rows);
  // Until GPS has given a height, a pressure has no level to go by.
  const hasLevel = terrain.last !== null;
  return {
    settled: withHeights(rows, last ? [last, ...line] : line, hasLevel),
    state: {
      faults: knots[to - 1].faults,
      terrain,
      trust,
      profile,
      last: hasLevel ? line[to - 1] : null,
    },
  };
}

// Settles knots into rows. Four minutes of looking ahead outlast a GPS error and a cold start.
export const HEIGHTS = { behind: 0, ahead: 48, settle };
