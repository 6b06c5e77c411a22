/** Asks for what a feature needs, at the moment the user turns to it. A refusal blocks nothing. */
export function createPermissions({ device, settings, location }) {
  async function askForLocation() {
    await device.location.requestAccess().catch(() => {});
    await location.refreshAccess();
  }

  async function askForNotifications() {
    settings.change({ notificationPromptSeen: true }).catch(() => {});
    return device.notifications.requestPermission().catch(() => false);
  }

  async function askForMissingLocation() {
    if (location.state.getState().access !== 'granted') await askForLocation();
  }

  return {
    askForLocation,
    askForNotifications,

    async askAtFirstStart() {
      if (!settings.state.getState().notificationPromptSeen) await askForNotifications();
    },

    async askForBackgroundRecording() {
      await askForMissingLocation();
      await askForNotifications();
      await device.location.requestAlways().catch(() => {});
    },

    /** Resolves to whether an alert can be shown. */
    async askForWeatherWatch() {
      await askForMissingLocation();
      return askForNotifications();
    },
  };
}
