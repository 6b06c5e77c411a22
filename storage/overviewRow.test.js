import { openTrackServices } from '../scripts/lib/nodeServices.js';
import { recordSamples } from '../scripts/lib/recordSamples.js';
import { displace } from '../utils/geo.js';

const ride = (count) =>
  Array.from({ length: count }, (_, second) => ({
    timeMs: Date.UTC(2026, 6, 4, 9, 0, second),
    ...displace({ lat: 46, lon: 7 }, 8 * second, 0),
    altM: 500 + second / 10,
    speedMs: 8,
    accuracyM: 5,
  }));

test('a track is saved with its overview, which is the one that its points give', async () => {
  const clock = { nowMs: 0 };
  const { library, connection, ...services } = openTrackServices({ now: () => clock.nowMs });
  const track = await recordSamples(ride(1300), { library, ...services }, clock);
  const storedCount = async () => (await connection.getAllAsync('SELECT 1 FROM overviews')).length;
  expect(await storedCount()).toBe(1);
  const saved = await library.overview(track);

  await connection.execAsync('DELETE FROM overviews');
  const rebuilt = await library.overview(track);
  expect(await library.overview(track)).toEqual(rebuilt);
  expect(await storedCount()).toBe(1);
  const timesOf = ({ altitude }) => altitude.flat().map(({ x }) => x);
  expect(timesOf(saved)).toEqual(timesOf(rebuilt));
  expect(saved).toMatchObject({ slopes: rebuilt.slopes, fastest: rebuilt.fastest });
  expect(saved.slopes).toHaveLength(1);
  await connection.closeAsync();
});
