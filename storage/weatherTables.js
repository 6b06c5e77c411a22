// pressure_hpa is the sensor's own reading. weather_hpa is the weather curve, which has no fixed
// zero: the looks give it one. It is null where the height was too unsure.
export const WEATHER_TABLES = `
  CREATE TABLE weather_history (
    time_ms INTEGER PRIMARY KEY,
    pressure_hpa REAL NOT NULL,
    alt_m REAL,
    weather_hpa REAL
  );
  CREATE TABLE weather_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  );
`;

// The last row of a look, and one an hour, say as JSON where the phone was and at what height.
export const WEATHER_FORMAT_3 = 'ALTER TABLE weather_history ADD COLUMN look TEXT;';
