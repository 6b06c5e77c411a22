import { max, min, pairs, sum } from 'd3-array';
import { FASTEST_WEATHER_MPS, followRepeats } from '../../../sensing/stuckSensor.js';

// A vehicle this fast that loses its fixes is in a tunnel, where it drives waves of pressure.
const TUNNEL = { speedMps: 12, wavesM: 30 };
// A gap reaches this far into the medians of the knots after it.
const GAP_REACH_S = 12;
// At a rest, wind and doors move the barometer's height by up to this.
const WIND_RANGE_M = 6;
// Waves and wind are told from a climb over so many knots either side.
const NEAR_KNOTS = 14;

const heightsNearM = (knots, at) =>
  knots
    .slice(Math.max(0, at - NEAR_KNOTS), at + NEAR_KNOTS + 1)
    .flatMap(({ barometer }) => barometer?.altM ?? []);

const staysLevel = (heightsM) => max(heightsM) - min(heightsM) < WIND_RANGE_M;

function wavesOf(heightsM) {
  const upAndDownM = sum(pairs(heightsM, (fromM, toM) => Math.abs(toM - fromM)));
  const gainM = Math.abs(heightsM.at(-1) - heightsM[0]);
  return gainM > TUNNEL.wavesM + upAndDownM / 2 ? 0 : TUNNEL.wavesM;
}

function repeatsOf(before, own, other, timeS, driftMps) {
  if (!own) return before;
  const reading = { altM: own.altM, otherM: other?.altM ?? null, timeS };
  // The median of lively readings often repeats too.
  return followRepeats(own.noiseM > 0 && !before?.isStuck ? null : before, reading, driftMps);
}

/**
 * The knots from `from` on, without the readings of a stuck sensor, and with the time and distance since the one
 * before. Each has the `faults` to go on from.
 */
export function withoutFaults(knots, from, faults) {
  return knots
    .slice(from)
    .map(({ timeS, alongM, speedMps: ownMps, steadyM, gps, barometer }, offset) => {
      const before = faults ?? { timeS, alongM, speedMps: 0, gapUntilS: timeS };
      const speedMps = ownMps ?? before.speedMps;
      const gapUntilS = ownMps === null ? timeS + GAP_REACH_S : before.gapUntilS;
      const isInGap = timeS < gapUntilS;
      const gpsRepeats = repeatsOf(before.gpsRepeats, gps, barometer, timeS, FASTEST_WEATHER_MPS);
      const repeats = repeatsOf(before.repeats, barometer, gps, timeS, 0);
      // The median after a freeze may still be half made of it.
      const isStuck = repeats?.isStuck || before.repeats?.isStuck;
      const wavesM =
        isInGap && speedMps > TUNNEL.speedMps ? wavesOf(heightsNearM(knots, from + offset)) : 0;
      faults = { timeS, alongM, speedMps, gapUntilS, gpsRepeats, repeats };
      const elapsedS = timeS - before.timeS;
      const runM = Math.max(alongM - before.alongM, isInGap ? speedMps * elapsedS : 0);
      const isWind = barometer && runM === 0 && staysLevel(heightsNearM(knots, from + offset));
      return {
        timeS,
        alongM,
        elapsedS,
        runM,
        steadyM,
        gps: gpsRepeats?.isStuck ? null : gps,
        barometer:
          barometer && !isStuck
            ? { altM: barometer.altM, noiseM: barometer.noiseM + wavesM, isWind }
            : null,
        faults,
      };
    });
}
