export { AltitudeChart } from './AltitudeChart.jsx';
export { DeleteTrackDialog } from './DeleteTrackDialog.jsx';
export { ExportSheet } from './ExportSheet.jsx';
export { GapNotice } from './GapNotice.jsx';
export { TrackMap } from './TrackMap.jsx';
export { TrackRow } from './TrackRow.jsx';
export { TrackStats } from './TrackStats.jsx';
export { TrackTitle } from './TrackTitle.jsx';
