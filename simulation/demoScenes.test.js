import { openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { verdictOf } from '../weather/wording/verdict.js';
import { demoScene } from './demoScenes.js';
import { createWeatherRig } from './weatherRig.js';

test.each([
  ['hike', /^Falling/, { alert: null, question: null }],
  ['rest', /^Steady/, { alert: null, question: null, climbRateMps: 0 }],
  ['storm', /^Falling very rapidly/, { alert: expect.anything(), question: null }],
  ['question', /falling/i, { alert: null, question: { kind: 'goneUp' } }],
])('the demo’s %s scene opens on what it is named for', async (name, words, state) => {
  const rig = await createWeatherRig(openNodeConnection());
  rig.nowMs = Date.UTC(2026, 5, 1, 12);
  const { earlier, live } = demoScene(name, rig.nowMs);
  await rig.log.add(earlier());
  await rig.play(Array.from({ length: 70 }, () => live.next().value));
  expect(verdictOf(rig.shown()).words).toMatch(words);
  expect(rig.shown()).toMatchObject(state);
});
