import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { explainFailure } from '../storage/failure.js';

// A failure takes longer to read, and says what to do next.
const FAILURE_MS = 8000;

function show(options) {
  Toast.show(options);
  // A phone's screen reader does not notice a view appearing.
  AccessibilityInfo.announceForAccessibility([options.text1, options.text2].join('\n'));
}

export const toast = (text1) => show({ type: 'info', text1 });

export const toastFailure = (text1, text2) =>
  show({ type: 'error', text1, text2, visibilityTime: FAILURE_MS });

/** A rejection handler that says what failed in storage, and why. */
export const storageFailure = (title) => (error) => toastFailure(title, explainFailure(error));
