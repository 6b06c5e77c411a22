import { SECOND_MS } from '../utils/time.js';
import { createSwitchable } from './switchable.js';

// Enough for a renewed sensor's first value, and well inside the 15 s that Android gives a task.
const FIRST_VALUE_MS = 2 * SECOND_MS;

/** The one barometer subscription, renewed whenever it falls silent. */
export function createBarometerFeed({ barometer, now, onReading }) {
  let heardMs = now();
  let isUnavailable = false;
  let onNext = null;

  const subscription = createSwitchable(() => {
    heardMs = now();
    return barometer.subscribe(async (reading) => {
      [heardMs, isUnavailable] = [now(), !reading.available];
      await onReading(reading);
      onNext?.();
    });
  });

  const isSilent = () => Math.abs(now() - heardMs) > barometer.silenceLimitMs;

  return {
    want: subscription.want,
    renew: subscription.renew,

    async revive() {
      if (isSilent() && !isUnavailable) await subscription.renew();
    },

    /** Keeps a task, and so the processor, awake until a pressure has been logged. */
    async nextReading() {
      if (isUnavailable) return;
      await new Promise((resolve) => {
        onNext = resolve;
        setTimeout(resolve, FIRST_VALUE_MS);
      });
    },
  };
}
