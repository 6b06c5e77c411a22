import { View } from 'react-native';
import {
  Arc,
  GpsTiles,
  Page,
  PressureTile,
  RecentTracks,
  RecordingPanel,
  SmallSensors,
} from '../components/index.js';

// Each part listens for its own readings, so this screen never renders twice.
export function DashboardScreen() {
  return (
    <View className="flex-1 bg-backdrop">
      <Page>
        <Arc>
          <RecordingPanel />
          <GpsTiles />
          <PressureTile />
          <SmallSensors />
        </Arc>
        <RecentTracks />
      </Page>
    </View>
  );
}
