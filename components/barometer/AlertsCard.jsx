import {
  changeSettings,
  useIsTaskUnavailable,
  useLocationProblem,
  useSettings,
  useWeather,
} from '../../hooks/index.js';
import { formatDateTime } from '../../utils/format.js';
import { Card } from '../Card.jsx';
import { Notice } from '../Notice.jsx';
import { ProblemNotice } from '../ProblemNotice.jsx';
import { Segmented } from '../Segmented.jsx';
import { SettingSwitch } from '../SettingSwitch.jsx';
import { Typography } from '../Typography.jsx';

const SENSITIVITIES = { low: 'Low', normal: 'Normal', high: 'High' };

function WatchStatus() {
  const problem = useLocationProblem();
  const isUnavailable = useIsTaskUnavailable();
  const gap = useWeather('lastGap');
  if (isUnavailable) {
    return (
      <Notice
        title="Weather watch cannot run here"
        text="Pressure is logged only while the app is open."
      />
    );
  }
  if (problem)
    return <ProblemNotice {...problem} text="Weather watch uses location to stay awake." />;
  return (
    gap && (
      <Typography variant="note" tone="ink">
        Readings last stopped on {formatDateTime(gap.fromMs)}, until {formatDateTime(gap.toMs)}.
      </Typography>
    )
  );
}

export function AlertsCard() {
  const { stormAlert, stormSensitivity, weatherWatch } = useSettings();
  return (
    <Card title="Storm warning">
      <SettingSwitch
        name="stormAlert"
        label="Storm alert"
        hint="Warns when the weather makes the pressure fall fast. Hills do not set it off."
      />
      {stormAlert && (
        <>
          <Typography>Sensitivity</Typography>
          <Segmented
            label="Sensitivity"
            options={SENSITIVITIES}
            value={stormSensitivity}
            onChange={(value) => changeSettings({ stormSensitivity: value })}
          />
        </>
      )}
      <SettingSwitch
        name="weatherWatch"
        label="Weather watch"
        hint="Keeps logging and alerting with the screen locked, for a night in a tent. Uses battery."
      />
      {weatherWatch && <WatchStatus />}
    </Card>
  );
}
