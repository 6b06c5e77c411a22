import { fromLevelHpa, standardAltitudeM, toLevelHpa } from '../sensing/atmosphere.js';
import { createBarometer, setKnownHeight } from './barometer.js';
import { createEstimate } from './estimate.js';
import { GPS_DATUM } from './model.js';

// Where version 1's filter kept these states.
const [WEATHER_1, GPS_DATUM_1, KNOWN_DATUM_1] = [1, 4, 7];

/** A barometer from format 1's state, with its calibration, its alert and its last hours of curve. */
export function fromVersion1({
  firstWeatherHpa,
  readings,
  settled,
  open,
  lastGap,
  calibration,
  episode,
}) {
  const barometer = { ...createBarometer(firstWeatherHpa), readings, lastGap, calibration };
  barometer.open = { ...open, resumed: true, known: null, answers: [] };
  const curve =
    settled?.filter.marks.map(({ timeMs, mean }) => ({ timeMs, weatherHpa: mean })) ?? [];
  const means = settled?.filter.means;

  if (settled) {
    const minute = { ...settled.minute, gps: null };
    barometer.settled = { ...createEstimate(minute, means[WEATHER_1]), spot: settled.spot };
    barometer.settled.curve.hours = curve
      .slice(0, -1)
      .map(({ timeMs, weatherHpa }) => ({ timeMs, baseHpa: weatherHpa, belowHpa: 0, aboveHpa: 0 }));
    const { filter } = barometer.settled.hypotheses[0];
    filter.covariance[0][0] = 0;
    filter.means[GPS_DATUM] = means[WEATHER_1] + means[GPS_DATUM_1];
    filter.covariance[GPS_DATUM][GPS_DATUM] = settled.filter.covariance[GPS_DATUM_1][GPS_DATUM_1];
    if (settled.gps.sinceMs < minute.timeMs) {
      barometer.settled.gps = {
        ...barometer.settled.gps,
        timeMs: minute.timeMs - settled.gps.sinceMs,
      };
    }
  }
  if (calibration) {
    const levelHpa = open.known?.levelHpa ?? toLevelHpa(readings.pressures.at(-1).pressureHpa);
    const reducedHpa = open.known?.reducedHpa ?? means[WEATHER_1] + means[KNOWN_DATUM_1];
    setKnownHeight(
      barometer,
      fromLevelHpa(levelHpa),
      standardAltitudeM(fromLevelHpa(levelHpa - reducedHpa)),
    );
  }
  if (episode) {
    const { alert, startMs, fallingMs, dismissed } = episode;
    barometer.lastAlert = { ...alert, fromMs: curve[0]?.timeMs ?? startMs, toMs: fallingMs };
    barometer.episode = {
      startMs,
      fallTimeMs: fallingMs,
      alert: barometer.lastAlert,
      question: null,
      isDismissed: dismissed,
    };
  }
  return { barometer, curve };
}
