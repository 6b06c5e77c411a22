// Ascent and descent: whole climbs and drops between turning points, over a stream of places on a
// height profile.

const SMALLEST_CLIMB_M = 3;

/** If given a list of `turns`, it adds the two ends of each climb and drop to it. */
export const createClimbs = (turns = null) => ({
  direction: 0,
  low: null,
  high: null,
  ascentM: 0,
  descentM: 0,
  turns,
});

function countStretch(climbs) {
  const { direction, low, high, turns } = climbs;
  if (!direction) return;
  climbs[direction > 0 ? 'ascentM' : 'descentM'] += high.altM - low.altM;
  turns?.push(...(direction > 0 ? [low, high] : [high, low]));
}

export function addToClimbs(climbs, place) {
  const { direction, low, high } = climbs;
  if (direction >= 0 && (!high || place.altM > high.altM)) climbs.high = place;
  if (direction <= 0 && (!low || place.altM < low.altM)) climbs.low = place;
  const turnsUp = direction <= 0 && place.altM - climbs.low.altM > SMALLEST_CLIMB_M;
  const turnsDown = direction >= 0 && climbs.high.altM - place.altM > SMALLEST_CLIMB_M;
  if (!turnsUp && !turnsDown) return;
  countStretch(climbs);
  climbs.direction = turnsUp ? 1 : -1;
  climbs[turnsUp ? 'high' : 'low'] = place;
}

/** Counts the stretch under way. The next place begins a new profile. */
export function endClimbs(climbs) {
  countStretch(climbs);
  Object.assign(climbs, { direction: 0, low: null, high: null });
}
