import { Platform } from 'react-native';
import { formatCount } from '../../utils/format.js';
import { Notice } from '../Notice.jsx';

const BRIDGED = 'A straight line bridges the gap.';
const BATTERY_SAVER =
  "A battery saver may be the cause: set this app's battery use to Unrestricted.";

export function GapNotice({ gapS }) {
  const minutes = Math.round(gapS / 60);
  if (!minutes) return null;
  return (
    <Notice
      title={`${formatCount(minutes, 'minute')} without GPS`}
      text={Platform.OS === 'android' ? `${BRIDGED} ${BATTERY_SAVER}` : BRIDGED}
    />
  );
}
