import { useState } from 'react';
import { View } from 'react-native';
import { placeAt } from '../../recording/overviewPart.js';
import { TrackChart } from './TrackChart.jsx';
import { TrackMap } from './TrackMap.jsx';

/** The map over the chart, whose read-out marks its place on the path. */
export function TrackPath({ overview, durationS }) {
  const [spot, setSpot] = useState(null);
  return (
    <>
      <View className="h-[240px]">
        <TrackMap lines={overview.lines} spot={spot} />
      </View>
      <View className="gap-2 bg-card px-4 py-3">
        <TrackChart
          overview={overview}
          durationS={durationS}
          opensOn="altitude"
          onPick={({ x }) => setSpot(placeAt(overview, x))}
        />
      </View>
    </>
  );
}
