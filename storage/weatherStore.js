// Old rows go a few at a time, so that a few minutes with the clock years ahead can't wipe the log.
const SPARE_DELETIONS = 30;

const SAVE_ROWS = `
  INSERT INTO weather_history (time_ms, pressure_hpa, alt_m, known_alt_m, look)
  SELECT value ->> 'timeMs', round(value ->> 'pressureHpa', 3), round(value ->> 'altM', 1),
    round(value ->> 'knownAltM', 1), value ->> 'look'
  FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET pressure_hpa = excluded.pressure_hpa, alt_m = excluded.alt_m,
    known_alt_m = excluded.known_alt_m, look = excluded.look`;
const SAVE_CURVE = `
  UPDATE weather_history SET weather_hpa = round(point.value ->> 'weatherHpa', 3)
  FROM json_each(?) AS point WHERE time_ms = point.value ->> 'timeMs'`;
const PRUNE = `
  DELETE FROM weather_history WHERE time_ms IN
    (SELECT time_ms FROM weather_history WHERE time_ms < ? ORDER BY time_ms LIMIT ?)`;
// Each takes a time.
const EDITS = {
  dropRow: 'DELETE FROM weather_history WHERE time_ms = ?',
  forgetLooks: 'UPDATE weather_history SET look = NULL WHERE time_ms >= ?',
  forgetCalibration: 'UPDATE weather_history SET known_alt_m = NULL WHERE time_ms >= ?',
};
const SPAN = `(SELECT min(time_ms) FROM weather_history) AS historyFromMs,
  (SELECT max(time_ms) FROM weather_history) AS lastLoggedMs`;
// Each slice of a chart keeps its lowest and highest row. Two of a week's are shorter than a gap.
const CHART_SLICES = 2100;
const SINCE = 'FROM weather_history WHERE time_ms >= ?';
const extremes = (pick) =>
  `SELECT time_ms, ${pick}(pressure_hpa) AS pressure_hpa ${SINCE} GROUP BY CAST(time_ms / ? AS INTEGER)`;

export function createWeatherStore(database) {
  async function select(fields, rows, parameters) {
    const { json } = await database.read((sql) =>
      sql.getFirstAsync(
        `SELECT json_group_array(json_object('timeMs', time_ms, ${fields})) AS json
         FROM (${rows} ORDER BY time_ms)`,
        parameters,
      ),
    );
    return JSON.parse(json);
  }

  return {
    /** The saved state and the looks, as JSON, and the log's span. */
    load: () =>
      database.read((sql) =>
        sql.getFirstAsync(
          `SELECT (SELECT json FROM weather_state) AS storedState, ${SPAN},
             (SELECT json_group_array(json(look)) FROM weather_history WHERE json_valid(look)) AS looks`,
          [],
        ),
      ),

    /** The rows already stored first undergo the `edits`, each `[name, timeMs]`. Gives the log's span. */
    save: ({ edits, rows, curve, storedState, keepFromMs }) =>
      database.write(async (sql) => {
        for (const [name, timeMs] of edits) await sql.runAsync(EDITS[name], [timeMs]);
        await sql.runAsync(SAVE_ROWS, [JSON.stringify(rows)]);
        if (curve.length) await sql.runAsync(SAVE_CURVE, [JSON.stringify(curve)]);
        await sql.runAsync(PRUNE, [keepFromMs, rows.length + SPARE_DELETIONS]);
        await sql.runAsync('REPLACE INTO weather_state (id, json) VALUES (1, ?)', [storedState]);
        return sql.getFirstAsync(`SELECT ${SPAN}`, []);
      }),

    rows: (fromMs) =>
      select(
        "'pressureHpa', pressure_hpa, 'altM', alt_m, 'knownAltM', known_alt_m, 'weatherHpa', weather_hpa",
        `SELECT * ${SINCE}`,
        [fromMs],
      ),

    measured: (fromMs, spanMs) =>
      select("'pressureHpa', pressure_hpa", `${extremes('min')} UNION ${extremes('max')}`, [
        fromMs,
        spanMs / CHART_SLICES,
        fromMs,
        spanMs / CHART_SLICES,
      ]),

    curve: (fromMs) =>
      select("'weatherHpa', weather_hpa", `SELECT * ${SINCE} AND weather_hpa NOT NULL`, [fromMs]),
  };
}
