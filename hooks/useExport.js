import { useState } from 'react';
import { toast, toastFailure } from '../commands/index.js';
import { services } from '../services/index.js';
import { explainFailure } from '../storage/failure.js';

/** Runs one of the services' exports. `running` names the one being prepared, if any. */
export function useExport(onExported) {
  const [running, setRunning] = useState(null);
  // Nothing waits for the share dialog itself, which may never answer.
  const onPrepared = () => setRunning(null);

  async function run(name, details) {
    setRunning(name);
    try {
      if (!(await services.exports[name]({ ...details, onPrepared }))) return;
      // The dialog does not tell whether anything was sent.
      toast('Export prepared for sharing');
      onExported?.();
    } catch (error) {
      onPrepared();
      toastFailure('The export failed', explainFailure(error));
    }
  }

  return { run, running };
}
