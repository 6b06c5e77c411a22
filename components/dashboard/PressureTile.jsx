import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { useIsFresh, useMotionProblem, useReading, useWeather } from '../../hooks/index.js';
import { Icon } from '../Icon.jsx';
import { Typography } from '../Typography.jsx';
import { TrendArrow } from '../barometer/TrendArrow.jsx';
import { BlockedTile } from './BlockedTile.jsx';
import { Tile } from './Tile.jsx';

function BarometerLink() {
  const navigation = useNavigation();
  const tendency = useWeather('tendency');
  return (
    <Pressable
      role="button"
      aria-label={tendency ? `Open barometer. ${tendency.words}` : 'Open barometer'}
      onPress={() => navigation.navigate('Barometer')}
      className="max-w-[40%] items-center justify-center bg-brand-tint px-3 active:bg-brand-soft"
    >
      {tendency ? <TrendArrow tendency={tendency} size={32} /> : <Icon name="cloud" size={32} />}
      <Typography variant="caption" tone="heading" maxFontSizeMultiplier={1.2}>
        Barometer ›
      </Typography>
    </Pressable>
  );
}

export function PressureTile() {
  const reading = useReading('pressure');
  const isFresh = useIsFresh('pressure');
  const problem = useMotionProblem();
  if (problem) return <BlockedTile title="Pressure" {...problem} />;
  if (reading?.available === false) return null;
  return (
    <Tile
      title="Pressure"
      measure="pressure"
      value={reading?.value}
      isFresh={isFresh}
      aside={<BarometerLink />}
    />
  );
}
