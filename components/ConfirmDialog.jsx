import { ScrollView } from 'react-native';
import { Dialog } from './Dialog.jsx';
import { PillButton } from './PillButton.jsx';
import { Typography } from './Typography.jsx';

/** `choices` are PillButton props. Every button closes the dialog. */
export function ConfirmDialog({ title, text, choices, dismissLabel = 'Cancel', onDismiss }) {
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <ScrollView contentContainerClassName="gap-3">
        <Typography className="mb-1">{text}</Typography>
        {choices.map(({ onPress, ...choice }) => (
          <PillButton
            key={choice.label}
            {...choice}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          />
        ))}
        <PillButton label={dismissLabel} look="quiet" onPress={onDismiss} />
      </ScrollView>
    </Dialog>
  );
}
