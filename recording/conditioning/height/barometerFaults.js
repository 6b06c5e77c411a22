import { middleOf } from './knots.js';

const FASTEST_WEATHER_MPS = 30 / 3600;
const STUCK_GPS_M = 3;
const STEP_M = 3;

function hold(before, own, other, timeS, limitM) {
  if (!own) return before;
  if (own.altM !== before?.altM)
    return { altM: own.altM, otherM: other?.altM ?? null, timeS, isStuck: false };
  if (!other || before.isStuck) return before;
  const otherM = before.otherM ?? other.altM;
  return { ...before, otherM, isStuck: Math.abs(other.altM - otherM) > limitM };
}

export function withoutStuck(knots, held, errorM) {
  return knots.map((knot) => {
    const { timeS, gps, barometer } = knot;
    held = {
      gps: hold(
        held?.gps,
        gps,
        barometer,
        timeS,
        STUCK_GPS_M + FASTEST_WEATHER_MPS * (timeS - held?.gps?.timeS),
      ),
      barometer: hold(held?.barometer, barometer, gps, timeS, 5 + 3 * errorM),
    };
    return {
      ...knot,
      held,
      gps: held.gps?.isStuck ? null : gps,
      barometer: held.barometer?.isStuck ? null : barometer,
    };
  });
}

export function withoutSteps(knots, last) {
  let steppedM = last?.steppedM ?? 0;
  const all = [last, ...knots];
  const riseM = (at) =>
    all[at]?.barometer && all[at - 1]?.barometer && all[at].timeS - all[at - 1].timeS < 12
      ? all[at].barometer.altM - all[at - 1].barometer.altM
      : null;
  return knots.map((knot, index) => {
    const at = index + 1;
    const own = riseM(at);
    if (own) {
      const [a, b] = [at > 1 ? (riseM(at - 1) ?? 0) : (last.riseM ?? 0), riseM(at + 1) ?? 0];
      const gpsRiseM = knot.gps
        ? knot.gps.altM - (all[at - 1].held.barometer.otherM ?? knot.gps.altM)
        : 0;
      const oddM = own - (a + b) / 2;
      if (
        Math.abs(oddM) > STEP_M + 4 * knot.barometer.noiseM + Math.abs(a) + Math.abs(b) &&
        !(gpsRiseM / own > 0.5)
      )
        steppedM += oddM;
    }
    return { ...knot, steppedM, riseM: own };
  });
}

export function judgeBarometer(knots, trial, errorM) {
  const pairs = knots.filter((k) => k.gps && k.barometer && k.blunderM < 20);
  if (!pairs.length) return trial;
  const of = (some) => ({
    timeS: some[some.length >> 1].timeS,
    altM: middleOf(some.map((k) => k.barometer.altM - k.steppedM)),
    excessM: middleOf(some.map((k) => k.gps.altM - k.barometer.altM + k.steppedM)),
  });
  const now = of(pairs);
  trial ??= { ...of(pairs.slice(0, 24)), isBelieved: true };
  const limitM = 20 + 3 * errorM;
  const climbM = Math.abs(now.altM - trial.altM);
  const elapsedS = now.timeS - trial.timeS;
  if (
    Math.abs(now.excessM - trial.excessM) >
    limitM + 0.12 * climbM + FASTEST_WEATHER_MPS * elapsedS
  )
    return { ...now, isBelieved: false };
  if (climbM > 2 * limitM || elapsedS > 1800) return { ...now, isBelieved: true };
  return trial;
}
