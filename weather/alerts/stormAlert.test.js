import { least } from 'd3-array';
import { openNodeConnection } from '../../scripts/lib/nodeConnection.js';
import { calm, day, falling } from '../../simulation/weatherLegs.js';
import { createWeatherRig } from '../../simulation/weatherRig.js';
import { DAY_MS } from '../../utils/time.js';

// For long days, which take less time so.
const SPARSE = { everyS: 150 };

let rig;
beforeEach(async () => {
  rig = await createWeatherRig();
});

const expectNear = (value, wanted, tolerance) =>
  expect(Math.abs(value - wanted)).toBeLessThanOrEqual(tolerance);

describe('storm alert', () => {
  test.each([
    ['normal', 3.5, 0],
    ['normal', 4.5, 1],
    ['high', 2.5, 0],
    ['high', 3.5, 1],
    ['low', 4.7, 0],
    ['low', 6, 1],
  ])(
    'at %s sensitivity, 12 hours of %d hPa in 3 give %d',
    async (stormSensitivity, per3hHpa, count) => {
      rig.settings.stormSensitivity = stormSensitivity;
      await rig.play(day([falling(12, per3hHpa, SPARSE)], { tideScale: 1 }));
      expect(rig.alerts).toHaveLength(count);
    },
  );

  test('one unbroken fall on the move gives one alert, and a later storm another', async () => {
    await rig.play(
      day([falling(18, 5, { speedMs: 2, ...SPARSE }), calm(6, SPARSE), falling(3, 6)]),
    );
    expect(rig.alerts).toHaveLength(2);
  });

  test('a storm that was last seen days ago does not silence the next', async () => {
    await rig.play(day([falling(2, 9), falling(48, -0.3, { closed: true }), falling(2, 9)]));
    expect(rig.alerts).toHaveLength(2);
  });

  test('outlasts a fall that is undone at once', async () => {
    await rig.play(day([{ minutes: 180 }, falling(0.5, 36), falling(0.5, -36), { minutes: 10 }]));
    expect(rig.shown().alert).not.toBeNull();
  });

  test('a sudden fall does not wait for three hours of history', async () => {
    await rig.play(day([falling(1.5, 10)]));
    expect(rig.shown().alert.timeMs).toBe(rig.alerts[0].timeMs);
    expectNear(rig.alerts[0].changeHpa, -4, 0.2);
  });

  test('a tropical tide of 4.5 hPa is shown with its usual share, but is no storm', async () => {
    const states = await rig.play(
      day([calm(24, SPARSE)], { home: { lat: -3, lon: -60, altM: 60 }, tideScale: 1.9 }),
    );
    const { changeHpa, tideHpa } = least(states, (state) => state.tendency?.changeHpa).tendency;
    expect([changeHpa < -4.5, tideHpa < -2]).toEqual([true, true]);
    expect(rig.alerts).toEqual([]);
  });

  test('switching it off hides it at once and raises no more', async () => {
    const samples = day([falling(4, 6), calm(8, SPARSE), falling(3, 6)]);
    await rig.play(samples.slice(0, 240));
    rig.settings.stormAlert = false;
    rig.log.refresh();
    expect(rig.shown()).toMatchObject({ alert: null, alerts: [] });
    await rig.play(samples.slice(240));
    rig.settings.stormAlert = true;
    rig.log.refresh();
    expect([rig.alerts.length, rig.shown().alerts.length]).toEqual([1, 1]);
  });

  test('follows the fall, and leaves its deepest figure for a week', async () => {
    const samples = day([falling(3, 7), calm(5.5, SPARSE)]);
    await rig.play(samples.slice(0, 180));
    const { alert, tendency, isStormy } = rig.shown();
    expect(alert).toMatchObject({ timeMs: rig.alerts[0].timeMs, changeHpa: tendency.changeHpa });
    expect(isStormy).toBe(true);
    await rig.play(samples.slice(180));
    expect(rig.shown()).toMatchObject({
      alert: null,
      isStormy: false,
      alerts: [{ timeMs: alert.timeMs, changeHpa: expect.closeTo(-7, 0) }],
    });
    rig.nowMs += 7 * DAY_MS;
    rig.log.refresh();
    expect(rig.shown().alerts).toEqual([]);
  });

  test('one raised with the clock a year ahead is not listed once that is put right', async () => {
    await rig.play(day([falling(1.5, 10)]));
    rig.nowMs -= 365 * DAY_MS;
    rig.log.refresh();
    expect(rig.shown().alerts).toEqual([]);
  });

  test('a much worse fall that night alerts again, and each alert keeps its own worst fall', async () => {
    const samples = day(
      [falling(3, 4.8), falling(8, 2.8), falling(3, 12), falling(2, 2.6)].map((leg) => ({
        ...leg,
        everyS: 300,
      })),
    );
    await rig.play(samples.slice(0, 36));
    await rig.log.dismissWarning();
    await rig.play(samples.slice(36));
    const { alert, alerts } = rig.shown();
    expect(alerts).toMatchObject(
      [-4.8, -12].map((hpa, i) => ({
        timeMs: rig.alerts[i].timeMs,
        changeHpa: expect.closeTo(hpa, 0),
      })),
    );
    expect(alert).toBe(alerts[1]);
  });

  test('once dismissed it stays so, after a restart and after switching off and on', async () => {
    rig = await createWeatherRig(openNodeConnection());
    const samples = day([falling(8, 6)]);
    await rig.play(samples.slice(0, 240));
    await rig.log.dismissWarning();
    await rig.restart();
    rig.settings.stormAlert = false;
    await rig.play(samples.slice(240, 250));
    rig.settings.stormAlert = true;
    await rig.play(samples.slice(250));
    expect([rig.shown().alert, rig.alerts.length]).toEqual([null, 1]);
  });
});
