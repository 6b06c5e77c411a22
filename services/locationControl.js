import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../utils/time.js';
import { createSwitchable } from './switchable.js';

// A task that is this late with its fixes may have stopped.
const TASK_LATE_MS = 5 * SECOND_MS;

/**
 * Owns the location task ('off', 'weather' or 'record') and the watch ('position', 'height' or
 * null), and knows whether the app may use location. `state.task` is the mode that this runtime
 * last set, null before that, 'unavailable' where the task does not exist or would not start, or
 * 'replaced' while the watch does the weather task's job.
 */
export function createLocationControl({ location, now, onWatchFixes }) {
  const state = createStore(() => ({ access: null, task: null }));
  const turns = new Mutex();
  let taskHeardMs = -Infinity;
  let couldNotify = false;
  let watchMode = null;

  // An error ends an iOS watch for good. Once it is marked off, the next `apply` starts another.
  const watch = createSwitchable(() =>
    location.watch(onWatchFixes, { mode: watchMode, onEnded: () => watch.want(false) }),
  );
  const isTaskDelivering = () => Math.abs(now() - taskHeardMs) <= location.BATCH_MS + TASK_LATE_MS;

  async function applyTask({ taskMode, isOnScreen, canNotify, mayBeStalled }) {
    const { access, task } = state.getState();
    const isStalled = mayBeStalled && !isTaskDelivering();
    // Android keeps the task's notification hidden if it was posted before it was allowed.
    const isHidden = canNotify && !couldNotify;
    if (taskMode === null || (taskMode === task && !isStalled && !isHidden)) return;
    if (!(await location.hasTask())) return state.setState({ task: 'unavailable' });
    // Android restores the task with GPS every 2 s, and takes no new options until there is a
    // screen. Its foreground service outlives the task, and a watch runs under that.
    const isReplaced = taskMode === 'weather' && location.isHeadless();
    if (taskMode === 'off' || isReplaced) await location.stopTask();
    // A task can be started only on screen and with location on. Until then it is left as it is.
    else if (isOnScreen && access === 'granted') await location.startTask(taskMode);
    else return;
    couldNotify = canNotify;
    state.setState({ task: isReplaced ? 'replaced' : taskMode });
  }

  function neededWatch({ isOnScreen, screenNeed }) {
    const { access, task } = state.getState();
    if (task === 'replaced') return 'height';
    // The watch stands by until the task proves that it delivers.
    const isCovered = task === 'record' && isTaskDelivering();
    return isOnScreen && access === 'granted' && !isCovered ? screenNeed : null;
  }

  return {
    state,
    settled: () => turns.waitForUnlock(),
    isWatching: () => watchMode !== null,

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
        // A recording's task runs on if it could not be started afresh.
        await applyTask(needs).catch(
          () => state.getState().task === 'record' || state.setState({ task: 'unavailable' }),
        );
        const mode = neededWatch(needs);
        if (mode !== watchMode) await watch.want(false);
        watchMode = mode;
        await watch.want(mode !== null);
      }),
  };
}
