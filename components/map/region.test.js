import { regionAround } from './region.js';

test('a track across the 180th meridian gets a small region, centred on it', () => {
  const region = regionAround([
    { lat: -16.9, lon: 179.95 },
    { lat: -16.7, lon: -179.85 },
  ]);
  expect(region.lat).toBeCloseTo(-16.8);
  expect(region.lon).toBeCloseTo(-179.95);
  expect(region.lonSpanDeg).toBeCloseTo(0.28);
});
