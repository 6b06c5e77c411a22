// What the screens are made of.
export { ArcPage } from './ArcPage.jsx';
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
export * from './barometer/index.js';
export * from './dashboard/index.js';
export * from './map/index.js';
export * from './tracks/index.js';
