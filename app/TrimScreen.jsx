import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { trimTrack } from '../commands/index.js';
import { Pending, PillButton } from '../components/index.js';
import { TimeStepper } from '../components/tracks/TimeStepper.jsx';
import { TrackChart } from '../components/tracks/TrackChart.jsx';
import { TrackMap } from '../components/tracks/TrackMap.jsx';
import { TrackSummary } from '../components/tracks/TrackSummary.jsx';
import { TrimHandles } from '../components/tracks/TrimHandles.jsx';
import { useTrack, useTrackOverview, useTrimData } from '../hooks/index.js';
import { linesOfPart } from '../recording/overviewPart.js';
import { previewPart } from '../recording/trim.js';
import { clamp } from '../utils/clamp.js';
import { HOUR_S } from '../utils/time.js';

// A forgotten Stop shows in the top speed.
const FIGURES = ['Distance', 'Duration', 'Ascent', 'Max speed'];
// A smaller share of the chart would lie under the handles, so the view then closes in.
const LEAST_SHARE = 0.3;
const LEAST_MARGIN_S = 60;

const lengthS = ({ fromS, toS }) => toS - fromS;
// A step is finer than a finger can drag: some 250 pixels hold the view.
const stepSOf = (view) => (lengthS(view) < 4 * HOUR_S ? 10 : 60);

/** The times to show around a part of `all` of a track. */
function viewAround(part, all) {
  if (lengthS(part) >= LEAST_SHARE * all.toS) return all;
  const marginS = Math.max(LEAST_MARGIN_S, lengthS(part) / 3);
  return { fromS: Math.max(0, part.fromS - marginS), toS: Math.min(all.toS, part.toS + marginS) };
}

function Trim({ track, onDone }) {
  const { bottom } = useSafeAreaInsets();
  const whole = track.whole ?? track;
  const [all] = useState({ fromS: 0, toS: whole.durationS });
  const saved = track.trim ?? all;
  const [part, setPart] = useState(saved);
  const [view, setView] = useState(viewAround(saved, all));
  const [isSaving, setIsSaving] = useState(false);
  const { data: overview, ...loading } = useTrackOverview(whole);
  const { index, closeUp } = useTrimData(whole, view);
  if (!overview) return <Pending what="the path" {...loading} />;

  const { fromS, toS } = part;
  const finest = closeUp ?? overview;
  const isUnchanged = fromS === saved.fromS && toS === saved.toS;
  const isAll = lengthS(part) === all.toS;
  const preview = isUnchanged ? track : isAll ? whole : index && previewPart(index, part);
  const limitsS = { fromS: [0, toS], toS: [fromS, all.toS] };
  const moved = (end, timeS) => ({ ...part, [end]: clamp(Math.ceil(timeS), ...limitsS[end]) });
  const drag = (end, timeS) => setPart(moved(end, timeS));
  const step = (end) => (sign) => settleOn(moved(end, part[end] + sign * stepSOf(view)));
  const restore = () => keep(null);

  function settleOn(next) {
    setPart(next);
    const isInView = next.fromS > view.fromS && next.toS < view.toS;
    if (!isInView || lengthS(next) < LEAST_SHARE * lengthS(view)) setView(viewAround(next, all));
  }

  async function keep(trim) {
    setIsSaving(true);
    if (await trimTrack(track, trim, index)) onDone();
    else setIsSaving(false);
  }

  return (
    <View className="flex-1 bg-card" style={{ paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="grow">
        <TrackSummary of={preview ?? { durationS: lengthS(part) }} labels={FIGURES} />
        <View className="min-h-32 grow">
          <TrackMap overview={overview} fitted={view} keptLines={linesOfPart(finest, part)} />
        </View>
        <View className="w-full max-w-xl gap-2 self-center px-2 pt-2">
          <TrackChart
            overview={finest}
            view={view}
            opensOn="speed"
            overlay={(x) => <TrimHandles x={x} part={part} onMove={drag} onRelease={settleOn} />}
          />
          <View className="flex-row flex-wrap gap-1">
            <TimeStepper label="Start" timeS={fromS} onStep={step('fromS')} />
            <TimeStepper label="End" timeS={toS} onStep={step('toS')} />
          </View>
        </View>
      </ScrollView>
      <View className="w-full max-w-xl flex-row flex-wrap gap-2 self-center p-2">
        {track.trim && !isSaving && (
          <PillButton label="Restore all" icon="rotate-ccw" look="soft" onPress={restore} />
        )}
        <PillButton
          label="Save trim"
          icon="check"
          isBusy={isSaving}
          disabled={isUnchanged}
          onPress={() => keep(isAll ? null : part)}
        />
      </View>
    </View>
  );
}

export function TrimScreen({ route }) {
  const navigation = useNavigation();
  const { data: track, ...loading } = useTrack(route.params.trackId);
  if (!track) return <Pending what="the track" {...loading} />;
  // A recalculation may end while this is open, and the user may leave before a save has.
  const leave = () => navigation.isFocused() && navigation.goBack();
  return <Trim key={track.release} track={track} onDone={leave} />;
}
