import { useSettings, useWeather } from '../../hooks/index.js';
import { formatChange, formatMeasure } from '../../utils/format.js';
import { Card, FigureRow, Typography } from '../index.js';

export function PressureCard() {
  const settings = useSettings();
  const { pressureHpa, seaLevelHpa, calibration } = useWeather();
  return (
    <Card title="Pressure">
      <FigureRow
        inColumns
        figures={{
          Here: formatMeasure('pressure', pressureHpa, settings),
          'At sea level': formatMeasure('pressure', seaLevelHpa, settings),
        }}
      />
      {Boolean(calibration?.offsetHpa) && (
        <Typography variant="note">
          Sensor corrected by {formatChange('pressureChange', calibration.offsetHpa, settings)}.
        </Typography>
      )}
    </Card>
  );
}
