import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../utils/time.js';
import { createSwitchable } from './switchable.js';

// A task that is this late with its fixes may have stopped.
const TASK_LATE_MS = 5 * SECOND_MS;

/**
 * Owns the location task ('off', 'weather' or 'record') and the watch ('position', 'height' or
 * null). `state.task` is the mode that this runtime last set, null before that, 'unavailable' where
 * the task does not exist or would not start, or 'replaced' while the watch does the weather's job.
 */
export function createLocationControl({ location, now, onWatchFixes }) {
  const state = createStore(() => ({ task: null }));
  const turns = new Mutex();
  let taskHeardMs = -Infinity;
  let couldNotify = false;

  // An error ends an iOS watch for good. Once it is marked off, the next `apply` starts another.
  const watch = createSwitchable((mode) =>
    location.watch(onWatchFixes, { mode, onEnded: () => watch.want(false) }),
  );
  const isTaskDelivering = () => Math.abs(now() - taskHeardMs) <= location.BATCH_MS + TASK_LATE_MS;

  async function applyTask({ taskMode, canStart, canNotify, mayBeStalled }) {
    const { task } = state.getState();
    const isStalled = mayBeStalled && !isTaskDelivering();
    // Android keeps the task's notification hidden if it was posted before it was allowed.
    const isHidden = canNotify && !couldNotify;
    if (taskMode === null || (taskMode === task && !isStalled && !isHidden)) return;
    if (!(await location.hasTask())) return state.setState({ task: 'unavailable' });
    // Android restores the task with GPS every 2 s, and takes no new options until there is a
    // screen. Its foreground service outlives the task, and a watch runs under that.
    const isReplaced = taskMode === 'weather' && location.isHeadless();
    if (taskMode === 'off' || isReplaced) await location.stopTask();
    else if (canStart) await location.startTask(taskMode);
    else return;
    couldNotify = canNotify;
    state.setState({ task: isReplaced ? 'replaced' : taskMode });
  }

  function neededWatch({ canStart, screenNeed }) {
    const { task } = state.getState();
    if (task === 'replaced') return 'height';
    // The watch stands by until the task proves that it delivers.
    const isCovered = task === 'record' && isTaskDelivering();
    return canStart && !isCovered ? screenNeed : null;
  }

  return {
    state,
    settled: () => turns.waitForUnlock(),
    isWatching: watch.isOn,
    noteTaskFix: (fix) => (taskHeardMs = Date.parse(fix.at)),

    /**
     * A `taskMode` of null leaves the task alone, and so does the lack of `canStart`, unless it is
     * 'off'. `mayBeStalled` starts a silent task afresh, which Android needs after location was off
     * or the process was killed.
     */
    apply: (needs) =>
      turns.runExclusive(async () => {
        // A recording's task runs on if it could not be started afresh.
        await applyTask(needs).catch(
          () => state.getState().task === 'record' || state.setState({ task: 'unavailable' }),
        );
        await watch.want(neededWatch(needs));
      }),
  };
}
