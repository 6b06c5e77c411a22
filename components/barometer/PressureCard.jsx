import { useIsFresh, useSettings, useWeather } from '../../hooks/index.js';
import { formatDateTime, formatMeasure } from '../../utils/format.js';
import { Card } from '../Card.jsx';
import { Figure } from '../Figure.jsx';
import { Notice } from '../Notice.jsx';

const HEIGHT_SOURCES = {
  gps: 'from GPS',
  knownHeight: 'from the height you entered',
  knownPressure: 'from the sea-level pressure you entered',
};

export function PressureCard() {
  const settings = useSettings();
  const { pressureHpa, seaLevelHpa, altitudeM, heightSource, lastReadingMs, writeFailed } =
    useWeather();
  const isStale = !useIsFresh('pressure') && lastReadingMs !== null;
  const basis =
    seaLevelHpa === null
      ? 'Needs your height: wait for GPS outdoors, or calibrate.'
      : `For a height of ${formatMeasure('altitude', altitudeM, settings)}, ${HEIGHT_SOURCES[heightSource]}`;
  return (
    <Card>
      <Figure
        label="Pressure here"
        variant="reading"
        value={formatMeasure('pressure', pressureHpa, settings)}
      />
      <Figure
        label="At sea level (QNH)"
        variant="figure"
        value={formatMeasure('pressure', seaLevelHpa, settings)}
        note={basis}
      />
      {isStale && <Notice title={`No readings since ${formatDateTime(lastReadingMs)}`} />}
      {writeFailed && (
        <Notice title="History is not being stored" text="Check that the phone has free space." />
      )}
    </Card>
  );
}
