import { permissionResponse } from './system.js';

// Android stops showing a prompt that was refused this often.
const ANDROID_MAX_REFUSALS = 2;

/**
 * The location permission: 'undetermined', 'denied' (for good), 'expired' (Android's "Only this
 * time", afterwards), 'approximate' or 'precise'. `locationAnswer` is what the user says if asked.
 */
export function createLocationPermission({
  system,
  permission = 'precise',
  locationAnswer = 'precise',
}) {
  const { isAndroid } = system;
  let refusals = permission === 'denied' ? ANDROID_MAX_REFUSALS : 0;

  const isGranted = () => ['approximate', 'precise'].includes(permission);
  const canPrompt = () =>
    isAndroid
      ? permission !== 'precise' && refusals < ANDROID_MAX_REFUSALS
      : permission === 'undetermined';

  function response() {
    const isApproximate = permission === 'approximate';
    const refusal = permission === 'undetermined' ? permission : 'denied';
    const status = permissionResponse(isGranted() ? 'granted' : refusal);
    if (!isAndroid) {
      const accuracy = isApproximate ? 'reduced' : 'full';
      return { ...status, ios: { scope: isGranted() ? 'whenInUse' : 'none', accuracy } };
    }
    const accuracy = isApproximate ? 'coarse' : 'fine';
    return {
      ...status,
      // This tells of the coarse permission, so a refused upgrade to precise never shows in it.
      canAskAgain: isGranted() || canPrompt(),
      android: { accuracy: isGranted() ? accuracy : 'none' },
    };
  }

  function applyAnswer() {
    permission = locationAnswer;
    refusals = permission === 'precise' ? 0 : refusals + 1;
  }

  return {
    isGranted,
    isApproximate: () => permission === 'approximate',
    set: (newPermission) => void (permission = newPermission),
    setAnswer: (answer) => void (locationAnswer = answer),

    functions: {
      getForegroundPermissionsAsync: async () => response(),
      async requestForegroundPermissionsAsync() {
        if (canPrompt()) await system.prompt('location', applyAnswer);
        return response();
      },
    },
  };
}
