import { bisector, sort } from 'd3-array';

// Every SQL call and every result row crosses into native code, so rows travel as pages of JSON.
// A page of this size is handled in a few frames.
export const PAGE_ROWS = 1000;

/** A table of a track's numbered rows. A damaged file may have left holes in the numbers. */
function rowTable(table, columns) {
  const insert = `REPLACE INTO ${table} (trackKey, position, ${columns})
    SELECT ?, ? + key, ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`;
  const select = `SELECT max(position) + 1 AS next,
      json_group_array(json_object(${columns.map((name) => `'${name}', ${name}`)})) AS json
    FROM (SELECT * FROM ${table} WHERE trackKey = ? AND position >= ? AND position < ?
      ORDER BY position LIMIT ?)`;

  /** Up to `count` rows from position `first` up to `end`, and the position of the `next`. */
  async function page(database, key, first, end, count = PAGE_ROWS) {
    const row = await database.read((sql) => sql.getFirstAsync(select, [key, first, end, count]));
    return { rows: JSON.parse(row.json), next: row.next ?? end };
  }

  return {
    page,

    async *pages(database, key, first, end) {
      while (first < end) {
        const { rows, next } = await page(database, key, first, end);
        if (!rows.length) throw new Error('Some of the track’s points could not be read.');
        yield rows;
        first = next;
      }
    },

    /** Writing the same rows twice does no harm, so a write in doubt can be repeated. */
    async write(sql, key, first, rows) {
      const valuesOf = (row) => columns.map((name) => row[name]);
      for (let done = 0; done < rows.length; done += PAGE_ROWS) {
        const json = JSON.stringify(rows.slice(done, done + PAGE_ROWS).map(valuesOf));
        await sql.runAsync(insert, [key, first + done, json]);
      }
    },
  };
}

const PLACE = ['segment', 'timeMs', 'lat', 'lon', 'altM', 'speedMs', 'accuracyM'];
const SAMPLE = [...PLACE, 'altAccuracyM', 'headingDeg', 'pressureHpa'];

export const journalRows = rowTable('journal', SAMPLE);
export const pointRows = rowTable('points', [...PLACE, 'movingS']);
export const heightRows = rowTable('heights', ['segment', 'timeMs', 'altM', 'movingS']);

export const pointPages = (database, { key, pointsFrom, pointsTo }) =>
  pointRows.pages(database, key, pointsFrom, pointsTo);

const byTime = (one, other) => one.timeMs - other.timeMs;

/** A track's points and heights together, in time order. Heights are few: one fills in for a fix. */
export async function* placePages(database, track) {
  const heights = [];
  for await (const page of heightRows.pages(
    database,
    track.key,
    track.heightsFrom,
    track.heightsTo,
  ))
    heights.push(...page);
  for await (const points of pointPages(database, track)) {
    const due = heights.splice(0, bisector(byTime).right(heights, points.at(-1)));
    yield due.length ? sort(points.concat(due), byTime) : points;
  }
  if (heights.length) yield heights;
}
