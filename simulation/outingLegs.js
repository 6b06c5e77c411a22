import { advance } from './outing.js';
import { carryPhone } from './outingPhone.js';

const START = { lat: 47.3, lon: 11.4, altM: 800 };

/** The true course along legs of `{ durationS, speedMs, headingDeg, riseM }`, a second at a time. */
export function* legRoute(legs, origin) {
  const start = { ...START, ...origin };
  let place = { lat: start.lat, lon: start.lon };
  let { altM } = start;
  for (const [index, leg] of legs.entries()) {
    const { durationS, speedMs = 0, headingDeg = 60, riseM = 0 } = leg;
    if (index === 0) yield { ...place, altM, speedMs, headingDeg };
    for (let second = 0; second < durationS; second++) {
      place = advance(place, speedMs, headingDeg);
      altM += riseM / durationS;
      yield { ...place, altM, speedMs, headingDeg };
    }
  }
}

/** The samples of an outing with a known answer: by default from a perfect phone, with no barometer. */
export const outingAlong = (legs, { origin, ...phone } = {}) => [
  ...carryPhone(legRoute(legs, origin), { noise: 0, barometer: false, ...phone }),
];

/** The samples, with `change(sample, index)` merged into each from index `from` up to `to`. */
export const altered = (samples, change, from = 0, to = Infinity) =>
  samples.map((sample, index) =>
    index >= from && index < to ? { ...sample, ...change(sample, index) } : sample,
  );

/** A segment with Start tapped at the first sample and Stop at the last. */
export const asSegment = (samples) => ({
  startMs: samples[0].timeMs,
  endMs: samples.at(-1).timeMs,
  samples,
});

/** `count` legs that turn by 150° from each to the next, as on switchbacks. */
export const zigzag = ({ count, ...leg }) =>
  Array.from({ length: count }, (_, index) => ({ ...leg, headingDeg: index % 2 ? 75 : 285 }));
