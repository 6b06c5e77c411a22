import { fitView } from './mapView.js';

test('a track across the 180th meridian gets a close view, centred on it', () => {
  const places = [
    { lat: -16.9, lon: 179.95 },
    { lat: -16.7, lon: -179.85 },
  ];
  expect(fitView({ places, leastSpanM: 300 }, { width: 300, height: 600 })).toEqual({
    lat: expect.closeTo(-16.8),
    lon: expect.closeTo(-179.95),
    // 21.3 km and their margin.
    metresPerPx: expect.closeTo(99.4, 0),
  });
});
