import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../hooks/index.js';
import { linesOfPart, placeAt } from '../../recording/overviewPart.js';
import { formatMeasure } from '../../utils/format.js';
import { TrackChart } from './TrackChart.jsx';
import { TrackMap } from './TrackMap.jsx';

/** The map over the chart. Both show the top speed, the `marked` part and the chart's read-out. */
export function TrackPath({ track, overview, marked }) {
  const [spot, setSpot] = useState(null);
  const label = `Top ${formatMeasure('speed', track.maxSpeedMs, useSettings())}`;
  const topSpeed =
    overview.fastest && !track.hasDiscardedSpeeds ? { ...overview.fastest, label } : null;
  const markedLines = useMemo(() => marked && linesOfPart(overview, marked), [overview, marked]);
  return (
    <>
      <View className="h-[240px]">
        <TrackMap
          fittedLines={markedLines ?? overview.lines}
          lines={overview.lines}
          markedLines={markedLines}
          topSpeed={topSpeed}
          spot={spot}
        />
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
