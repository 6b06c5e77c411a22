import { extent } from 'd3-array';
import { openNodeConnection } from '../scripts/lib/nodeConnection.js';
import { createDatabase } from '../storage/database.js';
import { DAY_MS } from '../utils/time.js';
import { passingFront } from './weatherHistory.js';
import { createWeatherRig } from './weatherRig.js';

test.each([0, 6, 12, 18])(
  'the demo at %d:00 opens on a front, a gap and a fall with no alert',
  async (hour) => {
    const rig = await createWeatherRig(createDatabase(openNodeConnection()));
    rig.nowMs = Date.UTC(2026, 5, 1, hour);
    const place = { lat: 46.6, lon: 8, altM: 1600 };
    await rig.log.add(passingFront({ endMs: rig.nowMs, place, endPressureHpa: 835 }));

    const runs = await rig.log.chart(2 * DAY_MS, 'seaLevel');
    const [lowHpa, highHpa] = extent(runs.flat(), (point) => point.pressureHpa);
    expect(runs).toHaveLength(2);
    expect(highHpa - lowHpa).toBeGreaterThan(8);
    expect(rig.shown()).toMatchObject({ tendency: { direction: 'falling' }, alert: null });
    expect(rig.shown().pressureHpa).toBeCloseTo(835, 1);
    expect(rig.shown().altitudeM).toBeCloseTo(1600, -1);
  },
);
