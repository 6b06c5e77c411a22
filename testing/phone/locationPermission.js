import { createAndroidRefusals, permissionResponse } from './system.js';

/**
 * The location permission: 'undetermined', 'denied' (for good), 'expired' (Android's "Only this
 * time", afterwards), 'approximate' or 'precise'. `locationAnswer` is what the user says if asked,
 * or 'dismissed' for Android's Back.
 */
export function createLocationPermission({
  system,
  permission = 'precise',
  locationAnswer = 'precise',
}) {
  const { isAndroid } = system;
  const refusals = createAndroidRefusals(permission === 'denied');

  const isGranted = () => ['approximate', 'precise'].includes(permission);
  const canPrompt = () =>
    isAndroid ? permission !== 'precise' && !refusals.areFinal() : permission === 'undetermined';

  function response() {
    const isApproximate = permission === 'approximate';
    const refusal = permission === 'undetermined' && !refusals.seemFinal ? permission : 'denied';
    const status = permissionResponse(isGranted() ? 'granted' : refusal);
    if (!isAndroid) {
      const accuracy = isApproximate ? 'reduced' : 'full';
      return { ...status, ios: { scope: isGranted() ? 'whenInUse' : 'none', accuracy } };
    }
    const accuracy = isApproximate ? 'coarse' : 'fine';
    return {
      ...status,
      // This tells of the coarse permission, so a refused upgrade to precise never shows in it.
      canAskAgain: isGranted() || !refusals.seemFinal,
      android: { accuracy: isGranted() ? accuracy : 'none' },
    };
  }

  function applyAnswer() {
    if (locationAnswer === 'dismissed') return;
    permission = locationAnswer;
    if (permission === 'precise') refusals.clear();
    else refusals.add();
  }

  return {
    isGranted,
    isApproximate: () => permission === 'approximate',
    /** As in the system's Settings, where 'expired' is "Ask every time". */
    set(newPermission) {
      permission = newPermission;
      if (['precise', 'expired'].includes(permission)) refusals.clear();
    },
    setAnswer: (answer) => void (locationAnswer = answer),

    functions: {
      getForegroundPermissionsAsync: async () => response(),
      async requestForegroundPermissionsAsync() {
        if (canPrompt()) await system.prompt('location', applyAnswer);
        refusals.noteRequest(isGranted());
        return response();
      },
    },
  };
}
