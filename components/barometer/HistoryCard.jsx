import { scaleTime } from 'd3-scale';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useExport, usePressureHistory, useSettings } from '../../hooks/index.js';
import { formatDateTime } from '../../utils/format.js';
import { DAY_MS, HOUR_MS } from '../../utils/time.js';
import { unitOf } from '../../utils/units.js';
import { Card } from '../Card.jsx';
import { LineChart } from '../LineChart.jsx';
import { Pending } from '../Pending.jsx';
import { PillButton } from '../PillButton.jsx';
import { Segmented } from '../Segmented.jsx';
import { Typography } from '../Typography.jsx';

const SPANS = {
  [3 * HOUR_MS]: '3 h',
  [12 * HOUR_MS]: '12 h',
  [2 * DAY_MS]: '48 h',
  [7 * DAY_MS]: '7 days',
};
const KINDS = { seaLevel: 'Sea level', measured: 'Measured' };
const EMPTY = {
  seaLevel: 'No sea-level pressure in this period. It needs a height, from GPS or calibration.',
  measured: 'No readings in this period. Pressure is logged while the app runs.',
};
const MIN_RANGE_HPA = 3;

function clockAxis({ fromMs, toMs }) {
  const domain = [fromMs, toMs];
  // A week shows every day, in two letters: every other day would skip unevenly at a month's end.
  const isWeek = toMs - fromMs > 2 * DAY_MS;
  const dayFormat = isWeek ? 'EEEEEE' : 'EEE';
  return {
    title: 'Local time',
    domain,
    ticks: (count) =>
      scaleTime()
        .domain(domain)
        .ticks(isWeek ? 7 : count)
        .map(Number),
    label: (timeMs) => format(timeMs, timeMs === +startOfDay(timeMs) ? dayFormat : 'HH:mm'),
  };
}

function HistoryChart({ spanMs, kind }) {
  const { data, ...loading } = usePressureHistory(spanMs, kind);
  const unit = unitOf('pressure', useSettings());
  if (!data) return <Pending what="the history" {...loading} />;
  if (data.runs.length === 0) return <Typography tone="muted">{EMPTY[kind]}</Typography>;
  const toPoint = ({ timeMs, pressureHpa }) => ({ x: timeMs, y: unit.fromCanonical(pressureHpa) });
  return (
    <LineChart
      label="Pressure over time"
      runs={data.runs.map((run) => run.map(toPoint))}
      xAxis={clockAxis(data)}
      yTitle={`Pressure (${unit.symbol})`}
      minYRange={unit.fromCanonical(MIN_RANGE_HPA)}
      color="brand"
      describe={({ x, y }) => `${y.toFixed(unit.decimals)} ${unit.symbol} on ${formatDateTime(x)}`}
    />
  );
}

export function HistoryCard() {
  const [span, setSpan] = useState(String(2 * DAY_MS));
  const [kind, setKind] = useState('seaLevel');
  const { run, running } = useExport();
  return (
    <Card title="History">
      <Segmented label="Period" options={SPANS} value={span} onChange={setSpan} />
      <HistoryChart spanMs={Number(span)} kind={kind} />
      <Segmented label="Pressure shown" options={KINDS} value={kind} onChange={setKind} />
      <PillButton
        label="Export history"
        icon="share"
        look="soft"
        isBusy={running !== null}
        onPress={() => run('pressureHistory')}
      />
    </Card>
  );
}
