import { View } from 'react-native';
import { dismissAlert, stormWarning, useSettings, useWeather } from '../../hooks/index.js';
import { Icon } from '../Icon.jsx';
import { IconButton } from '../IconButton.jsx';
import { Typography } from '../Typography.jsx';

export function StormBanner() {
  const alert = useWeather('alert');
  const settings = useSettings();
  if (!alert) return null;
  const { title, body } = stormWarning(alert, settings);
  return (
    <View
      role="alert"
      aria-live="assertive"
      className="flex-row items-center gap-3 bg-danger py-2 pl-4 pr-1"
    >
      <Icon name="cloud-lightning" color="on-dark" />
      <View className="flex-1">
        <Typography variant="label" tone="onDark">
          {title}
        </Typography>
        <Typography variant="note" tone="onDark">
          {body}
        </Typography>
      </View>
      <IconButton label="Dismiss storm alert" icon="x" color="on-dark" onPress={dismissAlert} />
    </View>
  );
}
