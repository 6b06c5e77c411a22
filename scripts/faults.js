// Kills the app's recorder and storage at random moments and audits the file. See docs/storage.md.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ACTIVITIES, createAim } from './faults/aim.js';
import { damagePage } from './faults/damagePage.js';
import { createLedger } from './faults/ledger.js';
import { liveAndKill } from './faults/liveAndKill.js';
import { survey } from './faults/survey.js';

const USAGE = 'Usage: npm run -s faults -- [--kills N] [--seed TEXT]';
const MAX_UNACKNOWLEDGED_S = 2;
const MOST_FAULTS_SHOWN = 10;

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
  const aim = createAim(seed);
  const ledger = createLedger();
  const killsDuring = Object.fromEntries(ACTIVITIES.map((name) => [name, 0]));
  const faults = [];
  let done = 0;

  while (done < kills && faults.length === 0) {
    const { delayMs, ...shot } = aim.next({ hasTrack: ledger.standing().savedKeys.length > 0 });
    if (shot.target.startsWith('copying')) {
      ledger.forgive(await damagePage(path, aim.pick));
      faults.push(...ledger.audit([], await survey(path)));
    }
    const plan = { ...ledger.standing(), ...shot, path, seed: `${seed} ${done}` };
    const { events, activity } = await liveAndKill(plan, delayMs);
    faults.push(...ledger.audit(events, await survey(path)));
    if (activity) {
      aim.learn(shot, activity);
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
if (faults.length) console.error(`The files are kept in ${folder}`);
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
