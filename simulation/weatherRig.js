import { storageOn } from '../scripts/lib/nodeConnection.js';
import { createWeatherLog } from '../services/weatherLog.js';

const NO_DATABASE = { read: () => Promise.reject('This rig has no database.') };

/**
 * The app's weather log, with a clock that follows the samples played. With no connection it has
 * no history and no restart, and is much quicker.
 */
export async function createWeatherRig(connection) {
  const database = connection ? storageOn(connection) : NO_DATABASE;
  const rig = {
    nowMs: 0,
    settings: { stormAlert: true, stormSensitivity: 'normal' },
    alerts: [],
    questions: [],
    log: null,
    shown: () => rig.log.state.getState(),

    /** As after a kill: a new log that knows only what is stored. */
    async restart() {
      rig.log = createWeatherLog({
        database,
        now: () => rig.nowMs,
        alertSettings: () => rig.settings,
        onWarning: async (kind, warning) => rig[`${kind}s`].push(warning),
      });
      if (connection) await rig.log.open();
    },

    /** Adds samples one at a time, and returns the state after each. */
    async play(samples) {
      const states = [];
      for (const sample of samples) {
        // A pressure is stamped by the clock, but a fix may be delivered late.
        const isLateFix = sample.pressureHpa === null && sample.timeMs < rig.nowMs;
        if (!isLateFix) rig.nowMs = sample.timeMs;
        await rig.log.add([sample]);
        rig.log.refresh();
        states.push(rig.shown());
      }
      return states;
    },
  };
  await rig.restart();
  return rig;
}
