import { useNavigation } from '@react-navigation/native';
import { useIsMissing, useMotionProblem, useWeather } from '../../hooks/index.js';
import { Icon } from '../Icon.jsx';
import { Tappable } from '../Tappable.jsx';
import { Typography } from '../Typography.jsx';
import { TrendArrow } from '../barometer/TrendArrow.jsx';
import { BlockedTile } from './BlockedTile.jsx';
import { Tile } from './Tile.jsx';

function BarometerLink() {
  const navigation = useNavigation();
  const tendency = useWeather('tendency');
  return (
    <Tappable
      role="button"
      aria-label={tendency ? `Open barometer. ${tendency.words}` : 'Open barometer'}
      onPress={() => navigation.navigate('Barometer')}
      className="max-w-[40%] items-center justify-center bg-brand-tint px-3 active:bg-brand-soft"
    >
      {tendency ? <TrendArrow tendency={tendency} size={32} /> : <Icon name="cloud" size={32} />}
      <Typography variant="caption" tone="heading" maxFontSizeMultiplier={1.2}>
        Barometer ›
      </Typography>
    </Tappable>
  );
}

export function PressureTile() {
  const problem = useMotionProblem();
  const isMissing = useIsMissing('pressure');
  const offsetHpa = useWeather('calibration')?.offsetHpa ?? 0;
  if (problem) return <BlockedTile title="Pressure" {...problem} />;
  if (isMissing) return null;
  return <Tile title="Pressure" measure="pressure" offset={offsetHpa} aside={<BarometerLink />} />;
}
