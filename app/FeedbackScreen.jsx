import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { sendFeedback } from '../commands/index.js';
import { Card, Page, PillButton, TextField } from '../components/index.js';
import { useDraft } from '../hooks/index.js';
import { visibleText } from '../utils/visibleText.js';

const [MIN_LENGTH, MAX_LENGTH] = [10, 1000];

export function FeedbackScreen() {
  // The text stays after Send: Android reports every mail as sent, even an abandoned one.
  const [text, setText] = useDraft('feedback');
  const body = visibleText(text);
  const { length } = [...body];
  const counter = `${length} / ${MAX_LENGTH}`;
  const tooShort = length < MIN_LENGTH && `${counter} (at least ${MIN_LENGTH} characters)`;
  const tooLong = length > MAX_LENGTH && `${counter} (too long)`;
  const send = () => sendFeedback(body);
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
            value={text}
            onChangeText={setText}
            hint={tooShort || counter}
            error={tooLong}
            multiline
            style={{ height: 132, verticalAlign: 'top' }}
          />
          <PillButton label="Send" icon="send" disabled={tooShort || tooLong} onPress={send} />
        </Card>
      </Page>
    </KeyboardAvoidingView>
  );
}
