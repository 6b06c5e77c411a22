import { useState } from 'react';
import { View } from 'react-native';
import { useShow } from '../../hooks/index.js';
import { placeAt } from '../../recording/overviewPart.js';
import { Pending } from '../index.js';
import { TrackChart } from './TrackChart.jsx';
import { TrackMap } from './TrackMap.jsx';

/** The map over the chart. Both show the top speed, the `marked` part and the chart's read-out. */
export function TrackPath({ track, overview, marked, ...loading }) {
  const [spot, setSpot] = useState(null);
  const show = useShow();
  if (!overview) return <Pending what="the path" className="h-[240px] p-4" {...loading} />;
  const label = `Top ${show('speed', track.maxSpeedMs)}`;
  const { fastest } = overview;
  // Beside a marked slope, another's top speed would be taken for its own.
  const isElsewhere = fastest?.timeS < marked?.fromS || fastest?.timeS > marked?.toS;
  const topSpeed = fastest && !track.hasDiscardedSpeeds && !isElsewhere && { ...fastest, label };
  return (
    <>
      <View className="h-[240px]">
        <TrackMap overview={overview} fitted={marked} topSpeed={topSpeed} spot={spot} />
      </View>
      <View className="gap-2 bg-card px-4 py-3">
        <TrackChart
          overview={overview}
          view={{ fromS: 0, toS: track.durationS }}
          opensOn="altitude"
          events={topSpeed ? [{ x: topSpeed.timeS, label }] : []}
          band={marked && [marked.fromS, marked.toS]}
          onPick={({ x }) => setSpot(placeAt(overview, x))}
        />
      </View>
    </>
  );
}
