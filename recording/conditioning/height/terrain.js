import { min, range, sum } from 'd3-array';
import { copyFilter, createFilter, observe } from '../../../sensing/kalman.js';
import { GPS_HEIGHT, advance, allowClimb, stepOf } from './profile.js';

// How hilly the land is and how far GPS heights wander, judged from those heights by likelihood.
// Only the ratio of the two shapes a filter, so there is one rival for each ratio. Its deviations
// are in units of the error, whose size then follows from its innovations.

// Grade per metre of error: from a flat street among towers to a cliff path under open sky.
const RATIOS = range(7).map((step) => 0.0004 * 3.3 ** step);
// Land and reception are like those of the last ten minutes or so.
const MEMORY_S = 600;
// What is believed before the data speak: gently rolling land, and a usual phone.
const USUAL = { grade: 0.03, withinFactor: 3, errorM: 3 };
// No phone is better than this.
const LEAST_ERROR_M = 0.5;
// Phones hold their height as they slow to a stop, which makes their error look like land. So only
// travel at this share of the last minute's pace is evidence. Nor is a steady climb, which needs none.
const UNDER_WAY = { share: 0.5, knots: 12 };
// The likeliest profile leaves out each hill it is unsure of. Allowing steeper grades puts that
// climb back, but only as far as the data show hills at all.
const RELIEF = { unproven: 0.5, proven: 2.2, halfProofDeviance: 5 };

export const NEW_TERRAIN = {
  last: null,
  count: 0,
  paceMps: 0,
  errorM: USUAL.errorM,
  grade: USUAL.grade,
  rivals: RATIOS.map((ratio) => ({ filter: createFilter([1e4, ratio, 1]), squares: 0, logs: 0 })),
};

function likeliest(rivals, count) {
  const fits = rivals.map(({ squares, logs }, at) => {
    const variance = (squares + USUAL.errorM ** 2) / (count + 1);
    const errorM = Math.max(LEAST_ERROR_M, Math.sqrt(variance));
    const grade = RATIOS[at] * errorM;
    const prior = (Math.log(grade / USUAL.grade) / Math.log(USUAL.withinFactor)) ** 2;
    const deviance = squares / errorM ** 2 + 2 * count * Math.log(errorM) + logs + prior;
    return { errorM, grade, deviance };
  });
  const least = min(fits, ({ deviance }) => deviance);
  const odds = fits.map(({ deviance }) => Math.exp((least - deviance) / 2));
  const likely = (key) =>
    Math.exp(sum(fits, (fit, at) => odds[at] * Math.log(fit[key])) / sum(odds));
  const proof = fits[0].deviance - least;
  const certainty = proof / (proof + RELIEF.halfProofDeviance);
  const relief = RELIEF.unproven * (RELIEF.proven / RELIEF.unproven) ** certainty;
  return { errorM: likely('errorM'), grade: relief * likely('grade') };
}

/** Takes in the knots that are new to it, and gives the `grade` and `errorM` to smooth with. */
export function judgeTerrain(before, knots) {
  const rivals = before.rivals.map((rival) => ({ ...rival, filter: copyFilter(rival.filter) }));
  let { last, count, paceMps } = before;
  let climbedM = 0;
  for (const { timeS, alongM, gps, steadyM } of knots) {
    if (timeS <= last?.timeS) continue;
    climbedM += steadyM;
    if (!gps) continue;
    const elapsedS = last ? timeS - last.timeS : MEMORY_S;
    const runM = last ? Math.max(0, alongM - last.alongM) : 0;
    const speedMps = runM / elapsedS;
    if (runM) paceMps += (speedMps - paceMps) / Math.min(count + 1, UNDER_WAY.knots);
    const isEvidence =
      speedMps > UNDER_WAY.share * paceMps && gps.biasM < LEAST_ERROR_M && !steadyM;
    const kept = Math.exp(-elapsedS / MEMORY_S);
    const weight = isEvidence ? 1 : 0;
    count = kept * count + weight;
    const noise = (gps.noiseM + gps.biasM) / before.errorM;
    const step = stepOf(elapsedS, runM);
    for (let at = 0; at < rivals.length; at++) {
      const rival = rivals[at];
      advance(rival.filter, step, RATIOS[at], 1);
      allowClimb(rival.filter, climbedM / before.errorM);
      const seen = observe(rival.filter, GPS_HEIGHT, gps.altM, noise ** 2);
      rival.squares = kept * rival.squares + (weight * seen.innovation ** 2) / seen.variance;
      rival.logs = kept * rival.logs + weight * Math.log(seen.variance);
    }
    climbedM = 0;
    last = { timeS, alongM };
  }
  return { last, count, paceMps, rivals, ...likeliest(rivals, count) };
}
