export { AltitudeTile, SpeedTile } from './GpsTiles.jsx';
export { RecordingPanel } from './RecordingPanel.jsx';
export { SensorTiles } from './SensorTiles.jsx';
export { TopBar } from './TopBar.jsx';
