import { ArcPage } from '../components/index.js';
import { GpsTiles } from '../components/dashboard/GpsTiles.jsx';
import { PressureTile } from '../components/dashboard/PressureTile.jsx';
import { RecentTracks } from '../components/dashboard/RecentTracks.jsx';
import { RecordingPanel } from '../components/dashboard/RecordingPanel.jsx';
import { SmallSensors } from '../components/dashboard/SmallSensors.jsx';
import { StorageNotices } from '../components/dashboard/StorageNotices.jsx';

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
