import { useState } from 'react';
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
import { useTrack, useTrackOverview } from '../hooks/index.js';
import { previewPart } from '../recording/overviewPart.js';
import { clamp } from '../utils/clamp.js';
import { HOUR_S } from '../utils/time.js';

// A step is finer than a finger can drag: some 250 pixels hold the whole track.
const stepSOf = (durationS) => (durationS < 4 * HOUR_S ? 10 : 60);

function Trim({ track, onDone }) {
  const { bottom } = useSafeAreaInsets();
  const whole = track.whole ?? track;
  const saved = track.trim ?? { fromS: 0, toS: whole.durationS };
  const { data: overview, ...loading } = useTrackOverview(whole);
  const [part, setPart] = useState(saved);
  const [progress, setProgress] = useState(null);
  if (!overview) return <Pending what="the path" {...loading} />;

  const { fromS, toS } = part;
  const preview = previewPart(whole, overview, part);
  const stepS = stepSOf(whole.durationS);
  const moveStart = (timeS) => setPart({ fromS: clamp(Math.round(timeS), 0, toS), toS });
  const moveEnd = (timeS) =>
    setPart({ fromS, toS: clamp(Math.round(timeS), fromS, whole.durationS) });

  async function keep(trim) {
    setProgress(0);
    if (await trimTrack(track, trim, setProgress)) onDone();
    else setProgress(null);
  }

  return (
    <ScrollView contentContainerClassName="grow">
      <TrackSummary track={preview} showsMaxSpeed />
      <View className="min-h-32 grow">
        <TrackMap lines={preview.lines} fadedLines={overview.lines} />
      </View>
      <View className="bg-card" style={{ paddingBottom: bottom }}>
        <View className="w-full max-w-xl gap-2 self-center px-4 py-3">
          <TrackChart
            overview={overview}
            durationS={whole.durationS}
            opensOn="speed"
            overlay={(x) => <TrimHandles x={x} part={part} onStart={moveStart} onEnd={moveEnd} />}
          />
          <View className="flex-row flex-wrap gap-2">
            <TimeStepper label="Start" timeS={fromS} stepS={stepS} onChange={moveStart} />
            <TimeStepper label="End" timeS={toS} stepS={stepS} onChange={moveEnd} />
          </View>
          <View className="flex-row flex-wrap gap-2">
            {track.trim && progress === null && (
              <PillButton
                label="Restore all"
                icon="rotate-ccw"
                look="soft"
                className="grow"
                onPress={() => keep(null)}
              />
            )}
            <PillButton
              label={progress === null ? 'Save trim' : `Saving… ${Math.round(100 * progress)}%`}
              icon="check"
              className="grow"
              isBusy={progress !== null}
              disabled={fromS === saved.fromS && toS === saved.toS}
              onPress={() => keep(toS - fromS < whole.durationS ? part : null)}
            />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

export function TrimScreen({ route, navigation }) {
  const { data: track, ...loading } = useTrack(route.params.trackId);
  if (!track) return <Pending what="the track" {...loading} />;
  // The user may have left while a long track was rebuilt.
  return <Trim track={track} onDone={() => navigation.isFocused() && navigation.goBack()} />;
}
