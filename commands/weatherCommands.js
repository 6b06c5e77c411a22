import { services } from '../services/index.js';

export const { calibrate, resetCalibration, dismissAlert } = services.weather;
