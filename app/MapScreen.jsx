import { useState } from 'react';
import { View } from 'react-native';
import { CentrePin, MapSurface, PinSheet, ProblemNotice, regionAt } from '../components/index.js';
import { useLocationProblem, useReading } from '../hooks/index.js';
import { wrapLongitude } from '../utils/geo.js';

const NEARBY_DEG = 0.01;
const WORLD = regionAt({ lat: 0, lon: 0 }, 100);

const toPin = ({ latitude, longitude }) => ({ lat: latitude, lon: wrapLongitude(longitude) });
// A map reports its opening region too, give or take its rounding.
const isStillAtWorld = ({ lat, lon }) => Math.hypot(lat, lon) < 1;

export function MapScreen() {
  const problem = useLocationProblem();
  const fix = useReading('fix');
  const position = problem ? null : fix;
  const [region, setRegion] = useState(WORLD);
  const [pin, setPin] = useState(toPin(WORLD));
  const [sheetHeight, setSheetHeight] = useState(0);

  function goToPosition() {
    const nearby = regionAt(position, NEARBY_DEG);
    setRegion(nearby);
    setPin(toPin(nearby));
  }

  // The first fix centres the map, unless the user has already gone elsewhere.
  if (position && region === WORLD && isStillAtWorld(pin)) goToPosition();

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
          onRegionChange={(next) => setPin(toPin(next))}
        />
        <CentrePin />
      </View>
      <PinSheet pin={pin} onMyLocation={position && goToPosition} onHeight={setSheetHeight} />
    </View>
  );
}
