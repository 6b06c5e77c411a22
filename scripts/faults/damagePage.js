import Sqlite from 'better-sqlite3';
import { openStorage } from '../../storage/openStorage.js';
import { nodeFiles } from '../lib/nodeConnection.js';
import { meetDamage, zeroPage } from '../lib/damage.js';

const TABLES = ['journal', 'points'];

/** A rejection handler for an edit of a track that damage has taken rows from. */
export function unlessRowsAreLost(error) {
  if (!/could not be read|readings were lost/.test(error.message)) throw error;
}

/** As a user would, who is offered it on a track whose rebuild a kill cut short. */
export async function acceptRecalculations(library) {
  for (const { id } of await library.list()) {
    const track = await library.find(id);
    if (!track.release) await library.recalculate(track).catch(unlessRowsAreLost);
  }
}

/** Zeroes a page of the journal or the points. Gives the journal's rows that went with it. */
export async function damagePage(path, pick) {
  const database = openStorage(nodeFiles(path));
  await meetDamage(database);
  const connection = await database.read((sql) => sql);
  const { file } = await connection.getFirstAsync('PRAGMA database_list');
  const rows = await connection.getAllAsync('SELECT trackKey, position, timeMs FROM journal');
  await connection.closeAsync();
  zeroPage(file, (pages) => pick(pages.filter(({ name }) => TABLES.includes(name))));

  const sqlite = new Sqlite(file);
  const select = sqlite.prepare(`SELECT * FROM journal
    WHERE (trackKey, position) >= (:trackKey, :position) ORDER BY trackKey, position LIMIT 1`);
  const lost = rows.filter((row) => {
    try {
      return !select.get(row);
    } catch {
      return true;
    }
  });
  sqlite.close();
  return lost;
}
