import { useState } from 'react';
import { useSettings, useWeather, useWording } from '../../hooks/index.js';
import { formatChange, formatMeasure } from '../../utils/format.js';
import { Card, FigureRow, PillButton, Sheet, Typography } from '../index.js';
import { CalibrationForm } from './CalibrationForm.jsx';

function AltimeterFigures() {
  const [weather, settings, wording] = [useWeather(), useSettings(), useWording()];
  const figures = {
    'Barometric altitude': formatMeasure('altitude', weather.altitudeM, settings),
    'Climb rate': formatChange('verticalRate', weather.climbRateMps, settings),
  };
  return (
    <>
      <FigureRow inColumns variant="figure" figures={figures} />
      <Typography variant="note">{wording.altitude(weather)}</Typography>
    </>
  );
}

export function AltimeterCard() {
  const [isCalibrating, setIsCalibrating] = useState(false);
  const close = () => setIsCalibrating(false);
  return (
    <Card title="Altimeter">
      <AltimeterFigures />
      <PillButton label="Calibrate" icon="sliders" onPress={() => setIsCalibrating(true)} />
      {isCalibrating && (
        <Sheet title="Calibration" onClose={close}>
          <CalibrationForm onDone={close} />
        </Sheet>
      )}
    </Card>
  );
}
