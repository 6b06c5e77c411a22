import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A scrolling column of cards, clear of the home bar. `top` runs from edge to edge above it. */
export function Page({ ref, top, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ paddingBottom: bottom }}
    >
      {top}
      <View className="w-full max-w-xl gap-3 self-center p-4">{children}</View>
    </ScrollView>
  );
}
