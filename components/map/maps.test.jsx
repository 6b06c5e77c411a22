import { render, screen } from '@testing-library/react-native';
import { createMaps } from '../../testing/phone/maps.js';
import { createSystem } from '../../testing/phone/system.js';
import { colors } from '../theme.js';

const maps = createMaps({
  system: createSystem('android'),
  runtime: () => ({ screen }),
  hasAndroidMapsKey: true,
});
jest.doMock('react-native-maps', () => ({
  __esModule: true,
  ...maps.modules()['react-native-maps'],
}));
jest.doMock('expo-font', () => ({ isLoaded: () => true }));
jest.doMock('../../hooks/index.js', () => ({ useSettings: () => ({ speedUnit: 'kmh' }) }));
jest.doMock('../../commands/index.js', () => ({}));
const { NativeMap } = require('./NativeMap.jsx');
const { PlainMap } = require('./PlainMap.jsx');

const PATH = [0, 1, 2, 3, 4].map((step) => ({ lat: 46, lon: 7 + step / 100 }));
const strokesOf = (...layers) => layers.map((lines) => ({ lines, color: 'track', widthPx: 3 }));
const TRACK = {
  region: { places: PATH, leastSpanM: 300 },
  strokes: strokesOf([PATH]),
  start: PATH[0],
  end: PATH[4],
};
const topSpeedAt = (place) => ({ ...place, label: '81.1 km/h' });

test('Android lists every line and pin, in whatever order they come and go', () => {
  const drawnWith = (props) => {
    screen.rerender(<NativeMap {...TRACK} {...props} />);
    return maps.drawn().map(({ title, coordinates }) => title ?? coordinates.length);
  };
  const [spot, halves] = [PATH[1], [PATH.slice(0, 2), PATH.slice(2)]];
  render(<NativeMap {...TRACK} />);
  expect(drawnWith({ strokes: strokesOf([PATH], [halves[0]]) })).toEqual([5, 'Start', 'End', 2]);
  expect(drawnWith({ strokes: strokesOf([PATH], halves), spot })).toEqual([
    5,
    'Start',
    'End',
    'On the chart',
    2,
    3,
  ]);
  expect(drawnWith({ topSpeed: topSpeedAt(spot) })).toEqual([5, 'Start', 'End', 'Top speed']);
  expect(drawnWith({ strokes: strokesOf([PATH], halves) })).toEqual([5, 'Start', 'End', 2, 3]);
});

test.each([NativeMap, PlainMap])('%p draws the path, and labels the top speed', (Map) => {
  const redWidths = () =>
    screen.UNSAFE_root.findAll(
      ({ props }) => (props.strokeColor ?? (props.d && props.stroke)) === colors.track,
      { deep: false },
    ).map(({ props }) => props.strokeWidth);
  render(<Map {...TRACK} topSpeed={topSpeedAt(PATH[2])} />);
  expect(redWidths()).toEqual([3]);
  expect(screen.UNSAFE_queryAllByProps({ children: '81.1 km/h' })).not.toEqual([]);
});

test.each([
  [0, 'start'],
  [4, 'end'],
])("a plain map turns the top speed's label away from the edge", (index, textAnchor) => {
  render(<PlainMap {...TRACK} topSpeed={topSpeedAt(PATH[index])} />);
  expect(screen.UNSAFE_getByProps({ textAnchor }).props.children[0].props.children).toBe(
    '81.1 km/h',
  );
});
