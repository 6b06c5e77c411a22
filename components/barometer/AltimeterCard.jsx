import { useState } from 'react';
import { useSettings, useWeather } from '../../hooks/index.js';
import { formatChange, formatDateTime, formatMeasure } from '../../utils/format.js';
import { Card } from '../Card.jsx';
import { FigureRow } from '../Figure.jsx';
import { PillButton } from '../PillButton.jsx';
import { Typography } from '../Typography.jsx';
import { CalibrationSheet } from './CalibrationSheet.jsx';

function AltimeterFigures() {
  const settings = useSettings();
  const { altitudeM, heightErrorM, climbRateMs, calibration } = useWeather();
  const notes = [
    altitudeM !== null &&
      `Good to about ${formatMeasure('altitude', Math.max(1, heightErrorM), settings)}.`,
    calibration ? `Calibrated ${formatDateTime(calibration.timeMs)}.` : 'Kept calibrated from GPS.',
    calibration?.offsetHpa &&
      `Sensor corrected by ${formatChange('pressureChange', calibration.offsetHpa, settings)}.`,
  ];
  return (
    <>
      <FigureRow
        inColumns
        figures={{
          'Barometric altitude': formatMeasure('altitude', altitudeM, settings),
          'Climb rate': formatChange('verticalRate', climbRateMs, settings),
        }}
      />
      <Typography variant="note">{notes.filter(Boolean).join(' ')}</Typography>
    </>
  );
}

export function AltimeterCard() {
  const [isCalibrating, setIsCalibrating] = useState(false);
  return (
    <Card title="Altimeter">
      <AltimeterFigures />
      <PillButton label="Calibrate" icon="sliders" onPress={() => setIsCalibrating(true)} />
      {isCalibrating && <CalibrationSheet onClose={() => setIsCalibrating(false)} />}
    </Card>
  );
}
