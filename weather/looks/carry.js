import { least } from 'd3-array';
import { AIR_SCALE_DEVIATION, LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { DAY_MS } from '../../utils/time.js';
import { TENDENCY_SPAN_MS } from '../change.js';
import { excessKept } from '../estimate/model.js';
import { isSameHeight } from './sameHeight.js';

// How far 3 hours of unseen weather put a height off, 9 times in 10.
const UNSEEN_WEATHER_M = 20;
// "The same height" is good to a floor.
const FLOOR_M = 3;

/** What an earlier look's setting comes to now. */
function carry(then, now, name) {
  const same = isSameHeight(then, now);
  const [readHpa, ageMs] = [now.levelHpa - then.levelHpa, Math.abs(now.timeMs - then.timeMs)];
  const [weatherHpa, airHpa] = same === 'no' ? [0, then.air * readHpa] : [readHpa, 0];
  const { reducedHpa, errorM } = then.settings[name];
  const unseenM = UNSEEN_WEATHER_M * Math.sqrt(ageMs / TENDENCY_SPAN_MS);
  const doubtfulM = Math.hypot(
    errorM,
    unseenM,
    (same === 'no' ? 2 * AIR_SCALE_DEVIATION * readHpa : readHpa) / LEVEL_HPA_PER_M,
  );
  return {
    then,
    ageMs,
    isHere: same === 'yes',
    reducedHpa: reducedHpa + weatherHpa + airHpa,
    errorM: same === 'yes' ? Math.max(errorM, FLOOR_M) : doubtfulM,
    curveHpa: then.curveHpa + weatherHpa,
    excessHpa: then.excessHpa * excessKept(ageMs) + airHpa,
  };
}

/** What the estimate starts from after a long gap: the settings that earlier looks best support. */
export function carrySettings(looks, now, calibration) {
  // Of two that are as good, the newer has learnt more.
  const bestOf = (settings) => least(settings, ({ errorM, ageMs }) => errorM + ageMs / DAY_MS);
  const calibrated = looks.filter(
    (then) => calibration && then.calibratedMs === calibration.timeMs,
  );
  const known = bestOf(calibrated.map((then) => carry(then, now, 'known')));
  const all = looks.map((then) => carry(then, now, 'gps'));
  // A guess that the weather has stayed must not pull on a GPS height, which is to test that.
  const gps = bestOf(all.filter(({ isHere }) => isHere || !now.gps));
  const { then, excessHpa } = bestOf([known, gps].filter(Boolean)) ?? all.at(-1);
  const gpsFit = gps && { ...gps.then.gpsFit, ...(!gps.isHere && { agreedMs: 0 }) };
  return {
    settings: { gps, known },
    air: then.air,
    excessHpa,
    gpsFit,
    curveHpa: all.at(-1).curveHpa,
  };
}
