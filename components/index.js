// What the screens are made of.
export { ArcBackdrop } from './ArcBackdrop.jsx';
export { Card } from './Card.jsx';
export { EmptyState } from './EmptyState.jsx';
export { ErrorNet } from './ErrorNet.jsx';
export { FigureRow } from './Figure.jsx';
export { Page } from './Page.jsx';
export { Pending } from './Pending.jsx';
export { PillButton } from './PillButton.jsx';
export { ProblemNotice } from './ProblemNotice.jsx';
export { Segmented } from './Segmented.jsx';
export { SettingSwitch } from './SettingSwitch.jsx';
export { TextField } from './TextField.jsx';
export { Toasts } from './Toasts.jsx';
export { Typography } from './Typography.jsx';
export { colors, fonts } from './theme.js';

export { AlertsCard } from './barometer/AlertsCard.jsx';
export { AltimeterCard } from './barometer/AltimeterCard.jsx';
export { HistoryCard } from './barometer/HistoryCard.jsx';
export { PressureCard } from './barometer/PressureCard.jsx';
export { StormBanner } from './barometer/StormBanner.jsx';
export { TendencyCard } from './barometer/TendencyCard.jsx';

export { AltitudeTile, SpeedTile } from './dashboard/GpsTiles.jsx';
export { RecordingPanel } from './dashboard/RecordingPanel.jsx';
export { SensorTiles } from './dashboard/SensorTiles.jsx';
export { TopBar } from './dashboard/TopBar.jsx';

export { CentrePin } from './map/CentrePin.jsx';
export { MapSurface } from './map/MapSurface';
export { PinSheet } from './map/PinSheet.jsx';
export { regionAt } from './map/region.js';

export { AltitudeChart } from './tracks/AltitudeChart.jsx';
export { DeleteTrackDialog } from './tracks/DeleteTrackDialog.jsx';
export { ExportSheet } from './tracks/ExportSheet.jsx';
export { GapNotice } from './tracks/GapNotice.jsx';
export { TrackMap } from './tracks/TrackMap.jsx';
export { TrackRow } from './tracks/TrackRow.jsx';
export { TrackStats } from './tracks/TrackStats.jsx';
export { TrackTitle } from './tracks/TrackTitle.jsx';
