import { visibleText } from '../utils/visibleText.js';

// Control characters and line breaks, halves of a surrogate pair, and XML's two non-characters.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028\u2029\ufffe\uffff]+/gu;

// What Windows, Android or iOS forbid, what has a meaning in a file:// address, and the marks that
// reverse the direction of text and so can disguise an extension.
const UNSAFE_IN_FILE_NAME = /[<>:"/\\|?*%#[\]{}^`\u202a-\u202e\u2066-\u2069]+/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])(?= *(\.|$))/i;
// At 4 bytes each, this many characters and an extension fit the usual limit of 255 bytes.
const MAX_FILE_NAME_CHARACTERS = 60;

// Below this, JavaScript writes an exponent, which GPX forbids.
const SMALLEST_PLAIN_NUMBER = 1e-6;
const COORDINATE_DECIMALS = 7;

/** A user's text on one line, in characters that XML allows. */
export const printable = (text) => text.replace(UNPRINTABLE, ' ');

export function fileNameOf(name, extension) {
  // A file that begins with a point is hidden, and one with a hyphen is taken for an option.
  const stem = [...printable(name).replace(/^\s*\.(?=\d)/, '0.')]
    .slice(0, MAX_FILE_NAME_CHARACTERS)
    .join('')
    .replace(UNSAFE_IN_FILE_NAME, '/')
    .replace(/^[/.\s]+|[/.\s]+$/g, '')
    .replace(/^-/, '−')
    .replaceAll('/', '-')
    .replace(WINDOWS_DEVICE, '$1-');
  return `${visibleText(stem) || 'Track'}.${extension}`;
}

/** Every stored digit, with a decimal point in every locale; empty for an unknown value. */
export function decimalText(value) {
  if (!Number.isFinite(value)) return '';
  const isTiny = value !== 0 && Math.abs(value) < SMALLEST_PLAIN_NUMBER;
  return isTiny ? value.toFixed(COORDINATE_DECIMALS) : String(value);
}

export const utcText = (time) => new Date(time).toISOString();
