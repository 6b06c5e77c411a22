import { range } from 'd3-array';
import { weatherDay } from './weatherDay.js';

// Legs for weatherDay that many tests share.

export const INDOORS = { fix: 'none' };
export const WIFI = { fix: 'wifi' };

/** A day with a sample a minute, unless a leg says otherwise. */
export const day = (legs, options) =>
  weatherDay(
    legs.map((leg) => ({ everyS: 60, ...leg })),
    options,
  );

export const calm = (hours, leg) => ({ minutes: hours * 60, ...leg });

export const falling = (hours, per3hHpa, leg) =>
  calm(hours, { weatherHpa: (-per3hHpa * hours) / 3, ...leg });

/** Looks of some seconds, each after a time with the app closed in which the changes happen. */
export function looks(count, everyMinutes, changes = {}, seconds = 20) {
  const { weatherHpa = 0, climbM = 0, eastM = 0, ...look } = changes;
  const minutes = everyMinutes - seconds / 60;
  return range(count).flatMap(() => [
    { minutes, closed: true, weatherHpa, climbM, speedMs: eastM / 60 / minutes },
    { minutes: seconds / 60, everyS: 2, ...look },
  ]);
}

export const lookAfter = (hours, changes) => looks(1, hours * 60, changes);
