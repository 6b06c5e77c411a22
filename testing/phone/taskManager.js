import { MINUTE_MS, SECOND_MS } from '../../utils/time.js';

// Android looks this long after every finished event, and ends a headless runtime with none running.
const IDLE_CHECK_MS = 2 * SECOND_MS;
// It runs JavaScript's timers from the first of a run of overlapping events, for this long at most.
const TIMERS_RUN_MS = 10 * MINUTE_MS;

/** expo-task-manager. Registrations outlive the process; definitions end with their runtime. */
export function createTaskManager({ system, isExpoGo }) {
  const executors = new Map();
  const running = new Set();
  let busySinceMs = null;
  let idleChecksMs = [];
  let waiting = [];
  system.on('end', () => {
    executors.clear();
    running.clear();
    [idleChecksMs, waiting] = [[], []];
  });

  const taskManager = {
    /** Options by task name. */
    registrations: new Map(),
    /** Events so far. On Android each is a system job, which counts against the day's quota. */
    eventCount: 0,
    keepsTimersRunning: () => running.size > 0 && Date.now() - busySinceMs < TIMERS_RUN_MS,

    /** Whether a check has fallen due since the last call, and found no event running. */
    isFoundIdle() {
      const isDue = idleChecksMs[0] <= Date.now();
      idleChecksMs = idleChecksMs.filter((timeMs) => timeMs > Date.now());
      return isDue && running.size === 0;
    },

    /** iOS starts no JavaScript without a scene, and keeps the events until there is some. */
    hold: (...event) => void waiting.push(event),
    executeHeld: () => waiting.splice(0).forEach((event) => taskManager.execute(...event)),

    /** Executors are not queued, a throw is only logged, and an undefined task is unregistered. */
    async execute(taskName, { data = null, error = null }) {
      if (!executors.has(taskName)) return void taskManager.registrations.delete(taskName);
      const event = { data, error, executionInfo: { taskName } };
      if (running.size === 0) busySinceMs = Date.now();
      running.add(event);
      taskManager.eventCount++;
      try {
        await executors.get(taskName)(event);
      } catch (failure) {
        console.error(`TaskManager: Task "${taskName}" failed:`, failure);
      }
      running.delete(event);
      if (running.size === 0) idleChecksMs.push(Date.now() + IDLE_CHECK_MS);
    },

    modules: () => ({
      'expo-task-manager': {
        defineTask: (taskName, executor) => void executors.set(taskName, executor),
        isAvailableAsync: async () => !isExpoGo,
      },
    }),
  };
  return taskManager;
}
