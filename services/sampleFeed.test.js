import { createSampleFeed } from './sampleFeed.js';

const at = (timeMs) => new Date(timeMs).toISOString();

/** Plays pressures (a time) and batches of fixes (a list of times), and gives each write's rows. */
async function writesFor(events, batchMs) {
  const writes = [];
  const add = (rows) =>
    writes.push(rows.map(({ lat, timeMs, pressureHpa }) => [lat && timeMs, pressureHpa]));
  const feed = createSampleFeed({ recorder: { add }, weather: { add() {} } });
  for (const event of events) {
    await (Array.isArray(event)
      ? feed.addFixes(event.map((timeMs) => ({ lat: 46, at: at(timeMs) })))
      : feed.addPressure({ at: at(event), value: event }, batchMs));
  }
  return writes;
}

test.each([
  ['a fix takes the pressure of its second', 0, [1900, [1000]], [[[1000, 1900]]]],
  [
    'but none from further away',
    0,
    [900, [2000]],
    [
      [
        [null, 900],
        [2000, null],
      ],
    ],
  ],
  ['a pressure with no fix is written when the next comes', 0, [1000, 2000], [[[null, 1000]]]],
  [
    'a batch is one write, in which each fix has its nearest pressure',
    5000,
    [1400, 2400, 3400, 4400, 5400, [1000, 2000, 5000]],
    [
      [
        [1000, 1400],
        [2000, 2400],
        [null, 3400],
        [null, 4400],
        [5000, 5400],
      ],
    ],
  ],
  ['pressures wait for a batch that is a little late', 5000, [1000, 7900], []],
  ['and not for one that is overdue', 5000, [1000, 8000], [[[null, 1000]]]],
])('%s', async (_, batchMs, events, writes) => {
  expect(await writesFor(events, batchMs)).toEqual(writes);
});
