import { range } from 'd3-array';
import { useMemo, useState } from 'react';
import { useSettings } from '../../hooks/index.js';
import { formatDecimal, formatDuration } from '../../utils/format.js';
import { HOUR_S } from '../../utils/time.js';
import { unitOf } from '../../utils/units.js';
import { LineChart } from '../LineChart.jsx';
import { Segmented } from '../Segmented.jsx';
import { Typography } from '../Typography.jsx';

const TITLES = { altitude: 'Altitude', speed: 'Speed' };
// In m and m/s. They keep noise from looking like hills, or like sprints.
const MIN_RANGES = { altitude: 20, speed: 2 };
// Round steps for the time axis. d3's calendar scale took a tenth of the screen's first drawing.
const TICKS_S = [1, 60]
  .flatMap((unitS) => [1, 2, 5, 10, 15, 30].map((count) => count * unitS))
  .concat([1, 2, 3, 6, 12, 24].map((hours) => hours * HOUR_S));

function elapsedAxis(durationS) {
  const inHours = durationS >= HOUR_S;
  const twoDigits = (count) => String(count).padStart(2, '0');
  return {
    domain: [0, durationS],
    unit: inHours ? 'h:min' : 'min:s',
    ticks: (count) =>
      range(
        0,
        Math.floor(durationS) + 1,
        TICKS_S.find((stepS) => stepS * count >= durationS) ?? TICKS_S.at(-1),
      ),
    label(elapsedS) {
      const count = inHours ? elapsedS / 60 : elapsedS;
      return `${Math.floor(count / 60)}:${twoDigits(count % 60)}`;
    },
  };
}

/** Altitude or speed over a track's recorded time. It has a read-out if given `onPick`. */
export function TrackChart({ overview, durationS, opensOn, onPick, overlay }) {
  const [measure, setMeasure] = useState(opensOn);
  const unit = unitOf(measure, useSettings());
  const runs = useMemo(
    () => overview[measure].map((run) => run.map(({ x, y }) => ({ x, y: unit.fromCanonical(y) }))),
    [overview, measure, unit],
  );
  const xAxis = elapsedAxis(durationS);
  const describe = ({ x, y }) =>
    `${formatDecimal(y, unit.decimals)} ${unit.symbol} after ${formatDuration(x)}`;
  return (
    <>
      {runs.length ? (
        <LineChart
          label={`${TITLES[measure]} over time`}
          runs={runs}
          xAxis={xAxis}
          yTitle={`${TITLES[measure]} (${unit.symbol}) over time (${xAxis.unit})`}
          minYRange={unit.fromCanonical(MIN_RANGES[measure])}
          color="brand"
          describe={onPick && describe}
          onPick={onPick}
          overlay={overlay}
        />
      ) : (
        <Typography variant="note">The phone gave no {measure} for this track.</Typography>
      )}
      <Segmented label="Chart" options={TITLES} value={measure} onChange={setMeasure} />
    </>
  );
}
