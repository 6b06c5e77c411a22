import { EMPTY_SAMPLE } from '../recording/sample.js';
import { SECOND_MS } from '../utils/time.js';

// A pressure and a fix this close share a journal row, which halves the writes.
const SAME_MOMENT_MS = SECOND_MS;

const toSample = ({ at, ...values }) => ({ ...EMPTY_SAMPLE, ...values, timeMs: Date.parse(at) });

/** Hands fixes and pressures on, as samples, to the recorder and the weather log. */
export function createSampleFeed({ recorder, weather }) {
  let waitingPressure = null;

  function withWaitingPressure(samples) {
    const newest = samples.at(-1);
    if (!(Math.abs(newest.timeMs - waitingPressure?.timeMs) <= SAME_MOMENT_MS)) return samples;
    const { pressureHpa } = waitingPressure;
    waitingPressure = null;
    return [...samples.slice(0, -1), { ...newest, pressureHpa }];
  }

  return {
    async addFixes(fixes, { isForTrack }) {
      const samples = fixes.map(toSample);
      await Promise.all([
        isForTrack && recorder.add(withWaitingPressure(samples)),
        weather.add(samples),
      ]);
    },

    async addPressure({ at, value }, { isForTrack }) {
      const sample = toSample({ at, pressureHpa: value });
      const unpaired = waitingPressure;
      waitingPressure = isForTrack ? sample : null;
      await Promise.all([unpaired && recorder.add([unpaired]), weather.add([sample])]);
    },
  };
}
