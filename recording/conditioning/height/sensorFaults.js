import { HOUR_S } from '../../../utils/time.js';
import { believedGps, followReceiver } from './gpsBlunders.js';

/** A violent front: 3.5 hPa in an hour. */
export const FASTEST_WEATHER_MPS = 30 / HOUR_S;
// A sensor that repeats one value is stuck once the other has moved this far, weather aside.
const MOVED_M = 3;
// A jump this far beyond the climb either side, unseen by GPS, is a window or a fan.
const STEP = { leastM: 3, perNoise: 4 };
// A vehicle this fast that loses its fixes is in a tunnel, where it drives waves of pressure.
const TUNNEL = { speedMps: 12, wavesM: 30 };
// A gap reaches this far into the medians of the knots after it.
const GAP_REACH_S = 12;

/** Since when a sensor has given its present value, and where the other one was then. */
function followRepeats(before, own, other, timeS, driftMps) {
  if (!own) return before;
  // The median of lively readings often repeats too.
  if (own.altM !== before?.altM || own.noiseM > 0)
    return { altM: own.altM, otherM: other?.altM ?? null, timeS, isStuck: false };
  if (!other || before.isStuck) return before;
  const otherM = before.otherM ?? other.altM;
  const isStuck = Math.abs(other.altM - otherM) > MOVED_M + driftMps * (timeS - before.timeS);
  return { ...before, otherM, isStuck };
}

const pressureRiseM = (from, to) =>
  from.barometer && to?.barometer ? to.barometer.altM - from.barometer.altM : 0;

function stepM(before, knot, riseM, next) {
  const nextM = pressureRiseM(knot, next);
  const oddM = riseM - (before.riseM + nextM) / 2;
  const noiseM = STEP.perNoise * knot.barometer.noiseM;
  const limitM = STEP.leastM + noiseM + Math.abs(before.riseM) + Math.abs(nextM);
  const gpsRiseM = knot.gps ? knot.gps.altM - (before.repeats.otherM ?? knot.gps.altM) : 0;
  return Math.abs(oddM) > limitM && gpsRiseM / riseM < 0.5 ? oddM : 0;
}

/**
 * The knots with only the readings that could be true, and with the time and distance since the
 * one before. Each has the `faults` to go on from.
 */
export function withoutFaults(knots, faults) {
  return knots.map((knot, at) => {
    const { timeS, alongM, gps, barometer } = knot;
    const before = faults ?? { knot, riseM: 0, steppedM: 0, speedMps: 0, gapUntilS: timeS };
    const speedMps = knot.speedMps ?? before.speedMps;
    const gapUntilS = knot.speedMps === null ? timeS + GAP_REACH_S : before.gapUntilS;
    const isInGap = timeS < gapUntilS;

    const gpsRepeats = followRepeats(before.gpsRepeats, gps, barometer, timeS, FASTEST_WEATHER_MPS);
    const unstuck = gpsRepeats?.isStuck ? null : gps;
    // A weak fix is hardly believed as it is, and must not make the next one look like a leap.
    const isGood = unstuck?.biasM === 0;
    const receiver = isGood ? followReceiver(before.receiver, knot, knots) : before.receiver;

    const repeats = followRepeats(before.repeats, barometer, gps, timeS, 0);
    const riseM = pressureRiseM(before.knot, knot);
    // In a gap a jump may be a lift, or a tunnel's wave.
    const jumpM = riseM && !isInGap ? stepM(before, knot, riseM, knots[at + 1]) : 0;
    const steppedM = before.steppedM + jumpM;
    const wavesM = isInGap && speedMps > TUNNEL.speedMps ? TUNNEL.wavesM : 0;

    faults = { knot, speedMps, gapUntilS, gpsRepeats, receiver, repeats, riseM, steppedM };
    const elapsedS = timeS - before.knot.timeS;
    const runM = Math.max(alongM - before.knot.alongM, isInGap ? speedMps * elapsedS : 0);
    return {
      timeS,
      alongM,
      elapsedS,
      runM,
      gps: isGood ? believedGps(gps, receiver) : unstuck,
      barometer:
        barometer && !repeats.isStuck
          ? { altM: barometer.altM - steppedM, noiseM: barometer.noiseM + wavesM }
          : null,
      faults,
    };
  });
}
