import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createWeatherStore } from '../storage/weatherStore.js';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { dismiss, followStorm } from '../weather/alerts/stormAlert.js';
import { correctedHpa } from '../weather/altimeter/altimeter.js';
import { calibrate, resetCalibration } from '../weather/altimeter/calibration.js';
import { chartRuns, rowOf, seaLevelPoints } from '../weather/history.js';
import { answerHeight, undoAnswer } from '../weather/looks/answer.js';
import { readOut } from '../weather/readOut.js';
import { NEW_STATION, addSample } from '../weather/station.js';
import { VERSION, fromStoredState } from '../weather/storedState.js';
import { GAP_MS, HISTORY_MS, locate } from '../weather/timeSeries.js';
import { hasNews, viewOf, withOpenMinute } from '../weather/view.js';

// A look, or a runtime started for one batch, may end at any moment. So its first minute is
// estimated and saved again this often, and as soon as it has a fix.
const URGENT_EVERY_MS = 5 * SECOND_MS;

/** The barometer's estimate, warnings and history, kept in the database. See docs/barometer.md. */
export function createWeatherLog({ database, now, alertSettings, onWarning }) {
  const store = createWeatherStore(database);
  const turns = new Mutex();
  let [station, view, viewKey, restoredMs] = [NEW_STATION, null, null, null];
  const stored = { historyFromMs: null, revision: 0, writeFailed: false };
  const state = createStore(() => ({ ...readOut(station, view, false, 0), ...stored }));
  const corrected = (sensorHpa) => correctedHpa(station.calibration, sensorHpa);

  function refresh() {
    const shown = state.getState();
    const next = readOut(station, view, alertSettings().stormAlert, now());
    const changed = Object.entries(next).filter(([name, value]) => !shallow(shown[name], value));
    if (changed.length) state.setState(Object.fromEntries(changed));
  }

  async function restore() {
    if (restoredMs !== null) return;
    const { storedState, looks, historyFromMs } = await store.load();
    station = await fromStoredState(storedState, looks, store.lastRows);
    [view, restoredMs] = [station.open && viewOf(station), now()];
    state.setState({ historyFromMs });
    refresh();
  }

  async function save() {
    // Counted from the last closed minute, so that one reading with a wild time deletes nothing.
    const keepFromMs = (station.settled?.minute ?? station.open).startMs - HISTORY_MS;
    const kept = (items) => items.filter(({ timeMs }) => timeMs >= keepFromMs);
    const { unsaved, looks, ...barometer } = station;
    const write = () => store.save(unsaved, { version: VERSION, barometer }, keepFromMs);
    // Stored state that could not be read is not written over.
    const span = restoredMs !== null && (await write().catch(() => null));
    const left = span ? NEW_STATION.unsaved : { ...unsaved, rows: kept(unsaved.rows) };
    station = { ...station, looks: kept(looks), unsaved: left };
    state.setState(({ revision }) => ({ ...span, revision: revision + 1, writeFailed: !span }));
  }

  /** Brings the estimate, the warnings and the database up to date, if that is due. */
  async function update(isEdit) {
    const { open, readings } = station;
    const { stormAlert, stormSensitivity } = alertSettings();
    const isUrgent = hasNews(station) || now() - restoredMs < MINUTE_MS;
    const beat = Math.floor((now() - open.startMs) / URGENT_EVERY_MS);
    const key = String([open.startMs, stormAlert, isUrgent && [beat, readings.fixes.length > 0]]);
    if (!isEdit && key === viewKey) return;

    [view, viewKey] = [viewOf(station), key];
    const canTell = stormAlert && !view.look.isInCabin && (view.look.gps || !view.isEarly);
    const { raised, ...warnings } = canTell
      ? followStorm(station.warnings, view, stormSensitivity)
      : station.warnings;
    station = { ...station, warnings };
    refresh();
    await save();
    return raised;
  }

  async function run(nextStation, isEdit = true) {
    const raised = await turns.runExclusive(async () => {
      // With no database the live figures still work, and `writeFailed` tells of the rest.
      await restore().catch(() => {});
      station = nextStation(station);
      return station.open && update(isEdit);
    });
    // A refused notification must not stop the log; the banner still shows the warning.
    if (raised) await onWarning(...raised).catch(() => {});
  }

  // Nothing is measured in the future: that is a wild time, or GPS ahead of the phone's clock.
  const takeIn = (earlier, sample) =>
    Number.isFinite(sample?.timeMs)
      ? addSample(earlier, { ...sample, timeMs: Math.floor(Math.min(sample.timeMs, now())) })
      : earlier;

  /** The stored rows as shown, with the open minute's, which is stored only once the next bears it out. */
  function shownRows(saved) {
    const isOpen = now() - station.open?.startMs <= GAP_MS;
    const newest = isOpen && rowOf(withOpenMinute(station), station.calibration);
    const rows = newest ? [...saved.filter((row) => row.timeMs < newest.timeMs), newest] : saved;
    return rows.map((row) => ({ ...row, pressureHpa: corrected(row.pressureHpa) }));
  }

  function atSeaLevel(rows) {
    if (!view) return [];
    const { zeroHpa, shiftHpa } = view.altimeter;
    return seaLevelPoints(rows, [...station.looks, { ...view.look, zeroHpa }], shiftHpa);
  }

  return {
    state,
    /** Between estimates, the shown figures follow the readings and the clock only by this. */
    refresh,
    correctedHpa: corrected,
    open: () => turns.runExclusive(restore),
    add: (samples) => run(() => samples.reduce(takeIn, station), false),
    calibrate: (known) => run(() => calibrate(station, known, now())),
    resetCalibration: () => run(resetCalibration),
    dismissWarning: () => run(() => ({ ...station, warnings: dismiss(station.warnings) })),
    undoAnswer: () => run(() => (station.answer ? undoAnswer(station) : station)),

    /** Whether the phone is as high as at the time that the question, or else the verdict, names. */
    answerHeight: (isSame) =>
      run(() => {
        const { question, tendency } = state.getState();
        const asked = [question, tendency].find((one) => ['goneUp', 'ifLevel'].includes(one?.kind));
        return asked ? answerHeight(station, view.look, asked.fromMs, isSame) : station;
      }),

    async chart(spanMs, kind) {
      const rows = shownRows(await store.chartRows(kind, now() - spanMs, now()));
      return chartRuns(kind === 'seaLevel' ? atSeaLevel(rows) : rows);
    },

    async history() {
      const rows = shownRows(await store.rowsSince(now() - HISTORY_MS));
      const curve = atSeaLevel(rows);
      return rows.map(({ timeMs, pressureHpa, ...row }) => {
        const altM = row.knownAltM ?? row.altM;
        // Formats 1 and 2 stored the curve in every fifth row.
        const near = altM !== null && curve.length > 0 && locate(curve, timeMs, 'pressureHpa');
        const seaLevelHpa = near.nearestMs <= GAP_MS / 2 ? near.value : null;
        return { timeMs, pressureHpa, seaLevelHpa, altM };
      });
    },
  };
}
