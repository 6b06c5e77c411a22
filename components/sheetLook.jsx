import { View } from 'react-native';

const Background = ({ style }) => (
  <View style={style} className="rounded-t-2xl border-t border-line bg-card" />
);

const Handle = () => <View className="my-3 h-1 w-9 self-center rounded-full bg-muted" />;

// The library announces each part as a slider, and hides the content behind it, unless told not to.
export const SHEET_LOOK = {
  backgroundComponent: Background,
  handleComponent: Handle,
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
};
