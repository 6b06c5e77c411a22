import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { Card, Page, PillButton, TextField } from '../components/index.js';
import { useFeedback } from '../hooks/index.js';

export function FeedbackScreen() {
  const { field, isValid, send } = useFeedback();
  return (
    // An edge-to-edge Android window does not shrink for the keyboard. On iOS the page makes room.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={{ flex: 1 }}
    >
      <Page>
        <Card>
          <TextField
            label="What should the app do next?"
            {...field}
            multiline
            style={{ height: 132, verticalAlign: 'top' }}
          />
          <PillButton label="Send" icon="send" disabled={!isValid} onPress={send} />
        </Card>
      </Page>
    </KeyboardAvoidingView>
  );
}
