import { describeChange } from './tendency.js';

test.each([
  [0, 'steady', 'Steady'],
  [-0.04, 'steady', 'Steady'],
  [0.1, 'rising', 'Rising slowly'],
  [-1.5, 'falling', 'Falling slowly'],
  [-1.54, 'falling', 'Falling slowly'],
  [1.6, 'rising', 'Rising'],
  [-3.5, 'falling', 'Falling'],
  [-3.6, 'falling', 'Falling quickly'],
  [6, 'rising', 'Rising quickly'],
  [-6.1, 'falling', 'Falling very rapidly'],
])('a change of %d hPa is %s: "%s"', (changeHpa, direction, words) => {
  expect(describeChange(changeHpa)).toMatchObject({
    direction,
    words,
    meaning: expect.any(String),
  });
});

test('the figure is the tenth that the words go by, and never minus zero', () => {
  expect([-1.54, -0.04].map((hpa) => describeChange(hpa).changeHpa)).toEqual([-1.5, 0]);
});
