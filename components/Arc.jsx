import { View } from 'react-native';

/** Cards on a lighter green, which ends in a wide curve below them. */
export function Arc({ children }) {
  return (
    <View className="gap-3 pb-9">
      <View className="absolute bottom-0 h-[3000px] w-[1000px] self-center rounded-b-[500px] bg-arc" />
      {children}
    </View>
  );
}
