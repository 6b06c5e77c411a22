import { Platform } from 'react-native';
import { useShow } from '../../hooks/index.js';
import { formatCount } from '../../utils/format.js';
import { Notice } from '../index.js';

const BATTERY_SAVER =
  "If you were in the open, a battery saver may be the cause: set this app's battery use to Unrestricted.";

export function GapNotice({ track: { gapS, gapM } }) {
  const show = useShow();
  const minutes = Math.round(gapS / 60);
  if (!minutes) return null;
  // No distance is known across a gap at either end, nor for format 1.
  const effect = gapM
    ? `${show('distance', gapM)} of the track is a straight line, so you may have gone further and faster than it shows.`
    : 'If you moved in that time, you may have gone further and faster than the track shows.';
  return (
    <Notice
      title={`${formatCount(minutes, 'minute')} without GPS`}
      text={Platform.OS === 'android' ? `${effect} ${BATTERY_SAVER}` : effect}
    />
  );
}
