import { useState } from 'react';
import { services } from '../services/index.js';
import { explainFailure } from '../storage/failure.js';
import { toast, toastFailure } from '../commands/index.js';

/** Runs one of the services' exports. `running` names the one under way, if any. */
export function useExport(onExported) {
  const [running, setRunning] = useState(null);

  async function run(name, track) {
    setRunning(name);
    try {
      if (!(await services.exports[name](track))) return;
      toast('Exported');
      onExported?.();
    } catch (error) {
      toastFailure('The export failed', explainFailure(error));
    } finally {
      setRunning(null);
    }
  }

  return { run, running };
}
