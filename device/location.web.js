// The browser's own API: expo-location's web watch ignores accuracy, and cancels itself when its
// ids and the browser's drift apart.
import { now } from './clock';
import { createFixStream } from './fixStream.js';

// Browsers pass on the system's heights, and Android's are on the ellipsoid.
const stream = createFixStream({
  os: /Android/.test(navigator.userAgent) ? 'android' : 'web',
  now,
});
const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const ACCESS = { granted: 'granted', denied: 'denied', prompt: 'askable' };

export const access = async () =>
  ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state];

// The timeout starts once the user has answered, and the answer is all that is wanted here.
export const requestAccess = () =>
  new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 0 }),
  );

export async function watch(onFixes) {
  stream.open('watch');
  const onPosition = (position) => onFixes(stream.read([position], 'watch'));
  const id = navigator.geolocation.watchPosition(onPosition, null, OPTIONS);
  return () => navigator.geolocation.clearWatch(id);
}

export * from './noLocationTask.js';
