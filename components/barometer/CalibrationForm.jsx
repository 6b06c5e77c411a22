import { useState } from 'react';
import { Platform } from 'react-native';
import { calibrate, resetCalibration, toast } from '../../commands/index.js';
import { useDraft, useSettings, useWeather } from '../../hooks/index.js';
import { unitOf } from '../../utils/units.js';
import {
  parseKnownHeight,
  parseSeaLevelPressure,
} from '../../weather/altimeter/calibrationInput.js';
import { Notice, PillButton, SheetInput, TextField, Typography } from '../index.js';

// iOS's number pads have no minus sign, for heights below sea level.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function useNumberField(name, measure, parse) {
  const unit = unitOf(measure, useSettings());
  const label = `${name} (${unit.symbol})`;
  const [text, setText] = useDraft(label);
  return {
    ...parse(text, unit),
    props: { input: SheetInput, label, value: text, onChangeText: setText },
  };
}

export function CalibrationForm({ onDone }) {
  const isCalibrated = useWeather('calibration') !== null;
  const height = useNumberField('Known height', 'altitude', parseKnownHeight);
  const pressure = useNumberField('Known sea-level pressure', 'pressure', parseSeaLevelPressure);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function finish(change, confirmation) {
    try {
      await change;
    } catch (error) {
      return setRefusal(error.message);
    }
    for (const field of [height, pressure]) field.props.onChangeText('');
    toast(confirmation);
    onDone();
  }

  function submit() {
    setIsSubmitted(true);
    setRefusal(null);
    if (height.error || pressure.error) return;
    finish(calibrate({ knownAltM: height.value, knownSeaLevelHpa: pressure.value }), 'Calibrated');
  }

  return (
    <>
      <Typography variant="note">
        Either one sets the altitude. Matching an airport’s pressure takes both, which also corrects
        the sensor.
      </Typography>
      <TextField
        {...height.props}
        keyboardType={SIGNED_KEYPAD}
        error={isSubmitted ? height.error : null}
      />
      <TextField
        {...pressure.props}
        keyboardType="decimal-pad"
        hint="An airport’s QNH, such as 1013 hPa or 30.02 inHg"
        error={isSubmitted ? pressure.error : null}
      />
      {refusal && <Notice title="Not calibrated" text={refusal} />}
      <PillButton
        label="Save calibration"
        icon="check"
        disabled={height.value === null && pressure.value === null}
        onPress={submit}
      />
      {isCalibrated && (
        <PillButton
          label="Reset calibration"
          icon="rotate-ccw"
          look="quiet"
          onPress={() => finish(resetCalibration(), 'Calibration reset')}
        />
      )}
    </>
  );
}
