// Old rows go a few at a time, so that a few minutes with the clock years ahead can't wipe the log.
const SPARE_DELETIONS = 30;

const SAVE_ROWS = `
  INSERT INTO weather_history (time_ms, pressure_hpa, alt_m, known_alt_m)
  SELECT value ->> 'timeMs', round(value ->> 'pressureHpa', 3), round(value ->> 'altM', 1),
    round(value ->> 'knownAltM', 1)
  FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET pressure_hpa = excluded.pressure_hpa, alt_m = excluded.alt_m,
    known_alt_m = excluded.known_alt_m`;
const SAVE_CURVE = `
  UPDATE weather_history SET weather_hpa = round(point.value ->> 'weatherHpa', 3)
  FROM json_each(?) AS point WHERE time_ms = point.value ->> 'timeMs'`;
const PRUNE = `
  DELETE FROM weather_history WHERE time_ms IN
    (SELECT time_ms FROM weather_history WHERE time_ms < ? ORDER BY time_ms LIMIT ?)`;
const FORGET_CALIBRATION =
  'UPDATE weather_history SET known_alt_m = NULL WHERE known_alt_m NOT NULL';
const SPAN = `(SELECT min(time_ms) FROM weather_history) AS historyFromMs,
  (SELECT max(time_ms) FROM weather_history) AS lastLoggedMs`;
// Each slice of a chart keeps its lowest and highest row. Two of a week's are shorter than a gap.
const CHART_SLICES = 2100;
const SINCE = 'FROM weather_history WHERE time_ms >= ?';
const extremes = (pick) =>
  `SELECT time_ms, ${pick}(pressure_hpa) AS pressure_hpa ${SINCE} GROUP BY CAST(time_ms / ? AS INTEGER)`;
const MOVE = 'UPDATE OR REPLACE weather_history SET time_ms = time_ms + ? WHERE time_ms >= ?';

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
    /** The saved state as text, and where the log and its weather curve left off; null if none. */
    load: () =>
      database.read((sql) =>
        sql.getFirstAsync(
          `SELECT (SELECT json FROM weather_state) AS storedState, ${SPAN},
             (SELECT weather_hpa FROM weather_history WHERE weather_hpa NOT NULL
              ORDER BY time_ms DESC LIMIT 1) AS lastWeatherHpa`,
          [],
        ),
      ),

    /** `moves` are steps of the clock, which the rows already stored follow first. Gives the log's span. */
    save: ({ moves, rows, curve, storedState, keepFromMs, wasReset }) =>
      database.write(async (sql) => {
        for (const { byMs, fromMs } of moves) await sql.runAsync(MOVE, [byMs, fromMs]);
        if (wasReset) await sql.runAsync(FORGET_CALIBRATION, []);
        await sql.runAsync(SAVE_ROWS, [JSON.stringify(rows)]);
        if (curve.length) await sql.runAsync(SAVE_CURVE, [JSON.stringify(curve)]);
        await sql.runAsync(PRUNE, [keepFromMs, rows.length + SPARE_DELETIONS]);
        await sql.runAsync('REPLACE INTO weather_state (id, json) VALUES (1, ?)', [storedState]);
        return sql.getFirstAsync(`SELECT ${SPAN}`, []);
      }),

    rows: (fromMs) =>
      select(
        "'pressureHpa', pressure_hpa, 'altM', coalesce(known_alt_m, alt_m)",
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
