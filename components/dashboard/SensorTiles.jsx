import { View } from 'react-native';
import { useIsFresh, useIsMissing, useReading } from '../../hooks/index.js';
import { NOT_AVAILABLE } from '../../utils/format.js';
import { Icon } from '../Icon.jsx';
import { Typography } from '../Typography.jsx';
import { PressureTile } from './PressureTile.jsx';
import { Tile } from './Tile.jsx';

const SMALL_SENSORS = [
  { kind: 'temperature', title: 'Temperature', icon: 'thermometer' },
  { kind: 'humidity', title: 'Humidity', icon: 'droplet' },
  { kind: 'light', title: 'Light', icon: 'sun' },
  { kind: 'battery', title: 'Battery', icon: 'battery' },
];
const SENSORS = [{ kind: 'pressure', title: 'Pressure', icon: 'cloud' }, ...SMALL_SENSORS];

function SmallTile({ kind, title, icon }) {
  const reading = useReading(kind);
  const isFresh = useIsFresh(kind);
  if (reading?.available === false) return null;
  const charging = reading?.isCharging && { icon: 'battery-charging', note: 'Charging' };
  return (
    <Tile
      isSmall
      title={title}
      measure={kind}
      icon={icon}
      value={reading?.value}
      isFresh={isFresh}
      {...charging}
    />
  );
}

function MissingTile({ kind, title, icon }) {
  if (!useIsMissing(kind)) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${NOT_AVAILABLE}`}
      className="flex-row items-center gap-3 rounded-lg bg-arc px-4 py-2"
    >
      <View className="flex-1">
        <Typography variant="label" tone="onDark">
          {title}
        </Typography>
        <Typography variant="caption" tone="onDarkMuted">
          {NOT_AVAILABLE}
        </Typography>
      </View>
      <Icon name={icon} color="brand-soft" />
    </View>
  );
}

/** Live sensors first, and those that this phone lacks last. */
export function SensorTiles() {
  return (
    <>
      <PressureTile />
      <View className="flex-row flex-wrap gap-3">
        {SMALL_SENSORS.map((sensor) => (
          <SmallTile key={sensor.kind} {...sensor} />
        ))}
      </View>
      {SENSORS.map((sensor) => (
        <MissingTile key={sensor.kind} {...sensor} />
      ))}
    </>
  );
}
