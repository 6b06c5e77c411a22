import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { unitOf } from './units.js';

export const UNKNOWN = '–';
export const UNKNOWN_PLACE = 'Unknown place';
export const NOT_AVAILABLE = 'Not available on this device';

/** Fixed decimals, with no minus sign on a value that rounds to zero. */
export const formatDecimal = (value, decimals) =>
  (Number(value.toFixed(decimals)) + 0).toFixed(decimals);

export const formatNumber = (value, unit) =>
  Number.isFinite(value) ? formatDecimal(unit.fromCanonical(value), unit.decimals) : UNKNOWN;

/** A canonical value in the user's unit: "328 ft". */
export function formatMeasure(measure, value, settings) {
  const unit = unitOf(measure, settings);
  return Number.isFinite(value) ? `${formatNumber(value, unit)} ${unit.symbol}` : UNKNOWN;
}

/** "5:00", "1:02:03", "100:00:00". */
export function formatDuration(durationS) {
  if (!Number.isFinite(durationS)) return UNKNOWN;
  const wholeS = Math.round(durationS);
  const [hours, minutes] = [Math.floor(wholeS / 3600), Math.floor(wholeS / 60) % 60];
  const twoDigits = (count) => String(count).padStart(2, '0');
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(wholeS % 60)}`;
}

export const formatDateTime = (time) => format(time, 'd MMM yyyy, HH:mm');

/** When and where a track began, without the date if that is its name. */
export function formatStart({ name, startedAt, placeName }) {
  const [date, place] = [formatDateTime(startedAt), placeName ?? UNKNOWN_PLACE];
  return name === date ? place : `${date} · ${place}`;
}

/** A time within the last week: "07:30" today, or "Tue 07:30". */
export const formatRecentTime = (timeMs, nowMs) =>
  format(timeMs, isSameDay(timeMs, nowMs) ? 'HH:mm' : 'EEE HH:mm');

export const formatCoordinates = ({ lat, lon }) =>
  `${formatDecimal(lat, 6)}, ${formatDecimal(lon, 6)}`;

export const titleOf = (measure) => measure[0].toUpperCase() + measure.slice(1);

export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const signed = (text) => (parseFloat(text) > 0 ? `+${text}` : text.replace('-', '−'));

/** A change, with its sign either way: "+1.2 hPa", "−0.4 hPa". */
export const formatChange = (measure, value, settings) =>
  signed(formatMeasure(measure, value, settings));
