import * as MailComposer from 'expo-mail-composer';
import { feedbackEmail } from './appConfig.js';
import { shareText } from './share';

/** Opens the mail composer, or Share where there is no mail app. */
export async function compose({ subject, body }) {
  const recipients = feedbackEmail ? [feedbackEmail] : [];
  const result = await MailComposer.composeAsync({ recipients, subject, body }).catch(() => null);
  if (!result) await shareText(body);
}
