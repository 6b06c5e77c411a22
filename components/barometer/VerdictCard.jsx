import { View } from 'react-native';
import { undoAnswer } from '../../commands/index.js';
import { useVerdict, useWeather, useWording } from '../../hooks/index.js';
import { HOUR_MS, MINUTE_MS } from '../../utils/time.js';
import { Card, FigureRow, PillButton, Typography } from '../index.js';
import { HeightButtons } from './HeightButtons.jsx';
import { VerdictIcon, verdictLook } from './VerdictIcon.jsx';

function NoVerdict() {
  const [{ isInCabin, trendDueMs }, wording] = [useWeather(), useWording()];
  if (isInCabin) return 'Cabin pressure says nothing of the weather.';
  if (trendDueMs === null) return 'Waiting for a reading.';
  const readyAt = wording.at(trendDueMs + MINUTE_MS);
  return `Look again at ${readyAt} or later, in this place. The app need not stay open.`;
}

/** Confirms or denies the verdict's condition, or takes that back. */
function Condition({ tendency, wording }) {
  const [answer, question] = [useWeather('answer'), useWeather('question')];
  if (answer) return <PillButton label={wording.undo(answer)} look="quiet" onPress={undoAnswer} />;
  if (tendency?.kind !== 'ifLevel' || question?.kind === 'goneUp') return null;
  return <HeightButtons same="Same height" other="Changed" look="soft" />;
}

function DayChanges({ tendency, wording }) {
  const all = [useWeather('change3h'), useWeather('change12h'), useWeather('change24h')];
  const changes = all.filter((change) => change && change.fromMs !== tendency?.fromMs);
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
          <Typography variant="figure" tone={verdictLook(verdict).tone}>
            {words}
          </Typography>
          {figure && <Typography variant="value">{figure}</Typography>}
        </View>
        <VerdictIcon verdict={verdict} size={32} className="p-3" />
      </View>
      <Typography>{verdict?.outlook ?? <NoVerdict />}</Typography>
      <Condition tendency={tendency} wording={wording} />
      <DayChanges tendency={tendency} wording={wording} />
    </Card>
  );
}
