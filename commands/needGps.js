import { services } from '../services/index.js';

/** Takes `{ screen }` or `{ sheet }`: 'position', 'height', or null for no GPS. */
export const { needGps } = services;
