import { sort } from 'd3-array';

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

  /** Up to `count` rows from position `first` on, and the `next` position: null if there were none. */
  async function page(database, trackKey, first, count, end = Number.MAX_SAFE_INTEGER) {
    const { json, next } = await database.read((sql) =>
      sql.getFirstAsync(select, [trackKey, first, end, count]),
    );
    return { rows: JSON.parse(json), next };
  }

  return {
    page,

    async *pages(database, trackKey, first, end) {
      while (first < end) {
        const { rows, next } = await page(database, trackKey, first, PAGE_ROWS, end);
        if (!rows.length) throw new Error('Some of the track’s points could not be read.');
        yield rows;
        first = next;
      }
    },

    /** Writing the same rows twice does no harm, so a write in doubt can be repeated. */
    async write(sql, trackKey, first, rows) {
      for (let done = 0; done < rows.length; done += PAGE_ROWS) {
        const values = rows
          .slice(done, done + PAGE_ROWS)
          .map((row) => columns.map((name) => row[name]));
        await sql.runAsync(insert, [trackKey, first + done, JSON.stringify(values)]);
      }
    },
  };
}

const PLACE = ['segment', 'timeMs', 'lat', 'lon', 'altM', 'speedMs', 'accuracyM'];

export const journalRows = rowTable('journal', [
  ...PLACE,
  'altAccuracyM',
  'headingDeg',
  'pressureHpa',
]);
export const pointRows = rowTable('points', [...PLACE, 'movingS']);
export const heightRows = rowTable('heights', ['segment', 'timeMs', 'altM', 'movingS']);

export const pointPages = (database, { key, pointsFrom, pointsTo }) =>
  pointRows.pages(database, key, pointsFrom, pointsTo);

/** A track's points and heights together, in time order. */
export async function* placePages(database, track) {
  const heightPages = heightRows.pages(database, track.key, track.heightsFrom, track.heightsTo);
  let heights = [];
  for await (const points of pointPages(database, track)) {
    const isLater = ({ timeMs }) => timeMs > points.at(-1).timeMs;
    while (!heights.length || !isLater(heights.at(-1))) {
      const { done, value } = await heightPages.next();
      if (done) break;
      heights.push(...value);
    }
    const due = heights.filter((height) => !isLater(height));
    heights = heights.slice(due.length);
    yield due.length ? sort(points.concat(due), (one, other) => one.timeMs - other.timeMs) : points;
  }
  if (heights.length) yield heights;
  yield* heightPages;
}
