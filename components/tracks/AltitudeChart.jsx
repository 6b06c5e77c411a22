import { scaleUtc } from 'd3-scale';
import { useSettings } from '../../hooks/index.js';
import { formatDuration } from '../../utils/format.js';
import { HOUR_MS, SECOND_MS } from '../../utils/time.js';
import { unitOf } from '../../utils/units.js';
import { LineChart } from '../LineChart.jsx';
import { Typography } from '../Typography.jsx';

// Keeps GPS noise on level ground from looking like hills.
export const MIN_RANGE_M = 20;

function elapsedAxis(totalMs) {
  const inHours = totalMs >= HOUR_MS;
  const domain = [0, totalMs];
  return {
    title: `Time since start (${inHours ? 'h:min' : 'min:s'})`,
    domain,
    ticks: (count) => scaleUtc().domain(domain).ticks(count).map(Number),
    label(elapsedMs) {
      const text = formatDuration(elapsedMs / SECOND_MS);
      if (!inHours) return text;
      return elapsedMs < HOUR_MS ? `0:${text.slice(0, -3).padStart(2, '0')}` : text.slice(0, -3);
    },
  };
}

export function AltitudeChart({ profile }) {
  const unit = unitOf('altitude', useSettings());
  const runs = profile.map((run) =>
    run.map(({ elapsedS, altM }) => ({ x: elapsedS * SECOND_MS, y: unit.fromCanonical(altM) })),
  );
  if (runs.length === 0)
    return <Typography variant="note">The phone gave no altitude for this track.</Typography>;
  return (
    <LineChart
      label="Altitude over time"
      runs={runs}
      xAxis={elapsedAxis(runs.at(-1).at(-1).x)}
      yTitle={`Altitude (${unit.symbol})`}
      minYRange={unit.fromCanonical(MIN_RANGE_M)}
      color="track"
      describe={({ x, y }) => `${Math.round(y)} ${unit.symbol} at ${formatDuration(x / SECOND_MS)}`}
    />
  );
}
