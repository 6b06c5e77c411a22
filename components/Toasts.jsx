import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Icon } from './Icon.jsx';
import { Typography } from './Typography.jsx';

function ToastBody({ type, text1, text2, isVisible }) {
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="mx-4 max-w-[92%] flex-row items-center gap-3 rounded-2xl border border-outline bg-ink px-4 py-3"
    >
      <Icon name={type === 'error' ? 'alert-triangle' : 'info'} color="on-dark" />
      <View className="shrink">
        <Typography variant="label" tone="onDark">
          {text1}
        </Typography>
        {text2 && (
          <Typography variant="note" tone="onDark">
            {text2}
          </Typography>
        )}
      </View>
    </View>
  );
}

const LAYOUTS = { info: ToastBody, error: ToastBody };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={LAYOUTS} position="bottom" bottomOffset={bottom + 24} />;
}
