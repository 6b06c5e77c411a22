import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { createSegmentClock } from './recorderClock.js';

/** A clock after the phone's has moved by `wallMs`, and the steady one by `steadyMs`. */
function clockAfter(wallMs, steadyMs) {
  let moved = { wallMs: 0, steadyMs: 0 };
  const clock = createSegmentClock({ now: () => moved.wallMs, steadyNow: () => moved.steadyMs });
  moved = { wallMs, steadyMs };
  return clock;
}

test.each([
  ['set back', -HOUR_MS, SECOND_MS],
  ['set forward', HOUR_MS, SECOND_MS],
  ['set forward between two batches of fixes', HOUR_MS, 10 * SECOND_MS],
])('runs on evenly when the phone’s clock is %s', (_, wallMs, steadyMs) => {
  expect(clockAfter(wallMs, steadyMs).now()).toBe(steadyMs);
});

test.each([
  ['sleeps through a tunnel', 5 * MINUTE_MS, 200],
  ['sleeps through most of a lunch', HOUR_MS, 20 * SECOND_MS],
  ['corrects its clock by a few seconds', -5 * SECOND_MS, SECOND_MS],
])('follows a phone that %s', (_, wallMs, steadyMs) => {
  expect(clockAfter(wallMs, steadyMs).now()).toBe(wallMs);
});

test('places a sample alike whether it was stamped by the old setting or the new', () => {
  const clock = clockAfter(HOUR_MS + SECOND_MS, SECOND_MS);
  expect([500, HOUR_MS + 500].map((timeMs) => clock.timeOf({ timeMs }))).toEqual([500, 500]);
});
