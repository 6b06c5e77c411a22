import { cumsum } from 'd3-array';

// What goes on steadily is land, however steep, and however flat the land around it.

// A climb is steady if it gains this much within so many knots, and its mean rise is this many
// standard errors from none, or more if the knots are few. Its first and last quarters each gain
// this share, which keeps level ground out.
const STEADY = { leastM: 30, counts: [8, 16, 32], errors: 4.5, fewErrors: 20, endShare: 0.15 };
// Land shows a slower climb by its grade. One on the spot has none, and is given longer.
const ON_THE_SPOT_COUNTS = [48, 64, 96];
// GPS errors wander no further than they do in this many knots.
const ERROR_KNOTS = 24;
// A height that may be further off than this has no say.
const SOUND_M = 20;

/** The travel up to each knot. Where nobody travels, time takes its place. */
const progressOf = ({ alongM, timeS }) => alongM + timeS / 1000;

/** Each knot's GPS height, or one on the straight line between the sound ones either side. */
function bridgedHeightsM(knots, progress) {
  const heightsM = knots.map(({ gps }) => (gps?.biasM <= SOUND_M ? gps.altM : NaN));
  let from = -1;
  heightsM.forEach((toM, to) => {
    if (Number.isNaN(toM)) return;
    const grade = (toM - heightsM[from]) / (progress[to] - progress[from]);
    for (let at = from + 1; at < to; at++)
      heightsM[at] = toM - grade * (progress[to] - progress[at]);
    from = to;
  });
  return heightsM;
}

/** For each knot, its part of the steady climb or drop that it lies on, or 0. */
export function steadyRisesM(knots) {
  const progress = knots.map(progressOf);
  const heightsM = bridgedHeightsM(knots, progress);
  const squares = cumsum(heightsM, (altM, at) => (altM - heightsM[at - 1]) ** 2);
  const riseM = (from, to) => Math.abs(heightsM[to] - heightsM[from]);
  const runM = (from, to) => knots[to].alongM - knots[from].alongM;
  const risesM = knots.map(() => 0);
  for (const count of [...STEADY.counts, ...ON_THE_SPOT_COUNTS]) {
    for (let from = 0, to = count; to < knots.length; from++, to++) {
      const gainM = riseM(from, to);
      if (!(gainM > STEADY.leastM)) continue;
      const isTravelled = runM(from, to) > gainM;
      if (isTravelled && count >= ON_THE_SPOT_COUNTS[0]) continue;
      const variance = (squares[to] - squares[from] - (gainM * gainM) / count) / (count - 1);
      if (
        gainM <
        (STEADY.errors + STEADY.fewErrors / count) *
          Math.sqrt(variance * Math.min(count, ERROR_KNOTS))
      )
        continue;
      const endsM = Math.min(riseM(from, from + count / 4), riseM(to - count / 4, to));
      if (endsM < STEADY.endShare * gainM) continue;
      for (let at = from + 1; at <= to; at++) {
        // A rest on the way is no part of the climb.
        if (isTravelled && !runM(at - 1, at)) continue;
        risesM[at] ||= (heightsM[Math.min(to, at + 2)] - heightsM[Math.max(from, at - 3)]) / 5;
      }
    }
  }
  return risesM;
}
