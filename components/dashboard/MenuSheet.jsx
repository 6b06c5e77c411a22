import { useNavigation } from '@react-navigation/native';
import { ListRow, Sheet } from '../index.js';

export function MenuSheet({ onExport, onClose }) {
  const navigation = useNavigation();
  const open = (screen) => () => {
    onClose();
    navigation.navigate(screen);
  };
  return (
    <Sheet title="Outdoor Tracker" onClose={onClose}>
      <ListRow icon="list" label="Tracks" onPress={open('Tracks')} />
      <ListRow icon="map" label="Map" onPress={open('Map')} />
      <ListRow icon="cloud" label="Barometer" onPress={open('Barometer')} />
      <ListRow icon="share" label="Export" onPress={onExport} />
      <ListRow icon="settings" label="Settings" onPress={open('Settings')} />
      <ListRow icon="message-square" label="Feedback" onPress={open('Feedback')} />
    </Sheet>
  );
}
