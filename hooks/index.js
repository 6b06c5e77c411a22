// What screens read. What they do is in commands/.
export * from './useDraft.js';
export * from './useExport.js';
export * from './useLaunch.js';
export * from './useLoaded.js';
export * from './usePermissions.js';
export * from './usePinPlace.js';
export * from './useReadings.js';
export * from './useReadout.js';
export * from './useRecorder.js';
export * from './useSettings.js';
export * from './useTracks.js';
export * from './useWeather.js';
