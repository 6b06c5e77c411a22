import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'recording';

/** Resolves to a function that lets the screen sleep again. */
export async function hold() {
  await activateKeepAwakeAsync(TAG);
  return () => deactivateKeepAwake(TAG);
}
