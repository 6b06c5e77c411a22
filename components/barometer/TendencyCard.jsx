import { formatDuration } from 'date-fns/formatDuration';
import { View } from 'react-native';
import { useSettings, useWeather } from '../../hooks/index.js';
import { formatChange } from '../../utils/format.js';
import { Card } from '../Card.jsx';
import { Figure } from '../Figure.jsx';
import { Typography } from '../Typography.jsx';
import { TrendArrow } from './TrendArrow.jsx';

function MoreHistoryNeeded() {
  const neededS = useWeather('historyNeededS');
  const minutes = Math.max(1, Math.ceil(neededS / 60));
  const wait = formatDuration({ hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  return (
    <Typography tone="muted">
      {neededS === null ? 'Not enough history yet.' : `Needs ${wait} more history.`} Look in again
      then, or switch on Weather watch.
    </Typography>
  );
}

export function TendencyCard() {
  const tendency = useWeather('tendency');
  const settings = useSettings();
  return (
    <Card title="Weather over 3 hours">
      {tendency ? (
        <View className="flex-row items-center gap-3">
          <Figure
            className="flex-1"
            variant="figure"
            label={tendency.words}
            value={formatChange('pressureChange', tendency.changeHpa, settings)}
            note={tendency.meaning}
          />
          <TrendArrow tendency={tendency} size={48} />
        </View>
      ) : (
        <MoreHistoryNeeded />
      )}
    </Card>
  );
}
