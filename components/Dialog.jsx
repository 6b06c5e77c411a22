import { Modal, View } from 'react-native';
import { Typography } from './Typography.jsx';

/** In the app's own look, and unlike Alert it also works in a browser. Mount it to show it. */
export function Dialog({ title, onDismiss, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View className="flex-1 items-center justify-center bg-ink/60 px-5 py-12">
        <View className="max-h-full w-full max-w-sm gap-3 rounded-2xl bg-card p-5">
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          {children}
        </View>
      </View>
    </Modal>
  );
}
