import { least } from 'd3-array';
import { AIR_SCALE_DEVIATION, LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { clamp } from '../../utils/clamp.js';
import { DAY_MS, HOUR_MS } from '../../utils/time.js';
import { HEIGHT_ERROR_M } from '../altimeter/altimeter.js';
import { TENDENCY_SPAN_MS } from '../change.js';
import { LONG_CLIMB_HPA } from '../estimate/curve.js';
import { excessKept } from '../estimate/model.js';
import { hasTravelled } from '../estimate/movement.js';
import { isSameHeight } from './sameHeight.js';

// "The same height" is good to a floor, and unseen weather to this after 3 hours, or far away.
const ERROR_M = { floor: 3, unseen: 20, far: 160 };
const STORM_HPA_PER_H = 2;
const MOST_AIR = 2 * AIR_SCALE_DEVIATION;

/** The air's share of a climb (see AIR). What GPS finds beyond a storm's pace is more of it. */
function airBetween({ air, levelHpa, settings: { gps } }, now, ageMs) {
  const readHpa = now.levelHpa - levelHpa;
  if (!now.gps || gps.errorM > HEIGHT_ERROR_M.sure || Math.abs(readHpa) < LONG_CLIMB_HPA)
    return air;
  const foundHpa = now.gps.reducedHpa - gps.reducedHpa - air * readHpa;
  const stormHpa = (STORM_HPA_PER_H * ageMs) / HOUR_MS;
  const beyondHpa = foundHpa - clamp(foundHpa, -stormHpa, stormHpa);
  return clamp(air + beyondHpa / readHpa, -MOST_AIR, MOST_AIR);
}

/** What an earlier look's setting comes to now. */
function carry(then, now, { reducedHpa, errorM }) {
  const same = isSameHeight(then, now);
  const [readHpa, ageMs] = [now.levelHpa - then.levelHpa, Math.abs(now.timeMs - then.timeMs)];
  const air = same === 'no' ? airBetween(then, now, ageMs) : then.air;
  const [weatherHpa, airHpa] = same === 'no' ? [0, air * readHpa] : [readHpa, 0];
  const isFar = then.isInCabin || hasTravelled(then.spot, now.place ?? now.spot);
  const spans = ageMs / TENDENCY_SPAN_MS;
  // At another height, a whole storm can pass unseen.
  const growth = Math.max(Math.sqrt(spans), same === 'no' ? spans : 0);
  const unseenM = isFar ? ERROR_M.far : ERROR_M.unseen * growth;
  const unsureM = ((same === 'no' ? MOST_AIR : 1) * readHpa) / LEVEL_HPA_PER_M;
  const isHere = same === 'yes';
  const setting = {
    levelHpa: now.levelHpa,
    reducedHpa: reducedHpa + weatherHpa + airHpa,
    errorM: isHere ? Math.max(errorM, ERROR_M.floor) : Math.hypot(errorM, unseenM, unsureM),
  };
  const excessHpa = then.excessHpa * excessKept(ageMs) + airHpa;
  return { ...then, ...setting, isHere, air, excessHpa, curveHpa: then.curveHpa + weatherHpa };
}

/** What a new estimate starts from (see takeSettings): the settings that earlier looks best support. */
export function carrySettings(looks, now) {
  // Of two that are as good, the newer has learnt more.
  const bestOf = (all) => least(all, ({ errorM, timeMs }) => errorM - timeMs / DAY_MS);
  const carried = (some, name) => some.map((then) => carry(then, now, then.settings[name]));
  const { calibratedMs } = looks.at(-1);
  const calibrated = looks.filter((then) => calibratedMs && then.calibratedMs === calibratedMs);
  const [known, all] = [bestOf(carried(calibrated, 'known')), carried(looks, 'gps')];
  // A guess that the weather has stayed must not pull on a GPS height, which is to test that.
  const gps = bestOf(all.filter(({ isHere }) => isHere || !now.gps));
  const gpsFit = gps && { ...gps.gpsFit, ...(!gps.isHere && { agreedMs: 0 }) };
  const { air, excessHpa } = bestOf([known, gps].filter(Boolean)) ?? all.at(-1);
  const { curveHpa } = all.at(-1);
  return { settings: { gps, known }, air, excessHpa, gpsFit, calibratedMs, curveHpa };
}
