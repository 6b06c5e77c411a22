import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Typography } from './Typography.jsx';

/** Something the user should know, with room below for what to do about it. */
export function Notice({ title, text, icon = 'alert-triangle', children }) {
  return (
    <View role="alert" aria-live="polite" className="gap-3 rounded-lg bg-caution p-3">
      <View className="flex-row items-center gap-3">
        <Icon name={icon} color="ink" />
        <View className="flex-1">
          <Typography variant="label" tone="ink">
            {title}
          </Typography>
          {text && (
            <Typography variant="note" tone="ink">
              {text}
            </Typography>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
