import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CentrePin, MapSurface, PinSheet, ProblemNotice, regionAt } from '../components/index.js';
import { useLocationProblem, useReading } from '../hooks/index.js';

const NEARBY_DEG = 0.01;
const WORLD = regionAt({ lat: 0, lon: 0 }, 100);

export function MapScreen() {
  const problem = useLocationProblem();
  const fix = useReading('fix');
  const position = problem ? null : fix;
  // The pin follows the position until the user moves it, and the map then stays where it is put.
  const [moved, setMoved] = useState(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const region = useMemo(
    () => moved?.region ?? (position ? regionAt(position, NEARBY_DEG) : WORLD),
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
        <CentrePin />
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
