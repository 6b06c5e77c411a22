import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Icon, ProblemNotice } from '../components/index.js';
import { MapSurface } from '../components/map/MapSurface';
import { PinSheet } from '../components/map/PinSheet.jsx';
import { useLocationProblem, useReading } from '../hooks/index.js';

const NEARBY_M = 1100;
const WORLD = { places: [{ lat: 0, lon: 0 }], leastSpanM: 11_000_000 };

export function MapScreen() {
  const problem = useLocationProblem();
  const fix = useReading('fix');
  const position = problem ? null : fix;
  // The pin follows the position until the user moves it, and the map then stays where it is put.
  const [moved, setMoved] = useState(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const region = useMemo(
    () => moved?.region ?? (position ? { places: [position], leastSpanM: NEARBY_M } : WORLD),
    [moved, position],
  );

  return (
    <View className="flex-1">
      {problem && (
        <View className="p-2">
          <ProblemNotice {...problem} />
        </View>
      )}
      <View className="flex-1" style={{ marginBottom: sheetHeight }}>
        <MapSurface
          label="Map. Drag it to move the pin."
          region={region}
          position={position}
          onMove={(pin) => setMoved({ pin, region })}
        />
        <View className="pointer-events-none absolute bottom-1/2 self-center">
          <Icon name="map-pin" size={40} color="track" />
        </View>
      </View>
      <PinSheet
        pin={moved?.pin ?? position}
        position={position}
        emptyText={problem ? 'Drag the map' : 'Waiting for GPS…'}
        onMyLocation={() => setMoved(null)}
        onHeight={setSheetHeight}
      />
    </View>
  );
}
