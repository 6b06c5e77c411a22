import { clamp } from '../../utils/clamp.js';
import { SECOND_MS } from '../../utils/time.js';
import { SILENCE_S } from './readings.js';
import { runsOf } from './series.js';

// A second of readings is given up rather than accept this many metres of unexplained jump.
const JUMP_PER_SECOND_M = 1;
// A jump that lasts longer than this is believed, however large.
const LONGEST_STRAY_S = 120;
// Bounds the work where almost every reading jumps.
const MOST_SKIPPED_RUNS = 16;

/**
 * What the four nearest neighbours suggest for a rate of change: their median, which one jump out
 * and one jump back leave untouched. Rate 0 is not used, since nothing leads up to it.
 */
export function expectedRate(rates, index) {
  if (rates.length < 6) return null;
  const first = clamp(index - 2, 1, rates.length - 5);
  const near = rates.slice(first, first + 5).filter((_, offset) => first + offset !== index);
  return (near[0] + near[1] + near[2] + near[3] - Math.min(...near) - Math.max(...near)) / 2;
}

/** Whether a step carries on from the one before, within `toleranceM`. Nearly all do. */
export const carriesOn = (rates, index, intervalS, toleranceM) =>
  index > 1 && Math.abs(rates[index] - rates[index - 1]) * intervalS < toleranceM;

/**
 * The readings that make the longest story with the fewest jumps, wherever the strays fall.
 * `jumpM(from, to)` is how much of the move between two readings cannot be explained.
 */
export function withoutStrays(readings, { intervalMs }, jumpM) {
  const runs = runsOf(
    readings.length,
    (index) =>
      readings[index].timeS - readings[index - 1].timeS > SILENCE_S || jumpM(index - 1, index) > 0,
  );
  if (runs.length < 2) return readings;

  // However sparse the readings, a handful of them can be strays.
  const readingS = Math.min(intervalMs / SECOND_MS, LONGEST_STRAY_S / 10);
  const stories = [];
  runs.forEach((run, index) => {
    let before = null;
    let score = 0;
    for (const story of stories.slice(Math.max(0, index - 1 - MOST_SKIPPED_RUNS))) {
      const costS = jumpM(story.run.to - 1, run.from) / JUMP_PER_SECOND_M;
      const joined = story.score - Math.min(costS, LONGEST_STRAY_S);
      if (joined < score) continue;
      before = story;
      score = joined;
    }
    stories.push({ run, before, score: score + (run.to - run.from) * readingS });
  });

  const kept = [];
  const best = stories.reduce((a, b) => (b.score >= a.score ? b : a));
  for (let story = best; story; story = story.before) kept.push(story.run);
  return kept.reverse().flatMap(({ from, to }) => readings.slice(from, to));
}
