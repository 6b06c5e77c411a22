import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { createWeatherStore } from '../storage/weatherStore.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import {
  addSample,
  anchorCurve,
  calibrate,
  createBarometer,
  currentEstimate,
  followClock,
  offsetHpaOf,
  readOut,
  rowOf,
  watchForStorm,
} from '../weather/barometer.js';
import { chartRuns } from '../weather/chartRuns.js';
import { weatherCurve } from '../weather/estimate.js';

const KEPT_MS = 7 * DAY_MS;
const GLANCE_SAVE_MS = 5 * SECOND_MS;

export function createWeatherLog({ database, now, alertSettings, onAlert }) {
  const store = createWeatherStore(database);
  const turns = new Mutex();
  let barometer = createBarometer(0);
  let estimate = null;
  let unsaved = { moves: [], rows: [], curve: [] };
  let savedMs = 0;
  const state = createStore(() => ({
    ...readOut(barometer, null, 0),
    lastLoggedMs: null,
    writeFailed: false,
  }));

  function refresh() {
    const next = readOut(barometer, estimate, now());
    const { tendency } = state.getState();
    state.setState(shallow(tendency, next.tendency) ? { ...next, tendency } : next);
  }

  function reckon() {
    estimate = currentEstimate(barometer);
    if (estimate) anchorCurve(barometer, estimate);
  }

  async function save() {
    if (!estimate) return;
    savedMs = now();
    const row = rowOf(barometer, estimate);
    try {
      await store.save({
        ...unsaved,
        rows: [...unsaved.rows, row],
        stateJson: JSON.stringify(barometer),
        keepFromMs: now() - KEPT_MS,
      });
      unsaved = { moves: [], rows: [], curve: [] };
      state.setState({ lastLoggedMs: row.timeMs, writeFailed: false });
    } catch {
      state.setState({ writeFailed: true });
    }
  }

  const change = (job) =>
    turns.runExclusive(async () => {
      job();
      reckon();
      refresh();
      await save();
    });

  async function seaLevelCurve(fromMs) {
    if (barometer.seaLevelBaseHpa === null) return [];
    return [...(await store.curve(fromMs)), ...weatherCurve(estimate)]
      .filter((p) => p.timeMs >= fromMs)
      .map((p) => ({ timeMs: p.timeMs, pressureHpa: p.weatherHpa + barometer.seaLevelBaseHpa }));
  }

  return {
    state,
    refresh,
    open: () =>
      turns.runExclusive(async () => {
        const { stateJson, lastLoggedMs, lastWeatherHpa } = await store.load();
        try {
          barometer = JSON.parse(stateJson);
          reckon();
        } catch {
          barometer = createBarometer(lastWeatherHpa ?? 0);
          reckon();
        }
        state.setState({ lastLoggedMs });
        refresh();
      }),
    add: (samples) =>
      turns.runExclusive(async () => {
        const nowMs = now();
        const openMs = barometer.open?.startMs;
        const move = followClock(barometer, nowMs);
        if (move) unsaved.moves.push(move);
        for (const sample of samples) {
          const closed = addSample(barometer, {
            ...sample,
            timeMs: Math.round(Math.min(sample.timeMs, nowMs)),
          });
          if (closed) {
            unsaved.rows.push(closed.row);
            unsaved.curve.push(...closed.curve);
          }
        }
        reckon();
        const alert = watchForStorm(barometer, estimate, alertSettings(), nowMs);
        refresh();
        if (
          alert ||
          barometer.open?.startMs !== openMs ||
          (barometer.open?.resumed && nowMs - savedMs >= GLANCE_SAVE_MS)
        )
          await save();
        if (alert) await onAlert(alert);
      }),
    calibrate: (known) => change(() => calibrate(barometer, known, now())),
    resetCalibration: () =>
      change(() => {
        barometer.calibration = null;
      }),
    dismissAlert: () =>
      change(() => {
        if (barometer.episode) barometer.episode.dismissed = true;
      }),
    async chart(spanMs, kind) {
      const fromMs = now() - spanMs;
      if (kind === 'seaLevel') return chartRuns(await seaLevelCurve(fromMs));
      return chartRuns(
        (await store.rows(fromMs)).map((r) => ({
          timeMs: r.timeMs,
          pressureHpa: r.pressureHpa + offsetHpaOf(barometer),
        })),
      );
    },
    history: async () =>
      (await store.rows(now() - KEPT_MS)).map((r) => ({ ...r, seaLevelHpa: null })),
  };
}
