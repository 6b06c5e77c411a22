import { cpSync, rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { openJournal } from '../../recording/recorderJournal.js';
import { finishTrack } from '../../recording/trackBuilder.js';
import { createJournalStore } from '../../storage/journalStore.js';
import { openStorage } from '../../storage/openStorage.js';
import { createBuildStore } from '../../storage/buildStore.js';
import { toTrack, wholeColumnsOf } from '../../storage/trackRow.js';
import { meetDamage } from '../lib/damage.js';
import { nodeFiles } from '../lib/nodeConnection.js';
import { numberedFix, numberOfFix } from './numberedFixes.js';

const TRACK_TABLES = ['segments', 'journal', 'points', 'heights', 'checkpoints'];

const isIntact = (row) =>
  Object.entries(numberedFix(numberOfFix(row))).every(([name, value]) => row[name] === value);

const outline = (points) =>
  points.map(({ segment, timeMs, lat, lon }) => [segment, timeMs, lat, lon]);

/** The points and distance that a journal gives, going on from `checkpoint` if there is one. */
async function build(journal, checkpoint) {
  const built = { points: [], distanceM: null };
  async function store({ points }, { distanceM }) {
    Object.assign(built, { points: built.points.concat(outline(points)), distanceM });
  }
  await finishTrack(journal, { loadCheckpoint: async () => checkpoint, store, finish: store });
  return built;
}

async function surveyTrack(track, database) {
  const rowsOf = (table, key) =>
    database.read((sql) =>
      sql.getAllAsync(`SELECT * FROM ${table} WHERE trackKey = ? ORDER BY position`, [key]),
    );
  const journals = createJournalStore(database);
  const journal = openJournal(await journals.find(track.key), journals);
  const [samples, points] = [await rowsOf('journal', track.key), await rowsOf('points', track.key)];
  const isSaved = track.status === 'saved';

  const isAsBuilt = async ({ distanceM }) =>
    isDeepStrictEqual(await build(journal), { points: outline(points), distanceM });

  async function goesOnAsBuilt() {
    const checkpoint = await createBuildStore(database).ofRecording(journal).loadCheckpoint();
    const rest = await build(journal, checkpoint);
    if (checkpoint) rest.points = outline(points).concat(rest.points);
    return isDeepStrictEqual(rest, await build(journal));
  }

  return {
    isSaved,
    trim: track.trim,
    fixes: samples.map(numberOfFix),
    isIntact: samples.every(isIntact),
    content: JSON.stringify([track.id, wholeColumnsOf(track), points]),
    matchesJournal: isSaved ? await isAsBuilt(track.whole ?? track) : await goesOnAsBuilt(),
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
    tracks.set(row.key, await surveyTrack(toTrack(row), database));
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
  const connection = await database.read((sql) => sql);
  try {
    return await surveyDatabase(connection, database);
  } finally {
    await connection.closeAsync();
    rmSync(folder, { recursive: true });
  }
}
