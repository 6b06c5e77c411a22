import { altered, outingAlong } from '../../../simulation/outingLegs.js';
import { expectStats } from '../../../testing/trackChecks.js';
import { entryOf } from '../time/rows.js';
import { dopplerOf } from './doppler.js';
import { stepsOf } from './series.js';

function dopplerAlong(samples) {
  const fixes = samples.map(entryOf);
  return dopplerOf(fixes, stepsOf(fixes), {
    reportedMps: fixes.map(({ reportedMps }) => reportedMps),
    variances: fixes.map(() => 0.1),
    trust: fixes.map(() => 1),
  });
}

test('the scale follows a phone whose speeds begin to run a quarter low', () => {
  const drive = outingAlong([{ durationS: 1200, speedMs: 25 }]);
  const { scales } = dopplerAlong(altered(drive, () => ({ speedMs: 18.75 }), 600));
  expectStats({ first: scales[0], last: scales[1200] }, { first: [1, 0.01], last: [1.33, 0.01] });
});

test('the velocity over a step follows a turn', () => {
  const drive = outingAlong([{ durationS: 20, speedMs: 10 }]);
  const { eastMps, northMps, scales } = dopplerAlong(
    altered(drive, (_, second) => ({ headingDeg: (36 * second + 1) % 360 })),
  );
  const chordM = (2 * 10 * Math.sin(Math.PI / 10)) / (Math.PI / 5);
  expect(Math.hypot(eastMps[10], northMps[10]) / scales[10]).toBeCloseTo(chordM, 0.7);
});
