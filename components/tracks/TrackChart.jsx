import { range } from 'd3-array';
import { useMemo, useState } from 'react';
import { useSettings } from '../../hooks/index.js';
import { formatDecimal, formatDuration } from '../../utils/format.js';
import { HOUR_S } from '../../utils/time.js';
import { unitOf } from '../../utils/units.js';
import { LineChart, Segmented, Typography } from '../index.js';

const TITLES = { altitude: 'Altitude', speed: 'Speed' };
// In m and m/s. They keep noise from looking like hills, or like sprints.
const MIN_RANGES = { altitude: 20, speed: 2 };
// A touch this near a peak reads the peak. Those of speed are far narrower than a finger.
const PEAK_REACH_PX = { altitude: 4, speed: 12 };
// Round steps for the time axis. d3's calendar scale took a tenth of the screen's first drawing.
const TICKS_S = [1, 60]
  .flatMap((unitS) => [1, 2, 5, 10, 15, 30].map((count) => count * unitS))
  .concat([1, 2, 3, 6, 12, 24].map((hours) => hours * HOUR_S));

const elapsedAxis = ({ fromS, toS }) => ({
  domain: [fromS, toS],
  label: formatDuration,
  ticks(count) {
    const stepS = TICKS_S.find((tickS) => tickS >= (toS - fromS) / count) ?? TICKS_S.at(-1);
    return range(stepS * Math.ceil(fromS / stepS), Math.floor(toS) + 1, stepS);
  },
});

/** Altitude or speed over the `view` of a track's time. It has a read-out if given `onPick`. */
export function TrackChart({ overview, view, opensOn, onPick, ...marks }) {
  const [measure, setMeasure] = useState(opensOn);
  const unit = unitOf(measure, useSettings());
  const { fromS, toS } = view;
  const runs = useMemo(
    () =>
      overview[measure]
        .map((run) => run.filter(({ x }) => x >= fromS && x <= toS))
        .filter((run) => run.length)
        .map((run) => run.map(({ x, y }) => ({ x, y: unit.fromCanonical(y) }))),
    [overview, measure, unit, fromS, toS],
  );
  const describe = ({ x, y }) =>
    `${formatDecimal(y, unit.decimals)} ${unit.symbol} after ${formatDuration(x)}`;
  return (
    <>
      {overview[measure].length ? (
        <LineChart
          label={`${TITLES[measure]} over time`}
          runs={runs}
          xAxis={elapsedAxis(view)}
          yTitle={`${TITLES[measure]} (${unit.symbol}) over time`}
          minYRange={unit.fromCanonical(MIN_RANGES[measure])}
          describe={onPick && describe}
          onPick={onPick}
          peakReachPx={PEAK_REACH_PX[measure]}
          {...marks}
        />
      ) : (
        <Typography variant="note">The phone gave no {measure} for this track.</Typography>
      )}
      <Segmented label="Chart" options={TITLES} value={measure} onChange={setMeasure} />
    </>
  );
}
