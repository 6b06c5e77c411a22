export { AlertsCard } from './AlertsCard.jsx';
export { AltimeterCard } from './AltimeterCard.jsx';
export { HistoryCard } from './HistoryCard.jsx';
export { PressureCard } from './PressureCard.jsx';
export { StormBanner } from './StormBanner.jsx';
export { TendencyCard } from './TendencyCard.jsx';
