import { Mutex } from 'async-mutex';
import { openJournal } from '../recording/recorderJournal.js';
import { finishTrack } from '../recording/trackBuilder.js';
import { indexTrack, statsOfPart } from '../recording/trim.js';
import { formatDateTime } from '../utils/format.js';
import { MINUTE_MS } from '../utils/time.js';
import { builtColumns, saveBuilt, writeRows } from './buildStore.js';
import { createJournalStore } from './journalStore.js';
import { deleteOtherOverviews } from './overviewRow.js';
import { placePages, pointRows } from './rowTable.js';
import { columnsOfStats, readTrack, updateTrack, wholeColumnsOf } from './trackRow.js';

// Release 1.1 kept a saved track's points where damage had taken some of its journal, or the end.
const HAS_WHOLE_JOURNAL = `SELECT count(*) FROM journal WHERE trackKey = ?
  HAVING count(*) = max(position) + 1
    AND max(timeMs) + ${MINUTE_MS} > (SELECT max(timeMs) FROM points WHERE trackKey = ?)`;

async function readSaved(sql, trackKey) {
  const track = await readTrack(sql, 'saved', 'key', trackKey);
  if (!track) throw new Error('This track has been deleted.');
  return track;
}

/** A name that is still the start time follows the start. */
async function updateFigures(sql, trackKey, columns) {
  const { name, startedAt, whole } = await readSaved(sql, trackKey);
  const isDefault = [startedAt, whole?.startedAt ?? startedAt].map(formatDateTime).includes(name);
  await updateTrack(sql, trackKey, {
    ...columns,
    name: isDefault ? formatDateTime(columns.startedAt) : name,
  });
}

/** Changes to a saved track's figures, one at a time. Each takes effect in one write, or not at all. */
export function createTrackEdits(database) {
  const journals = createJournalStore(database);
  const turns = new Mutex();
  const inTurn =
    (edit) =>
    ({ key }, ...values) =>
      turns.runExclusive(async () =>
        edit(await database.read((sql) => readSaved(sql, key)), ...values),
      );

  /** The columns that show a part of a `whole` track, or all of it. Null if that is too short. */
  async function columnsOfPart(whole, part, knownIndex) {
    if (!part) return { ...wholeColumnsOf(whole), trim: null, whole: null };
    const trim = { fromS: Math.max(0, part.fromS), toS: Math.min(part.toS, whole.durationS) };
    const isCurrent = knownIndex?.whole.pointsFrom === whole.pointsFrom;
    const index = isCurrent ? knownIndex : await indexTrack(whole, placePages(database, whole));
    const stats = statsOfPart(index, trim);
    if (!stats) return null;
    const { rows } = await pointRows.page(database, whole.key, stats.pointsFrom, 1);
    const columns = columnsOfStats({ ...stats, startLat: rows[0].lat, startLon: rows[0].lon });
    return { ...columns, trim, whole: wholeColumnsOf(whole), placeName: null };
  }

  return {
    /**
     * Keeps only `{ fromS, toS }` of the whole track, or with null restores it. False if that part is
     * too short for a track. The `index` that previewed it saves reading the track again.
     */
    trim: inTurn(async (track, part, index) => {
      const { key } = track;
      const columns = await columnsOfPart(track.whole ?? track, part, index);
      if (!columns) return false;
      await database.write(async (sql) => {
        await updateFigures(sql, key, columns);
        await deleteOtherOverviews(sql, track.whole ?? track);
      });
      return true;
    }),

    /** Builds a track again from its journal. False if it, or its trim, would then be too short. */
    recalculate: inTurn(async (track, onProgress) => {
      const { key, whole } = track;
      if (!(await database.read((sql) => sql.getFirstAsync(HAS_WHOLE_JOURNAL, [key, key]))))
        throw new Error('Some of its readings were lost to a damaged file.');
      // The new rows wait behind those in use, where nothing reads them.
      const start = {
        points: Math.max(track.pointsTo, whole?.pointsTo ?? 0),
        heights: Math.max(track.heightsTo, whole?.heightsTo ?? 0),
      };
      const store = (rows) =>
        database.write((sql) => readSaved(sql, key).then(() => writeRows(sql, key, rows, start)), {
          isSynced: false,
        });
      let columns = null;

      async function finish(rows, stats, overview) {
        await store(rows);
        const built = { ...builtColumns(rows, stats, start), key };
        columns = await columnsOfPart(built, track.trim);
        if (!columns) return;
        await database.write(async (sql) => {
          await updateFigures(sql, key, columns);
          await saveBuilt(sql, built, stats, overview);
        });
      }

      const journal = openJournal(await journals.find(key), journals);
      await finishTrack(
        journal,
        { loadCheckpoint: async () => null, store, finish },
        { onProgress },
      );
      return columns !== null;
    }),
  };
}
