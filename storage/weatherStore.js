// Old rows go a few at a time, so that a few minutes with the clock years ahead can't wipe the log.
const SPARE_DELETIONS = 30;

const SAVE_ROWS = `
  INSERT INTO weather_history (time_ms, pressure_hpa, alt_m)
  SELECT value ->> 'timeMs', round(value ->> 'pressureHpa', 3), round(value ->> 'altM', 1)
  FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET pressure_hpa = excluded.pressure_hpa, alt_m = excluded.alt_m`;
const SAVE_CURVE = `
  UPDATE weather_history SET weather_hpa = round(point.value ->> 'weatherHpa', 3)
  FROM json_each(?) AS point WHERE time_ms = point.value ->> 'timeMs'`;
const PRUNE = `
  DELETE FROM weather_history WHERE time_ms IN
    (SELECT time_ms FROM weather_history WHERE time_ms < ? ORDER BY time_ms LIMIT ?)`;
const MOVE = 'UPDATE OR REPLACE weather_history SET time_ms = time_ms + ? WHERE time_ms >= ?';

export function createWeatherStore(database) {
  async function select(fields, condition, fromMs) {
    const { json } = await database.read((sql) =>
      sql.getFirstAsync(
        `SELECT json_group_array(json_object(${fields})) AS json
         FROM (SELECT * FROM weather_history WHERE time_ms >= ? AND ${condition} ORDER BY time_ms)`,
        [fromMs],
      ),
    );
    return JSON.parse(json);
  }

  return {
    /** The saved state as text, and where the log and its weather curve left off; null if none. */
    load: () =>
      database.read((sql) =>
        sql.getFirstAsync(
          `SELECT (SELECT json FROM weather_state) AS snapshot,
             (SELECT max(time_ms) FROM weather_history) AS lastLoggedMs,
             (SELECT weather_hpa FROM weather_history WHERE weather_hpa NOT NULL
              ORDER BY time_ms DESC LIMIT 1) AS lastWeatherHpa`,
          [],
        ),
      ),

    /** `moves` are steps of the clock, which the rows already stored follow first. */
    save: ({ moves, rows, curve, snapshot, keepFromMs }) =>
      database.write(async (sql) => {
        for (const { byMs, fromMs } of moves) await sql.runAsync(MOVE, [byMs, fromMs]);
        await sql.runAsync(SAVE_ROWS, [JSON.stringify(rows)]);
        if (curve.length) await sql.runAsync(SAVE_CURVE, [JSON.stringify(curve)]);
        await sql.runAsync(PRUNE, [keepFromMs, rows.length + SPARE_DELETIONS]);
        await sql.runAsync('REPLACE INTO weather_state (id, json) VALUES (1, ?)', [snapshot]);
      }),

    rows: (fromMs) =>
      select("'timeMs', time_ms, 'pressureHpa', pressure_hpa, 'altM', alt_m", 'true', fromMs),

    curve: (fromMs) =>
      select("'timeMs', time_ms, 'weatherHpa', weather_hpa", 'weather_hpa NOT NULL', fromMs),
  };
}
