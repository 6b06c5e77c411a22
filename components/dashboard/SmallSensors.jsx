import { View } from 'react-native';
import { useIsMissing, useReading, useReadout } from '../../hooks/index.js';
import { NOT_AVAILABLE } from '../../utils/format.js';
import { Icon } from '../Icon.jsx';
import { Typography } from '../Typography.jsx';
import { FreshnessDot } from './FreshnessDot.jsx';
import { Digits, Readout } from './Readout.jsx';

const SMALL_SENSORS = [
  { measure: 'temperature', title: 'Temperature', icon: 'thermometer' },
  { measure: 'humidity', title: 'Humidity', icon: 'droplet' },
  { measure: 'light', title: 'Light', icon: 'sun' },
  { measure: 'battery', title: 'Battery', icon: 'battery' },
];
const SENSORS = [{ measure: 'pressure', title: 'Pressure', icon: 'cloud' }, ...SMALL_SENSORS];

const LINE = 'flex-row flex-wrap content-center items-center gap-x-2 px-1.5';

function SensorName({ icon, title }) {
  return (
    <>
      <Icon name={icon} size={18} color="brand-soft" />
      <Typography variant="caption" tone="onDark" className="grow">
        {title}
      </Typography>
    </>
  );
}

function LiveSensor({ measure, title, icon }) {
  const isCharging = useReading(measure, (reading) => reading?.isCharging);
  const note = isCharging && 'Charging';
  const readout = useReadout({ title, measure, note });
  if (useIsMissing(measure)) return null;
  const button = readout.switchUnit ? 'min-h-12 rounded-lg active:bg-backdrop' : '';
  return (
    <Readout readout={readout} className={`${LINE} ${button}`}>
      <SensorName icon={isCharging ? 'battery-charging' : icon} title={title} />
      <Typography variant="label" tone="onDark">
        <Digits readout={readout} /> {readout.symbol}
      </Typography>
      <FreshnessDot isOnDark isFresh={readout.isFresh} />
    </Readout>
  );
}

function MissingSensor({ measure, title, icon }) {
  if (!useIsMissing(measure)) return null;
  return (
    <View accessible role="group" aria-label={`${title}: ${NOT_AVAILABLE}`} className={LINE}>
      <SensorName icon={icon} title={title} />
      <Typography variant="caption" tone="onDark">
        {NOT_AVAILABLE}
      </Typography>
    </View>
  );
}

/** A line for each: live sensors first, and then those that this phone lacks. */
export function SmallSensors() {
  return (
    <View className="gap-1">
      {SMALL_SENSORS.map((sensor) => (
        <LiveSensor key={sensor.measure} {...sensor} />
      ))}
      {SENSORS.map((sensor) => (
        <MissingSensor key={sensor.measure} {...sensor} />
      ))}
    </View>
  );
}
