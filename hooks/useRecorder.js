import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { services } from '../services/index.js';
import { isFresh } from '../services/readings.js';
import { explainFailure } from '../storage/failure.js';
import { storageFailure, toast, toastFailure } from './toast.js';

const { recorder, readings, library, location, permissions } = services;

export const useRecorder = (select) => useStore(recorder.state, select);

/** The recorder's phase, with the spec's 'ready' for an idle one that has a fix to start from. */
export function usePhase() {
  const phase = useRecorder((state) => state.phase);
  const hasFix = useStore(
    readings.state,
    ({ fix, signal, nowMs }) => signal !== 'none' && isFresh(fix, nowMs),
  );
  const isAllowed = useStore(location.state, ({ access }) => access === 'granted');
  return phase === 'idle' && hasFix && isAllowed ? 'ready' : phase;
}

export const useWriteProblem = () =>
  useRecorder(({ writeError }) => writeError && explainFailure(writeError));

export const openRecorder = recorder.open;

export async function startRecording() {
  try {
    await recorder.start();
  } catch (error) {
    return storageFailure('The track could not be started')(error);
  }
  // A system prompt pauses the app, and Android starts no service for a paused app.
  await location.settled();
  await permissions.askAtFirstStart();
}

export const resumeRecording = () =>
  recorder.resume().catch(storageFailure('The track could not be resumed'));

/** A function that saves the track and opens it. */
export function useSaveTrack() {
  const navigation = useNavigation();
  return async () => {
    try {
      const result = await recorder.save();
      if (!result) return;
      if (!result.trackId) return toast('Track too short');
      library.announceChange();
      navigation.navigate('TrackDetail', { trackId: result.trackId });
    } catch (error) {
      toastFailure('Not saved yet. Your track is kept.', explainFailure(error));
    }
  };
}
