import { View } from 'react-native';

/** The home look: deep green, with a large lighter arc behind the cards. */
export function ArcBackdrop({ children }) {
  return (
    <View className="flex-1 overflow-hidden bg-backdrop">
      <View className="absolute -top-[700px] h-[1000px] w-[1000px] self-center rounded-full bg-arc" />
      {children}
    </View>
  );
}
