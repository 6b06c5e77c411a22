import { services } from '../services/index.js';

export const { calibrate, resetCalibration, dismissAlert, answerQuestion } = services.weather;
