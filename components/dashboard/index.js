export { GpsTiles } from './GpsTiles.jsx';
export { PressureTile } from './PressureTile.jsx';
export { RecentTracks } from './RecentTracks.jsx';
export { RecordingPanel } from './RecordingPanel.jsx';
export { SmallSensors } from './SmallSensors.jsx';
export { StorageNotices } from './StorageNotices.jsx';
export { TopBar } from './TopBar.jsx';
