import { useEffect } from 'react';
import { View } from 'react-native';
import { askForNotificationsOnce, dismissWarning } from '../../commands/index.js';
import { useWeather, useWording } from '../../hooks/index.js';
import { IconButton, Message } from '../index.js';
import { HeightButtons } from './HeightButtons.jsx';

const ALERT = { fill: 'bg-danger', color: 'on-dark', label: 'Dismiss storm alert' };
const CAUTION = { fill: 'bg-caution', color: 'ink', label: 'Close caution' };

/** Above every screen: a storm alert, a caution, or the question whether a fall is a storm's. */
export function StormBanner() {
  const [alert, question, wording] = [useWeather('alert'), useWeather('question'), useWording()];
  const isShown = Boolean(alert || question);
  useEffect(() => {
    if (isShown) askForNotificationsOnce();
  }, [isShown]);

  if (!isShown) return null;
  const { title, body, answers } = alert ? wording.alert(alert) : wording.question(question);
  const { fill, ...close } = alert ? ALERT : CAUTION;
  const live = alert ? 'assertive' : 'polite';
  const icon = answers ? 'help-circle' : 'cloud-lightning';
  return (
    <View role="alert" aria-live={live} className={`gap-2 py-2 pl-4 pr-1 ${fill}`}>
      <View className="flex-row items-center gap-3">
        <Message
          isOnDark={Boolean(alert)}
          icon={icon}
          title={title}
          text={body}
          className="flex-1"
        />
        {!answers && <IconButton {...close} icon="x" onPress={dismissWarning} />}
      </View>
      {answers && <HeightButtons same={answers.no} other={answers.yes} className="pr-3" />}
    </View>
  );
}
