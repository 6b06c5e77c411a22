import {
  AltitudeTile,
  ArcBackdrop,
  Page,
  RecordingPanel,
  SensorTiles,
  SpeedTile,
} from '../components/index.js';

// Each part listens for its own readings, so this screen never renders twice.
export function DashboardScreen() {
  return (
    <ArcBackdrop>
      <Page>
        <RecordingPanel />
        <AltitudeTile />
        <SpeedTile />
        <SensorTiles />
      </Page>
    </ArcBackdrop>
  );
}
