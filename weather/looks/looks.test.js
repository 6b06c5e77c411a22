import { max, range } from 'd3-array';
import { openNodeConnection } from '../../scripts/lib/nodeConnection.js';
import {
  INDOORS,
  WIFI,
  calm,
  day,
  falling,
  lookAfter,
  looks,
} from '../../simulation/weatherLegs.js';
import { createWeatherRig } from '../../simulation/weatherRig.js';
import { DAY_MS } from '../../utils/time.js';
import { verdictOf } from '../wording/verdict.js';
import { createWording } from '../wording/wording.js';

// Days that begin on a Monday at 07:00 by the phone's clock, far enough north to have no tide.
const MONDAY = { startMs: +new Date(2026, 5, 1, 7, 0, 30), home: { lat: 80, lon: 8, altM: 400 } };

async function live(legs, options) {
  const rig = await createWeatherRig(openNodeConnection());
  await rig.play(day(legs.flat(), { ...MONDAY, ...options }));
  return rig;
}

/** The verdict card's text. */
function card(rig) {
  const verdict = verdictOf(rig.shown());
  const wording = createWording({ pressureUnit: 'hPa' }, rig.nowMs);
  return (
    verdict && `${verdict.words}. ${wording.tendency(rig.shown().tendency)}. ${verdict.outlook}`
  );
}

const wifi = (hours, changes) => lookAfter(hours, { ...WIFI, ...changes });
const blind = (hours, changes) => lookAfter(hours, { ...INDOORS, ...changes });
const TO_WORK = { eastM: 6000, climbM: 55 };
const TO_STREET = { eastM: 200, climbM: -55 };
const TO_DESK = { eastM: -200, climbM: 55 };
const seaLevels = async (rig) => (await rig.log.chart(2 * DAY_MS, 'seaLevel')).flat();

test.each([
  [
    'a calm night at home',
    [wifi(15), wifi(9, { weatherHpa: -0.4 })],
    /^Steady\. −0\.4 hPa since Mon 22:00, here\./,
  ],
  [
    'the same with no position',
    [blind(15), blind(9, { weatherHpa: 0.4 })],
    /^Little change\. \+0\.4 hPa since Mon 22:00, if you have not changed height\./,
  ],
  ['the same with a rough position', looks(2, 540, { fix: 'coarse' }), /^Steady\. .* here\./],
  ['the look nearest to 3 hours ago', [wifi(1), wifi(4), wifi(2), wifi(1.5)], /since 12:00, here/],
  [
    'home after work',
    [wifi(1), wifi(2, TO_WORK), wifi(9, { eastM: -6000, climbM: -55 })],
    /^Steady\. .* since 08:00, here/,
  ],
  [
    'a desk, the street and the desk',
    [wifi(3), lookAfter(2.6, TO_STREET), wifi(2.4, TO_DESK)],
    /^Steady\. .* since 10:00, here/,
  ],
  [
    'the same with no position at the desk',
    [blind(3), lookAfter(2.6, TO_STREET), blind(2.4, TO_DESK)],
    /^Little change\. .* since 10:00, if/,
  ],
  [
    'a desk, the canteen below it and the desk',
    [wifi(3), wifi(2.6, { climbM: -55 }), wifi(2.4, { climbM: 55 })],
    /^Steady\. .* since 10:00, here/,
  ],
  [
    'another floor next day, where floors are known',
    [wifi(3), wifi(2, { climbM: -55 }), wifi(2, { climbM: 55 }), wifi(25, { climbM: -30 })],
    /if you have not changed height/,
  ],
  [
    'a flat, seen from its front door',
    [wifi(1), lookAfter(2, { climbM: -15 })],
    /if you have not changed height/,
  ],
  [
    'a first look at work',
    [wifi(15), wifi(9, { weatherHpa: -3 }), wifi(2, TO_WORK)],
    /^Falling\. −3\.0 hPa from Mon 22:00 to 07:00, where you were\./,
  ],
  [
    'a look on the underground',
    [wifi(15), wifi(9), blind(1.25, { climbM: -25 })],
    /^Steady\. .* where you were\. There is no look here/,
  ],
  [
    'a position that comes minutes late',
    [wifi(1), blind(3), calm(0.05, INDOORS), calm(0.02, WIFI)],
    /since 08:00, here/,
  ],
  ['a position that comes only once', [wifi(1), wifi(3), calm(0.1, INDOORS)], /since 08:00, here/],
  [
    'a drive on the flat',
    [lookAfter(1), lookAfter(9, { eastM: 40000, weatherHpa: 5 })],
    /^Rising\. .* since 08:00\./,
  ],
])('%s', async (_, legs, text) => {
  const rig = await live(legs);
  expect(card(rig)).toMatch(text);
  expect([verdictOf(rig.shown()).speaksOfStorm, rig.alerts, rig.questions]).toEqual([
    false,
    [],
    [],
  ]);
});

test.each([
  ['a new place with no height', [wifi(1), wifi(4, TO_WORK)]],
  ['the same after a GPS height', [lookAfter(1), wifi(1.5, { ...TO_WORK, weatherHpa: -4 })]],
  ['a desk reached by the underground', [wifi(1), blind(1.25, { climbM: -25 }), wifi(2, TO_WORK)]],
  [
    'a landing with no GPS',
    [
      calm(1),
      calm(0.3, { speedMs: 200, climbM: 1900 }),
      calm(2, INDOORS),
      calm(0.4, { ...INDOORS, climbM: -2100, weatherHpa: -15 }),
    ],
  ],
  ['a fall that no weather makes', [blind(1), blind(14, { climbM: 1000 })]],
  [
    'a roof reached after a look on the way',
    [lookAfter(1, { speedMs: 1.2 }), blind(3, { climbM: 60 })],
  ],
  [
    'the other end of a long journey',
    [lookAfter(1), lookAfter(8, { eastM: 300_000 * 2, weatherHpa: -15 })],
  ],
])('%s gives no trend and no warning', async (_, legs) => {
  const rig = await live(legs);
  expect([card(rig), rig.alerts, rig.questions]).toEqual([null, [], []]);
});

test('a drive to a pass on a cold day is no storm, and leaves sea-level pressure', async () => {
  const drive = lookAfter(1.2, { eastM: 40000, climbM: 1700 });
  const rig = await live([lookAfter(1), lookAfter(1.5), drive, lookAfter(2)], { warmerK: -18 });
  expect([card(rig), rig.questions]).toEqual([expect.stringMatching(/^Steady/), []]);
  const [valley] = await seaLevels(rig);
  expect(valley.pressureHpa - rig.shown().seaLevelHpa).toBeLessThan(3);
});

test('a range that warm air on a descent has widened says so, and is not the day’s change', async () => {
  const descent = lookAfter(12, { eastM: 30000, climbM: -1200, weatherHpa: -4 });
  const rig = await live([lookAfter(1, { climbM: 1200 }), descent], { warmerK: 10 });
  expect([card(rig), rig.shown().change12h]).toEqual([expect.stringMatching(/warm or cold/), null]);
});

test('a tropical afternoon is the daily swing', async () => {
  const manaus = {
    home: { lat: -3, lon: -60, altM: 60 },
    startMs: Date.UTC(2026, 5, 1, 13),
    tideScale: 1,
  };
  expect(card(await live([wifi(1), wifi(6)], manaus))).toMatch(/^Steady\. −4\.\d .* daily swing/);
  expect(card(await live([wifi(0.1), blind(0.9), blind(6)], manaus))).toMatch(/^Little .* swing/);
});

test('cold air under a mountain is no low', async () => {
  const resort = { home: { ...MONDAY.home, altM: 2400 }, warmerK: -20 };
  expect(card(await live(looks(2, 180), resort))).toMatch(/^Steady/);
});

describe('a storm', () => {
  const everyTwoHours = (look) => [
    looks(2, 120, look),
    looks(5, 120, { ...look, weatherHpa: -3.6 }),
  ];
  const offM = (m) => ({ fault: ({ altM }) => ({ altM: altM + m }) });

  test.each([
    ['in looks with GPS', everyTwoHours({}), 1, []],
    ['in looks at a Wi-Fi position', everyTwoHours(WIFI), 1, []],
    ['in looks with no position', everyTwoHours(INDOORS), 0, ['goneUp']],
    ['in looks along a coast', everyTwoHours({ eastM: 8000 }), 1, []],
    ['overnight at home', [wifi(12), wifi(3), wifi(9, { weatherHpa: -10 })], 1, []],
    ['or a hotel room after its lobby', [wifi(15), wifi(9, { climbM: 75 })], 0, ['goneUp']],
    [
      'in the last of four calm hours',
      [lookAfter(1), lookAfter(2.5), lookAfter(1.5, { weatherHpa: -4.2 })],
      1,
      [],
    ],
    ['or the first lift ride in a building', [wifi(1), wifi(2, { climbM: 50 })], 0, ['goneUp']],
    [
      'or a lift ride within the hour',
      [looks(4, 50, WIFI), looks(1, 50, { ...WIFI, climbM: 50 })],
      0,
      [],
    ],
    [
      'or cold air on a climb',
      [lookAfter(1), lookAfter(3, { eastM: 5000, climbM: 900, weatherHpa: -8 })],
      0,
      ['climb'],
    ],
    [
      'or a first GPS height far off',
      [lookAfter(1), lookAfter(3, { eastM: 5000, ...offM(-80) })],
      0,
      ['moving'],
    ],
  ])('%s', async (_, legs, alertCount, questions) => {
    const rig = await live(legs);
    expect([rig.alerts.length, rig.questions.map(({ kind }) => kind)]).toEqual([
      alertCount,
      questions,
    ]);
    if (alertCount || questions.length) expect(verdictOf(rig.shown()).speaksOfStorm).toBe(true);
  });

  const steps = (hours, changes) => changes.flatMap((weatherHpa) => wifi(hours, { weatherHpa }));

  test('that turns sharply is no lift ride, so the next one alerts too', async () => {
    const rig = await live([steps(2, [0, -4, -5, -4, 4, 4]), steps(9, [5, 0, 0, -11])]);
    expect(rig.alerts).toHaveLength(2);
  });

  test('that is seen in small steps needs no condition', async () => {
    const rig = await live([steps(1.2, [0, 0, -1.4, -1.4, -1.4])]);
    expect(card(rig)).toMatch(/^Falling quickly\. .*, here/);
  });

  test('that is worse at the next look deepens its alert', async () => {
    const rig = await live([0, -5, -11].map((weatherHpa) => lookAfter(3, { weatherHpa })));
    expect(rig.shown().alerts).toMatchObject([{ changeHpa: expect.closeTo(-11, 0) }]);
  });

  test('that has raised an alert is not played down as a climb', async () => {
    const rig = await live([looks(5, 45, WIFI), looks(5, 45, { ...WIFI, weatherHpa: -1.6 })]);
    expect(verdictOf({ ...rig.shown(), isStormy: true }).outlook).toMatch(/^Strong wind/);
  });

  test('that is no longer in doubt, and short of an alert, is a plain caution', async () => {
    const rig = await live([wifi(1), steps(3, [-5]), steps(4, [-4.2])]);
    const { body } = createWording({ pressureUnit: 'hPa' }, rig.nowMs).question(
      rig.shown().question,
    );
    expect(body).toMatch(/^Pressure fell 4\.\d hPa since 11:00\.$/);
  });

  test('that was seen at the last place rules out reassurance at this one', async () => {
    const rig = await live([steps(3, [0, -3, -3]), wifi(2, TO_WORK), wifi(2)]);
    expect(verdictOf(rig.shown()).isReassuring).toBe(false);
  });

  test('that GPS heights suggest rules out reassurance at the next look', async () => {
    const drive = lookAfter(3, { eastM: 90000, climbM: 100, weatherHpa: -6 });
    const rig = await live([lookAfter(1), drive, lookAfter(2)]);
    expect(verdictOf(rig.shown()).isReassuring).toBe(false);
  });

  test('overnight in a hut is asked about, leaves the evening as drawn, and is not forgotten', async () => {
    const rig = await createWeatherRig(openNodeConnection());
    const legs = [calm(1), blind(9, { weatherHpa: -10 }), blind(2.2), looks(4, 60, INDOORS)];
    const samples = day(legs.flat(), MONDAY);
    await rig.play(samples.slice(0, 60));
    const evening = await seaLevels(rig);
    const states = await rig.play(samples.slice(60));
    expect(rig.questions).toMatchObject([{ kind: 'goneUp', fromMs: samples[59].timeMs }]);
    expect(states.filter((state) => verdictOf(state)?.isReassuring)).toEqual([]);
    const calmHours = states.slice(19).map(verdictOf).filter(Boolean);
    expect(new Set(calmHours.map(({ words, outlook }) => `${words}. ${outlook}`))).toEqual(
      new Set(
        ['Little change', 'Levelling off'].map(
          (words) => `${words}. It fell earlier. Unless you went up, expect bad weather.`,
        ),
      ),
    );
    expect((await seaLevels(rig))[0].pressureHpa).toBeCloseTo(evening[0].pressureHpa, 1);
  });
});

describe('an answer', () => {
  const STORM_NIGHT = [calm(0.5), blind(9, { weatherHpa: -10 })];

  test('"the same height" makes the reading sure, with its alert, altitude and chart', async () => {
    const rig = await live(STORM_NIGHT);
    await rig.log.answerHeight(true);
    expect(card(rig)).toMatch(/^Falling quickly\. −10\.\d hPa since 07:30, here/);
    expect(rig.alerts).toHaveLength(1);
    expect(rig.shown().altitudeM).toBeCloseTo(400, -1);
    const chart = await seaLevels(rig);
    expect(chart.at(-1).pressureHpa - chart.at(-2).pressureHpa).toBeCloseTo(-10, 0);
  });

  test('"changed" ends comparisons with the time before, but not questions about the time after', async () => {
    const rig = await createWeatherRig();
    const samples = day(
      [blind(1), blind(2, { climbM: 50 }), blind(2), blind(3, { weatherHpa: -6 })].flat(),
      MONDAY,
    );
    await rig.play(samples.slice(0, 20));
    await rig.log.answerHeight(false);
    expect([card(rig), rig.shown().question]).toEqual([null, null]);
    await rig.play(samples.slice(20, 30));
    expect(card(rig)).toMatch(/^Little change\. .* since 10:00/);
    await rig.play(samples.slice(30));
    expect(rig.questions).toHaveLength(2);
  });

  test('"the same height" does not outlast a lift ride', async () => {
    const rig = await createWeatherRig();
    const lift = { minutes: 1, climbM: 60, everyS: 2, ...INDOORS };
    const samples = day([...blind(1), ...blind(3), lift, calm(0.1, INDOORS)], MONDAY);
    await rig.play(samples.slice(0, 20));
    await rig.log.answerHeight(true);
    await rig.play(samples.slice(20));
    expect(rig.alerts).toEqual([]);
  });

  describe.each([
    ['a night', STORM_NIGHT],
    [
      'half-hourly looks',
      [calm(0.1), looks(6, 30, INDOORS), looks(4, 30, { ...INDOORS, weatherHpa: -1.4 })],
    ],
  ])('about %s', (_, legs) => {
    test.each([
      [true, 0],
      [true, 20],
      [false, 20],
    ])('%s is undone after %d minutes without a trace', async (isSame, minutes) => {
      const all = [...legs, { minutes, ...INDOORS }];
      const unanswered = await live(all);
      const rig = await live(legs);
      await rig.log.answerHeight(isSame);
      await rig.play(day(all.flat(), MONDAY).filter(({ timeMs }) => timeMs > rig.nowMs));
      await rig.restart();
      expect(rig.shown().answer).toMatchObject({ isSame });
      await rig.log.undoAnswer();
      await rig.restart();
      const said = ({ shown }) => {
        const { tendency, question, alert, alerts, answer, heightSource } = shown();
        const asked = [tendency.kind, tendency.fromMs, question.fromMs];
        return [verdictOf(shown()), asked, alert, alerts, answer, heightSource];
      };
      expect(said(rig)).toEqual(said(unanswered));
      expect(await seaLevels(rig)).toEqual(await seaLevels(unanswered));
    });
  });

  test('that comes after a cable car does not make the mountain weather', async () => {
    const legs = [looks(6, 30, INDOORS), looks(4, 30, { ...INDOORS, weatherHpa: -1.4 })];
    const rig = await live([...legs, looks(1, 30, { ...INDOORS, climbM: 1000 }, 2)]);
    await rig.log.answerHeight(true);
    expect(rig.questions).toHaveLength(1);
    expect([rig.shown().tendency, rig.shown().seaLevelHpa, rig.alerts]).toEqual([null, null, []]);
  });
});

describe('the altimeter between looks', () => {
  async function calibrated(legs) {
    const rig = await createWeatherRig();
    const samples = day(legs.flat(), MONDAY);
    await rig.play(samples.slice(0, 10));
    await rig.log.calibrate({ knownAltM: 400 });
    await rig.play(samples.slice(10));
    return rig.shown();
  }

  test('finds a calibration again at its place, days later', async () => {
    const away = wifi(5, { ...TO_WORK, weatherHpa: -3 });
    const shown = await calibrated([
      wifi(1),
      away,
      wifi(70, { eastM: -6000, climbM: -55, weatherHpa: -9 }),
    ]);
    expect(shown).toMatchObject({
      altitudeM: expect.closeTo(400, 0),
      seaLevelHpa: expect.closeTo(1003, 0),
    });
    expect(shown.heightErrorM).toBeLessThan(4);
  });

  test('also when the position comes minutes late', async () => {
    const shown = await calibrated([wifi(1), blind(9), calm(0.05, INDOORS), calm(0.05, WIFI)]);
    expect(shown.heightErrorM).toBeLessThan(4);
  });

  test('claims no height by the weather of a place far away', async () => {
    const shown = await calibrated([wifi(1), wifi(3, { eastM: 900_000, weatherHpa: -15 })]);
    expect(shown.heightErrorM).toBeGreaterThan(Math.abs(shown.altitudeM - 400));
  });

  test('claims no height at a new place after a night that could hide a storm', async () => {
    const rig = await live([lookAfter(1), wifi(9, { ...TO_WORK, weatherHpa: -13 })]);
    expect(rig.shown().altitudeM).toBeNull();
  });

  test('gives no sea-level pressure that only supposes the weather to have stayed', async () => {
    const rig = await live([lookAfter(1), wifi(7, { ...TO_WORK, weatherHpa: -8 })]);
    expect([rig.shown().seaLevelHpa, (await seaLevels(rig)).length]).toEqual([null, 1]);
  });

  test('takes GPS’s word for a mountain, and asks nothing', async () => {
    const shown = await calibrated([lookAfter(1), lookAfter(14, { eastM: 30000, climbM: 1000 })]);
    expect(shown).toMatchObject({ question: null, alert: null, heightSource: 'gps' });
    expect(shown.tendency?.kind).not.toBe('ifLevel');
    expect(Math.abs(shown.seaLevelHpa - 1015)).toBeLessThan(1.5);
  });

  test('stays sound and calibrated through four years of monthly looks with no GPS', async () => {
    const rig = await createWeatherRig(openNodeConnection());
    for (const month of range(48)) {
      await rig.play([
        { timeMs: MONDAY.startMs + month * 30 * DAY_MS, pressureHpa: 965 + 9 * Math.sin(month) },
      ]);
      if (month === 0) await rig.log.calibrate({ knownAltM: 400 });
      await rig.restart();
    }
    expect(rig.shown()).toMatchObject({
      heightSource: 'knownHeight',
      altitudeM: expect.closeTo(400, 0),
    });
  });
});

test.each([
  [
    'a working day in a storm',
    [
      lookAfter(1),
      wifi(2, { ...TO_WORK, weatherHpa: -3 }),
      lookAfter(2, { ...TO_STREET, weatherHpa: -4 }),
      wifi(2, TO_DESK),
    ],
  ],
  [
    'a storm in looks with no position, until GPS comes',
    [calm(0.5), looks(5, 30, { ...INDOORS, weatherHpa: -1.4 }), calm(0.3)],
  ],
  [
    'a gentle hill with GPS lost, until it is back',
    [calm(1), calm(1, { ...INDOORS, climbM: 40, speedMs: 1 }), calm(0.3)],
  ],
  ['a sudden fall with GPS lost', [calm(1), falling(0.5, 42, INDOORS), calm(0.3)]],
])('the past sea level stays within 1 hPa through %s', async (_, legs) => {
  const rig = await createWeatherRig(openNodeConnection());
  const samples = day(legs.flat(), MONDAY);
  const [firstHpa, movesHpa] = [{}, []];
  for (const from of range(0, samples.length, 5)) {
    await rig.play(samples.slice(from, from + 5));
    for (const { timeMs, pressureHpa } of await seaLevels(rig))
      movesHpa.push(Math.abs(pressureHpa - (firstHpa[timeMs] ??= pressureHpa)));
  }
  expect(max(movesHpa)).toBeLessThanOrEqual(1);
});

test('places go with the history’s rows, and are not in its export', async () => {
  const connection = openNodeConnection();
  const rig = await createWeatherRig(connection);
  const daily = looks(9, 24 * 60, { ...WIFI, fault: () => ({ lon: 9 }) });
  const samples = day([...wifi(1, { fault: () => ({ lon: 8.12345 }) }), ...daily], MONDAY);
  const stored = async () =>
    JSON.stringify(await connection.getAllAsync('SELECT * FROM weather_history, weather_state'));
  await rig.play(samples.slice(0, 70));
  expect(await stored()).toContain('8.12345');
  expect(JSON.stringify(await rig.log.history())).not.toMatch(/8\.12345|lon/);
  await rig.play(samples.slice(70));
  expect(await stored()).not.toContain('8.12345');
});
