import { visibleText } from '../utils/visibleText.js';

export const MAX_NAME_LENGTH = 60;

/** `{ name }` as it is to be stored, or `{ error }`. An emoji counts as one character. */
export function parseTrackName(text) {
  const name = visibleText(text);
  const length = [...name].length;
  if (length === 0) return { error: 'Enter a name.' };
  if (length > MAX_NAME_LENGTH) {
    return { error: `Use at most ${MAX_NAME_LENGTH} characters. This name has ${length}.` };
  }
  return { name };
}
