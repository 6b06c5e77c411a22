import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { overviewFromRows } from '../recording/overviewFromRows.js';
import { indexTrack, rowsOfPart } from '../recording/trim.js';
import { readOverview, writeOverview } from './overviewRow.js';
import { placePages, pointPages } from './rowTable.js';
import { recalculate, saveBuild, trim } from './trackEdits.js';
import { TRACK_TABLES, toTrack, updateTrack } from './trackRow.js';

const LIST = `SELECT key, id, name, startedAt, placeName, distanceM, durationS, ascentM,
  pointsFrom, pointsTo FROM tracks WHERE status = 'saved' ORDER BY key DESC`;
const FIND = "SELECT * FROM tracks WHERE status = 'saved' AND id = ?";

async function deleteTrack(sql, key) {
  for (const table of TRACK_TABLES)
    await sql.runAsync(`DELETE FROM ${table} WHERE trackKey = ?`, [key]);
  await sql.runAsync('DELETE FROM tracks WHERE key = ?', [key]);
}

/** Saved tracks, as the screens use them. `state.revision` goes up whenever one changes. */
export function createTrackLibrary(database, places) {
  const state = createStore(() => ({ revision: 0 }));
  const edits = new Mutex();
  const announce = () => state.setState(({ revision }) => ({ revision: revision + 1 }));
  const change = (job) => database.write(job).then(announce);
  const edit = (job, ...values) =>
    edits.runExclusive(() => job(database, ...values)).finally(announce);
  const select = (text, values) =>
    database.read(async (sql) => (await sql.getAllAsync(text, values)).map(toTrack));
  const find = async (id) => (await select(FIND, [id]))[0] ?? null;
  const storedOverview = (track) => database.read((sql) => readOverview(sql, track));

  database.state.subscribe(({ damage }, last) => {
    if (damage === last.damage) return;
    announce();
    for (const key of damage?.keysToRebuild ?? []) edit(recalculate, { key }).catch(() => {});
  });

  return {
    state,
    /** Newest first, with only what a row shows and an export needs. */
    list: () => select(LIST),
    find,
    pagesOf: (track) => pointPages(database, track),

    /** With its `overview` if that is stored, and otherwise null in its place. */
    async findWithOverview(id) {
      const track = await find(id);
      return track && { ...track, overview: await storedOverview(track) };
    },

    /** The thinned lines for a track's map and chart. */
    async overview(track) {
      const stored = await storedOverview(track);
      if (stored) return stored;
      const built = await overviewFromRows(track, placePages(database, track));
      // On a full disk they are worked out again the next time.
      database
        .write((sql) => writeOverview(sql, track, built), { isSynced: false })
        .catch(() => {});
      return built;
    },

    /** What Trim previews a whole track's parts from. */
    index: (whole) => indexTrack(whole, placePages(database, whole)),

    /** A finer overview of only a part, in the whole track's time. */
    closeUp(index, part) {
      const rows = { ...index.whole, ...rowsOfPart(index, part) };
      return overviewFromRows(index.whole, placePages(database, rows));
    },

    /** Looks up a missing place name. A failure leaves it for the next time the track is opened. */
    async namePlace(id) {
      const track = await find(id).catch(() => null);
      if (!track || track.placeName !== null) return;
      const placeName = await places.nameTrack(track.startLat, track.startLon);
      if (placeName)
        await change((sql) => updateTrack(sql, track.key, { placeName })).catch(() => {});
    },

    save: (build) => saveBuild(database, build).finally(announce),
    trim: (track, part, index) => edit(trim, track, part, index),
    recalculate: (track, onProgress) => edit(recalculate, track, onProgress),
    rename: ({ key }, name) => change((sql) => updateTrack(sql, key, { name })),
    remove: ({ key }) => change((sql) => deleteTrack(sql, key)),
  };
}
