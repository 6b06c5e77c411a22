import * as fc from 'fast-check';
import { createPlaceCaller } from './placeCaller.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Names each place after its latitude, and notes when it was asked. */
function slowNamer(delayMs = 0) {
  const asked = [];
  const lookup = (lat) => {
    asked.push({ lat, timeMs: Date.now() });
    return new Promise((resolve) => setTimeout(resolve, delayMs, `at ${lat}`));
  };
  return { asked, lookup };
}

test('a dragged pin is looked up where it started and where it stopped', async () => {
  const namer = slowNamer();
  const { namePin } = createPlaceCaller(namer);
  const names = [];
  for (const lat of [1, 2, 3, 4]) {
    names.push(namePin(lat, 0));
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.runAllTimersAsync();
  expect(await Promise.all(names)).toEqual(['at 1', 'at 4', 'at 4', 'at 4']);
  expect(namer.asked.map(({ lat }) => lat)).toEqual([1, 4]);
});

test('gives up after 5 s', async () => {
  const onName = jest.fn();
  createPlaceCaller(slowNamer(60_000)).nameTrack(1, 0).then(onName);
  await jest.advanceTimersByTimeAsync(4999);
  expect(onName).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onName).toHaveBeenCalledWith(null);
});

test.each([
  ['rejects', () => Promise.reject(new Error('broken'))],
  ['throws', () => JSON.parse('')],
  ['knows no name', async () => null],
])('gives null when the namer %s', async (_, lookup) => {
  expect(await createPlaceCaller({ lookup }).nameTrack(1, 0)).toBeNull();
});

test('a clock set back does not hold up the next lookup', async () => {
  const namer = slowNamer();
  const { nameTrack } = createPlaceCaller(namer);
  nameTrack(1, 0);
  await jest.advanceTimersByTimeAsync(10);
  jest.setSystemTime(Date.now() - 3_600_000);
  nameTrack(2, 0);
  await jest.advanceTimersByTimeAsync(1000);
  expect(namer.asked).toHaveLength(2);
});

test('in any mix of calls: one lookup a second, every track named, the last pin last', async () => {
  const calls = fc.array(fc.record({ isPin: fc.boolean(), pauseMs: fc.nat(1500) }));
  await fc.assert(
    fc.asyncProperty(calls, fc.nat(3000), async (steps, delayMs) => {
      const namer = slowNamer(delayMs);
      const { namePin, nameTrack } = createPlaceCaller(namer);
      const shown = { tracks: [], pin: null };
      const wanted = { tracks: [], pin: null };
      for (const [lat, { isPin, pauseMs }] of steps.entries()) {
        if (isPin) {
          wanted.pin = `at ${lat}`;
          namePin(lat, 0).then((name) => (shown.pin = name));
        } else {
          wanted.tracks.push(`at ${lat}`);
          nameTrack(lat, 0).then((name) => shown.tracks.push(name));
        }
        await jest.advanceTimersByTimeAsync(pauseMs);
      }
      await jest.runAllTimersAsync();

      expect(shown).toEqual(wanted);
      namer.asked.slice(1).forEach(({ timeMs }, before) => {
        expect(timeMs - namer.asked[before].timeMs).toBeGreaterThanOrEqual(1000);
      });
    }),
    { seed: 1, numRuns: 30 },
  );
});
