import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { fromLevelHpa } from '../sensing/atmosphere.js';
import { createWeatherStore } from '../storage/weatherStore.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time.js';
import * as edits from '../weather/edits.js';
import { chartRuns, curvePoints, rowOf } from '../weather/history.js';
import { currentPressureHpa } from '../weather/readings/recentSamples.js';
import { correctedHpa, readOut } from '../weather/readOut.js';
import { NEW_STATION, addSample, watchForStorm } from '../weather/station.js';
import { fromStoredState, toStoredState } from '../weather/storedState.js';
import { GAP_MS, HISTORY_MS, locate, since } from '../weather/timeSeries.js';
import { hasNews, viewOf } from '../weather/view.js';

// A station is rebuilt from the 3 hours of its tendency, and the end of the curve stored before them.
const REBUILT_MS = 4 * HOUR_MS;
// A look, or a runtime started for one batch, may end at any moment. So its first minute is
// estimated and saved again this often, and as soon as it has a fix.
const URGENT_EVERY_MS = 5 * SECOND_MS;

const nothingUnsaved = () => ({ edits: [], rows: [], curve: [] });

/** The barometer's estimate, warnings and history, kept in the database. See docs/barometer.md. */
export function createWeatherLog({ database, now, alertSettings, onAlert, onQuestion }) {
  const store = createWeatherStore(database);
  const turns = new Mutex();
  let station = NEW_STATION;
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
    const { storedState, looks, ...span } = await store.load();
    const lastRows = () => store.rows(span.lastLoggedMs - REBUILT_MS);
    station = await fromStoredState(storedState, JSON.parse(looks), lastRows);
    [view, restoredMs, unsaved] = [station.open && viewOf(station), now(), nothingUnsaved()];
    state.setState(span);
    refresh();
  }

  async function save() {
    // Counted from the last closed minute, so that one reading with a wild time deletes nothing.
    const keepFromMs = (station.settled?.minute ?? station.open).startMs - HISTORY_MS;
    const openRow = rowOf(station.open.startMs, currentPressureHpa(station.readings), view);
    const rows = [...unsaved.rows, openRow];
    const write = () =>
      store.save({ ...unsaved, rows, storedState: toStoredState(station), keepFromMs });
    // Stored state that could not be read is not written over.
    const span = restoredMs !== null && (await write().catch(() => null));
    if (span) unsaved = nothingUnsaved();
    else for (const key of ['rows', 'curve']) unsaved[key] = since(unsaved[key], keepFromMs);
    state.setState(({ revision }) => ({ ...span, revision: revision + 1, writeFailed: !span }));
  }

  function takeIn(samples, nowMs) {
    for (const sample of samples) {
      if (!Number.isFinite(sample?.timeMs)) continue;
      // Nothing is measured in the future: that is a wild time, or GPS ahead of the phone's clock.
      const timeMs = Math.floor(Math.min(sample.timeMs, nowMs));
      const next = addSample(station, { ...sample, timeMs });
      station = next.station;
      if (next.droppedMs) unsaved.edits.push(['dropRow', next.droppedMs]);
      if (!next.row) continue;
      unsaved.rows.push(next.row);
      unsaved.curve.push(...next.curve);
    }
  }

  /** Brings the estimate, the warnings and the database up to date, if that is due. */
  async function update(isEdit) {
    const { open, readings } = station;
    if (!open) return;
    const { stormAlert, stormSensitivity } = alertSettings();
    const [timeMs, hasFix] = [now(), readings.fixes.length > 0];
    const isUrgent = hasNews(station) || timeMs - restoredMs < MINUTE_MS;
    const isStale =
      hasFix !== lastUpdate?.hasFix || Math.abs(timeMs - lastUpdate.timeMs) >= URGENT_EVERY_MS;
    const isSame = open.startMs === lastUpdate?.startMs && stormAlert === lastUpdate.stormAlert;
    if (!isEdit && isSame && !(isUrgent && isStale)) return;

    lastUpdate = { timeMs, startMs: open.startMs, hasFix, stormAlert };
    view = viewOf(station);
    const raised = stormAlert ? watchForStorm(station, view, stormSensitivity) : null;
    if (raised) station = { ...station, warnings: raised.warnings };
    refresh();
    await save();
    return raised;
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

  const edit = (change) => run(() => (station = change(station)), true);

  /** Takes a field out of the rows from `fromMs` on, stored or not. */
  function forget(editName, field, fromMs) {
    unsaved.edits.push([editName, fromMs]);
    for (const row of since(unsaved.rows, fromMs)) row[field] = null;
  }

  async function seaLevelPoints(fromMs) {
    if (!view || view.zeroHpa === null) return [];
    // What may yet turn out otherwise is not drawn, so that the past does not move.
    const live = curvePoints(view, station.looks, Infinity).filter(({ isInDoubt }) => !isInDoubt);
    const recent = [...unsaved.curve, ...live];
    const stored = (await store.curve(fromMs)).filter(
      ({ timeMs }) => !(timeMs >= recent[0]?.timeMs),
    );
    return since([...stored, ...recent], fromMs).map(({ timeMs, weatherHpa }) => ({
      timeMs,
      pressureHpa: fromLevelHpa(weatherHpa + view.zeroHpa + view.altimeter.shiftHpa),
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
    calibrate: (known) => edit(() => edits.calibrate(station, known, now())),
    dismissWarning: () => edit(edits.dismissWarning),

    resetCalibration: () =>
      edit(() => {
        forget('forgetCalibration', 'knownAltM', 0);
        return edits.resetCalibration(station);
      }),

    /** Whether the phone is as high as at the time that the question, or else the verdict, names. */
    answerHeight: (isSame) =>
      edit(() => {
        const { question, tendency } = state.getState();
        const asked = [question, tendency].find((one) => ['goneUp', 'ifLevel'].includes(one?.kind));
        return asked ? edits.answerHeight(station, asked.fromMs, isSame) : station;
      }),

    undoAnswer: () =>
      edit(() => {
        if (!station.answer) return station;
        forget('forgetLooks', 'look', station.answer.timeMs);
        return edits.undoAnswer(station);
      }),

    chart: (spanMs, kind) =>
      turns.runExclusive(async () => {
        const toMs = now();
        const points =
          kind === 'seaLevel'
            ? await seaLevelPoints(toMs - spanMs)
            : corrected(await store.measured(toMs - spanMs, spanMs));
        // A clock that was set back leaves rows ahead of it.
        return chartRuns(points.filter(({ timeMs }) => timeMs <= toMs));
      }),

    history: () =>
      turns.runExclusive(async () => {
        const fromMs = now() - HISTORY_MS;
        const curve = await seaLevelPoints(fromMs - GAP_MS);
        return corrected(await store.rows(fromMs)).map(({ timeMs, pressureHpa, ...row }) => {
          const altM = row.knownAltM ?? row.altM;
          const near = altM !== null && curve.length > 0 && locate(curve, timeMs, 'pressureHpa');
          const seaLevelHpa = near.nearestMs <= GAP_MS / 2 ? near.value : null;
          return { timeMs, pressureHpa, seaLevelHpa, altM };
        });
      }),
  };
}
