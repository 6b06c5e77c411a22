import { useEffect } from 'react';
import { Platform } from 'react-native';
import {
  askForNotifications,
  askForNotificationsOnce,
  changeSettings,
  openAlertSettings,
} from '../../commands/index.js';
import {
  useIsTaskUnavailable,
  useLocationProblem,
  useNotificationAccess,
  useSettings,
  useWeather,
} from '../../hooks/index.js';
import { formatDateTime, formatMeasure } from '../../utils/format.js';
import { STORM_FALL_HPA } from '../../weather/alerts/stormAlert.js';
import { Card, Notice, ProblemNotice, Segmented, SettingSwitch, Typography } from '../index.js';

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
    return <ProblemNotice {...problem} text="Weather watch needs it to follow your height." />;
  return (
    gap && (
      <Typography variant="note" tone="ink">
        Readings last stopped on {formatDateTime(gap.fromMs)}, until {formatDateTime(gap.toMs)}.
      </Typography>
    )
  );
}

function AlertOptions() {
  const [settings, access] = [useSettings(), useNotificationAccess()];
  useEffect(() => {
    askForNotificationsOnce();
  }, []);
  const options = Object.entries(SENSITIVITIES).map(([name, label]) => [
    name,
    `${label}\n${formatMeasure('pressureChange', STORM_FALL_HPA[name], settings)}`,
  ]);
  return (
    <>
      <Typography variant="note">Sensitivity, as a fall within 3 hours</Typography>
      <Segmented
        label="Sensitivity"
        options={Object.fromEntries(options)}
        value={settings.stormSensitivity}
        onChange={(value) => changeSettings({ stormSensitivity: value })}
      />
      {access && access !== 'granted' && (
        <ProblemNotice
          message="Notifications are off"
          text="Alerts show only while the app is on screen."
          action="Allow notifications"
          fix={askForNotifications}
        />
      )}
    </>
  );
}

export function AlertsCard() {
  const { stormAlert, weatherWatch } = useSettings();
  return (
    <Card title="Storm warning">
      <SettingSwitch
        name="stormAlert"
        label="Storm alert"
        hint="Warns of a fast fall, and asks you when it could be a climb."
      />
      {stormAlert && <AlertOptions />}
      <SettingSwitch
        name="weatherWatch"
        label="Weather watch"
        hint="Logs and alerts with the screen locked. Uses battery, and location to follow your height and correct the pressure."
      />
      {weatherWatch && <WatchStatus />}
      {weatherWatch && stormAlert && Platform.OS === 'android' && (
        <ProblemNotice
          message="Do Not Disturb silences alerts"
          text="To be woken by one, let Alerts override Do Not Disturb."
          action="Open alert settings"
          fix={openAlertSettings}
        />
      )}
    </Card>
  );
}
