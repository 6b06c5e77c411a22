import { useState } from 'react';
import { discardRecording, resumeRecording } from '../../commands/index.js';
import { useRecorder, useSaveTrack, useShow } from '../../hooks/index.js';
import { formatDuration } from '../../utils/format.js';
import { ConfirmDialog, Notice, PillButton } from '../index.js';

const TOO_SHORT = 'That is too short to save: the GPS signal was too weak, or you hardly moved.';

function useSummary() {
  const { trackName, distanceM, elapsedS, isTooShort } = useRecorder();
  const show = useShow();
  const distance = distanceM === null ? '' : `${show('distance', distanceM)} in `;
  const summary = `${distance}${formatDuration(elapsedS)}, started ${trackName}.`;
  return isTooShort ? `${summary} ${TOO_SHORT}` : summary;
}

/** Offers Resume, Save or Discard. Once the offer is dismissed, a card keeps the track in sight. */
export function UnfinishedTrack() {
  const { isTooShort, hasSaveFailed } = useRecorder();
  const [question, setQuestion] = useState(hasSaveFailed ? null : 'offer');
  const summary = useSummary();
  const resume = { label: 'Resume', icon: 'play-circle', onPress: resumeRecording };
  const save = { label: 'Save', icon: 'download', look: 'soft', onPress: useSaveTrack() };
  const discard = {
    label: 'Discard',
    icon: 'trash-2',
    look: 'soft',
    onPress: () => setQuestion('discard'),
  };

  // One dialog asks both, since iOS shows no dialog while another is closing.
  const questions = {
    offer: {
      title: 'Unfinished track',
      text: `The app was closed while recording. It kept ${summary}`,
      choices: isTooShort ? [resume, discard] : [resume, save, discard],
      dismissLabel: 'Decide later',
    },
    discard: {
      title: 'Discard this track?',
      text: `${summary} It will be deleted. This cannot be undone.`,
      choices: [{ ...discard, label: 'Discard track', look: 'danger', onPress: discardRecording }],
    },
  };
  if (question)
    return <ConfirmDialog {...questions[question]} onDismiss={() => setQuestion(null)} />;
  return (
    <Notice icon="pause-circle" title="Unfinished track" text={summary}>
      {!isTooShort && <PillButton {...save} look="primary" />}
      <PillButton {...discard} look="light" />
    </Notice>
  );
}
