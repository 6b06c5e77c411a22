import { range } from 'd3-array';
import { EMPTY_SAMPLE } from '../recording/sample.js';
import { fromLevelHpa, toLevelHpa } from '../sensing/atmosphere.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { mountainOuting } from './outing.js';
import { createRandom } from './random.js';

// Times are in hours from the demo's start. The app was closed on the first night.
const HISTORY_MS = 2 * DAY_MS - HOUR_MS;
const NIGHT = { fromH: -38, toH: -31 };
const EARLIER_LOW = { atH: -26, widthH: 6, depthHpa: 8 };
const LOOK_EVERY_MIN = 30;

export const DEMO_SCENES = {
  hike: { label: 'Hike', low: { atH: 4, widthH: 5, depthHpa: 8 }, outing: mountainOuting },
  rest: { label: 'At rest', low: { atH: 40, widthH: 20, depthHpa: 2 } },
  storm: { label: 'Storm', low: { atH: 2, widthH: 3.5, depthHpa: 17 } },
  // In a hut, with no GPS and a look now and then, a storm could be a climb.
  question: { label: 'Question', low: { atH: 0.3, widthH: 1.2, depthHpa: 8 }, indoorsFromH: -5 },
};

const dipHpa = ({ atH, widthH, depthHpa }, hours) => depthHpa / (1 + ((hours - atH) / widthH) ** 2);

/** A scene's samples: `earlier()` are those before `startMs`, and `live` goes on from it for ever. */
export function demoScene(name, startMs) {
  const { low, outing, indoorsFromH = Infinity } = DEMO_SCENES[name];
  const hike = { seed: 'demo', startMs, durationS: Infinity };
  const { lat, lon, altM, pressureHpa } = mountainOuting(hike).next().value;
  const random = createRandom(name);
  const hoursAt = (timeMs) => (timeMs - startMs) / HOUR_MS;
  const weatherHpa = (hours) => -dipHpa(EARLIER_LOW, hours) - dipHpa(low, hours);
  // An outing has its own pressure, which the weather before it has to meet.
  const baseHpa = toLevelHpa(pressureHpa) - (outing ? weatherHpa(0) : 0);

  function atRest(timeMs) {
    const hours = hoursAt(timeMs);
    const fix = { lat, lon, altM: altM + random.normal(2), speedMs: 0, accuracyM: 5 };
    return {
      ...EMPTY_SAMPLE,
      ...(hours < indoorsFromH && { ...fix, altAccuracyM: 6 }),
      timeMs,
      pressureHpa: fromLevelHpa(baseHpa + weatherHpa(hours)) + random.normal(0.01),
    };
  }

  function isOpen(timeMs, minute) {
    const hours = hoursAt(timeMs);
    if (hours >= indoorsFromH) return minute % LOOK_EVERY_MIN === 0;
    return hours < NIGHT.fromH || hours > NIGHT.toH;
  }

  function* resting() {
    for (let timeMs = startMs; ; timeMs += SECOND_MS) yield atRest(timeMs);
  }

  return {
    earlier: () =>
      range(startMs - HISTORY_MS, startMs, MINUTE_MS)
        .filter(isOpen)
        .map(atRest),
    live: outing?.(hike) ?? resting(),
  };
}
