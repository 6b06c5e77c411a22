import { extent, least, pairs, quantile, range, sum } from 'd3-array';
import { clamp } from '../../../utils/clamp.js';
import { medianOf } from '../median.js';

// Land has no jumps. So where GPS height jumps, an error either ends, having built up while the
// receiver fell behind, or begins, and then fades. The story that leaves the smoothest land wins.

// From one knot to the next a slope can change by this grade, but by no more than this rate.
const JUMP = { leastM: 7, perNoise: 3, grade: 0.5, climbMps: 3 };
// The slope at a step is that of so many on either side, unless no land is as steep.
const NEIGHBOURS = 4;
const STEEPEST_GRADE = 1.5;
// What keeps its rate through most of so many steps either side is a lift, however steep.
const LIFT_NEIGHBOURS = 6;
// An error builds up or fades over 15 seconds to 7 minutes.
const SPANS_S = range(19).map((step) => 15 * 1.2 ** step);
// A receiver seldom stays behind for longer than this.
const USUAL_LAG_S = 60;
// What a story's land is measured against: a grade that lasts this far, and no flatter than this.
const LAND = { memoryM: 300, leastGrade: 0.02, leastNoiseM: 0.7 };
// Taking a leap for a lag costs less than the other way round, so a leap needs this much evidence.
const LEAP_PRICE = 4;
// Errors do not fade evenly, so one may last longer by this share.
const UNEVEN_SHARE = 0.2;
const HILL_PER_JUMP = 1.5;
// A jump this early is the receiver's cold start.
const WARM_UP_S = 20;

function liftM(steps, at) {
  const near = steps.slice(Math.max(0, at - LIFT_NEIGHBOURS), at + LIFT_NEIGHBOURS + 1);
  const climbMps = medianOf(near.map(({ riseM, fromS, toS }) => riseM / (toS - fromS)));
  return climbMps * (steps[at].toS - steps[at].fromS);
}

function stepsOf(knots) {
  const steps = pairs(knots, (from, to) => ({
    fromS: from.timeS,
    toS: to.timeS,
    fromM: from.gps.altM,
    runM: to.alongM - from.alongM,
    riseM: to.gps.altM - from.gps.altM,
  }));
  const bendsM = pairs(steps, (from, to) => Math.abs(to.riseM - from.riseM));
  const noiseM = Math.max(LAND.leastNoiseM, medianOf(bendsM) || 0);
  const grades = steps.map(({ riseM, runM }) =>
    Math.abs(riseM) < STEEPEST_GRADE * runM ? riseM / runM : 0,
  );
  steps.forEach((step, at) => {
    const near = grades.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS + 1);
    const slopeM = Math.min(JUMP.grade * step.runM, JUMP.climbMps * (step.toS - step.fromS));
    step.grade = medianOf(near);
    step.oddM = step.riseM - step.grade * step.runM;
    const limitM = JUMP.leastM + JUMP.perNoise * noiseM + slopeM;
    step.isJump = Math.abs(step.oddM) > limitM && Math.abs(step.riseM - liftM(steps, at)) > limitM;
  });
  const travelled = grades.filter((_, at) => steps[at].runM > 0).map(Math.abs);
  return { steps, noiseM, grade: Math.max(LAND.leastGrade, quantile(travelled, 0.6) ?? 0) };
}

/** The share of a story's even change that has come about by this time. */
const shareAt = ({ fromS, toS }, timeS) => clamp((timeS - fromS) / (toS - fromS), 0, 1);

/** How unlikely the land is that a story leaves, by a Kalman filter of its grade. */
function devianceOf(story, { steps, noiseM, grade }) {
  let [deviance, mean, variance] = [story.price, 0, grade * grade];
  for (const { fromS, toS, runM, riseM } of steps) {
    const kept = LAND.memoryM / (LAND.memoryM + runM);
    mean *= kept;
    variance = kept * kept * (variance - grade * grade) + grade * grade;
    const addedM = story.sizeM * (shareAt(story, toS) - shareAt(story, fromS));
    const innovationM = riseM + addedM - mean * runM;
    const spread = variance * runM * runM + noiseM * noiseM;
    deviance += 5 * Math.log(1 + (innovationM * innovationM) / spread / 4);
    mean += (variance * runM * innovationM) / spread;
    variance *= (noiseM * noiseM) / spread;
  }
  return deviance;
}

/** The run of steps that jump one way from this one on, with any either side that the jump reaches into. */
function jumpAt(steps, first) {
  const follows = (step, share) => step?.oddM / steps[first].oddM > share;
  let end = first + 1;
  while (steps[end]?.isJump && follows(steps[end], 0)) end++;
  const own = steps.slice(first - follows(steps[first - 1], 0), end + follows(steps[end], 0));
  const { grade } = steps[Math.max(0, first - NEIGHBOURS)];
  const sizeM = sum(own, ({ riseM, runM }) => riseM - grade * runM);
  return { fromS: own[0].fromS, toS: own.at(-1).toS, fromM: own[0].fromM, sizeM };
}

/** A story is a change of height that GPS missed or made up, and a price for how seldom it is true. */
function likeliestStory({ fromS, toS, sizeM }, land) {
  const stories = SPANS_S.flatMap((spanS) => [
    { kind: 'lag', fromS: toS - spanS, toS, sizeM, price: spanS / USUAL_LAG_S },
    { kind: 'leap', fromS: toS, toS: toS + spanS, sizeM, price: LEAP_PRICE },
  ]);
  stories.push({ kind: 'step', fromS: toS - USUAL_LAG_S / 2, toS, sizeM: 0, price: 3 });
  const steps = land.steps.filter((step) => step.toS <= fromS || step.fromS >= toS);
  return least(stories, (story) => devianceOf(story, { ...land, steps }));
}

/** The times between which a jump leaves the heights worthless. */
function spoiledBy(jump, land) {
  const story = likeliestStory(jump, land);
  if (story.kind === 'lag') return story;
  const isBack = ({ fromS, toS, fromM, riseM, isJump }) => {
    if (!isJump || fromS < jump.toS || toS - jump.toS > SPANS_S.at(-1)) return false;
    const [before, left] = [fromM, fromM + riseM].map((altM) => (altM - jump.fromM) / jump.sizeM);
    return left < 0.5 && Math.abs(left) < before;
  };
  const fadedS = story.toS + UNEVEN_SHARE * (story.toS - jump.toS);
  const back = land.steps.find(isBack);
  return back ? { fromS: jump.fromS, toS: back.toS + 1 } : { fromS: story.fromS, toS: fadedS };
}

/** A hill within the span stays if it is larger than an error of this size could make. */
function withoutSpan(knots, fromS, toS, sizeM) {
  const from = knots.findLast(({ timeS }) => timeS <= fromS) ?? knots[0];
  const to = knots.find(({ timeS }) => timeS >= toS) ?? knots.at(-1);
  const [lowM, highM] = extent([from.gps.altM, to.gps.altM]);
  const isHill = ({ altM }) => Math.abs((altM - clamp(altM, lowM, highM)) / sizeM) > HILL_PER_JUMP;
  return knots.filter(({ timeS, gps }) => timeS <= fromS || timeS >= toS || isHill(gps));
}

/** Of knots that have GPS heights, those that no jump has spoiled. */
export function withoutJumps(knots) {
  const land = stepsOf(knots);
  let kept = knots;
  let explainedS = knots[0]?.timeS + WARM_UP_S;
  land.steps.forEach((step, first) => {
    if (!step.isJump || step.fromS < explainedS) return;
    const jump = jumpAt(land.steps, first);
    const { fromS, toS } = spoiledBy(jump, land);
    kept = withoutSpan(kept, Math.min(fromS, jump.fromS), toS, jump.sizeM);
    explainedS = toS;
  });
  return kept;
}
