import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { SIGNAL_LOST_MS } from '../recording/signal.js';
import { createSwitchable } from './switchable.js';

/**
 * Owns the location task ('off', 'watch' or 'record') and the on-screen watch, and knows whether
 * the app may use location. `state.task` is the mode that this runtime last set, null before that,
 * or 'unavailable' where the task does not exist or would not start.
 */
export function createLocationControl({ location, now, onWatchFixes }) {
  const state = createStore(() => ({ access: null, task: null }));
  const turns = new Mutex();
  let taskHeardMs = -Infinity;

  // An error ends an iOS watch for good. Once it is marked off, the next `apply` starts another.
  const watch = createSwitchable(() => location.watch(onWatchFixes, () => watch.want(false)));
  const isTaskDelivering = () => Math.abs(now() - taskHeardMs) <= SIGNAL_LOST_MS / 2;

  async function applyTask({ taskMode, isOnScreen, mayBeStalled }) {
    const { access, task } = state.getState();
    const isStalled = mayBeStalled && !isTaskDelivering();
    if (taskMode === null || (taskMode === task && !isStalled)) return;
    if (!(await location.hasTask())) return state.setState({ task: 'unavailable' });
    if (taskMode === 'off') await location.stopTask();
    // A task can be started only on screen and with location on. Until then it is left as it is.
    else if (isOnScreen && access === 'granted') await location.startTask(taskMode);
    else return;
    state.setState({ task: taskMode });
  }

  return {
    state,
    settled: () => turns.waitForUnlock(),

    async refreshAccess() {
      state.setState({ access: await location.access().catch(() => 'denied') });
    },

    noteTaskFix(fix) {
      taskHeardMs = Date.parse(fix.at);
    },

    /**
     * A `taskMode` of null leaves the task alone. `mayBeStalled` starts a silent task afresh,
     * which Android needs after location was off or the process was killed.
     */
    apply: (needs) =>
      turns.runExclusive(async () => {
        await applyTask(needs).catch(() => state.setState({ task: 'unavailable' }));
        const { access, task } = state.getState();
        // The watch stands by until the task proves that it delivers.
        const isCovered = task === 'record' && isTaskDelivering();
        await watch.want(needs.isOnScreen && access === 'granted' && !isCovered);
      }),
  };
}
