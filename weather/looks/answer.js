import { dismiss } from '../alerts/stormAlert.js';
import { logMinute, withEdit } from '../history.js';

/** The station once the user has said whether the phone is as high as at the look of `fromMs`. */
export function answerHeight(station, { levelHpa }, fromMs, isSame) {
  const { open, settled, looks, warnings, movedMs } = station;
  const before = { settled, warnings, movedMs };
  // The estimate is about to start anew, and each ends with a look.
  const isUnkept = settled && settled.minute.startMs !== looks.at(-1).timeMs;
  return {
    ...(isUnkept ? logMinute(station, true) : station),
    answer: { fromMs, isSame, timeMs: open.startMs, levelHpa, before },
    movedMs: isSame ? movedMs : open.startMs,
    warnings: warnings.episode?.question ? dismiss(warnings) : warnings,
  };
}

/** Goes back to the estimate before the answer, which takes the time since for a gap. */
export const undoAnswer = ({ answer, looks, ...station }) => ({
  ...withEdit(station, 'forgetEstimate', answer.timeMs),
  ...answer.before,
  open: { ...station.open, isUndone: true },
  looks: looks.filter(({ timeMs }) => timeMs < answer.timeMs),
  answer: null,
});
