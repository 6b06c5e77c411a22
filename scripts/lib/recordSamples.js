import { groups } from 'd3-array';

/**
 * Taps Start at the first sample and Stop at the last, with a kill and Resume between segments.
 * Moves `clock.nowMs` along. Gives the saved track, or null if it was too short.
 */
export async function recordSamples(samples, services, clock) {
  let recorder;
  for (const [, run] of groups(samples, (sample) => sample.segment)) {
    clock.nowMs = run[0].timeMs;
    const isFirst = !recorder;
    ({ recorder } = isFirst ? services : services.relaunch());
    await recorder.open();
    await (isFirst ? recorder.start() : recorder.resume());
    clock.nowMs = run.at(-1).timeMs;
    await recorder.add(run);
  }
  const { trackId } = await recorder.save();
  return trackId && services.library.find(trackId);
}
