import { Keyboard } from 'react-native';
import { mail } from '../device/index.js';
import { toastFailure } from '../commands/index.js';
import { visibleText } from '../utils/visibleText.js';
import { useDraft } from './useDraft.js';

const [MIN_LENGTH, MAX_LENGTH] = [10, 1000];

export function useFeedback() {
  const [text, setText] = useDraft('feedback');
  const body = visibleText(text);
  const { length } = [...body];
  const counter = `${length} / ${MAX_LENGTH}`;

  // The text stays afterwards: Android reports every mail as sent, even an abandoned one.
  function send() {
    Keyboard.dismiss();
    return mail
      .compose({ subject: 'Outdoor Tracker feedback', body })
      .catch(() => toastFailure('Feedback could not be sent', 'Your text is still here.'));
  }

  return {
    field: {
      value: text,
      onChangeText: setText,
      hint: length < MIN_LENGTH ? `${counter} (at least ${MIN_LENGTH} characters)` : counter,
      error: length > MAX_LENGTH ? `${counter} (too long)` : null,
    },
    isValid: length >= MIN_LENGTH && length <= MAX_LENGTH,
    send,
  };
}
