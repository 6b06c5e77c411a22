import { strFromU8, strToU8 } from 'fflate';

// Old rows go a few at a time, so that a few minutes with the clock years ahead can't wipe the log.
const SPARE_DELETIONS = 30;
// Each slice of a chart keeps its lowest and highest row. Two of a week's are shorter than a gap.
const CHART_SLICES = 2100;

const SAVE_ROWS = `
  REPLACE INTO weather_history (time_ms, pressure_hpa, alt_m, known_alt_m, weather_hpa, look)
  SELECT value ->> 'timeMs', round(value ->> 'pressureHpa', 3), round(value ->> 'altM', 1),
    round(value ->> 'knownAltM', 1), round(value ->> 'weatherHpa', 3), value ->> 'look'
  FROM json_each(?)`;
const PRUNE = `
  DELETE FROM weather_history WHERE time_ms IN
    (SELECT time_ms FROM weather_history WHERE time_ms < ? ORDER BY time_ms LIMIT ?)`;
const EDITS = {
  forgetEstimate:
    'UPDATE weather_history SET alt_m = NULL, known_alt_m = NULL, weather_hpa = NULL, look = NULL',
  forgetCalibration:
    'UPDATE weather_history SET known_alt_m = NULL, weather_hpa = iif(alt_m NOT NULL, weather_hpa, NULL)',
};
const LOAD = `
  SELECT (SELECT json FROM weather_state) AS state,
    (SELECT min(time_ms) FROM weather_history) AS historyFromMs,
    (SELECT json_group_array(json(look)) FROM weather_history WHERE json_valid(look)) AS looks`;
const ROWS_AS_JSON = `json_group_array(json_object('timeMs', time_ms, 'pressureHpa', pressure_hpa,
  'altM', alt_m, 'knownAltM', known_alt_m, 'weatherHpa', weather_hpa, 'look', look))`;
// A station is rebuilt from a little more than the 3 hours of its tendency.
const LAST_TIMES = 'SELECT time_ms FROM weather_history ORDER BY 1 DESC LIMIT 240';
const CHART_COLUMNS = { measured: 'pressure_hpa', seaLevel: 'weather_hpa' };

// As text, a covariance would be four times the size. With fewer bits, it would not stay positive.
function pack(key, value) {
  if (key !== 'filter') return value;
  const half = new Float64Array(value.covariance.flatMap((row, i) => row.slice(0, i + 1)));
  return { means: value.means, lowerHalf: btoa(strFromU8(new Uint8Array(half.buffer), true)) };
}

function unpack(key, value) {
  if (!value?.lowerHalf) return value;
  const half = new Float64Array(strToU8(atob(value.lowerHalf), true).buffer);
  const at = (i, j) => (j <= i ? half[(i * (i + 1)) / 2 + j] : at(j, i));
  return { ...value, covariance: value.means.map((_, i, all) => all.map((__, j) => at(i, j))) };
}

export function createWeatherStore(database) {
  const first = (query, values) => database.read((sql) => sql.getFirstAsync(query, values));

  async function rowsWhere(condition, values) {
    const rows = `SELECT * FROM weather_history WHERE ${condition} ORDER BY time_ms`;
    return JSON.parse((await first(`SELECT ${ROWS_AS_JSON} AS json FROM (${rows})`, values)).json);
  }

  return {
    async load() {
      const { state, looks, historyFromMs } = await first(LOAD, []);
      // A state that can't be read is rebuilt from the rows.
      const storedState = await (async () => JSON.parse(state, unpack))().catch(() => null);
      return { storedState: storedState ?? {}, looks: JSON.parse(looks), historyFromMs };
    },

    save: ({ rows, edits }, storedState, keepFromMs) =>
      database.write(async (sql) => {
        await sql.runAsync(SAVE_ROWS, [JSON.stringify(rows)]);
        for (const { name, fromMs, toMs } of edits)
          await sql.runAsync(`${EDITS[name]} WHERE time_ms BETWEEN ? AND ?`, [fromMs, toMs]);
        await sql.runAsync(PRUNE, [keepFromMs, rows.length + SPARE_DELETIONS]);
        const json = JSON.stringify(storedState, pack);
        await sql.runAsync('REPLACE INTO weather_state (id, json) VALUES (1, ?)', [json]);
        return sql.getFirstAsync('SELECT min(time_ms) AS historyFromMs FROM weather_history', []);
      }),

    rowsSince: (fromMs) => rowsWhere('time_ms >= ?', [fromMs]),

    lastRows: () => rowsWhere(`time_ms IN (${LAST_TIMES})`, []),

    chartRows(kind, fromMs, toMs) {
      const [lowest, highest] = ['min', 'max'].map(
        (pick) => `SELECT time_ms FROM (SELECT time_ms, ${pick}(${CHART_COLUMNS[kind]})
          FROM weather_history WHERE time_ms BETWEEN ? AND ? GROUP BY CAST(time_ms / ? AS INTEGER))`,
      );
      const values = [fromMs, toMs, (toMs - fromMs) / CHART_SLICES];
      return rowsWhere(`time_ms IN (${lowest} UNION ${highest})`, [...values, ...values]);
    },
  };
}
