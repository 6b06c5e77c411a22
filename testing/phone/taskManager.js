/** expo-task-manager. Registrations outlive the process; definitions end with their runtime. */
export function createTaskManager({ system, isExpoGo }) {
  const executors = new Map();
  const running = new Set();
  system.on('end', () => {
    executors.clear();
    running.clear();
  });

  const taskManager = {
    /** Options by task name. */
    registrations: new Map(),
    lastEventMs: -Infinity,
    isExecuting: () => running.size > 0,

    /** Executors are not queued, a throw is only logged, and an undefined task is unregistered. */
    async execute(taskName, { data = null, error = null }) {
      if (!executors.has(taskName)) return void taskManager.registrations.delete(taskName);
      const event = { data, error, executionInfo: { taskName } };
      running.add(event);
      try {
        await executors.get(taskName)(event);
      } catch (failure) {
        console.error(`TaskManager: Task "${taskName}" failed:`, failure);
      }
      running.delete(event);
      taskManager.lastEventMs = Date.now();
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
