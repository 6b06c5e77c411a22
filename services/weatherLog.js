import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { fromLevelHpa } from '../sensing/atmosphere.js';
import { createWeatherStore } from '../storage/weatherStore.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { chartRuns } from '../weather/chartRuns.js';
import { moveTimes } from '../weather/clockStep.js';
import { chartPoints } from '../weather/curve.js';
import { readOut, viewOf } from '../weather/readOut.js';
import {
  addSample,
  answer,
  calibrate,
  correctedHpa,
  createStation,
  followClock,
  hasNews,
  openRow,
  watchForStorm,
} from '../weather/station.js';
import { fromStoredState, toStoredState } from '../weather/storedState.js';
import { GAP_MS, locate, since } from '../weather/timeSeries.js';

const KEPT_MS = 7 * DAY_MS;
// A look, or a runtime started for one batch, may end at any moment. So its first minute is
// estimated and saved again this often, and as soon as it has a fix.
const URGENT_EVERY_MS = 5 * SECOND_MS;

const nothingUnsaved = () => ({ moves: [], rows: [], curve: [], wasReset: false });

/** The barometer's estimate, warnings and history, kept in the database. See docs/barometer.md. */
export function createWeatherLog({ database, now, alertSettings, onAlert, onQuestion }) {
  const store = createWeatherStore(database);
  const turns = new Mutex();
  let station = createStation(0);
  let [view, lastUpdate, restoredMs] = [null, null, null];
  let unsaved = nothingUnsaved();
  const state = createStore(() => ({
    ...readOut(station, view, false, 0),
    historyFromMs: null,
    lastLoggedMs: null,
    revision: 0,
    writeFailed: false,
  }));

  function refresh() {
    const shown = state.getState();
    const next = readOut(station, view, alertSettings().stormAlert, now());
    const changed = Object.entries(next).filter(([name, value]) => !shallow(shown[name], value));
    if (changed.length) state.setState(Object.fromEntries(changed));
  }

  async function restore() {
    if (restoredMs !== null) return;
    const { storedState, lastWeatherHpa, ...span } = await store.load();
    station = fromStoredState(storedState) ?? createStation(lastWeatherHpa ?? 0);
    [view, restoredMs, unsaved] = [station.open && viewOf(station), now(), nothingUnsaved()];
    state.setState(span);
    refresh();
  }

  async function save() {
    // Counted from the last closed minute, so that one reading with a wild time deletes nothing.
    const keepFromMs = (station.settled?.minute ?? station.open).startMs - KEPT_MS;
    const rows = [...unsaved.rows, openRow(station, view.altimeter)];
    const write = () =>
      store.save({ ...unsaved, rows, storedState: toStoredState(station), keepFromMs });
    // Stored state that could not be read is not written over.
    const span = restoredMs !== null && (await write().catch(() => null));
    if (span) unsaved = nothingUnsaved();
    else for (const key of ['rows', 'curve']) unsaved[key] = since(unsaved[key], keepFromMs);
    state.setState(({ revision }) => ({ ...span, revision: revision + 1, writeFailed: !span }));
  }

  function takeIn(samples, nowMs) {
    for (const move of followClock(station, nowMs)) {
      const { rows, curve } = moveTimes(unsaved, move);
      unsaved = { ...unsaved, rows, curve, moves: [...unsaved.moves, move] };
    }
    for (const sample of samples) {
      if (!Number.isFinite(sample?.timeMs)) continue;
      // Nothing is measured in the future: that is a wild time, or GPS ahead of the phone's clock.
      const timeMs = Math.floor(Math.min(sample.timeMs, nowMs));
      const closed = addSample(station, { ...sample, timeMs });
      if (!closed) continue;
      unsaved.rows.push(closed.row);
      unsaved.curve.push(...closed.curve);
    }
  }

  /** Brings the estimate, the warnings and the database up to date, if that is due. */
  async function update(isEdit) {
    const { open, readings } = station;
    if (!open) return;
    const [timeMs, hasFix] = [now(), readings.fixes.length > 0];
    const isUrgent = hasNews(station) || timeMs - restoredMs < MINUTE_MS;
    const isStale =
      hasFix !== lastUpdate?.hasFix || Math.abs(timeMs - lastUpdate.timeMs) >= URGENT_EVERY_MS;
    if (!isEdit && open.startMs === lastUpdate?.startMs && !(isUrgent && isStale)) return;

    lastUpdate = { timeMs, startMs: open.startMs, hasFix };
    view = viewOf(station);
    const { stormAlert, stormSensitivity } = alertSettings();
    const raised = watchForStorm(station, view, stormSensitivity);
    refresh();
    await save();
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

  function corrected(rows) {
    for (const row of rows) row.pressureHpa = correctedHpa(station, row.pressureHpa);
    return rows;
  }

  return {
    state,
    /** Between estimates, the shown figures follow the readings and the clock only by this. */
    refresh,
    correctedHpa: (sensorHpa) => correctedHpa(station, sensorHpa),
    open: () => turns.runExclusive(restore),
    add: (samples) => run(() => takeIn(samples, now()), false),
    calibrate: (known) => edit(() => calibrate(station, known, now())),

    resetCalibration: () =>
      edit(() => {
        Object.assign(station, { calibration: null, nightFromMs: null });
        const rows = unsaved.rows.map((row) => ({ ...row, knownAltM: null }));
        unsaved = { ...unsaved, rows, wasReset: true };
      }),

    dismissAlert: () =>
      edit(() => {
        station.episode &&= { ...station.episode, isDismissed: true };
      }),

    answerQuestion: (isYes) =>
      edit(() => {
        const { question } = state.getState();
        if (question) answer(station, question, isYes);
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
