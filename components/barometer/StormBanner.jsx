import { useEffect } from 'react';
import { View } from 'react-native';
import { askForNotificationsOnce, dismissAlert } from '../../commands/index.js';
import { useWeather, useWording } from '../../hooks/index.js';
import { IconButton } from '../IconButton.jsx';
import { Message } from '../Message.jsx';
import { Question } from './Question.jsx';

function Alert({ alert }) {
  const { title, body } = useWording().alert(alert);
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

/** Above every screen: a storm alert, or the question whether a fall is one. */
export function StormBanner() {
  const [alert, question] = [useWeather('alert'), useWeather('question')];
  const isShown = Boolean(alert || (question && question.kind !== 'moved'));
  useEffect(() => {
    if (isShown) askForNotificationsOnce();
  }, [isShown]);

  if (!isShown) return null;
  if (alert) return <Alert alert={alert} />;
  return (
    <View className="bg-caution px-1">
      <Question question={question} />
    </View>
  );
}
