// What a tap does. Screens read through hooks/, and act through these.
export * from './permissionCommands.js';
export * from './question.js';
export * from './recordingCommands.js';
export * from './settingsCommands.js';
export * from './shareCommands.js';
export * from './toast.js';
export * from './trackCommands.js';
export * from './weatherCommands.js';
