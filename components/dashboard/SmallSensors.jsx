import { View } from 'react-native';
import { useIsMissing, useReading, useReadout } from '../../hooks/index.js';
import { NOT_AVAILABLE } from '../../utils/format.js';
import { Icon, Tappable, Typography } from '../index.js';
import { FreshnessDot } from './FreshnessDot.jsx';

const SENSORS = [
  { measure: 'pressure', title: 'Pressure', icon: 'cloud', hasTile: true },
  { measure: 'temperature', title: 'Temperature', icon: 'thermometer' },
  { measure: 'humidity', title: 'Humidity', icon: 'droplet' },
  { measure: 'light', title: 'Light', icon: 'sun' },
  { measure: 'battery', title: 'Battery', icon: 'battery' },
];

const LINE = 'flex-row flex-wrap content-center items-center gap-x-2 px-1.5';

function SensorLine({ measure, title, icon }) {
  const note = useReading(measure, (reading) => reading?.isCharging && 'Charging');
  const { digits, symbol, isFresh, isMissing, control } = useReadout({ title, measure, note });
  const button = control.onPress ? 'min-h-12 rounded-lg active:bg-backdrop' : '';
  return (
    <Tappable {...control} className={`${LINE} ${button}`}>
      <Icon name={note ? 'battery-charging' : icon} size={18} color="brand-soft" />
      <Typography variant="caption" tone="on-dark" className="grow">
        {title}
      </Typography>
      <Typography variant={isMissing ? 'caption' : 'label'} tone="on-dark">
        {isMissing ? NOT_AVAILABLE : `${digits} ${symbol}`}
      </Typography>
      {!isMissing && <FreshnessDot isOnDark isFresh={isFresh} />}
    </Tappable>
  );
}

const IfLive = (sensor) =>
  !useIsMissing(sensor.measure) && !sensor.hasTile && <SensorLine {...sensor} />;
const IfMissing = (sensor) => useIsMissing(sensor.measure) && <SensorLine {...sensor} />;

/** A line for each: live sensors first, and then those that this phone lacks. */
export function SmallSensors() {
  const linesOf = (Line) => SENSORS.map((sensor) => <Line key={sensor.measure} {...sensor} />);
  return (
    <View className="gap-1">
      {linesOf(IfLive)}
      {linesOf(IfMissing)}
    </View>
  );
}
