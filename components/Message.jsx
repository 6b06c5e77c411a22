import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Typography } from './Typography.jsx';

/** An icon beside a title and an optional line of text, as notices, toasts and banners show. */
export function Message({ icon, title, text, isOnDark, className = '' }) {
  const tone = isOnDark ? 'on-dark' : 'ink';
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <Icon name={icon} color={isOnDark ? 'on-dark' : 'ink'} />
      <View className="shrink">
        <Typography variant="label" tone={tone}>
          {title}
        </Typography>
        {text && (
          <Typography variant="note" tone={tone}>
            {text}
          </Typography>
        )}
      </View>
    </View>
  );
}
