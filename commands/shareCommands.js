import { Keyboard } from 'react-native';
import { clipboard, mail } from '../device/index.js';
import { formatCoordinates } from '../utils/format.js';
import { toast, toastFailure } from './toast.js';

export async function copyCoordinates(place) {
  const isCopied = await clipboard.copy(formatCoordinates(place)).catch(() => false);
  if (isCopied) toast('Coordinates copied');
  else toastFailure('The coordinates could not be copied');
}

export function sendFeedback(body) {
  Keyboard.dismiss();
  return mail
    .compose({ subject: 'Outdoor Tracker feedback', body })
    .catch(() => toastFailure('Feedback could not be sent', 'Your text is still here.'));
}
