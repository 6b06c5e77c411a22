import { stormWarning } from './stormWarning.js';
import { createWeatherLog } from './weatherLog.js';

/** The weather log, with its warnings sent as notifications while the app is off screen. */
export function createWeatherServices({ database, device, settings }) {
  return createWeatherLog({
    database,
    now: device.clock.now,
    alertSettings: settings.state.getState,
    async onAlert(alert) {
      if (device.appState.isOnScreen()) return;
      await device.notifications.show(stormWarning(alert, settings.state.getState()));
    },
  });
}
