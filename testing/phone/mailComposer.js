import { nativeError } from './system.js';

/** expo-mail-composer. Android reports every draft as sent. */
export function createMailComposer({ system, hasMailApp = true }) {
  let isPending = false;
  const mail = {
    drafts: [],
    userCancels: false,
    neverAnswers: false,
    modules: () => ({
      'expo-mail-composer': {
        MailComposerStatus: { SENT: 'sent', SAVED: 'saved', CANCELLED: 'cancelled' },
        async composeAsync(draft) {
          if (!hasMailApp) throw nativeError('ERR_CANNOT_SEND_MAIL', 'No mail app is set up');
          if (isPending && !system.isAndroid) {
            throw nativeError('ERR_OPERATION_IN_PROGRESS', 'Another mail is being composed');
          }
          mail.drafts.push(draft);
          isPending = mail.neverAnswers;
          if (isPending) await new Promise(() => {});
          return { status: mail.userCancels && !system.isAndroid ? 'cancelled' : 'sent' };
        },
      },
    }),
  };
  return mail;
}
