import { scaleUtc } from 'd3-scale';
import { useMemo, useState } from 'react';
import { useSettings } from '../../hooks/index.js';
import { formatDecimal, formatDuration } from '../../utils/format.js';
import { HOUR_S, SECOND_MS } from '../../utils/time.js';
import { unitOf } from '../../utils/units.js';
import { LineChart } from '../LineChart.jsx';
import { Segmented } from '../Segmented.jsx';
import { Typography } from '../Typography.jsx';

const TITLES = { altitude: 'Altitude', speed: 'Speed' };
// In m and m/s. They keep noise from looking like hills, or like sprints.
const MIN_RANGES = { altitude: 20, speed: 2 };

function elapsedAxis(durationS) {
  const inHours = durationS >= HOUR_S;
  const twoDigits = (count) => String(count).padStart(2, '0');
  return {
    domain: [0, durationS],
    unit: inHours ? 'h:min' : 'min:s',
    ticks: (count) =>
      scaleUtc([0, durationS * SECOND_MS], [0, 1])
        .ticks(Math.min(count, durationS))
        .map((time) => time / SECOND_MS),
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
