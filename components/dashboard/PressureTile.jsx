import { useNavigation } from '@react-navigation/native';
import { useIsMissing, useMotionProblem, useVerdict } from '../../hooks/index.js';
import { VerdictIcon, verdictLook } from '../barometer/VerdictIcon.jsx';
import { Tappable, Typography } from '../index.js';
import { BlockedTile } from './BlockedTile.jsx';
import { Tile } from './Tile.jsx';

function BarometerLink() {
  const navigation = useNavigation();
  const verdict = useVerdict();
  return (
    <Tappable
      aria-label={verdict ? `Open barometer. ${verdict.words}` : 'Open barometer'}
      onPress={() => navigation.navigate('Barometer')}
      className="max-w-[40%] items-center justify-center bg-brand-tint px-3 active:bg-brand-soft"
    >
      <VerdictIcon verdict={verdict} size={24} className="p-1" />
      <Typography
        variant="caption"
        tone={verdictLook(verdict).tone}
        className="text-center"
        maxFontSizeMultiplier={1.2}
      >
        {verdict?.words ?? 'Barometer'}&nbsp;›
      </Typography>
    </Tappable>
  );
}

export function PressureTile() {
  const problem = useMotionProblem();
  const isMissing = useIsMissing('pressure');
  if (problem) return <BlockedTile title="Pressure" {...problem} />;
  if (isMissing) return null;
  return <Tile title="Pressure" measure="pressure" aside={<BarometerLink />} />;
}
