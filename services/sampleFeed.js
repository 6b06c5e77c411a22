import { bisector } from 'd3-array';
import { EMPTY_SAMPLE } from '../recording/sample.js';
import { SECOND_MS } from '../utils/time.js';

// A pressure and a fix this close share a journal row, which halves the writes.
const SAME_MOMENT_MS = SECOND_MS;

const toSample = ({ at, ...values }) => ({ ...EMPTY_SAMPLE, ...values, timeMs: Date.parse(at) });
const byTime = bisector(({ timeMs }) => timeMs);

/** Hands fixes and pressures on, as samples, to the recorder and the weather log. */
export function createSampleFeed({ recorder, weather }) {
  let waiting = [];

  /** The fix with its pressure, after any earlier pressures that no fix has come for. */
  function withPressures(fix, index, fixes) {
    const halfwayMs = (fix.timeMs + (fixes[index + 1]?.timeMs ?? Infinity)) / 2;
    const untilMs = Math.min(halfwayMs, fix.timeMs + SAME_MOMENT_MS);
    const due = waiting.splice(0, byTime.right(waiting, untilMs));
    if (!(fix.timeMs - due.at(-1)?.timeMs <= SAME_MOMENT_MS)) return [...due, fix];
    const { pressureHpa } = due.pop();
    return [...due, { ...fix, pressureHpa }];
  }

  return {
    dropWaiting: () => (waiting = []),

    async addFixes(fixes) {
      const samples = fixes.map(toSample);
      await Promise.all([recorder.add(samples.flatMap(withPressures)), weather.add(samples)]);
    },

    /** It waits for the next pressure, or until its fix is overdue if fixes come `batchMs` apart. */
    async addPressure({ at, value }, batchMs) {
      const sample = toSample({ at, pressureHpa: value });
      const waitMs = batchMs && batchMs + 2 * SAME_MOMENT_MS;
      const isOverdue = waiting.length > 0 && Math.abs(sample.timeMs - waiting[0].timeMs) >= waitMs;
      const unpaired = isOverdue ? waiting.splice(0) : null;
      waiting.push(sample);
      await Promise.all([unpaired && recorder.add(unpaired), weather.add([sample])]);
    },
  };
}
