import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { Card, Page, PillButton, TextField } from '../components/index.js';
import { FEEDBACK_LENGTH, useFeedback } from '../hooks/index.js';

const { min, max } = FEEDBACK_LENGTH;

export function FeedbackScreen() {
  const { text, setText, length, isValid, send } = useFeedback();
  const counter = `${length} / ${max}`;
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
            hint={length < min ? `${counter} (at least ${min} characters)` : counter}
            error={length > max ? `${counter} (too long)` : null}
            value={text}
            onChangeText={setText}
            multiline
            style={{ height: 132, verticalAlign: 'top' }}
          />
          <PillButton label="Send" icon="send" disabled={!isValid} onPress={send} />
        </Card>
      </Page>
    </KeyboardAvoidingView>
  );
}
