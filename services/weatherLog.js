import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { fromLevelHpa } from '../sensing/atmosphere.js';
import { createWeatherStore } from '../storage/weatherStore.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import {
  addSample,
  answer,
  calibrate,
  createBarometer,
  followClock,
  currentEstimate,
  hasNews,
  offsetHpaOf,
  openRow,
  watchForStorm,
} from '../weather/barometer.js';
import { chartRuns } from '../weather/chartRuns.js';
import { moveTimes } from '../weather/clockStep.js';
import { chartPoints, locate } from '../weather/curve.js';
import { latestChange, readOut, viewOf } from '../weather/readOut.js';
import { GAP_MS, since } from '../weather/readings.js';
import { fromSnapshot, toSnapshot } from '../weather/snapshot.js';

const KEPT_MS = 7 * DAY_MS;
// A look, or a runtime started for one batch, may end at any moment. So its first minute is
// estimated and saved again this often, and as soon as it has a fix.
const FIRST_MINUTE_EVERY_MS = 5 * SECOND_MS;
// Otherwise the tendency follows the readings this often. Pressure and altitude follow every one.
const CHANGE_EVERY_MS = 30 * SECOND_MS;

const nothingUnsaved = () => ({ moves: [], rows: [], curve: [], wasReset: false });

/** The barometer's estimate, warnings and history, kept in the database. See docs/barometer.md. */
export function createWeatherLog({ database, now, alertSettings, onAlert, onQuestion }) {
  const store = createWeatherStore(database);
  const turns = new Mutex();
  let barometer = createBarometer(0);
  let [view, change, lastUpdate, restoredMs] = [null, null, null, null];
  let unsaved = nothingUnsaved();
  const state = createStore(() => ({
    ...readOut(barometer, view, change, false, 0),
    historyFromMs: null,
    lastLoggedMs: null,
    revision: 0,
    writeFailed: false,
  }));

  function refresh() {
    const shown = state.getState();
    const next = readOut(barometer, view, change, alertSettings().stormAlert, now());
    const changed = Object.entries(next).filter(([name, value]) => !shallow(shown[name], value));
    if (changed.length) state.setState(Object.fromEntries(changed));
  }

  function estimateAfresh() {
    const estimate = currentEstimate(barometer);
    if (!estimate) return;
    view = viewOf(estimate, barometer.calibration);
    change = latestChange(barometer, estimate);
  }

  async function restore() {
    if (restoredMs !== null) return;
    const { snapshot, lastWeatherHpa, ...span } = await store.load();
    barometer = fromSnapshot(snapshot) ?? createBarometer(lastWeatherHpa ?? 0);
    [view, restoredMs, unsaved] = [null, now(), nothingUnsaved()];
    estimateAfresh();
    state.setState(span);
    refresh();
  }

  async function save() {
    // Counted from the last closed minute, so that one reading with a wild time deletes nothing.
    const keepFromMs = (barometer.settled?.minute ?? barometer.open).startMs - KEPT_MS;
    const rows = [...unsaved.rows, openRow(barometer, view.altimeter)];
    const write = () =>
      store.save({ ...unsaved, rows, snapshot: toSnapshot(barometer), keepFromMs });
    // Stored state that could not be read is not written over.
    const span = restoredMs !== null && (await write().catch(() => null));
    if (span) unsaved = nothingUnsaved();
    else for (const key of ['rows', 'curve']) unsaved[key] = since(unsaved[key], keepFromMs);
    state.setState(({ revision }) => ({ ...span, revision: revision + 1, writeFailed: !span }));
  }

  function takeIn(samples, nowMs) {
    for (const move of followClock(barometer, nowMs)) {
      const { rows, curve } = moveTimes(unsaved, move);
      unsaved = { ...unsaved, rows, curve, moves: [...unsaved.moves, move] };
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

  /** Brings the figures, the warnings and the database up to date, as far as each is due. */
  async function update(isEdit) {
    const { open, readings } = barometer;
    if (!open) return refresh();
    const [timeMs, hasFix] = [now(), readings.fixes.length > 0];
    const sinceMs = Math.abs(timeMs - lastUpdate?.timeMs);
    const isFirstMinute = open.resumed || timeMs - restoredMs < MINUTE_MS;
    const isDue =
      isEdit ||
      open.startMs !== lastUpdate?.startMs ||
      (hasFix !== lastUpdate.hasFix && (isFirstMinute || hasNews(barometer))) ||
      (isFirstMinute && sinceMs >= FIRST_MINUTE_EVERY_MS);
    if (!isDue && sinceMs < CHANGE_EVERY_MS) return refresh();

    lastUpdate = { timeMs, startMs: open.startMs, hasFix };
    if (isDue) estimateAfresh();
    else change = latestChange(barometer, view.estimate);
    const { stormAlert, stormSensitivity } = alertSettings();
    const raised = watchForStorm(barometer, view.estimate, change, stormSensitivity);
    refresh();
    if (isDue || raised.alert || raised.question) await save();
    return stormAlert && raised;
  }

  async function run(job, isEdit) {
    const raised = await turns.runExclusive(async () => {
      // With no database the live figures still work, and `writeFailed` tells of the rest.
      await restore().catch(() => {});
      job();
      return update(isEdit);
    });
    try {
      if (raised?.alert) await onAlert(raised.alert);
      if (raised?.question) await onQuestion(raised.question);
    } catch {
      // A refused notification must not stop the log; the banner still shows the warning.
    }
  }

  const edit = (job) => run(job, true);

  async function seaLevelPoints(fromMs) {
    const shiftHpa = view?.altimeter.curveToSeaLevelHpa ?? null;
    if (shiftHpa === null) return [];
    const curve = [...(await store.curve(fromMs)), ...unsaved.curve, ...chartPoints(view.estimate)];
    return since(curve, fromMs).map(({ timeMs, weatherHpa }) => ({
      timeMs,
      pressureHpa: fromLevelHpa(weatherHpa + shiftHpa),
    }));
  }

  const correctedHpa = (sensorHpa) => sensorHpa + offsetHpaOf(barometer);

  function corrected(rows) {
    for (const row of rows) row.pressureHpa = correctedHpa(row.pressureHpa);
    return rows;
  }

  return {
    state,
    refresh,
    correctedHpa,
    open: () => turns.runExclusive(restore),
    add: (samples) => run(() => takeIn(samples, now()), false),
    calibrate: (known) => edit(() => calibrate(barometer, known, now())),

    resetCalibration: () =>
      edit(() => {
        Object.assign(barometer, { calibration: null, nightFromMs: null });
        const rows = unsaved.rows.map((row) => ({ ...row, knownAltM: null }));
        unsaved = { ...unsaved, rows, wasReset: true };
      }),

    dismissAlert: () =>
      edit(() => {
        barometer.episode &&= { ...barometer.episode, isDismissed: true };
      }),

    answerQuestion: (isYes) =>
      edit(() => {
        const { question } = state.getState();
        if (question) answer(barometer, question, isYes);
      }),

    chart: (spanMs, kind) =>
      turns.runExclusive(async () => {
        const fromMs = now() - spanMs;
        return chartRuns(
          kind === 'seaLevel'
            ? await seaLevelPoints(fromMs)
            : corrected(await store.measured(fromMs, spanMs)),
        );
      }),

    history: () =>
      turns.runExclusive(async () => {
        const fromMs = now() - KEPT_MS;
        const curve = await seaLevelPoints(fromMs - GAP_MS);
        return corrected(await store.rows(fromMs)).map(({ timeMs, pressureHpa, altM }) => {
          const near = altM !== null && curve.length > 0 && locate(curve, timeMs, 'pressureHpa');
          const seaLevelHpa = near.nearestMs <= GAP_MS / 2 ? near.value : null;
          return { timeMs, pressureHpa, seaLevelHpa, altM };
        });
      }),
  };
}
