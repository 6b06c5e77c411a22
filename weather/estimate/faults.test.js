import { max } from 'd3-array';
import { openNodeConnection } from '../../scripts/lib/nodeConnection.js';
import { weatherDay } from '../../simulation/weatherDay.js';
import { createWeatherRig } from '../../simulation/weatherRig.js';

// What makes other barometers cry storm. The weather is level throughout.

const lagging = (sample, { altM, altAgoM }) => ({ altM: sample.altM - altM + altAgoM(45) });
const squeezed = ({ pressureHpa }, { legS }) => ({
  pressureHpa: pressureHpa + (legS < 40 ? 8 : -8 * Math.exp((40 - legS) / 60)),
});
const drifting = ({ altM }, { legS }) => ({
  altM: altM - 35 * Math.sin(legS / 1700),
  accuracyM: 20,
  altAccuracyM: 30,
});
const WALK = { minutes: 35, speedMs: 1 };
const STROLL = [
  { minutes: 30, climbM: -30, speedMs: 1.2 },
  { minutes: 5 },
  { minutes: 30, climbM: 30, speedMs: -1.2 },
];

// The legs climb as the cabin's air does, while GPS follows the aircraft to 11,000 m.
function flight(fix) {
  const fault = ({ altM }) => ({ altM: altM && 400 + (altM - 400) * 5.9 });
  return [
    { minutes: 20, climbM: 1800, speedMs: 180, fix, fault },
    { minutes: 200, climbM: 100, speedMs: 240, fix, fault },
    { minutes: 25, climbM: -1900, speedMs: 160, weatherHpa: -8, fix, fault },
  ];
}

const FAULTS = [
  [
    'driving up 800 m in 20 minutes with GPS lagging',
    'good',
    [
      { minutes: 20, climbM: 800, speedMs: 15, fault: lagging },
      { minutes: 2, fault: lagging },
    ],
  ],
  ['the same drive with no GPS', 'none', [{ minutes: 20, climbM: 800, speedMs: 15, fix: 'none' }]],
  ['a stroll 30 m down and up again', 'good', STROLL],
  ['a lift with no GPS', 'none', [{ minutes: 1, climbM: 60, fix: 'none' }]],
  ['one flight of stairs', 'coarse', [{ minutes: 0.3, climbM: 3.5, fix: 'coarse' }]],
  [
    'GPS height repeating during a climb',
    'good',
    [{ minutes: 60, climbM: 400, speedMs: 1, fault: () => ({ altM: 402 }) }],
  ],
  [
    'GPS height repeating during a gentle climb',
    'good',
    [{ minutes: 90, climbM: 120, speedMs: 1, fault: () => ({ altM: 402 }) }],
    // It takes 5 m of such a climb to show that GPS is stuck.
    0.5,
  ],
  [
    'GPS height 40 m off for part of a walk',
    'good',
    [WALK, { ...WALK, fault: ({ altM }) => ({ altM: altM - 40 }) }, WALK],
  ],
  [
    'a poor GPS height that drifts in a gorge',
    'good',
    [WALK, { ...WALK, minutes: 90, fault: drifting }],
    // Under way there is nothing to check it against, and its 35 m are 4.2 hPa.
    0.6,
  ],
  [
    'GPS height jumping 50 m indoors',
    'good',
    [{ minutes: 90, fault: ({ altM }) => ({ altM: altM + 50 }) }],
  ],
  [
    'GPS position and height wandering indoors',
    'good',
    [
      {
        minutes: 90,
        fault: ({ altM, lat }, { legS }) => ({
          altM: altM + 25,
          lat: lat + 4e-4 * Math.sin(legS / 50),
          accuracyM: 12,
        }),
      },
    ],
  ],
  ['a squeezed waterproof phone', 'good', [{ minutes: 10, everyS: 2, fault: squeezed }]],
  [
    'a gap of hours, then somewhere else',
    'good',
    [{ minutes: 150, closed: true, climbM: 500, speedMs: 10 }],
  ],
  [
    'a gap of hours, then 35 m higher with no GPS',
    'none',
    [{ minutes: 120, closed: true, climbM: 35, speedMs: 10 }],
  ],
  ['a flight with GPS', 'good', flight('good')],
  ['a flight with no GPS', 'none', flight('none')],
];

const PHONES = [
  { seed: 1, warmerK: 12, everyS: 15 },
  { seed: 2, warmerK: -12, everyS: 60 },
];

async function live(legs, fix, { everyS, connection, restMinutes = 195, ...options }) {
  const rig = await createWeatherRig(connection);
  const rest = { minutes: restMinutes, fix, everyS: 150 };
  const day = [rest, ...legs.map((leg) => ({ everyS, ...leg })), rest];
  const states = await rig.play(weatherDay(day, options));
  // A reading on a condition claims nothing, and one from two GPS heights only its range.
  const changes = states
    .flatMap(({ tendency }) => tendency ?? [])
    .filter(({ kind }) => kind !== 'ifLevel');
  const bendHpa = max(changes, ({ kind, changeHpa }) =>
    kind === 'byHeight' ? 0 : Math.abs(changeHpa),
  );
  const missHpa = max(changes, ({ lowHpa, highHpa }) => Math.max(lowHpa, -highHpa));
  return { rig, states, bendHpa, missHpa };
}

test.each(FAULTS)(
  '%s raises no alert and bends no trend',
  async (...[, fix, legs, mostHpa = 0.4]) => {
    for (const phone of PHONES) {
      const { rig, bendHpa, missHpa } = await live(legs, fix, phone);
      expect(missHpa).toBeLessThanOrEqual(0.2);
      expect(rig.alerts).toEqual([]);
      expect(bendHpa).toBeLessThanOrEqual(mostHpa);
      expect(rig.shown().tendency).not.toBeNull();
    }
  },
);

test.each([
  [0, 1],
  [0, 60],
  [900, 1],
  [900, 60],
  [NaN, 1],
])('one sample of %d hPa among 1002s, %d s apart, is never seen', async (pressureHpa, everyS) => {
  const legs = [{ minutes: 3, fault: (_, { legS }) => (legS === 120 ? { pressureHpa } : {}) }];
  const home = { lat: 60, lon: 8, altM: 0 };
  const { rig, states, bendHpa } = await live(legs, 'good', {
    everyS,
    home,
    seaLevelHpa: 1002,
    restMinutes: 35,
    connection: openNodeConnection(),
  });
  expect(rig.alerts).toEqual([]);
  expect(bendHpa).toBeLessThanOrEqual(0.1);
  const seen = [...states, ...(await rig.log.history())];
  expect(max(seen, (row) => Math.abs(row.pressureHpa - 1002))).toBeLessThan(0.2);
});

test.each([
  ['good', 100],
  ['none', 100],
])(
  'a slow climb on the spot with a %s fix, %d m in an hour, raises no alert',
  async (fix, climbM) => {
    const { rig } = await live([{ minutes: 60, climbM, fix }], fix, PHONES[0]);
    expect(rig.alerts).toEqual([]);
  },
);

test.each([
  ['speed', { altM: null }],
  ['height', { speedMs: null }],
])('in a cabin, known by its %s, there is no height or tendency', async (_, missing) => {
  const legs = flight('good').map((leg) => ({
    ...leg,
    fault: (sample) => ({ ...leg.fault(sample), ...missing }),
  }));
  const { states } = await live(legs, 'good', PHONES[1]);
  expect(states[180]).toMatchObject({ altitudeM: null, seaLevelHpa: null, tendency: null });
});
