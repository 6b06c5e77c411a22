import { everySecond, now } from './clock';

/** The spec's SensorReading. */
export const toReading = (kind, value, details) => ({
  kind,
  value,
  at: new Date(now()).toISOString(),
  available: true,
  ...details,
});

export const unavailable = (kind, details) =>
  toReading(kind, null, { available: false, ...details });

/** For sensors that report only a change: reads now and once a second, until stopped. */
export function poll(read, onReading) {
  let isRunning = true;
  async function report() {
    const reading = await read();
    if (reading && isRunning) onReading(reading);
  }
  const stopTimer = everySecond(report);
  report();
  return () => {
    isRunning = false;
    stopTimer();
  };
}
