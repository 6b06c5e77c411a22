import { View } from 'react-native';
import { useVerdict, useWeather, useWording } from '../../hooks/index.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import { Card } from '../Card.jsx';
import { FigureRow } from '../Figure.jsx';
import { Typography } from '../Typography.jsx';
import { VerdictIcon } from './VerdictIcon.jsx';

const USUAL = { tone: 'heading', fill: 'bg-brand', icon: 'on-dark' };
const UNSURE = { tone: 'ink', fill: 'bg-caution', icon: 'ink' };
const WARNING = { tone: 'danger', fill: 'bg-danger', icon: 'on-dark' };

function NoVerdict() {
  const [{ isInCabin, pressureHpa, lastReadingMs, historyNeededS }, wording] = [
    useWeather(),
    useWording(),
  ];
  if (isInCabin) return <Typography>Cabin pressure says nothing of the weather.</Typography>;
  if (pressureHpa === null) return <Typography>Waiting for a reading.</Typography>;
  const readyAt = wording.at(lastReadingMs + historyNeededS * SECOND_MS + MINUTE_MS);
  return <Typography>Look again at {readyAt} or later. The app need not stay open.</Typography>;
}

function DayChanges() {
  const wording = useWording();
  const changes = [useWeather('change12h'), useWeather('change24h')].filter(Boolean);
  if (changes.length === 0) return null;
  const figures = changes.map((change) => [
    `Last ${Math.round((change.toMs - change.fromMs) / HOUR_MS)} hours`,
    wording.change(change),
  ]);
  return (
    <View className="border-t border-line pt-2">
      <FigureRow inColumns figures={Object.fromEntries(figures)} />
    </View>
  );
}

export function VerdictCard() {
  const [verdict, tendency, wording] = [useVerdict(), useWeather('tendency'), useWording()];
  const look = verdict?.isWarning ? WARNING : verdict?.direction === 'unsure' ? UNSURE : USUAL;
  const words = verdict?.words ?? 'No trend yet';
  const figure = tendency && wording.tendency(tendency);
  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={[`Weather: ${words}`, figure].filter(Boolean).join('. ')}
        className="flex-row items-center gap-3"
      >
        <View className="flex-1">
          <Typography variant="figure" tone={look.tone}>
            {words}
          </Typography>
          {figure && <Typography variant="value">{figure}</Typography>}
        </View>
        <View className={`size-14 items-center justify-center rounded-full ${look.fill}`}>
          <VerdictIcon verdict={verdict} size={32} color={look.icon} />
        </View>
      </View>
      {verdict ? <Typography>{verdict.outlook}</Typography> : <NoVerdict />}
      <DayChanges />
    </Card>
  );
}
