import { View } from 'react-native';
import { dismissAlert, stormWarning, useSettings, useWeather } from '../../hooks/index.js';
import { IconButton } from '../IconButton.jsx';
import { Message } from '../Message.jsx';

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
      <Message isOnDark icon="cloud-lightning" title={title} text={body} className="flex-1" />
      <IconButton label="Dismiss storm alert" icon="x" color="on-dark" onPress={dismissAlert} />
    </View>
  );
}
