import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '../../utils/time.js';

const LIFE = fileURLToPath(new URL('life.js', import.meta.url));
const HUNG_MS = MINUTE_MS;

// Timers round to whole milliseconds, which is longer than many of the steps to be hit.
const sleep = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

/**
 * Runs one life, which is killed `delayMs` after it begins `plan.target`, or kills itself
 * `plan.afterWrites` statements into it. Gives its reports, and the activity that the kill really
 * fell in, or null if the life ended in any other way.
 */
export async function liveAndKill(plan, delayMs) {
  const child = spawn(process.execPath, [LIFE, JSON.stringify(plan)], {
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: HUNG_MS,
  });
  const closed = once(child, 'close');
  const events = [];
  const running = new Set();
  let latest = null;

  for await (const line of createInterface(child.stdout)) {
    const event = JSON.parse(line);
    events.push(event);
    running.delete(event.end);
    if (event.begin) running.add((latest = event.begin));
    if (event.begin !== plan.target || plan.afterWrites || child.killed) continue;
    sleep(delayMs);
    child.kill('SIGKILL');
  }
  const [, signal] = await closed;
  // A roll-over's save runs behind the recording.
  const activity = running.has('rollingOver') ? 'rollingOver' : ([...running].at(-1) ?? latest);
  return { events, activity: signal === 'SIGKILL' ? activity : null };
}
