// Every SQL call and every result row crosses into native code, so rows travel as pages of JSON.
// A page of this size is handled in a few frames.
export const PAGE_ROWS = 1000;

/** Appending to, and paging through, a table of a track's numbered rows. */
export function rowTable(table, columns) {
  const count = `SELECT coalesce(max(position) + 1, 0) FROM ${table} WHERE trackKey = ?`;
  const insert = `INSERT INTO ${table} (trackKey, position, ${columns})
    SELECT ?, (${count}) + key, ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`;
  const select = `SELECT json_group_array(json_object(${columns.map((name) => `'${name}', ${name}`)})
    ORDER BY position) AS page FROM ${table} WHERE trackKey = ? AND position BETWEEN ? AND ?`;

  return {
    count: async (sql, trackKey) =>
      (await sql.getFirstAsync(`SELECT (${count}) AS rows`, [trackKey])).rows,

    async append(sql, trackKey, rows) {
      for (let first = 0; first < rows.length; first += PAGE_ROWS) {
        const page = rows.slice(first, first + PAGE_ROWS);
        const values = JSON.stringify(page.map((row) => columns.map((name) => row[name])));
        await sql.runAsync(insert, [trackKey, trackKey, values]);
      }
    },

    async *pages(database, trackKey) {
      for (let first = 0; ; first += PAGE_ROWS) {
        const { page } = await database.read((sql) =>
          sql.getFirstAsync(select, [trackKey, first, first + PAGE_ROWS - 1]),
        );
        const rows = JSON.parse(page);
        if (rows.length) yield rows;
        if (rows.length < PAGE_ROWS) return;
      }
    },
  };
}
