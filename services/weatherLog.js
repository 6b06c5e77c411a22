import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createWeatherStore } from '../storage/weatherStore.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import {
  addSample,
  calibrate,
  createBarometer,
  currentEstimate,
  followClock,
  offsetHpaOf,
  rowOf,
  watchForStorm,
} from '../weather/barometer.js';
import { chartRuns } from '../weather/chartRuns.js';
import { moveTimes } from '../weather/clockStep.js';
import { anchorCurve, readOut } from '../weather/readOut.js';
import { GAP_MS, since } from '../weather/readings.js';
import { fromSnapshot, toSnapshot } from '../weather/snapshot.js';
import { liveCurve, valueAt } from '../weather/tendency.js';

const KEPT_MS = 7 * DAY_MS;
// A glance, or a runtime started for one batch, may end at any moment, so its first minute is
// saved again this often, and as soon as it has a fix.
const FIRST_MINUTE_SAVE_MS = 5 * SECOND_MS;

// A filter step is most of a sample's cost, and neither weather nor GPS error moves this fast.
// Pressure and altitude still follow every reading.
const RECKON_EVERY_MS = 5 * SECOND_MS;

const nothingUnsaved = () => ({ moves: [], rows: [], curve: [] });

/** The barometer's estimate, alert and history, kept in the database. See docs/barometer.md. */
export function createWeatherLog({ database, now, alertSettings, onAlert }) {
  const store = createWeatherStore(database);
  const turns = new Mutex();
  let barometer = createBarometer(0);
  let estimate = null;
  let reckonedMs = null;
  let restoredMs = null;
  let unsaved = nothingUnsaved();
  let lastSave = null;
  const state = createStore(() => ({
    ...readOut(barometer, estimate, 0),
    lastLoggedMs: null,
    writeFailed: false,
  }));

  function refresh() {
    const [shown, next] = [state.getState(), readOut(barometer, estimate, now())];
    if (shallow(shown.tendency, next.tendency)) next.tendency = shown.tendency;
    if (next.alert && !alertSettings().stormAlert) next.alert = null;
    if (!shallow(shown, { ...shown, ...next })) state.setState(next);
  }

  function reckon() {
    [estimate, reckonedMs] = [currentEstimate(barometer), now()];
    if (estimate) anchorCurve(barometer, estimate);
  }

  async function restore() {
    if (restoredMs !== null) return;
    const { snapshot, lastLoggedMs, lastWeatherHpa } = await store.load();
    barometer = fromSnapshot(snapshot) ?? createBarometer(lastWeatherHpa ?? 0);
    [restoredMs, unsaved] = [now(), nothingUnsaved()];
    reckon();
    state.setState({ lastLoggedMs });
    refresh();
  }

  const isFirstMinute = () => barometer.open.resumed || now() - restoredMs < MINUTE_MS;

  const isReckoningDue = () =>
    !estimate ||
    estimate.minute.startMs !== barometer.open.startMs ||
    isFirstMinute() ||
    Math.abs(now() - reckonedMs) >= RECKON_EVERY_MS;

  function isSaveDue() {
    const { startMs, place } = estimate.minute;
    if (startMs !== lastSave?.minute.startMs) return true;
    const hasNewFix = place !== null && lastSave.minute.place === null;
    return isFirstMinute() && (hasNewFix || now() - lastSave.timeMs >= FIRST_MINUTE_SAVE_MS);
  }

  async function save() {
    if (!estimate) return;
    lastSave = { timeMs: now(), minute: estimate.minute };
    // Counted from the last closed minute, so that one reading with a wild time deletes nothing.
    const keepFromMs = (barometer.settled ?? estimate).minute.startMs - KEPT_MS;
    const row = rowOf(barometer, estimate);
    // Stored state that could not be read is not written over.
    const saved =
      restoredMs !== null &&
      (await store
        .save({
          ...unsaved,
          rows: [...unsaved.rows, row],
          snapshot: toSnapshot(barometer),
          keepFromMs,
        })
        .then(
          () => true,
          () => false,
        ));
    if (saved) {
      unsaved = nothingUnsaved();
      state.setState({ lastLoggedMs: row.timeMs, writeFailed: false });
    } else {
      for (const key of ['rows', 'curve']) unsaved[key] = since(unsaved[key], keepFromMs);
      state.setState({ writeFailed: true });
    }
  }

  function takeIn(samples, nowMs) {
    for (const move of followClock(barometer, nowMs)) {
      moveTimes([...unsaved.rows, ...unsaved.curve], move);
      unsaved.moves.push(move);
    }
    for (const sample of samples) {
      if (!Number.isFinite(sample?.timeMs)) continue;
      // Nothing is measured in the future: that is a wild time, or GPS ahead of the phone's clock.
      const timeMs = Math.floor(Math.min(sample.timeMs, nowMs));
      const closed = addSample(barometer, { ...sample, timeMs });
      if (!closed) continue;
      unsaved.rows.push(closed.row);
      unsaved.curve.push(...closed.curve);
    }
  }

  async function add(samples) {
    const alert = await turns.runExclusive(async () => {
      // With no database the live figures still work, and `writeFailed` tells of the rest.
      await restore().catch(() => {});
      const nowMs = now();
      takeIn(samples, nowMs);
      const isDue = isReckoningDue();
      if (isDue) reckon();
      const raised = isDue && watchForStorm(barometer, estimate, alertSettings(), nowMs);
      refresh();
      if (raised || (estimate && isSaveDue())) await save();
      return raised;
    });
    try {
      if (alert) await onAlert(alert);
    } catch {
      // A refused notification must not stop the log; the banner still shows the alert.
    }
  }

  async function edit(change) {
    change();
    reckon();
    refresh();
    await turns.runExclusive(save);
  }

  async function seaLevelPoints(fromMs) {
    const baseHpa = barometer.seaLevelBaseHpa;
    if (baseHpa === null) return [];
    const curve = [...(await store.curve(fromMs)), ...unsaved.curve, ...liveCurve(estimate)];
    return since(curve, fromMs).map(({ timeMs, weatherHpa }) => ({
      timeMs,
      pressureHpa: weatherHpa + baseHpa,
    }));
  }

  async function measuredRows(fromMs) {
    const [rows, offsetHpa] = [await store.rows(fromMs), offsetHpaOf(barometer)];
    for (const row of rows) row.pressureHpa += offsetHpa;
    return rows;
  }

  return {
    state,
    add,
    refresh,
    open: () => turns.runExclusive(restore),

    calibrate: (known) => edit(() => calibrate(barometer, known, now())),

    resetCalibration: () =>
      edit(() => {
        barometer.calibration = null;
      }),

    dismissAlert: () =>
      edit(() => {
        barometer.episode &&= { ...barometer.episode, dismissed: true };
      }),

    chart: (spanMs, kind) =>
      turns.runExclusive(async () => {
        const read = kind === 'seaLevel' ? seaLevelPoints : measuredRows;
        const runs = chartRuns(await read(now() - spanMs));
        return runs.map((run) => run.map(({ timeMs, pressureHpa }) => ({ timeMs, pressureHpa })));
      }),

    history: () =>
      turns.runExclusive(async () => {
        const fromMs = now() - KEPT_MS;
        const curve = await seaLevelPoints(fromMs - GAP_MS);
        return (await measuredRows(fromMs)).map(({ timeMs, pressureHpa, altM }) => ({
          timeMs,
          pressureHpa,
          seaLevelHpa: altM === null ? null : valueAt(curve, 'pressureHpa', timeMs, GAP_MS / 2),
          altM,
        }));
      }),
  };
}
