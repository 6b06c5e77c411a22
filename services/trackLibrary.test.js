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

test.each([
  [100, 0],
  [3100, 1],
])(
  'a track of %d points has %d sketch, and its overview is made once',
  async (count, sketchCount) => {
    const clock = { nowMs: 0 };
    const services = openTrackServices({ now: () => clock.nowMs });
    const track = await recordSamples(ride(count), services, clock);
    const sketches = [];
    const open = () => services.library.overview(track, (sketch) => sketches.push(sketch));
    const overview = await open();
    expect(await open()).toEqual(overview);

    const endsOf = ({ lines: [line] }) => [line[0].lon, line.at(-1).lon];
    expect(sketches.map(endsOf)).toEqual(Array(sketchCount).fill(endsOf(overview)));
    await services.connection.closeAsync();
  },
);
