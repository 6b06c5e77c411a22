// A module imported without its extension has a `.web.js` twin, or one in `demo/`.
export * as ambientSensors from './ambientSensors.js';
export * as appState from './appState.js';
export * as barometer from './barometer';
export * as battery from './battery.js';
export * as clipboard from './clipboard.js';
export * as clock from './clock';
export * as edition from './edition';
export * as keepAwake from './keepAwake.js';
export * as light from './light.js';
export * as location from './location';
export * as mail from './mail.js';
export * as notifications from './notifications';
export * as share from './share';
export * as storage from './storage.js';
