import { parseTrackName } from './trackName.js';

test.each([
  ['nothing', ''],
  ['spaces', ' \t\u00a0\u3000'],
  ['a zero-width space', '\u200b'],
  ['joiners between spaces', '\u200d \u2060'],
  ['direction marks', '\u200e\u202e'],
  ['a soft hyphen', '\u00ad'],
  ['Hangul fillers', '\u3164\u115f\uffa0'],
  ['a blank Braille cell', '\u2800'],
  ['a variation selector and a tag', '\ufe0f\u{e0041}'],
  ['control characters', '\u0000\u0085'],
])('a name of %s is refused', (_, text) => {
  expect(parseTrackName(text)).toEqual({ error: 'Enter a name.' });
});

test.each(['.', '富士山', '👩\u200d👧', '⛷\ufe0f', 'می\u200cروم', '🏔'.repeat(60)])(
  '%s is kept as it was typed, less the spaces around it',
  (name) => expect(parseTrackName(` ${name} `)).toEqual({ name }),
);

test('a name that is too long is told its length', () => {
  expect(parseTrackName('x'.repeat(61)).error).toMatch(/at most 60.*has 61/);
});
