// Kills the app's recorder and storage at random moments and audits the file. See docs/storage.md.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createRandom } from '../simulation/random.js';
import { createLedger } from './faults/ledger.js';
import { liveAndKill } from './faults/liveAndKill.js';
import { survey } from './faults/survey.js';

const USAGE = 'Usage: npm run -s faults -- [--kills N] [--seed TEXT]';
const ACTIVITIES = ['recording', 'saving', 'rollingOver', 'resuming', 'deleting'];
const MAX_UNACKNOWLEDGED_S = 2;
// How long the app stays dead: a moment, or long enough for the task to begin a new segment.
const DOWNTIMES_S = [1, 5, 30, 1200];
// A kill falls at random in a window from the start of its activity. The window widens after a hit
// and narrows after a miss, so that on any machine it settles a little beyond the activity's end.
const WINDOW = { firstMs: 20, afterHit: 1.15, afterMiss: 0.7 };
const MOST_FAULTS_SHOWN = 10;

const eachActivity = (value) => Object.fromEntries(ACTIVITIES.map((name) => [name, value]));

function readOptions() {
  try {
    const { values } = parseArgs({
      options: { kills: { type: 'string', default: '30' }, seed: { type: 'string', default: '1' } },
    });
    if (!/^[1-9]\d*$/.test(values.kills)) throw new Error('--kills takes a whole number above 0');
    return { kills: Number(values.kills), seed: values.seed };
  } catch (error) {
    console.error(`${error.message.split('. ')[0]}. ${USAGE}`);
    process.exit(1);
  }
}

/** Stops at the first kill that leaves a fault, since every later audit would repeat it. */
async function killRepeatedly(path, { kills, seed }) {
  const random = createRandom(`faults ${seed}`);
  const ledger = createLedger();
  const windowsMs = eachActivity(WINDOW.firstMs);
  const killsDuring = eachActivity(0);
  let faults = [];
  let done = 0;

  while (done < kills && faults.length === 0) {
    const { nextFix, ...standing } = ledger.standing();
    const pick = (list) => list[Math.floor(random.between(0, list.length))];
    const target = pick(
      ACTIVITIES.filter((name) => name !== 'deleting' || standing.savedKeys.length),
    );
    const firstFix = nextFix + pick(DOWNTIMES_S);
    const plan = { ...standing, path, target, firstFix, seed: `${seed} ${done}` };
    const { events, activity } = await liveAndKill(plan, random.between(0, windowsMs[target]));
    faults = [...ledger.audit(events, await survey(path))];
    if (activity) {
      windowsMs[target] *= activity === target ? WINDOW.afterHit : WINDOW.afterMiss;
      killsDuring[activity] += 1;
      done += 1;
    } else {
      faults.push(['crashed', 'the app failed or hung before it was killed']);
    }
  }
  return { kills: done, killsDuring, faults, ...ledger.totals };
}

const options = readOptions();
const folder = mkdtempSync(join(tmpdir(), 'faults-'));
const { faults, maxUnacknowledgedS, ...totals } = await killRepeatedly(
  join(folder, 'tracks.db'),
  options,
);

for (const [, text] of faults.slice(0, MOST_FAULTS_SHOWN)) console.error(text);
if (faults.length) console.error(`The file is kept in ${folder}`);
else rmSync(folder, { recursive: true });

const countOf = (kind) => [kind, faults.filter(([found]) => found === kind).length];
console.log(
  JSON.stringify({
    ...totals,
    ...Object.fromEntries(['lost', 'doubled', 'halfWritten', 'crashed'].map(countOf)),
    maxUnacknowledgedS: Number(maxUnacknowledgedS.toFixed(2)),
  }),
);
if (faults.length || maxUnacknowledgedS > MAX_UNACKNOWLEDGED_S) process.exitCode = 1;
