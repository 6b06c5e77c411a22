import { fromLevelHpa, standardAltitudeM } from '../sensing/atmosphere.js';
import { createBarometer, setKnownHeight } from './barometer.js';
import { createEstimate } from './estimate.js';
import { GPS_DATUM, HEIGHT, WEATHER } from './model.js';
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
  const gpsTimeMs = gps.sinceMs < minute.timeMs ? minute.timeMs - gps.sinceMs : null;
  return {
    ...estimate,
    minute,
    spot,
    arrivalTimeMs: hereSinceMs,
    gps: { ...estimate.gps, timeMs: gpsTimeMs },
  };
}

/** A barometer from the state that format 1 stored, with its trend, calibration and alert. */
export function fromVersion1({
  firstWeatherHpa,
  readings,
  settled,
  open,
  lastGap,
  calibration,
  episode,
}) {
  const barometer = {
    ...createBarometer(firstWeatherHpa),
    readings,
    lastGap,
    calibration,
    settled: settled && estimateFrom(settled),
    open: { ...open, known: null, answers: [] },
  };
  if (calibration) {
    const { levelHpa, reducedHpa } = open.known ?? {
      levelHpa: settled.minute.levelHpa,
      reducedHpa: settled.filter.means[WEATHER_1] + settled.filter.means[KNOWN_DATUM_1],
    };
    const altM = standardAltitudeM(fromLevelHpa(levelHpa - reducedHpa));
    setKnownHeight(barometer, fromLevelHpa(levelHpa), altM);
  }
  if (episode) {
    const { startMs, fallingMs: fallTimeMs, dismissed: isDismissed } = episode;
    const alert = { ...episode.alert, fromMs: startMs - TENDENCY_SPAN_MS, toMs: startMs };
    barometer.episode = { startMs, fallTimeMs, alert, question: null, isDismissed };
    barometer.lastAlert = alert;
  }
  return barometer;
}
