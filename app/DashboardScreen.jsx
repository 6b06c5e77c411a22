import {
  ArcPage,
  GpsTiles,
  PressureTile,
  RecentTracks,
  RecordingPanel,
  SmallSensors,
  StorageNotices,
} from '../components/index.js';

// Each part listens for its own readings, so this screen never renders twice.
export function DashboardScreen() {
  return (
    <ArcPage footer={<RecentTracks />}>
      <StorageNotices />
      <RecordingPanel />
      <GpsTiles />
      <PressureTile />
      <SmallSensors />
    </ArcPage>
  );
}
