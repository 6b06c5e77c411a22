import { useState } from 'react';
import { resumeRecording, startRecording } from '../../commands/index.js';
import { usePhase, useRecorder, useSaveTrack, useSignal } from '../../hooks/index.js';
import { ConfirmDialog } from '../ConfirmDialog.jsx';
import { PillButton } from '../PillButton.jsx';

function StopDialog({ onDismiss }) {
  const save = useSaveTrack();
  const isTooShort = useRecorder((state) => state.isTooShort);
  const cause =
    useSignal() === 'good' ? 'You have hardly moved yet' : 'The GPS signal is too weak to record';
  return (
    <ConfirmDialog
      title="Stop recording?"
      text={
        isTooShort ? `${cause}, so this track would be discarded.` : 'Your track will be saved.'
      }
      choices={[
        {
          label: isTooShort ? 'Stop anyway' : 'Stop and save',
          icon: 'stop-circle',
          look: 'danger',
          onPress: save,
        },
      ]}
      dismissLabel="Keep recording"
      onDismiss={onDismiss}
    />
  );
}

/** Start, Stop and the states between them, always in the same place. */
export function RecordButton() {
  const phase = usePhase();
  const [isConfirming, setIsConfirming] = useState(false);
  const button = {
    closed: { label: 'Start', icon: 'play-circle', disabled: true },
    idle: { label: 'Waiting for GPS…', icon: 'crosshair', disabled: true },
    ready: { label: 'Start', icon: 'play-circle', look: 'light', onPress: startRecording },
    recording: {
      label: 'Stop',
      icon: 'stop-circle',
      look: 'danger',
      onPress: () => setIsConfirming(true),
    },
    saving: { label: 'Saving…', isBusy: true },
    interrupted: { label: 'Resume', icon: 'play-circle', look: 'light', onPress: resumeRecording },
  }[phase];
  return (
    <>
      <PillButton {...button} className="flex-1 border-2 border-card" />
      {isConfirming && <StopDialog onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
