import { createWording } from '../weather/wording/wording.js';
import { createWeatherLog } from './weatherLog.js';

/** The weather log, with its alerts and questions sent as notifications while off screen. */
export function createWeatherServices({ database, device, settings }) {
  const { notifications, appState, clock } = device;

  const log = createWeatherLog({
    database,
    now: clock.now,
    alertSettings: settings.state.getState,
    async onWarning(id, warning) {
      const wording = createWording(settings.state.getState(), clock.now());
      if (!appState.isOnScreen()) await notifications.show({ id, ...wording[id](warning) });
    },
  });

  log.state.subscribe(({ question }, before) => {
    if (before.question && !question) notifications.dismiss('question').catch(() => {});
  });

  notifications.onAnswer(async (id, answer) => {
    await Promise.allSettled([settings.load(), log.open()]);
    // An old notification must not answer for a later look.
    if (log.state.getState().question) await log.answerHeight(answer === 'no');
  });

  return log;
}
