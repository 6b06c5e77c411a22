import { PLATFORMS, installApp } from '../testing/user.js';

const QUESTION = { id: 'question', title: 'Did you go up?', answers: { yes: 'Yes', no: 'No' } };

describe.each(PLATFORMS)('a question on %s', (platform) => {
  /** The module as a new process loads it, with none of the app around it. */
  function startProcess(phone) {
    phone.kill();
    jest.resetModules();
    phone.reactNative.install();
    jest.doMock('expo-notifications', () => phone.notifications.modules()['expo-notifications']);
    return require('./notifications.js');
  }

  test.each(['running', 'killed'])(
    'is answered once, by a tap that opens a %s app',
    async (app) => {
      const { phone } = installApp({ platform });
      const listener = jest.fn();
      const notifications = startProcess(phone);
      if (app === 'running') notifications.onAnswer(listener);
      await notifications.show(QUESTION);
      await notifications.show(QUESTION);
      expect(phone.notifications.showing()).toHaveLength(1);

      phone.notifications.answer('No');
      notifications.onAnswer(listener);
      expect(listener.mock.calls).toEqual([['question', 'no']]);
      expect(phone.notifications.showing()).toEqual([]);
      expect(require('react-native').AppState.currentState).toBe('active');
    },
  );
});
