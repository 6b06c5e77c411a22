import { useSettings } from '../../hooks/index.js';
import { formatDuration, formatMeasure } from '../../utils/format.js';
import { Card } from '../Card.jsx';
import { FigureRow } from '../Figure.jsx';

export function TrackStats({ track, chart }) {
  const settings = useSettings();
  const speed = (speedMs) => formatMeasure('speed', speedMs, settings);
  const height = (altM) => formatMeasure('altitude', altM, settings);
  return (
    <>
      <Card title="Altitude">
        {chart}
        <FigureRow
          inColumns
          figures={{
            'Total ascent': height(track.ascentM),
            'Total descent': height(track.descentM),
            'Max altitude': height(track.maxAltM),
            'Min altitude': height(track.minAltM),
            'Average altitude': height(track.avgAltM),
          }}
        />
      </Card>
      <Card title="Speed">
        <FigureRow
          inColumns
          figures={{
            'Max speed': speed(track.maxSpeedMs),
            'Min speed': speed(track.minSpeedMs),
            'Average speed': speed(track.avgSpeedMs),
            'Moving average': speed(track.movingS ? track.distanceM / track.movingS : null),
            'Moving time': formatDuration(track.movingS),
          }}
        />
      </Card>
    </>
  );
}
