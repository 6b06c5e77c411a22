import { believedGps, followReceiver } from './gpsBlunders.js';

/** A violent front: 3.5 hPa in an hour. */
export const FASTEST_WEATHER_MPS = 30 / 3600;
// A sensor that repeats one value is stuck once the other has moved by more than it could alone.
const MOVED = { barometerM: 3, gpsM: 5, perGpsError: 2 };
// A jump this far beyond the climb either side, unseen by GPS, is a window or a fan.
const STEP = { leastM: 3, perNoise: 4, withinS: 12 };
// A vehicle this fast that loses its fixes is in a tunnel, where it drives waves of pressure.
const TUNNEL = { speedMps: 12, wavesM: 30 };
// A gap reaches this far into the medians of the knots after it.
const GAP_REACH_S = 12;

/** Since when a sensor has given its present value, and where the other one was then. */
function followRepeats(before, own, other, timeS, limitM, limitMps = 0) {
  if (!own) return before;
  if (own.altM !== before?.altM)
    return { altM: own.altM, otherM: other?.altM ?? null, timeS, isStuck: false };
  if (!other || before.isStuck) return before;
  const otherM = before.otherM ?? other.altM;
  const isStuck = Math.abs(other.altM - otherM) > limitM + limitMps * (timeS - before.timeS);
  return { ...before, otherM, isStuck };
}

const pressureRiseM = (from, to) =>
  from.barometer && to?.barometer && to.timeS - from.timeS < STEP.withinS
    ? to.barometer.altM - from.barometer.altM
    : 0;

function stepM(before, knot, riseM, nextM) {
  const oddM = riseM - (before.riseM + nextM) / 2;
  const noiseM = STEP.perNoise * knot.barometer.noiseM;
  const limitM = STEP.leastM + noiseM + Math.abs(before.riseM) + Math.abs(nextM);
  const gpsRiseM = knot.gps ? knot.gps.altM - (before.barometer.otherM ?? knot.gps.altM) : 0;
  return Math.abs(oddM) > limitM && gpsRiseM / riseM < 0.5 ? oddM : 0;
}

/**
 * The knots with only the readings that could be true, and with the time and distance since the
 * one before. Each has the `faults` to go on from. `errorM` is the usual error of GPS heights.
 */
export function withoutFaults(knots, faults, errorM) {
  const gpsLimitM = MOVED.gpsM + MOVED.perGpsError * errorM;
  return knots.map((knot, at) => {
    const { timeS, alongM, gps, barometer } = knot;
    const before = faults ?? { knot, riseM: 0, steppedM: 0, speedMps: 0, gapUntilS: timeS };
    const gapUntilS = knot.speedMps === null ? timeS + GAP_REACH_S : before.gapUntilS;
    const isInGap = timeS < gapUntilS;
    const repeats = followRepeats(
      before.gps,
      gps,
      barometer,
      timeS,
      MOVED.barometerM,
      FASTEST_WEATHER_MPS,
    );
    const hasGps = gps && !repeats.isStuck;
    const riseM = pressureRiseM(before.knot, knot);
    // In a gap a jump may be a lift, or a tunnel's wave.
    const jumpM =
      riseM && !isInGap ? stepM(before, knot, riseM, pressureRiseM(knot, knots[at + 1])) : 0;
    faults = {
      knot,
      gps: repeats,
      barometer: followRepeats(before.barometer, barometer, gps, timeS, gpsLimitM),
      receiver: hasGps ? followReceiver(before.receiver, knot, knots, errorM) : before.receiver,
      riseM,
      steppedM: before.steppedM + jumpM,
      speedMps: knot.speedMps ?? before.speedMps,
      gapUntilS,
    };
    const elapsedS = timeS - before.knot.timeS;
    const wavesM = isInGap && faults.speedMps > TUNNEL.speedMps ? TUNNEL.wavesM : 0;
    return {
      timeS,
      alongM,
      elapsedS,
      runM: isInGap ? faults.speedMps * elapsedS : alongM - before.knot.alongM,
      gps: hasGps ? believedGps(gps, faults.receiver) : null,
      barometer:
        barometer && !faults.barometer.isStuck
          ? { altM: barometer.altM - faults.steppedM, noiseM: barometer.noiseM + wavesM }
          : null,
      faults,
    };
  });
}
