import { View } from 'react-native';
import { PillButton, Typography } from '../index.js';

/** A tile whose reading the user has to allow first. */
export function BlockedTile({ title, message, action, fix }) {
  return (
    <View role="group" aria-label={title} className="gap-2 rounded-lg bg-page px-4 py-3">
      <View>
        <Typography variant="heading">{title}</Typography>
        <Typography variant="note">{message}</Typography>
      </View>
      <PillButton label={action} icon="settings" look="soft" onPress={fix} />
    </View>
  );
}
