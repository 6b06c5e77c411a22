import { scaleTime } from 'd3-scale';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  useMinuteMs,
  usePressureHistory,
  useSettings,
  useWeather,
  useWording,
} from '../../hooks/index.js';
import { formatChange } from '../../utils/format.js';
import { DAY_MS, HOUR_MS } from '../../utils/time.js';
import { unitOf } from '../../utils/units.js';
import { Card, LineChart, Message, Pending, Segmented, Typography } from '../index.js';

const SPANS = {
  [3 * HOUR_MS]: '3 h',
  [12 * HOUR_MS]: '12 h',
  [2 * DAY_MS]: '48 h',
  [7 * DAY_MS]: '7 days',
};
const spanFor = (loggedMs) => Object.keys(SPANS).find((ms) => ms >= Math.min(loggedMs, 7 * DAY_MS));
const KINDS = { seaLevel: 'Sea level', measured: 'Measured' };
const TITLES = { seaLevel: 'Pressure at sea level', measured: 'Measured pressure' };
const EMPTY = {
  seaLevel: 'No sea-level pressure in this period. It needs a height, from GPS or calibration.',
  measured: 'No readings in this period. Pressure is logged while the app runs.',
};
// So that the noise of a calm day does not look like weather.
const MIN_RANGE_HPA = 3;

function clockAxis({ fromMs, toMs }) {
  const domain = [fromMs, toMs];
  // A week shows every day, in two letters: every other day would skip unevenly at a month's end.
  const isWeek = toMs - fromMs > 2 * DAY_MS;
  const dayFormat = isWeek ? 'EEEEEE' : 'EEE';
  return {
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
  const [alerts, wording] = [useWeather('alerts'), useWording()];
  const unit = unitOf('pressureChange', useSettings());
  const runs = useMemo(
    () =>
      data?.runs.map((run) =>
        run.map(({ timeMs, pressureHpa }) => ({ x: timeMs, y: unit.fromCanonical(pressureHpa) })),
      ),
    [data, unit],
  );
  if (!data) return <Pending what="the history" {...loading} />;
  if (runs.length === 0) return <Typography tone="muted">{EMPTY[kind]}</Typography>;
  return (
    <LineChart
      label="Pressure over time"
      runs={runs}
      xAxis={clockAxis(data)}
      yTitle={`${TITLES[kind]} (${unit.symbol})`}
      minYRange={unit.fromCanonical(MIN_RANGE_HPA)}
      color="brand"
      events={alerts.flatMap(({ timeMs: x }) => (x >= data.fromMs ? { x, label: 'Alert' } : []))}
      describe={({ x, y }) => `${y.toFixed(unit.decimals)} ${unit.symbol} at ${wording.at(x)}`}
    />
  );
}

function PastAlerts() {
  const [alerts, shown, wording] = [useWeather('alerts'), useWeather('alert'), useWording()];
  return alerts.slice(0, shown ? -1 : undefined).map((alert) => {
    const { title, body } = wording.alert(alert);
    return <Message key={alert.timeMs} icon="cloud-lightning" title={title} text={body} />;
  });
}

export function HistoryCard() {
  const [chosenSpan, setSpan] = useState(null);
  const [chosenKind, setKind] = useState(null);
  const [nowMs, fromMs] = [useMinuteMs(), useWeather('historyFromMs')];
  const [isCharted, shiftHpa] = [useWeather('isCharted'), useWeather('chartShiftHpa')];
  const shift = formatChange('pressureChange', shiftHpa, useSettings());
  const span = chosenSpan ?? spanFor(nowMs - (fromMs ?? nowMs));
  const kind = chosenKind ?? (isCharted ? 'seaLevel' : 'measured');
  return (
    <Card>
      <View className="min-h-[182px] justify-center">
        <HistoryChart spanMs={Number(span)} kind={kind} />
      </View>
      {kind === 'seaLevel' && shiftHpa !== 0 && (
        <Typography variant="note">Calibration has moved this whole chart by {shift}.</Typography>
      )}
      <Segmented label="Period" options={SPANS} value={span} onChange={setSpan} />
      <Segmented label="Pressure shown" options={KINDS} value={kind} onChange={setKind} />
      <PastAlerts />
    </Card>
  );
}
