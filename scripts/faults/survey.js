import { copyFileSync, existsSync, rmSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { saveFromJournal } from '../../recording/recorderJournal.js';
import { createJournalStore } from '../../storage/journalStore.js';
import { openDatabase } from '../../storage/schema.js';
import { openNodeConnection } from '../lib/nodeConnection.js';
import { numberedFix, numberOfFix } from './numberedFixes.js';

const TRACK_TABLES = ['segments', 'journal', 'points'];

const isIntact = (row) =>
  Object.entries(numberedFix(numberOfFix(row))).every(([name, value]) => row[name] === value);

/** Whether the stored points are the ones that saving the track's journal gives. */
async function matchesJournal({ key, pointCount }, points, journal) {
  let expected = [];
  const tracks = { save: (_, built) => (expected = built.points), remove() {} };
  await saveFromJournal(key, { journal, tracks });
  const outline = (list) => list.map(({ segment, timeMs }) => [segment, timeMs]);
  return pointCount === points.length && isDeepStrictEqual(outline(points), outline(expected));
}

async function surveyDatabase(sql, journal) {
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
    const rowsOf = (table) =>
      sql.getAllAsync(`SELECT * FROM ${table} WHERE trackKey = ? ORDER BY position`, [row.key]);
    const [samples, points] = [await rowsOf('journal'), await rowsOf('points')];
    const isSaved = row.status === 'saved';
    if (!samples.every(isIntact)) flaws.push(`track ${row.key} has a fix that was altered`);
    if (isSaved ? !(await matchesJournal(row, points, journal)) : points.length) {
      flaws.push(`track ${row.key} (${row.status}) has the wrong ${points.length} points`);
    }
    const content = JSON.stringify([row, points]);
    tracks.set(row.key, { isSaved, fixes: samples.map(numberOfFix), content });
  }
  return { tracks, flaws };
}

/**
 * The tracks in a file as a kill left it, and whatever in it is half-written. It reads a copy, so
 * that recovering the real file is left to the next life.
 */
export async function survey(path) {
  const copy = `${path}.copy`;
  for (const ending of ['', '-wal', '-journal']) {
    rmSync(copy + ending, { force: true });
    if (existsSync(path + ending)) copyFileSync(path + ending, copy + ending);
  }
  const connection = openNodeConnection(copy);
  try {
    const journal = createJournalStore(openDatabase(() => connection));
    // Creates the tables, if the first life was killed before it could.
    await journal.unfinished();
    return await surveyDatabase(connection, journal);
  } finally {
    await connection.closeAsync();
  }
}
