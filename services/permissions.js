import { createStore } from 'zustand/vanilla';

/** Whether the app may notify: `state.access` is 'granted', 'askable' or 'denied', once known. */
export function createNotificationAccess(notifications) {
  const state = createStore(() => ({ access: null }));
  return {
    state,
    isGranted: () => state.getState().access === 'granted',
    async refresh() {
      state.setState({ access: await notifications.access().catch(() => 'denied') });
    },
  };
}

/** Asks for what a feature needs, at the moment the user turns to it. A refusal blocks nothing. */
export function createPermissions({ device, settings, location, notificationAccess }) {
  async function askForLocation() {
    await device.location.requestAccess().catch(() => {});
    await location.refreshAccess();
  }

  /** Resolves to whether they are allowed. */
  async function askForNotifications() {
    settings.change({ notificationPromptSeen: true }).catch(() => {});
    // A prompt pauses the app, and Android starts no service for a paused app.
    await location.settled();
    await device.notifications.requestAccess().catch(() => {});
    await notificationAccess.refresh();
    return notificationAccess.isGranted();
  }

  return {
    askForLocation,
    askForNotifications,

    async askForNotificationsOnce() {
      if (!settings.state.getState().notificationPromptSeen) await askForNotifications();
    },

    /** For what runs under a locked screen. Resolves to whether it can notify. */
    async askForTask() {
      if (location.state.getState().access !== 'granted') await askForLocation();
      return askForNotifications();
    },
  };
}
