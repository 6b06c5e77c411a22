import { nativeError } from './system.js';

/** The system share dialog, as expo-sharing (files) and React Native's `Share` (text) open it. */
export function createSharing({ system, fileSystem }) {
  let isFilePending = false;
  const answer = () => sharing.neverAnswers && new Promise(() => {});

  const sharing = {
    /** `{ name, mimeType, text }` for each file, and `{ text }` for each message. */
    shared: [],
    isBroken: false,
    neverAnswers: false,
    /** Only iOS's text dialog tells that the user cancelled. */
    userCancels: false,

    async shareText({ message }) {
      if (sharing.isBroken) throw new Error('The share dialog could not be opened');
      sharing.shared.push({ text: message });
      await answer();
      const isDismissed = sharing.userCancels && !system.isAndroid;
      return { action: isDismissed ? 'dismissedAction' : 'sharedAction' };
    },

    modules: () => ({
      'expo-sharing': {
        async shareAsync(uri, { mimeType } = {}) {
          if (isFilePending && system.isAndroid) {
            throw nativeError(
              'ERR_SHARING_IN_PROGRESS',
              'Another share request is being processed',
            );
          }
          const text = fileSystem.files.get(uri);
          if (sharing.isBroken || text === undefined) {
            throw nativeError('ERR_SHARING_FAILED', 'Failed to share the file');
          }
          sharing.shared.push({ name: decodeURIComponent(uri.split('/').pop()), mimeType, text });
          isFilePending = true;
          await answer();
          isFilePending = false;
        },
      },
    }),
  };
  return sharing;
}
