import { nativeError } from './system.js';

/** expo-mail-composer. Android reports every draft as sent. */
export function createMailComposer({ system, hasMailApp = true }) {
  const mail = {
    drafts: [],
    userCancels: false,
    modules: () => ({
      'expo-mail-composer': {
        MailComposerStatus: { SENT: 'sent', SAVED: 'saved', CANCELLED: 'cancelled' },
        async composeAsync(draft) {
          if (!hasMailApp) throw nativeError('ERR_CANNOT_SEND_MAIL', 'No mail app is set up');
          mail.drafts.push(draft);
          return { status: mail.userCancels && !system.isAndroid ? 'cancelled' : 'sent' };
        },
      },
    }),
  };
  return mail;
}
