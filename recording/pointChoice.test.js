import { pairs } from 'd3-array';
import { altered, asSegment, outingAlong, zigzag } from '../simulation/outingLegs.js';
import { WALK, expectStats, statsOf, trackOf } from '../testing/trackChecks.js';
import { SECOND_MS } from '../utils/time.js';
import { slide } from './conditioning/window.js';
import { POINTS, createPointWindow } from './pointChoice.js';

const partsOf = (samples) => trackOf([asSegment(samples)]);
const secondOf = ({ timeMs }) => (timeMs - WALK[0].timeMs) / SECOND_MS;

test.each([0.4, 1.3])('every turn of a zigzag at %d m/s keeps its tip', (speedMs) => {
  const samples = outingAlong(zigzag({ count: 12, durationS: 41, speedMs }));
  expectStats(statsOf(samples), { distanceM: [492 * speedMs, 7] });
});

test('the point where a rest begins has speed 0', () => {
  for (let durationS = 100; durationS < 106; durationS++) {
    const walk = { durationS, speedMs: 0.7 };
    const { points } = partsOf(outingAlong([walk, { durationS: 200 }, walk]));
    const resting = points.filter(({ speedMs }) => speedMs === 0);
    expect(resting.map(secondOf)).toEqual([expect.closeTo(durationS, -0.7)]);
  }
});

test.each([20, 60])('the point that ends a gap of %d s has its mean speed', (durationS) => {
  const walk = { durationS: 100, speedMs: 0.8 };
  const samples = outingAlong([walk, { durationS, speedMs: 10 }, walk]);
  const stats = statsOf(samples.filter((_, second) => second <= 100 || second >= 100 + durationS));
  expectStats(stats, { maxSpeedMs: [10, 0.1], distanceM: [160 + 10 * durationS, 3] });
});

test('a wall has points one above the other', () => {
  const wall = outingAlong([{ durationS: 600, riseM: 40 }], { barometer: true });
  expectStats(statsOf(wall), { distanceM: 0, ascentM: [40, 3], pointCount: [12, 4] });
});

test('heights are kept every 5 s while the signal is too weak for points', () => {
  const hill = outingAlong([{ durationS: 600, speedMs: 1, riseM: 100 }], { barometer: true });
  const seconds = partsOf(altered(hill, () => ({ accuracyM: 45 }), 201, 400)).heights.map(secondOf);
  expect([seconds[0], seconds.at(-1)]).toEqual([211, 396]);
  expect(new Set(pairs(seconds, (from, to) => to - from))).toEqual(new Set([5]));
});

test('a turn keeps its tip just after one window has ended', () => {
  const rows = outingAlong(zigzag({ count: 2, durationS: 121, speedMs: 1 })).map((fix) => ({
    ...fix,
    isFix: true,
    speedMps: 1,
    movingS: 1,
  }));
  const [window, cut] = [createPointWindow(0, 0), 120 + POINTS.ahead];
  const early = slide(window, POINTS, rows.slice(0, cut), false);
  const late = slide(window, POINTS, rows.slice(cut), true);
  expect([...early, ...late].map(secondOf)).toContain(121);
});
