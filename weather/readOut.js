import { HOUR_MS, SECOND_MS } from '../utils/time.js';
import { seaLevelPressureHpa } from '../sensing/atmosphere.js';
import { currentChange, isCurrent, lastReadingMs, offsetHpaOf } from './barometer.js';
import { heightAt } from './height.js';
import { WEATHER } from './model.js';
import { climbRateMs, currentPressureHpa } from './readings.js';
import { TENDENCY_SPAN_MS, describeChange } from './tendency.js';

// An alert outlasts its fall, or the readings, by this long, so that its notification leads to it.
const ALERT_KEPT_MS = HOUR_MS;

const NO_FIGURES = {
  pressureHpa: null,
  seaLevelHpa: null,
  altitudeM: null,
  heightSource: null,
  heightErrorM: null,
  climbRateMs: null,
};

function figuresOf(barometer, estimate) {
  const { readings, calibration } = barometer;
  const sensorHpa = currentPressureHpa(readings);
  const pressureHpa = sensorHpa + offsetHpaOf(barometer);
  const height = heightAt(estimate, sensorHpa, calibration);
  return {
    pressureHpa,
    seaLevelHpa: height && seaLevelPressureHpa(pressureHpa, height.altM),
    altitudeM: height && height.altM,
    heightSource: height && height.source,
    heightErrorM: height && height.errorM,
    climbRateMs: climbRateMs(readings.pressures, readings.pressures.length - 1),
  };
}

/** Ties the weather curve to the sea-level pressure of the moment, if there is one. */
export function anchorCurve(barometer, estimate) {
  const { seaLevelHpa } = figuresOf(barometer, estimate);
  if (seaLevelHpa !== null)
    barometer.seaLevelBaseHpa = seaLevelHpa - estimate.filter.means[WEATHER];
}

/** What the screens show at `nowMs`. */
export function readOut(barometer, estimate, nowMs) {
  const { calibration, lastGap, episode } = barometer;
  const change = currentChange(barometer, estimate, nowMs);
  const missingS = change?.missingS ?? TENDENCY_SPAN_MS / SECOND_MS;
  const alerting = episode && !episode.dismissed && nowMs - episode.fallingMs <= ALERT_KEPT_MS;
  return {
    lastReadingMs: lastReadingMs(barometer),
    ...(isCurrent(barometer, nowMs) ? figuresOf(barometer, estimate) : NO_FIGURES),
    tendency: missingS ? null : describeChange(change.changeHpa),
    historyNeededS: missingS || null,
    alert: alerting ? episode.alert : null,
    calibration,
    lastGap,
  };
}
