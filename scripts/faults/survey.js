import { cpSync, rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { findJournal } from '../../storage/journal.js';
import { openStorage } from '../../storage/openStorage.js';
import { createTrackBuilder } from '../../storage/trackBuilder.js';
import { createTrackLibrary } from '../../storage/trackLibrary.js';
import { TRACK_TABLES, toTrack } from '../../storage/trackRow.js';
import { meetDamage } from '../lib/damage.js';
import { nodeFiles } from '../lib/nodeConnection.js';
import { acceptRecalculations } from './damagePage.js';
import { numberedFix, numberOfFix } from './numberedFixes.js';

// Behind any rows that a track has.
const SPARE_RANGE = { pointsFrom: 1e7, pointsTo: 1e7, heightsFrom: 1e7, heightsTo: 1e7 };

const isIntact = (row) =>
  Object.entries(numberedFix(numberOfFix(row))).every(([name, value]) => row[name] === value);

async function surveyTrack(track, sql, database) {
  const { key, id, trim, status } = track;
  const outline = async ({ pointsFrom, pointsTo }, { distanceM }) => ({
    distanceM,
    points: await sql.getAllAsync(
      'SELECT segment, timeMs, lat, lon FROM points WHERE trackKey = ? AND position >= ? AND position < ?',
      [key, pointsFrom, pointsTo],
    ),
  });
  /** From the checkpoint on, or with a `range` from the journal alone. */
  async function build(range) {
    const built = await createTrackBuilder(
      database,
      await findJournal(database, key),
      range,
    ).finish();
    return built && outline(built.range, built.stats);
  }

  const samples = await sql.getAllAsync('SELECT * FROM journal WHERE trackKey = ?', [key]);
  const [isSaved, whole] = [status === 'saved', track.whole ?? track];
  const stored = await (isSaved ? outline(whole, whole) : build());
  return {
    isSaved,
    trim,
    fixes: samples.map(numberOfFix),
    isIntact: samples.every(isIntact),
    content: JSON.stringify([id, whole.startedAt, whole.durationS, whole.ascentM, stored]),
    matchesJournal: isDeepStrictEqual(stored, await build(SPARE_RANGE)),
  };
}

async function surveyDatabase(sql, database) {
  const flaws = [];
  const { integrity_check: integrity } = await sql.getFirstAsync('PRAGMA integrity_check');
  if (integrity !== 'ok') flaws.push(integrity);
  for (const table of TRACK_TABLES) {
    const stray = await sql.getFirstAsync(
      `SELECT trackKey FROM ${table} WHERE trackKey NOT IN (SELECT key FROM tracks)`,
    );
    if (stray) flaws.push(`${table} has rows of track ${stray.trackKey}, which is gone`);
  }

  const tracks = new Map();
  for (const row of await sql.getAllAsync('SELECT * FROM tracks ORDER BY key')) {
    tracks.set(row.key, await surveyTrack(toTrack(row), sql, database));
    if (!tracks.get(row.key).isIntact) flaws.push(`track ${row.key} has a fix that was altered`);
  }
  return { tracks, flaws };
}

/**
 * The tracks in the files as a kill left them, and whatever in them is half-written. It reads a
 * copy, so that recovering the real files is left to the next life.
 */
export async function survey(path) {
  const folder = `${dirname(path)}-copy`;
  cpSync(dirname(path), folder, { recursive: true, filter: (name) => !name.includes('reserve') });
  const database = openStorage(nodeFiles(join(folder, basename(path))));
  await meetDamage(database);
  await acceptRecalculations(createTrackLibrary(database));
  const connection = await database.read((sql) => sql);
  try {
    return await surveyDatabase(connection, database);
  } finally {
    await connection.closeAsync();
    rmSync(folder, { recursive: true });
  }
}
