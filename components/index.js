// What the screens are made of.
export { Arc } from './Arc.jsx';
export { Card } from './Card.jsx';
export { EmptyState } from './EmptyState.jsx';
export { ErrorNet } from './ErrorNet.jsx';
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
export { DemoScenesCard } from './barometer/DemoScenesCard.jsx';
export { ExportHistoryButton } from './barometer/ExportHistoryButton.jsx';
export { HistoryCard } from './barometer/HistoryCard.jsx';
export { LogNotices } from './barometer/LogNotices.jsx';
export { PressureCard } from './barometer/PressureCard.jsx';
export { StormBanner } from './barometer/StormBanner.jsx';
export { VerdictCard } from './barometer/VerdictCard.jsx';

export { GpsTiles } from './dashboard/GpsTiles.jsx';
export { PressureTile } from './dashboard/PressureTile.jsx';
export { RecentTracks } from './dashboard/RecentTracks.jsx';
export { RecordingPanel } from './dashboard/RecordingPanel.jsx';
export { SmallSensors } from './dashboard/SmallSensors.jsx';
export { TopBar } from './dashboard/TopBar.jsx';

export { CentrePin } from './map/CentrePin.jsx';
export { MapSurface } from './map/MapSurface';
export { PinSheet } from './map/PinSheet.jsx';
export { regionAt } from './map/region.js';

export { DeleteTrackDialog } from './tracks/DeleteTrackDialog.jsx';
export { ExportSheet } from './tracks/ExportSheet.jsx';
export { GapNotice } from './tracks/GapNotice.jsx';
export { SlopesCard } from './tracks/SlopesCard.jsx';
export { TimeStepper } from './tracks/TimeStepper.jsx';
export { TrackChart } from './tracks/TrackChart.jsx';
export { TrackMap } from './tracks/TrackMap.jsx';
export { TrackPath } from './tracks/TrackPath.jsx';
export { TrackRow } from './tracks/TrackRow.jsx';
export { TrackStats } from './tracks/TrackStats.jsx';
export { TrackSummary } from './tracks/TrackSummary.jsx';
export { TrackTitle } from './tracks/TrackTitle.jsx';
export { TrimHandles } from './tracks/TrimHandles.jsx';
