import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Message } from './Message.jsx';

// Clear of Start and Back above, and of the sheets' buttons and the keyboard below.
const BELOW_HEADER_DP = 88;

function ToastBody({ type, text1, text2, isVisible }) {
  if (!isVisible) return null;
  const icon = type === 'error' ? 'alert-triangle' : 'info';
  return (
    <View
      role="alert"
      // Whatever it covers can still be tapped.
      style={{ pointerEvents: 'none' }}
      className="mx-4 max-w-[92%] rounded-2xl border border-outline bg-ink px-4 py-3"
    >
      <Message isOnDark icon={icon} title={text1} text={text2} />
    </View>
  );
}

const LAYOUTS = { info: ToastBody, error: ToastBody };

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={LAYOUTS} topOffset={top + BELOW_HEADER_DP} />;
}
