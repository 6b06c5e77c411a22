import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { trimTrack } from '../commands/index.js';
import {
  Pending,
  PillButton,
  TimeStepper,
  TrackChart,
  TrackMap,
  TrackSummary,
  TrimHandles,
} from '../components/index.js';
import { useTrack, useTrackOverview, useTrimData } from '../hooks/index.js';
import { linesOfPart } from '../recording/overviewPart.js';
import { previewPart } from '../recording/trim.js';
import { clamp } from '../utils/clamp.js';
import { HOUR_S } from '../utils/time.js';

// A smaller share of the chart would lie under the handles, so the view then closes in.
const LEAST_SHARE = 0.3;
const LEAST_MARGIN_S = 60;

const lengthS = ({ fromS, toS }) => toS - fromS;
// A step is finer than a finger can drag: some 250 pixels hold the view.
const stepSOf = (view) => (lengthS(view) < 4 * HOUR_S ? 10 : 60);

/** The times to show around a part, or null for the whole track. */
function viewAround(part, durationS) {
  if (lengthS(part) >= LEAST_SHARE * durationS) return null;
  const marginS = Math.max(LEAST_MARGIN_S, lengthS(part) / 3);
  return { fromS: Math.max(0, part.fromS - marginS), toS: Math.min(durationS, part.toS + marginS) };
}

function Trim({ track, whole, overview, onDone }) {
  const { bottom } = useSafeAreaInsets();
  const all = { fromS: 0, toS: whole.durationS };
  const saved = track.trim ?? all;
  const [part = saved, setPart] = useState();
  const [view, setView] = useState(viewAround(saved, all.toS));
  const [isSaving, setIsSaving] = useState(false);
  const { index, closeUp } = useTrimData(whole, view);
  const fittedLines = useMemo(
    () => (view ? linesOfPart(overview, view) : overview.lines),
    [overview, view],
  );

  const { fromS, toS } = part;
  const isUnchanged = fromS === saved.fromS && toS === saved.toS;
  const isAll = lengthS(part) === all.toS;
  const preview = isUnchanged ? track : isAll ? whole : index && previewPart(index, part);
  const withStart = (timeS) => ({ fromS: clamp(Math.round(timeS), 0, toS), toS });
  const withEnd = (timeS) => ({ fromS, toS: clamp(Math.ceil(timeS), fromS, all.toS) });
  const stepS = stepSOf(view ?? all);

  function settleOn(next) {
    setPart(next);
    const isInView = view && next.fromS > view.fromS && next.toS < view.toS;
    if (!isInView || lengthS(next) < LEAST_SHARE * lengthS(view))
      setView(viewAround(next, all.toS));
  }

  async function keep(trim) {
    setIsSaving(true);
    if (await trimTrack(track, trim, index)) onDone();
    else setIsSaving(false);
  }

  return (
    <View className="flex-1 bg-card" style={{ paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="grow">
        <TrackSummary track={preview ?? { durationS: lengthS(part) }} showsMaxSpeed />
        <View className="min-h-32 grow">
          <TrackMap
            fittedLines={fittedLines}
            lines={linesOfPart(closeUp ?? overview, part)}
            fadedLines={overview.lines}
          />
        </View>
        <View className="w-full max-w-xl gap-2 self-center px-2 pt-2">
          <TrackChart
            overview={closeUp ?? overview}
            view={view ?? all}
            opensOn="speed"
            overlay={(x) => (
              <TrimHandles
                x={x}
                part={part}
                onStart={(timeS) => setPart(withStart(timeS))}
                onEnd={(timeS) => setPart(withEnd(timeS))}
                onRelease={() => settleOn(part)}
              />
            )}
          />
          <View className="flex-row flex-wrap gap-1">
            <TimeStepper
              label="Start"
              timeS={fromS}
              stepS={stepS}
              onChange={(timeS) => settleOn(withStart(timeS))}
            />
            <TimeStepper
              label="End"
              timeS={toS}
              stepS={stepS}
              onChange={(timeS) => settleOn(withEnd(timeS))}
            />
          </View>
        </View>
      </ScrollView>
      <View className="w-full max-w-xl flex-row flex-wrap gap-2 self-center p-2">
        {track.trim && (
          <PillButton
            label="Restore all"
            icon="rotate-ccw"
            look="soft"
            className="grow"
            disabled={isSaving}
            onPress={() => keep(null)}
          />
        )}
        <PillButton
          label="Save trim"
          icon="check"
          className="grow"
          isBusy={isSaving}
          disabled={isUnchanged}
          onPress={() => keep(isAll ? null : part)}
        />
      </View>
    </View>
  );
}

function TrimOnceLoaded({ track, onDone }) {
  const whole = track.whole ?? track;
  const { data: overview, ...loading } = useTrackOverview(whole);
  if (!overview) return <Pending what="the path" {...loading} />;
  return <Trim track={track} whole={whole} overview={overview} onDone={onDone} />;
}

export function TrimScreen({ route, navigation }) {
  const { data: track, ...loading } = useTrack(route.params.trackId);
  if (!track) return <Pending what="the track" {...loading} />;
  // A recalculation may end while this is open, and the user may leave before a save has.
  return (
    <TrimOnceLoaded
      key={track.release}
      track={track}
      onDone={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
