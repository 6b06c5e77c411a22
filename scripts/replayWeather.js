// Replays recordings through the app's weather log, and prints its alerts and 3-hour changes.
import { createWeatherLog } from '../services/weatherLog.js';
import { createDatabase } from '../storage/database.js';
import { WEATHER_TABLES } from '../storage/weatherTables.js';
import { MINUTE_MS } from '../utils/time.js';
import { eachFile } from './lib/eachFile.js';
import { openNodeConnection } from './lib/nodeConnection.js';
import { readRecording } from './lib/readRecording.js';

const quarterOf = (sample) => sample && Math.floor(sample.timeMs / (15 * MINUTE_MS));
const isoTime = (timeMs) => new Date(timeMs).toISOString();

await eachFile(process.argv.slice(2), async (file) => {
  const samples = readRecording(file);
  const connection = openNodeConnection();
  await connection.execAsync(WEATHER_TABLES);
  const [alerts, tendency] = [[], []];
  let nowMs = 0;
  const log = createWeatherLog({
    database: createDatabase(connection),
    now: () => nowMs,
    alertSettings: () => ({ stormAlert: true, stormSensitivity: 'normal' }),
    onAlert: () => alerts.push(isoTime(nowMs)),
  });
  await log.open();
  for (const [index, sample] of samples.entries()) {
    nowMs = sample.timeMs;
    await log.add([sample]);
    if (quarterOf(sample) !== quarterOf(samples[index + 1])) {
      tendency.push({
        t: isoTime(nowMs),
        changeHpa: log.state.getState().tendency?.changeHpa ?? null,
      });
    }
  }
  await connection.closeAsync();
  return { alerts, tendency };
});
