import { mail } from '../device/index.js';
import { toastFailure } from '../commands/index.js';
import { useDraft } from './useDraft.js';

export const FEEDBACK_LENGTH = { min: 10, max: 1000 };

export function useFeedback() {
  const [text, setText] = useDraft('feedback');
  const body = text.trim();
  const { length } = [...body];

  // The text stays afterwards: Android reports every mail as sent, even an abandoned one.
  const send = () =>
    mail
      .compose({ subject: 'Outdoor Tracker feedback', body })
      .catch(() => toastFailure('Feedback could not be sent', 'Your text is still here.'));

  return {
    text,
    setText,
    length,
    isValid: length >= FEEDBACK_LENGTH.min && length <= FEEDBACK_LENGTH.max,
    send,
  };
}
