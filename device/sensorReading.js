import { everySecond, now } from './clock';

/** The spec's SensorReading. */
export const toReading = (kind, value, details) => ({
  kind,
  value,
  at: new Date(now()).toISOString(),
  available: true,
  ...details,
});

/** Says once that a sensor is missing. Like any subscription, it gives a function to stop it. */
export function unavailable(kind, onReading, details) {
  onReading(toReading(kind, null, { available: false, ...details }));
  return () => {};
}

/** For sensors that report only a change: reads now and once a second, until stopped. */
export function poll(read, onReading) {
  async function report() {
    const reading = await read();
    if (reading) onReading(reading);
  }
  report();
  return everySecond(report);
}
