import { services } from '../services/index.js';

export const { rename: renameTrack, remove: deleteTrack } = services.library;
