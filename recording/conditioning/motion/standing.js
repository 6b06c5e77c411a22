import { clamp } from '../../../utils/clamp.js';
import { errorBoundM } from './noise.js';
import { randomWalkSmoother } from './randomWalk.js';
import { byAxis, lengthOf } from './series.js';

// Slower than the slowest scramble, and faster than a phone drifts under open sky.
const SLOWEST_TRAVEL_MPS = 0.15;
// Receivers smooth their positions, which hides how far they wander. Their accuracy hints at it.
const WANDER_PER_ACCURACY = 0.07;
// Errors that last a few seconds add up along a path as if their variance were this much larger.
const PERSISTENCE = { positions: 2, doppler: 3.5 };
// A slow course changes by this much in a second, so the noisier the fixes, the longer it is judged.
const COURSE_CHANGE_MPS = 0.035;
// These three are multiples of a second's wander. Noise alone seems to gain ground at the first.
// Above the second, any velocity is travel, even round in circles. The third is the price of
// setting off or stopping: a rare run of noise gains no more.
const PER_WANDER = { drift: 0.4, plainTravel: 2, switchPrice: 10 };
// A phone that gives speeds gives 0 below about this pace.
const ZERO_BELOW_MPS = 0.3;

/** The metres that each step gains along the course, beyond what drift alone would give. */
function gainsM({ reportedMps }, velocity, intervalsS, wanderM) {
  const smooth = randomWalkSmoother(
    wanderM.map((metres, index) => (metres * metres) / intervalsS[index]),
    intervalsS.map((intervalS) => COURSE_CHANGE_MPS * COURSE_CHANGE_MPS * intervalS),
  );
  const course = byAxis(velocity, smooth);
  const givesSpeeds = reportedMps.some(Boolean);
  return course.eastMps.map((east, index) => {
    const north = course.northMps[index];
    const alongMps =
      (velocity.eastMps[index] * east + velocity.northMps[index] * north) / lengthOf(east, north);
    const plainMps = velocity.speedsMps[index] - PER_WANDER.plainTravel * wanderM[index];
    const saysStill = givesSpeeds && reportedMps[index] === 0;
    const driftMps =
      Math.max(SLOWEST_TRAVEL_MPS, PER_WANDER.drift * wanderM[index]) +
      (saysStill ? ZERO_BELOW_MPS : 0);
    return (Math.max(alongMps || 0, plainMps) - driftMps) * intervalsS[index];
  });
}

/**
 * Whether each step was travelled or stood through. Setting off and stopping each have a price in
 * metres, and the Viterbi algorithm finds the stretches of travel that gain the most in all.
 */
export function findMoving(fixes, { intervalsS }, measured, velocity) {
  const wanderM = fixes.map((fix, index) => {
    const hintedM = WANDER_PER_ACCURACY * errorBoundM(fix);
    const share = measured.shares[index];
    const persistence = (1 - share) * PERSISTENCE.positions + share * PERSISTENCE.doppler;
    const seen = persistence * measured.variances[index] * intervalsS[index];
    return Math.sqrt(Math.max(seen, (1 - share) * hintedM * hintedM));
  });
  // How far the best story that ends moving is ahead of the best that ends standing.
  let leadM = -PER_WANDER.switchPrice * wanderM[0];
  const leadsM = gainsM(measured, velocity, intervalsS, wanderM).map((gainM, index) => {
    const priceM = PER_WANDER.switchPrice * wanderM[index];
    if (index) leadM = gainM + clamp(leadM, -priceM, priceM);
    return leadM;
  });
  const isMoving = leadsM.map(() => leadM > 0);
  for (let index = leadsM.length - 2; index >= 0; index--) {
    const priceM = PER_WANDER.switchPrice * wanderM[index + 1];
    const isSettled = index > 0 && Math.abs(leadsM[index]) > priceM;
    isMoving[index] = isSettled ? leadsM[index] > 0 : isMoving[index + 1];
  }
  return isMoving;
}
