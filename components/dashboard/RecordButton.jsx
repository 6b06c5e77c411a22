import { useState } from 'react';
import { resumeRecording, startRecording } from '../../commands/index.js';
import { useLocationProblem, useReading, useRecorder, useSaveTrack } from '../../hooks/index.js';
import { ConfirmDialog, PillButton } from '../index.js';

const STOP = { icon: 'stop-circle', look: 'danger' };

function StopDialog({ onDismiss }) {
  const save = useSaveTrack();
  const isTooShort = useRecorder((state) => state.isTooShort);
  const hasSignal = useReading('signal') === 'good';
  const cause = hasSignal ? 'You have hardly moved yet' : 'The GPS signal is too weak to record';
  return (
    <ConfirmDialog
      title="Stop recording?"
      text={
        isTooShort ? `${cause}, so this track would be discarded.` : 'Your track will be saved.'
      }
      choices={[{ ...STOP, label: isTooShort ? 'Stop anyway' : 'Stop and save', onPress: save }]}
      dismissLabel="Keep recording"
      onDismiss={onDismiss}
    />
  );
}

// The recorder ignores a repeated command, and Stop must not wait for Start's permission prompts.
const starting = (label, command) => ({
  label,
  icon: 'play-circle',
  look: 'light',
  onPress: () => void command(),
});

function useStartButton() {
  const problem = useLocationProblem();
  const signal = useReading('startSignal');
  if (problem) return { label: problem.message, disabled: true };
  if (signal === 'none') return { label: 'Waiting for GPS…', icon: 'crosshair', disabled: true };
  return starting('Start', startRecording);
}

/** Start, Stop and the states between them, always in the same place. */
export function RecordButton() {
  const phase = useRecorder((state) => state.phase);
  const savingLabel = useRecorder(({ saveProgress }) =>
    saveProgress ? `Saving… ${Math.floor(saveProgress * 100)}%` : 'Saving…',
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const stop = { ...STOP, label: 'Stop', onPress: () => setIsConfirming(true) };
  const button = {
    closed: { label: 'Start', icon: 'play-circle', disabled: true },
    idle: useStartButton(),
    recording: stop,
    paused: stop,
    saving: { label: savingLabel, isBusy: true },
    interrupted: starting('Resume', resumeRecording),
  }[phase];
  return (
    <>
      <PillButton {...button} className="flex-1 border-2 border-card" />
      {isConfirming && <StopDialog onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
