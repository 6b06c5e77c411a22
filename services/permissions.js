import { createStore } from 'zustand/vanilla';

/**
 * What the app may use: `state` holds the `access()` of the device's `location` and `notifications`,
 * once known. It asks for what a feature needs when the user turns to it. A refusal blocks nothing.
 */
export function createPermissions({ device, settings, whenTaskIsSet }) {
  const state = createStore(() => ({ location: null, notifications: null }));
  const isGranted = (name) => state.getState()[name] === 'granted';

  async function refresh(name) {
    state.setState({ [name]: await device[name].access().catch(() => 'denied') });
  }

  /** Resolves to whether it is allowed. */
  async function askFor(name) {
    await device[name].requestAccess().catch(() => {});
    await refresh(name);
    return isGranted(name);
  }

  async function askForNotifications() {
    settings.change({ notificationPromptSeen: true }).catch(() => {});
    // A prompt pauses the app, and Android starts no service for a paused app.
    await whenTaskIsSet();
    return askFor('notifications');
  }

  return {
    state,
    isGranted,
    refresh,
    askFor,
    askForNotifications,

    async askForNotificationsOnce() {
      if (!settings.state.getState().notificationPromptSeen) await askForNotifications();
    },

    /** For what runs under a locked screen. Resolves to whether it can notify. */
    async askForTask() {
      if (!isGranted('location')) await askFor('location');
      return askForNotifications();
    },
  };
}
