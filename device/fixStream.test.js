import { SECOND_MS } from '../utils/time.js';
import { createFixStream } from './fixStream.js';

const OPENED_MS = Date.UTC(2026, 6, 4, 9);
const COORDS = { latitude: 46, longitude: 7, altitudeAccuracy: -1, accuracy: 5 };

/**
 * Opens `source` at second 0 and plays `[second on the phone's clock, ...seconds on the fixes]`
 * to it. Gives the seconds of the fixes that come out of each delivery.
 */
function play(source, deliveries) {
  let nowMs = OPENED_MS;
  const toMs = (second) => OPENED_MS + second * SECOND_MS;
  const stream = createFixStream({ os: 'ios', now: () => nowMs });
  stream.open(source);
  return deliveries.map(([second, ...fixSeconds]) => {
    nowMs = toMs(second);
    const locations = fixSeconds.map((at) => ({ coords: COORDS, timestamp: toMs(at) }));
    return stream.read(locations, source).map(({ at }) => (Date.parse(at) - OPENED_MS) / SECOND_MS);
  });
}

const secondsOffBy = (offS, seconds) => seconds.map((second) => [second, second + offS]);

test.each(['watch', 'task'])('a %s drops a cached first fix, however often it comes', (source) => {
  const cached = [1, 2, 3, 4].map((second) => [second, -600]);
  expect(play(source, [...cached, [5, 5]])).toEqual([[], [], [], [], [5]]);
});

test('a fix taken just before the opening is live', () => {
  expect(play('watch', [[1, -2]])).toEqual([[-2]]);
});

test('a batch comes out oldest first, without its cached fix or one that has no time', () => {
  expect(play('task', [[3, 3, -600, 1, NaN, 2]])).toEqual([[1, 2, 3]]);
});

test('batches that all come a minute late keep their times', () => {
  expect(play('task', secondsOffBy(-60, [61, 62, 63, 64]))).toEqual([[1], [2], [3], [4]]);
});

test('fixes that queued while the app was busy keep their times', () => {
  const seconds = [1, 2, 3, 4, 5];
  const deliveries = seconds.map((second) => [12, second]);
  expect(play('watch', deliveries).flat()).toEqual(seconds);
});

test.each([
  ['5 minutes fast', -300],
  ['5 minutes slow', 300],
  ['a day fast', -86400],
])("on a phone that is %s, fixes are on the phone's clock from the third", (_, offS) => {
  expect(play('watch', secondsOffBy(offS, [1, 2, 3, 4])).slice(2)).toEqual([[3], [4]]);
});

test('once that clock is put right, fixes keep their own times again', () => {
  const deliveries = [...secondsOffBy(300, [1, 2, 3]), ...secondsOffBy(0, [304, 305, 306, 307])];
  expect(play('watch', deliveries).slice(5)).toEqual([[306], [307]]);
});

test('one wild time moves no other fix', () => {
  const deliveries = [...secondsOffBy(0, [1, 2]), [3, 9000], ...secondsOffBy(0, [4, 5])];
  expect(play('watch', deliveries).slice(3)).toEqual([[4], [5]]);
});
