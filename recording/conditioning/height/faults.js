import { believedGps, followReceiver } from './gpsBlunders.js';

/** A violent front: 3.5 hPa in an hour. */
export const FASTEST_WEATHER_MPS = 30 / 3600;
// A sensor that repeats one value is stuck once the other has moved by more than it could alone.
const MOVED = { barometerM: 3, gpsM: 5, perGpsError: 2 };
// A jump this far beyond the climb either side, unseen by GPS, is a window or a fan.
const STEP = { leastM: 3, perNoise: 4, withinS: 12 };
// A vehicle this fast that loses its fixes is in a tunnel, where it drives waves of pressure.
const TUNNEL = { speedMps: 12, wavesM: 30 };
// The first knot follows a step this long, after which every error has its usual size.
const LONG_AGO_S = 1000;

/** Since when a sensor has given its present value, and where the other one was then. */
function followRepeats(before, own, other, timeS, limitM, limitMps) {
  if (!own) return before;
  if (own.altM !== before?.altM)
    return { altM: own.altM, otherM: other?.altM ?? null, timeS, isStuck: false };
  if (!other || before.isStuck) return before;
  const otherM = before.otherM ?? other.altM;
  const isStuck = Math.abs(other.altM - otherM) > limitM + limitMps * (timeS - before.timeS);
  return { ...before, otherM, isStuck };
}

const pressureRiseM = (from, to) =>
  from?.barometer && to?.barometer && to.timeS - from.timeS < STEP.withinS
    ? to.barometer.altM - from.barometer.altM
    : 0;

function stepM(before, knot, next) {
  const riseM = pressureRiseM(before.knot, knot);
  if (Math.abs(riseM) < STEP.leastM) return 0;
  const nextM = pressureRiseM(knot, next);
  const oddM = riseM - (before.riseM + nextM) / 2;
  const limitM =
    STEP.leastM + STEP.perNoise * knot.barometer.noiseM + Math.abs(before.riseM) + Math.abs(nextM);
  const gpsRiseM = knot.gps ? knot.gps.altM - (before.barometer.otherM ?? knot.gps.altM) : 0;
  return Math.abs(oddM) > limitM && gpsRiseM / riseM < 0.5 ? oddM : 0;
}

export const NO_FAULTS = {
  knot: null,
  gps: null,
  barometer: null,
  receiver: null,
  riseM: 0,
  steppedM: 0,
  speedMps: 0,
};

function followFaults(before, knots, at, errorM) {
  const knot = knots[at];
  const { timeS, gps, barometer } = knot;
  const gpsLimitM = MOVED.gpsM + MOVED.perGpsError * errorM;
  const repeats = followRepeats(
    before.gps,
    gps,
    barometer,
    timeS,
    MOVED.barometerM,
    FASTEST_WEATHER_MPS,
  );
  return {
    knot,
    gps: repeats,
    barometer: followRepeats(before.barometer, barometer, gps, timeS, gpsLimitM, 0),
    receiver:
      gps && !repeats.isStuck
        ? followReceiver(before.receiver, knot, knots, errorM)
        : before.receiver,
    riseM: pressureRiseM(before.knot, knot),
    steppedM: before.steppedM + stepM(before, knot, knots[at + 1]),
    speedMps: knot.speedMps ?? before.speedMps,
  };
}

/**
 * The knots with only the readings that could be true, and with the time and distance since the
 * one before. Each has the `faults` to go on from. `errorM` is the usual error of GPS heights.
 */
export function withoutFaults(knots, faults, errorM) {
  return knots.map(({ timeS, alongM, speedMps, gps, barometer }, at) => {
    const previous = faults.knot ?? { ...knots[0], timeS: timeS - LONG_AGO_S };
    faults = followFaults(faults, knots, at, errorM);
    const elapsedS = timeS - previous.timeS;
    const isInGap = speedMps === null || previous.speedMps === null;
    const wavesM = speedMps === null && faults.speedMps > TUNNEL.speedMps ? TUNNEL.wavesM : 0;
    return {
      timeS,
      alongM,
      elapsedS,
      runM: isInGap ? faults.speedMps * elapsedS : alongM - previous.alongM,
      gps: gps && !faults.gps.isStuck ? believedGps(gps, faults.receiver) : null,
      barometer:
        barometer && !faults.barometer.isStuck
          ? { altM: barometer.altM - faults.steppedM, noiseM: barometer.noiseM + wavesM }
          : null,
      faults,
    };
  });
}
