import { View } from 'react-native';
import { useIsMissing, useReading, useReadout } from '../../hooks/index.js';
import { NOT_AVAILABLE } from '../../utils/format.js';
import { Icon } from '../Icon.jsx';
import { Tappable } from '../Tappable.jsx';
import { Typography } from '../Typography.jsx';
import { FreshnessDot } from './FreshnessDot.jsx';

const SMALL_SENSORS = [
  { measure: 'battery', title: 'Battery', icon: 'battery' },
  { measure: 'temperature', title: 'Temperature', icon: 'thermometer' },
  { measure: 'humidity', title: 'Humidity', icon: 'droplet' },
  { measure: 'light', title: 'Light', icon: 'sun' },
];
const SENSORS = [{ measure: 'pressure', title: 'Pressure', icon: 'cloud' }, ...SMALL_SENSORS];

function LiveSensor({ measure, title, icon }) {
  const isCharging = useReading(measure, (reading) => reading?.isCharging);
  const note = isCharging && 'Charging';
  const { number, symbol, isFresh, control } = useReadout({ title, measure, note });
  if (useIsMissing(measure)) return null;
  return (
    <Tappable
      {...control}
      className="min-h-12 grow flex-row flex-wrap items-center justify-center gap-x-2 rounded-full bg-backdrop px-3 active:opacity-70"
    >
      <Icon name={isCharging ? 'battery-charging' : icon} size={20} color="brand-soft" />
      <Typography variant="caption" tone="onDarkMuted">
        {title}
      </Typography>
      <Typography variant="label" tone="onDark">
        {number} {symbol}
      </Typography>
      <FreshnessDot isOnDark isFresh={isFresh} />
    </Tappable>
  );
}

function MissingSensor({ measure, title, icon }) {
  if (!useIsMissing(measure)) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${NOT_AVAILABLE}`}
      className="flex-row flex-wrap items-center gap-x-2 px-3"
    >
      <Icon name={icon} size={16} color="brand-soft" />
      <Typography variant="caption" tone="onDark" className="grow">
        {title}
      </Typography>
      <Typography variant="caption" tone="onDark">
        {NOT_AVAILABLE}
      </Typography>
    </View>
  );
}

/** Live sensors first, and then a line for each that this phone lacks. */
export function SmallSensors() {
  return (
    <View className="gap-1">
      <View className="mb-1 flex-row flex-wrap gap-2">
        {SMALL_SENSORS.map((sensor) => (
          <LiveSensor key={sensor.measure} {...sensor} />
        ))}
      </View>
      {SENSORS.map((sensor) => (
        <MissingSensor key={sensor.measure} {...sensor} />
      ))}
    </View>
  );
}
