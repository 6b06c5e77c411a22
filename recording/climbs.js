// Whole climbs and drops between turning points, over a stream of places on a height profile.
// A place holds `altM` and running totals, so a stretch's figures are the difference of its ends.

const noStretches = () => ({ count: 0, verticalM: 0, distanceM: 0, movingS: 0, unplacedS: 0 });

/** Turning points are more than `thresholdM` apart. */
export const createClimbs = (thresholdM) => ({
  thresholdM,
  direction: 0,
  low: null,
  high: null,
  up: noStretches(),
  down: noStretches(),
});

function countStretch({ direction, low, high, up, down }) {
  if (!direction) return;
  const totals = direction > 0 ? up : down;
  totals.count++;
  totals.verticalM += high.altM - low.altM;
  for (const key of ['distanceM', 'movingS', 'unplacedS'])
    totals[key] += direction * (high[key] - low[key]);
}

export function addPlace(climbs, place) {
  const { thresholdM, direction } = climbs;
  // Level ground before the first stretch, or after any, is not part of it.
  const isPast = (byM) => byM > 0 || (byM === 0 && !direction);
  if (direction >= 0 && (!climbs.high || isPast(place.altM - climbs.high.altM)))
    climbs.high = place;
  if (direction <= 0 && (!climbs.low || isPast(climbs.low.altM - place.altM))) climbs.low = place;
  const turnsUp = direction <= 0 && place.altM - climbs.low.altM > thresholdM;
  const turnsDown = direction >= 0 && climbs.high.altM - place.altM > thresholdM;
  if (!turnsUp && !turnsDown) return;
  countStretch(climbs);
  climbs.direction = turnsUp ? 1 : -1;
  climbs[turnsUp ? 'high' : 'low'] = place;
}

/** Counts the stretch under way. The next place begins a new profile. */
export function endProfile(climbs) {
  countStretch(climbs);
  Object.assign(climbs, { direction: 0, low: null, high: null });
}
