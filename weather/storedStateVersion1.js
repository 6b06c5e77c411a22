import { fromLevelHpa, standardAltitudeM } from '../sensing/atmosphere.js';
import { createEstimate } from './estimate.js';
import { GPS_DATUM, HEIGHT, WEATHER } from './model.js';
import { createStation, setKnownHeight } from './station.js';
import { TENDENCY_SPAN_MS } from './tendency.js';

// Where version 1's single filter kept these states.
const [WEATHER_1, GPS_DATUM_1, KNOWN_DATUM_1] = [1, 4, 7];

/** Version 1's estimate as one hypothesis, which is sure of the weather up to then. */
function estimateFrom({ filter: { means, covariance, marks }, minute, spot, gps, hereSinceMs }) {
  const [{ timeMs, mean: baseHpa }] = marks;
  const estimate = createEstimate({ ...minute, startMs: timeMs }, baseHpa);
  const { filter } = estimate.hypotheses[0];
  filter.means[WEATHER] = means[WEATHER_1] - baseHpa;
  filter.means[HEIGHT] -= filter.means[WEATHER];
  filter.means[GPS_DATUM] = means[GPS_DATUM_1] + baseHpa;
  filter.covariance[HEIGHT][HEIGHT] = 0;
  filter.covariance[GPS_DATUM][GPS_DATUM] = covariance[GPS_DATUM_1][GPS_DATUM_1];
  estimate.curve.minutes = marks.map((mark) => ({
    timeMs: mark.timeMs,
    sketchHpa: mark.mean - baseHpa,
  }));
  estimate.gps = { ...estimate.gps };
  if (gps.sinceMs < minute.timeMs) estimate.gps.timeMs = minute.timeMs - gps.sinceMs;
  return { ...estimate, minute, spot, arrivalTimeMs: hereSinceMs };
}

/** A station from the state that format 1 stored, with its trend, calibration and alert. */
export function fromVersion1({ firstWeatherHpa, readings, lastGap, calibration, ...stored }) {
  const { settled, open, episode } = stored;
  const station = { ...createStation(firstWeatherHpa), readings, lastGap, calibration };
  station.settled = settled && estimateFrom(settled);
  station.open = { ...open, known: null, answers: [] };
  if (calibration) {
    const { levelHpa, reducedHpa } = open.known ?? {
      levelHpa: settled.minute.levelHpa,
      reducedHpa: settled.filter.means[WEATHER_1] + settled.filter.means[KNOWN_DATUM_1],
    };
    const altM = standardAltitudeM(fromLevelHpa(levelHpa - reducedHpa));
    setKnownHeight(station, fromLevelHpa(levelHpa), altM);
  }
  if (episode) {
    const { startMs, fallingMs: fallTimeMs, dismissed: isDismissed } = episode;
    const alert = { ...episode.alert, fromMs: startMs - TENDENCY_SPAN_MS, toMs: startMs };
    station.episode = { fallTimeMs, alert, question: null, isDismissed };
    station.lastAlert = alert;
  }
  return station;
}
