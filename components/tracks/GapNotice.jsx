import { Platform } from 'react-native';
import { formatCount } from '../../utils/format.js';
import { Notice } from '../Notice.jsx';

const WEAK_SIGNAL = 'The signal was weak or missing, as it is under a roof.';
const BATTERY_SAVER =
  "If you were in the open, a battery saver may be the cause: set this app's battery use to Unrestricted.";

export function GapNotice({ gapS }) {
  const minutes = Math.round(gapS / 60);
  if (!minutes) return null;
  return (
    <Notice
      title={`${formatCount(minutes, 'minute')} without GPS`}
      text={Platform.OS === 'android' ? `${WEAK_SIGNAL} ${BATTERY_SAVER}` : WEAK_SIGNAL}
    />
  );
}
