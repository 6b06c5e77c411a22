import { View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Typography } from './Typography.jsx';

/** A row that leads somewhere. `action` is a word in place of its arrow. */
export function ListRow({ icon, label, note, action, isOnDark, onPress }) {
  const fill = isOnDark ? 'bg-arc active:bg-brand' : 'bg-page active:bg-line';
  return (
    <Tappable
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-lg px-4 py-2 ${fill}`}
    >
      {icon && <Icon name={icon} />}
      <View className="flex-1">
        <Typography variant="label" tone={isOnDark ? 'on-dark' : 'heading'} numberOfLines={2}>
          {label}
        </Typography>
        {note && (
          <Typography variant="note" tone={isOnDark ? 'on-dark-muted' : 'muted'}>
            {note}
          </Typography>
        )}
      </View>
      {action ? (
        <Typography variant="note" tone="heading">
          {action}
        </Typography>
      ) : (
        <Icon name="chevron-right" color={isOnDark ? 'on-dark' : 'muted'} />
      )}
    </Tappable>
  );
}
