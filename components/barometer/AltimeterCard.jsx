import { useState } from 'react';
import { View } from 'react-native';
import { useSettings, useWeather, useWording } from '../../hooks/index.js';
import { formatChange, formatMeasure } from '../../utils/format.js';
import { Card, Figure, PillButton, Typography } from '../index.js';
import { CalibrationSheet } from './CalibrationSheet.jsx';

function AltimeterFigures() {
  const [weather, settings, wording] = [useWeather(), useSettings(), useWording()];
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Figure
          label="Barometric altitude"
          variant="figure"
          className="min-w-[48%]"
          value={formatMeasure('altitude', weather.altitudeM, settings)}
        />
        <Figure
          label="Climb rate"
          value={formatChange('verticalRate', weather.climbRateMps, settings)}
        />
      </View>
      <Typography variant="note">{wording.altitude(weather)}</Typography>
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
