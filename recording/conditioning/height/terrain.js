import { min, range, sum } from 'd3-array';
import { copyFilter, createFilter, observe } from '../../../sensing/kalman.js';
import { GPS_HEIGHT, advanceProfile } from './profile.js';

const RATIOS = range(9).map((step) => 0.0002 * 3 ** step);
const MEMORY_S = 900;
const USUAL = { errorM: 3, knots: 2, grade: 0.03, within: 4 };
const LEAST_ERROR_M = 0.5;

export const createTerrain = () => ({
  timeS: null,
  count: 0,
  errorM: USUAL.errorM,
  grade: USUAL.grade,
  rivals: RATIOS.map((ratio) => ({ filter: createFilter([1e4, ratio, 1]), squares: 0, logs: 0 })),
});

export function judgeTerrain(before, knots) {
  const rivals = before.rivals.map((rival) => ({ ...rival, filter: copyFilter(rival.filter) }));
  let { timeS, alongM, count } = before;
  for (const knot of knots) {
    const { gps } = knot;
    if (!gps || (timeS !== null && knot.timeS <= timeS + 2)) continue;
    const step =
      timeS === null
        ? { elapsedS: 1000, runM: 0 }
        : { elapsedS: knot.timeS - timeS, runM: Math.max(0, knot.alongM - alongM) };
    const weight = step.runM > 0 && knot.blunderM < 1e9 ? 1 : 0;
    const kept = Math.exp((-step.elapsedS / MEMORY_S) * weight);
    count = kept * count + weight;
    const error = Math.hypot(1, knot.blunderM / before.errorM);
    const noise = (gps.noiseM / before.errorM) ** 2 + 0.1 ** 2;
    rivals.forEach((rival, at) => {
      advanceProfile(rival.filter, step, RATIOS[at], error);
      const { innovation, variance } = observe(rival.filter, GPS_HEIGHT, gps.altM, noise);
      rival.squares = kept * rival.squares + (weight * innovation ** 2) / variance;
      rival.logs = kept * rival.logs + weight * Math.log(variance);
    });
    ({ timeS, alongM } = knot);
  }
  const fits = rivals.map(({ squares, logs }, at) => {
    const errorM = Math.max(
      LEAST_ERROR_M,
      Math.sqrt((squares + USUAL.knots * USUAL.errorM ** 2) / (count + USUAL.knots)),
    );
    const grade = RATIOS[at] * errorM;
    const usual = USUAL.grade * (errorM / 3) ** -0;
    const deviance =
      (squares / errorM ** 2 + 2 * count * Math.log(errorM) + logs) * 1 +
      (Math.log(grade / usual) / Math.log(USUAL.within)) ** 2;
    return { errorM, grade, deviance };
  });
  const least = min(fits, ({ deviance }) => deviance);
  const odds = fits.map(({ deviance }) => Math.exp((least - deviance) / 2));
  const likely = (key) =>
    Math.exp(sum(fits, (fit, at) => odds[at] * Math.log(fit[key])) / sum(odds));
  return {
    timeS,
    alongM,
    count,
    rivals,
    errorM: likely('errorM'),
    grade: likely('grade'),
    proof: fits[0].deviance - least,
  };
}
