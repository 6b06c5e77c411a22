import { Pressable, View } from 'react-native';
import { Icon } from './Icon.jsx';
import { Typography } from './Typography.jsx';

export function ListRow({ icon, label, note, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 rounded-lg bg-page px-3 py-2 active:bg-line"
    >
      <Icon name={icon} />
      <View className="flex-1">
        <Typography variant="label" numberOfLines={2}>
          {label}
        </Typography>
        {note && <Typography variant="note">{note}</Typography>}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Pressable>
  );
}
