// Serves the app in a browser with the demo device. Arguments go on to `expo start`.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(
  process.execPath,
  [expo, 'start', '--web', '--localhost', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, DEMO: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
process.exitCode = status;
