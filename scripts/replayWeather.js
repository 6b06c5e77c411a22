// Replays recordings through the app's weather log, and prints its warnings and verdicts.
import { createWeatherRig } from '../simulation/weatherRig.js';
import { MINUTE_MS } from '../utils/time.js';
import { verdictOf } from '../weather/wording/verdict.js';
import { eachFile } from './lib/eachFile.js';
import { openNodeConnection } from './lib/nodeConnection.js';
import { readRecording } from './lib/readRecording.js';

const quarterOf = (sample) => sample && Math.floor(sample.timeMs / (15 * MINUTE_MS));
const isoTime = ({ timeMs }) => new Date(timeMs).toISOString();

function verdictIn(state) {
  if (!state.tendency) return null;
  const { direction, speaksOfStorm, isReassuring } = verdictOf(state);
  const { fromMs: timeMs, changeHpa } = state.tendency;
  return { direction, fromT: isoTime({ timeMs }), changeHpa, speaksOfStorm, isReassuring };
}

await eachFile(process.argv.slice(2), async (file) => {
  const samples = readRecording(file);
  const connection = openNodeConnection();
  const rig = await createWeatherRig(connection);
  const [alerts, questions, tendency] = [[], [], []];
  for (const [index, sample] of samples.entries()) {
    const [state] = await rig.play([sample]);
    if (rig.alerts.length > alerts.length) alerts.push(isoTime(sample));
    if (rig.questions.length > questions.length) questions.push(isoTime(sample));
    if (quarterOf(sample) !== quarterOf(samples[index + 1])) {
      const shown = state.tendency?.kind === 'threeHours' ? state.tendency : state.change3h;
      const { changeHpa = null, lowHpa = null, highHpa = null } = shown ?? {};
      tendency.push({ t: isoTime(sample), changeHpa, lowHpa, highHpa, verdict: verdictIn(state) });
    }
  }
  await connection.closeAsync();
  return { alerts, questions, tendency };
});
