import { View } from 'react-native';
import { Typography } from './Typography.jsx';

export function Card({ title, children }) {
  return (
    <View className="gap-3 rounded-lg bg-card p-4">
      {title && (
        <Typography variant="heading" role="heading" aria-level={2}>
          {title}
        </Typography>
      )}
      {children}
    </View>
  );
}
