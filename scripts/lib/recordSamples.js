import { groups, median, pairs } from 'd3-array';

const APART_INTERVALS = 20;

/** The time of the first of these, unless it lies far from the next two, as no finger's would. */
function tapMsOf(samples) {
  const timesMs = samples.slice(0, 10).map(({ timeMs }) => timeMs);
  const stepMs = median(pairs(timesMs, (a, b) => b - a));
  const apartMs = APART_INTERVALS * Math.max(1000, Math.abs(stepMs));
  const isApart = (timeMs) => Math.abs(timeMs - timesMs[0]) > apartMs;
  return isApart(timesMs[1]) && isApart(timesMs[2]) ? timesMs[1] - stepMs : timesMs[0];
}

/**
 * Taps Start at the first sample and Stop at the last, with a kill and Resume between segments.
 * Moves `clock.nowMs` along. Gives the saved track, or null if it was too short.
 */
export async function recordSamples(samples, services, clock) {
  let recorder;
  for (const [, run] of groups(samples, (sample) => sample.segment)) {
    clock.nowMs = tapMsOf(run);
    const isFirst = !recorder;
    ({ recorder } = isFirst ? services : services.relaunch());
    await recorder.open();
    await (isFirst ? recorder.start() : recorder.resume());
    // The app tells by a last fix's place whether it ends a gap.
    clock.nowMs = run.at(-1).lat === null ? tapMsOf([...run].reverse()) : run.at(-1).timeMs;
    await recorder.add(run);
  }
  const { trackId } = await recorder.save();
  return trackId && services.library.find(trackId);
}
