import { transact } from './database.js';
import { WEATHER_FORMAT_3, WEATHER_TABLES } from './weatherTables.js';

/** Works out what format 1 did not store. It is part of that format's migration. */
const COMPLETE_FORMAT_1_ROWS = `
  -- A segment that a kill cut off now has an end: the last moment that it is known to have run,
  -- or in a saved track the last usable fix, where its figures end.
  UPDATE segments SET endMs = coalesce((
      SELECT timeMs FROM journal
      WHERE trackKey = segments.trackKey AND segment = segments.segment
        AND (lat NOT NULL AND coalesce(accuracyM, 0) <= 30
          OR trackKey IN (SELECT key FROM tracks WHERE status = 'recording'))
      ORDER BY position DESC LIMIT 1), startMs)
    WHERE endMs IS NULL;
  -- A chart's times, wherever no change of the clock has left the segments at odds with the track.
  UPDATE tracks SET segmentStarts = (
    SELECT json_group_array(json_object('segment', segment, 'timeMs', startMs,
      'recordedS', (untilMs - endMs + startMs) / 1000))
    FROM (SELECT *, total(endMs - startMs) OVER (ORDER BY segment) AS untilMs
      FROM segments WHERE trackKey = key)
    HAVING abs(max(untilMs) / 1000 - durationS) < 5
      AND abs(max(endMs) / 1000 - unixepoch(endedAt)) < 5)
    WHERE segmentStarts IS NULL`;

const endOf = (table, trackKey) =>
  `coalesce((SELECT max(position) + 1 FROM ${table} WHERE trackKey = ${trackKey}), 0)`;

// Each pause is taken to last from one point to the next.
const STARTS_FROM_POINTS = `(
  SELECT json_group_array(json_object('segment', segment, 'timeMs', startMs,
    'recordedS', (untilMs - spanMs) / 1000))
  FROM (SELECT *, total(spanMs) OVER (ORDER BY segment) AS untilMs
    FROM (SELECT segment, min(timeMs) AS startMs, max(timeMs) - min(timeMs) AS spanMs
      FROM points WHERE trackKey = key GROUP BY segment)))`;

const COMPLETE_FORMAT_2_ROWS = `
  UPDATE tracks SET segmentStarts = coalesce(segmentStarts, ${STARTS_FROM_POINTS}),
      pointsTo = ${endOf('points', 'key')}, heightsTo = ${endOf('heights', 'key')}
    WHERE status = 'saved' AND pointsFrom IS NULL;
  -- A trim had rows of its own, under the negated key. They now follow the whole track's.
  UPDATE tracks SET
      whole = json_set(whole, '$.pointsFrom', 0, '$.pointsTo', pointsTo,
        '$.heightsFrom', 0, '$.heightsTo', heightsTo,
        '$.segmentStarts', json(coalesce(whole ->> 'segmentStarts', ${STARTS_FROM_POINTS}))),
      pointsFrom = pointsTo, pointsTo = pointsTo + ${endOf('points', '-key')},
      heightsFrom = heightsTo, heightsTo = heightsTo + ${endOf('heights', '-key')}
    WHERE status = 'saved' AND pointsFrom IS NULL AND json_valid(whole);
  UPDATE OR REPLACE points SET trackKey = key, position = position + pointsFrom
    FROM tracks WHERE trackKey < 0 AND key = -trackKey AND pointsFrom NOT NULL;
  UPDATE OR REPLACE heights SET trackKey = key, position = position + heightsFrom
    FROM tracks WHERE trackKey < 0 AND key = -trackKey AND heightsFrom NOT NULL;
  DELETE FROM points WHERE trackKey <= 0;
  DELETE FROM heights WHERE trackKey <= 0;
  UPDATE tracks SET pointsFrom = 0, heightsFrom = 0 WHERE status = 'saved' AND pointsFrom IS NULL`;

/** What the migrations do to rows, for those copied in from an earlier format. It can be repeated. */
export const COMPLETE_EARLIER_ROWS = `${COMPLETE_FORMAT_1_ROWS}; ${COMPLETE_FORMAT_2_ROWS}`;

// Entry N turns format N into format N + 1. A released entry is never edited.
const MIGRATIONS = [
  `CREATE TABLE tracks (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('recording', 'saved')),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    distanceM REAL, durationS REAL, movingS REAL, gapS REAL,
    maxSpeedMs REAL, minSpeedMs REAL, avgSpeedMs REAL,
    maxAltM REAL, minAltM REAL, avgAltM REAL, ascentM REAL, descentM REAL,
    startLat REAL, startLon REAL, placeName TEXT,
    pointCount INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE segments (
    trackKey INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER,
    isClosed INTEGER NOT NULL DEFAULT 0,
    unattendedMs INTEGER,
    PRIMARY KEY (trackKey, segment)
  ) WITHOUT ROWID;
  CREATE TABLE journal (
    trackKey INTEGER NOT NULL,
    position INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    timeMs INTEGER NOT NULL,
    lat REAL, lon REAL, altM REAL, speedMs REAL,
    accuracyM REAL, altAccuracyM REAL, headingDeg REAL, pressureHpa REAL,
    PRIMARY KEY (trackKey, position)
  ) WITHOUT ROWID;
  CREATE TABLE points (
    trackKey INTEGER NOT NULL,
    position INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    timeMs INTEGER NOT NULL,
    lat REAL NOT NULL, lon REAL NOT NULL, altM REAL, speedMs REAL, accuracyM REAL,
    PRIMARY KEY (trackKey, position)
  ) WITHOUT ROWID;
  ${WEATHER_TABLES}`,

  `ALTER TABLE tracks ADD COLUMN gapM REAL;
  ALTER TABLE tracks ADD COLUMN heightSource TEXT;
  ALTER TABLE tracks ADD COLUMN hasDiscardedSpeeds INTEGER;
  ALTER TABLE tracks ADD COLUMN uphill TEXT;
  ALTER TABLE tracks ADD COLUMN downhill TEXT;
  ALTER TABLE tracks ADD COLUMN segmentStarts TEXT;
  ALTER TABLE tracks ADD COLUMN trim TEXT;
  ALTER TABLE tracks ADD COLUMN whole TEXT;
  ALTER TABLE weather_history ADD COLUMN known_alt_m REAL;
  CREATE TABLE heights (
    trackKey INTEGER NOT NULL,
    position INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    timeMs INTEGER NOT NULL,
    altM REAL NOT NULL,
    PRIMARY KEY (trackKey, position)
  ) WITHOUT ROWID;
  CREATE TABLE checkpoints (
    trackKey INTEGER PRIMARY KEY,
    position INTEGER NOT NULL,
    json TEXT NOT NULL
  );
  CREATE TABLE overviews (trackKey INTEGER PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE damage (json TEXT NOT NULL);
  ${COMPLETE_FORMAT_1_ROWS}`,

  `${WEATHER_FORMAT_3}
  ALTER TABLE tracks ADD COLUMN release TEXT;
  ALTER TABLE tracks ADD COLUMN pointsFrom INTEGER;
  ALTER TABLE tracks ADD COLUMN pointsTo INTEGER;
  ALTER TABLE tracks ADD COLUMN heightsFrom INTEGER;
  ALTER TABLE tracks ADD COLUMN heightsTo INTEGER;
  ALTER TABLE points ADD COLUMN movingS REAL;
  ALTER TABLE heights ADD COLUMN movingS REAL;
  -- They lack the list of slopes. Each is made again when its track is opened.
  DROP TABLE overviews;
  CREATE TABLE overviews (
    trackKey INTEGER NOT NULL,
    part TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (trackKey, part)
  );
  ${COMPLETE_FORMAT_2_ROWS}`,
];

// Twice the write-ahead log's usual size. Without a limit it stays as large as the largest save.
const MAX_LOG_BYTES = 8_000_000;
const NEWER_FORMAT =
  'Your tracks were saved by a newer version of this app. Update the app to open them.';

/** Checks the file's format, and migrates it. */
export async function prepare(sql) {
  const { user_version: format } = await sql.getFirstAsync('PRAGMA user_version');
  if (format > MIGRATIONS.length) throw new Error(NEWER_FORMAT);
  await sql.execAsync(`PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = ${MAX_LOG_BYTES}`);
  const steps = [...MIGRATIONS.slice(format), `PRAGMA user_version = ${MIGRATIONS.length}`];
  if (format < MIGRATIONS.length) await transact(sql, () => sql.execAsync(steps.join(';')));
}
