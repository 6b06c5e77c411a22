export { CentrePin } from './CentrePin.jsx';
export { MapSurface } from './MapSurface';
export { PinSheet } from './PinSheet.jsx';
export { regionAt } from './region.js';
