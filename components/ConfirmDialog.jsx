import { Modal, ScrollView, View } from 'react-native';
import { PillButton } from './PillButton.jsx';
import { Typography } from './Typography.jsx';

const OVERLAY = { transparent: true, statusBarTranslucent: true, animationType: 'fade' };

/**
 * Unlike Alert, it also works in a browser. Mount it to show it. `choices` are PillButton props, and
 * each closes the dialog. A list as `children` takes the place of them and of the `text`.
 */
export function ConfirmDialog({ title, text, choices, dismissLabel, onDismiss, children }) {
  function choose({ onPress }) {
    onDismiss();
    onPress();
  }
  return (
    <Modal {...OVERLAY} aria-label={title} onRequestClose={onDismiss}>
      <View className="flex-1 items-center justify-center bg-ink/60 px-5 py-12">
        <View className="max-h-full w-full max-w-sm gap-3 rounded-2xl bg-card p-5">
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          {children ?? (
            <ScrollView contentContainerClassName="gap-3">
              <Typography className="mb-1">{text}</Typography>
              {choices.map((choice) => (
                <PillButton key={choice.label} {...choice} onPress={() => choose(choice)} />
              ))}
            </ScrollView>
          )}
          <PillButton label={dismissLabel ?? 'Cancel'} look="quiet" onPress={onDismiss} />
        </View>
      </View>
    </Modal>
  );
}
