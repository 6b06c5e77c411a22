import { formatDateTime } from '../utils/format.js';
import { copyReadable } from './copyReadable.js';
import { unlessDamaged } from './failure.js';
import { COMPLETE_EARLIER_ROWS } from './schema.js';

const WEATHER = ['weather_history', 'weather_state'];
const TABLES = ['tracks', 'segments', 'journal', 'points', 'heights', 'checkpoints', ...WEATHER];

const FILL_IN_SEGMENTS = `
  DELETE FROM checkpoints;
  INSERT OR IGNORE INTO segments (trackKey, segment, startMs, endMs, isClosed)
    SELECT trackKey, segment, min(timeMs), max(timeMs), 1 FROM journal GROUP BY trackKey, segment;
  INSERT OR IGNORE INTO segments (trackKey, segment, startMs, endMs, isClosed)
    SELECT key, 0, 1000 * unixepoch(startedAt), 1000 * unixepoch(startedAt), 1 FROM tracks`;

// A track has points but no checkpoint only once it is saved.
const FIND_ORPHANS = `
  SELECT trackKey AS key, min(startMs) AS startMs,
    EXISTS (SELECT 1 FROM points WHERE trackKey = segments.trackKey)
      AND trackKey NOT IN (SELECT trackKey FROM checkpoints) AS wasSaved
  FROM segments WHERE trackKey NOT IN (SELECT key FROM tracks) GROUP BY trackKey`;

/** Gives a new row to each track whose own was lost. */
async function fillInTracks(sql) {
  for (const { key, startMs, wasSaved } of await sql.getAllAsync(FIND_ORPHANS)) {
    await sql.runAsync(
      'INSERT INTO tracks (key, id, name, status, startedAt) VALUES (?, hex(randomblob(16)), ?, ?, ?)',
      [
        key,
        formatDateTime(startMs),
        wasSaved ? 'saved' : 'recording',
        new Date(startMs).toISOString(),
      ],
    );
  }
}

/**
 * Carries all that can be read on the `damaged` connection over to an empty database, and builds
 * again what the journals allow. Gives what is lost for good.
 */
export async function salvage(damaged, database) {
  // Otherwise SQLite reads nothing from a file that was cut short.
  await unlessDamaged(damaged.execAsync('PRAGMA writable_schema = ON'));
  const lost = {};
  for (const table of TABLES) lost[table] = await copyReadable(table, damaged, database);
  const hasLoss = (table) => lost[table].length > 0;
  const isLost = (table, key) => lost[table].some(([first, last]) => first <= key && key <= last);

  const rows = await database.write(async (sql) => {
    if (hasLoss('segments')) await sql.execAsync(FILL_IN_SEGMENTS);
    await fillInTracks(sql);
    // The damage may have kept the file from being migrated.
    await sql.execAsync(COMPLETE_EARLIER_ROWS);
    return sql.getAllAsync('SELECT * FROM tracks ORDER BY key');
  });

  const incompleteTracks = rows
    .filter(({ key, status }) => isLost(status === 'saved' ? 'points' : 'journal', key))
    .map(({ name }) => name);
  return {
    hasLostAll: TABLES.every(hasLoss) && !rows.length,
    incompleteTracks,
    hasLostNames: hasLoss('tracks'),
    hasLostReadings: hasLoss('journal') || hasLoss('segments'),
    hasLostWeather: WEATHER.some(hasLoss),
  };
}
