import { notifications } from '../device/index.js';
import { services } from '../services/index.js';

export const { calibrate, resetCalibration, dismissWarning, answerHeight, undoAnswer } =
  services.weather;

export const openAlertSettings = () => notifications.openChannelSettings();
