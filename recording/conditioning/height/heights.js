import { clamp } from '../../../utils/clamp.js';
import { SECOND_MS } from '../../../utils/time.js';
import { compareSensors, levelled } from './airFit.js';
import { NEW_TRUST, judgeBarometer } from './barometerTrust.js';
import { withoutRows } from './knots.js';
import { withoutFaults } from './sensorFaults.js';
import { NEW_PROFILE, smoothHeights } from './smoother.js';
import { NEW_TERRAIN, judgeTerrain } from './terrain.js';

// Settled heights cannot be revised, so what hindsight would change is blended in: over this long, or
// within a climb or drop of so many times its size, where it adds no hill.
const BLEND = { durationS: 600, perSize: 2 };
// The median over gusts, and the straight lines, cut each crest by this share of its bend over
// two knots either side. A sharper corner than a road's is left as it is.
const CREST = { share: 0.09, mostM: 0.5 };
// A barometer's first heights wait for 24 minutes of sound GPS, which outvote ten that are wrong,
// but for no more than 45 minutes.
const FIRST_LEVEL = { knots: 288, soundM: 30, mostBatches: 11 };
// A spoofed receiver gets no further than this.
const NOWHERE_M = 50;

const START = {
  faults: null,
  terrain: NEW_TERRAIN,
  trust: NEW_TRUST,
  comparedS: null,
  level: null,
  profile: NEW_PROFILE,
  last: null,
};

function crestM(heightsM, at) {
  const bendM = 2 * heightsM[at] - heightsM[at - 2] - heightsM[at + 2] || 0;
  return clamp(CREST.share * bendM, -CREST.mostM, CREST.mostM);
}

/** A knot's rows with a height and its source, on straight lines to the knots either side. */
function withHeights({ rows, hasGpsHeight }, [before, knot, after], hasLevel) {
  return rows.map((row) => {
    const [timeMs, lat = null, lon = null, accuracyM = null, speedMps = null, movingS = 0] = row;
    const isFix = lat !== null;
    const sinceS = timeMs / SECOND_MS - knot.timeS;
    const other = (sinceS < 0 ? before : after) ?? before ?? after ?? knot;
    const riseM = (sinceS * (other.altM - knot.altM)) / (other.timeS - knot.timeS) || 0;
    const sensor = knot.barometer ? 'barometer' : isFix && hasGpsHeight ? 'gps' : null;
    const source = hasLevel ? sensor : null;
    const altM = source && knot.altM + riseM;
    return { timeMs, isFix, lat, lon, accuracyM, speedMps, movingS, altM, source };
  });
}

function settle(batches, { from, to, state }) {
  const [all, settling] = [batches.flat(), batches.slice(from, to).flat()];
  const { last, ...before } = state ?? START;
  const screened = withoutFaults(all, from ? batches[0].length : 0, before.faults);
  const terrain = judgeTerrain(before.terrain, screened);
  const fresh = screened.filter(({ timeS }) => timeS > (before.comparedS ?? -Infinity));
  const trust = compareSensors(fresh).reduce(judgeBarometer, before.trust);
  const knots = levelled(screened, trust, before.level);
  const { heightsM, joinM, profile } = smoothHeights(
    before.profile,
    knots,
    settling.length,
    terrain,
  );

  let blendM = last ? last.altM - joinM : 0;
  const line = knots.map(({ timeS, elapsedS, barometer }, at) => {
    const hiddenM = Math.abs(heightsM[at] - (heightsM[at - 1] ?? joinM)) / BLEND.perSize;
    blendM = (blendM - clamp(blendM, -hiddenM, hiddenM)) * Math.exp(-elapsedS / BLEND.durationS);
    const altM = heightsM[at] + blendM + (barometer ? crestM(heightsM, at) : 0);
    return { timeS, altM, barometer };
  });
  // Until GPS has given a height, a pressure has no level to go by.
  const hasLevel = terrain.last !== null;
  const around = (at) => [line[at - 1] ?? last, line[at], line[at + 1]];
  const settled = settling.flatMap((knot, at) => withHeights(knot, around(at), hasLevel));
  const end = settling.length - 1;
  const { faults, level = null } = knots[end];
  return {
    settled,
    state: {
      comparedS: all.at(-1).timeS,
      level,
      faults,
      terrain,
      trust,
      profile,
      last: hasLevel ? line[end] : null,
    },
  };
}

function waits(batches, state) {
  if (state?.last || batches.length >= FIRST_LEVEL.mostBatches) return false;
  const pressures = batches.flat().filter(({ barometer }) => barometer);
  const compared = pressures.filter(({ gps }) => gps?.biasM < FIRST_LEVEL.soundM);
  return pressures.length > 0 && compared.length < FIRST_LEVEL.knots;
}

/** Fixes that went nowhere before a jump were spoofed. The barometer's climb meanwhile still counts. */
function withoutPlaces(batches, state) {
  if (state || !batches.flat().every(({ alongM }) => alongM < NOWHERE_M)) return null;
  const unplaced = ([timeMs]) => [timeMs];
  return batches.map((knots) =>
    knots.map((knot) => ({ ...knot, gps: null, alongM: 0, rows: knot.rows.map(unplaced) })),
  );
}

// Settles batches of knots into rows. A batch is four minutes or more, and looking ahead by one
// outlasts a GPS error and a cold start.
export const HEIGHTS = {
  behind: 1,
  ahead: 1,
  waits,
  withoutPlaces,
  settle,
  asContext: withoutRows,
};
