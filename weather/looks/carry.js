import { least } from 'd3-array';
import { AIR_SCALE_DEVIATION, LEVEL_HPA_PER_M } from '../../sensing/atmosphere.js';
import { DAY_MS } from '../../utils/time.js';
import { TENDENCY_SPAN_MS } from '../change.js';
import { excessKept } from '../estimate/model.js';
import { hasTravelled } from '../estimate/movement.js';
import { isSameHeight } from './sameHeight.js';

// "The same height" is good to a floor, and unseen weather to this after 3 hours, or far away.
const ERROR_M = { floor: 3, unseen: 20, far: 160 };

/** What an earlier look's setting comes to now. */
function carry(then, now, { reducedHpa, errorM }) {
  const same = isSameHeight(then, now);
  const [readHpa, ageMs] = [now.levelHpa - then.levelHpa, Math.abs(now.timeMs - then.timeMs)];
  const [weatherHpa, airHpa] = same === 'no' ? [0, then.air * readHpa] : [readHpa, 0];
  const isFar = then.isInCabin || hasTravelled(then.spot, now.place ?? now.spot);
  const unseenM = isFar ? ERROR_M.far : ERROR_M.unseen * Math.sqrt(ageMs / TENDENCY_SPAN_MS);
  const unsureM = ((same === 'no' ? 2 * AIR_SCALE_DEVIATION : 1) * readHpa) / LEVEL_HPA_PER_M;
  const isHere = same === 'yes';
  const setting = {
    levelHpa: now.levelHpa,
    reducedHpa: reducedHpa + weatherHpa + airHpa,
    errorM: isHere ? Math.max(errorM, ERROR_M.floor) : Math.hypot(errorM, unseenM, unsureM),
  };
  const excessHpa = then.excessHpa * excessKept(ageMs) + airHpa;
  return { ...then, ...setting, isHere, excessHpa, curveHpa: then.curveHpa + weatherHpa };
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
