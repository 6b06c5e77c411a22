import { nativeError } from './system.js';

/** expo-keep-awake. Tags are a set, and Android rejects without an activity. */
export function createKeepAwake({ system, hasScreen }) {
  const tags = new Set();
  system.on('end', () => tags.clear());
  system.on('screenDestroyed', () => tags.clear());

  const withActivity = (change) => async (tag) => {
    if (system.isAndroid && !hasScreen()) {
      throw nativeError('ERR_CURRENT_ACTIVITY_NOT_FOUND', 'The activity is no longer available');
    }
    change(tag);
  };

  return {
    isOn: () => tags.size > 0,
    modules: () => ({
      'expo-keep-awake': {
        activateKeepAwakeAsync: withActivity((tag) => tags.add(tag)),
        deactivateKeepAwake: withActivity((tag) => tags.delete(tag)),
      },
    }),
  };
}
