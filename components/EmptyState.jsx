import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Typography } from './Typography.jsx';

export function EmptyState({ icon, text, children }) {
  return (
    <View className="flex-1 items-center justify-center gap-5 bg-page p-8">
      <Icon name={icon} size={64} />
      <Typography tone="muted" className="text-center">
        {text}
      </Typography>
      <View>{children}</View>
    </View>
  );
}
