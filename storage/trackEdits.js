// Changes to a track's figures. Each takes effect in one write, or not at all, and gives false where
// it would leave too short a track.
import app from '../package.json' with { type: 'json' };
import { overviewOf, timedSlopes } from '../recording/overview.js';
import { indexTrack, statsOfPart } from '../recording/trim.js';
import { formatDateTime } from '../utils/format.js';
import { MINUTE_MS } from '../utils/time.js';
import { findJournal } from './journal.js';
import { writeOverview } from './overviewRow.js';
import { placePages, pointRows } from './rowTable.js';
import { createTrackBuilder, readCheckpoint } from './trackBuilder.js';
import { readTrack, updateTrack } from './trackRow.js';

// A saved track keeps its points where damage has taken some of its journal, or the end.
const HAS_WHOLE_JOURNAL = `SELECT count(*) FROM journal WHERE trackKey = ?
  HAVING count(*) = max(position) + 1
    AND max(timeMs) + ${MINUTE_MS} > (SELECT coalesce(max(timeMs), 0) FROM points WHERE trackKey = ?)`;

const columnsOfStats = ({ startedAtMs, endedAtMs, slopes, ...stats }) => ({
  ...stats,
  startedAt: new Date(startedAtMs).toISOString(),
  endedAt: new Date(endedAtMs).toISOString(),
  placeName: null,
});

/** The columns that show a part of a `whole` track, or all of it. Null if that is too short. */
async function columnsOfPart(database, whole, part, knownIndex) {
  const { key, id, name, status, release, ...figures } = whole;
  if (!part) return { ...figures, trim: null, whole: null };
  const trim = { fromS: Math.max(0, part.fromS), toS: Math.min(part.toS, whole.durationS) };
  const isCurrent = knownIndex?.whole.pointsFrom === whole.pointsFrom;
  const index = isCurrent ? knownIndex : await indexTrack(whole, placePages(database, whole));
  const stats = statsOfPart(index, trim);
  if (!stats) return null;
  const [first] = (await pointRows.page(database, key, stats.pointsFrom, stats.pointsTo, 1)).rows;
  return columnsOfStats({
    ...stats,
    startLat: first.lat,
    startLon: first.lon,
    trim,
    whole: figures,
  });
}

/** A name that is still the start time follows the start. */
async function updateFigures(sql, key, columns) {
  const { name, startedAt, whole } = await readTrack(sql, key);
  const isDefault = [startedAt, whole?.startedAt ?? startedAt].map(formatDateTime).includes(name);
  if (isDefault) columns.name = formatDateTime(columns.startedAt);
  await updateTrack(sql, key, columns);
}

/**
 * Keeps only `{ fromS, toS }` of the whole track, or with null restores it. The `index` that
 * previewed it saves reading the track again.
 */
export async function trim(database, { key }, part, index) {
  const track = await database.read((sql) => readTrack(sql, key));
  const columns = await columnsOfPart(database, track.whole ?? track, part, index);
  if (columns) await database.write((sql) => updateFigures(sql, key, columns));
  return Boolean(columns);
}

/** Makes a finished build the track's only one, and shows this `part` of it. */
export async function saveBuild(database, build, part) {
  if (!build) return false;
  const { key, range, stats, draft } = build;
  const whole = columnsOfStats({ ...stats, ...range, key });
  const overview = { ...overviewOf(draft, stats.segmentStarts), slopes: timedSlopes(stats) };
  const columns = await columnsOfPart(database, whole, part);
  if (!columns) return false;
  return database.write(async (sql) => {
    await updateFigures(sql, key, { ...columns, status: 'saved', release: app.version });
    if (!(await readCheckpoint(sql, key))) throw new Error('Some points are missing. Try again.');
    for (const table of ['points', 'heights']) {
      const outside = `DELETE FROM ${table} WHERE trackKey = ? AND position`;
      await sql.runAsync(`${outside} < ?`, [key, range[`${table}From`]]);
      await sql.runAsync(`${outside} >= ?`, [key, range[`${table}To`]]);
    }
    await sql.runAsync('DELETE FROM checkpoints WHERE trackKey = ?', [key]);
    await writeOverview(sql, whole, overview);
    return true;
  });
}

/** Builds a saved track again from its journal. */
export async function recalculate(database, { key }, onProgress) {
  const { whole, ...track } = await database.read((sql) => readTrack(sql, key));
  if (!(await database.read((sql) => sql.getFirstAsync(HAS_WHOLE_JOURNAL, [key, key]))))
    throw new Error('Some of its readings were lost to a damaged file.');
  // The new rows wait behind those in use, where nothing reads them.
  const pointsTo = Math.max(track.pointsTo, whole?.pointsTo ?? 0);
  const heightsTo = Math.max(track.heightsTo, whole?.heightsTo ?? 0);
  const range = { pointsFrom: pointsTo, pointsTo, heightsFrom: heightsTo, heightsTo };
  const builder = createTrackBuilder(database, await findJournal(database, key), range);
  return saveBuild(database, await builder.finish(onProgress), track.trim);
}
