import { useSettings, useWeather } from '../../hooks/index.js';
import { formatChange, formatMeasure } from '../../utils/format.js';
import { Card, FigureRow, Typography } from '../index.js';

export function PressureCard() {
  const settings = useSettings();
  const { pressureHpa, seaLevelHpa, calibration } = useWeather();
  const here = formatMeasure('pressure', pressureHpa, settings);
  const atSeaLevel = formatMeasure('pressure', seaLevelHpa, settings);
  return (
    <Card title="Pressure">
      <FigureRow inColumns figures={{ Here: here, 'At sea level': atSeaLevel }} />
      {Boolean(calibration?.offsetHpa) && (
        <Typography variant="note">
          Sensor corrected by {formatChange('pressureChange', calibration.offsetHpa, settings)}.
        </Typography>
      )}
    </Card>
  );
}
