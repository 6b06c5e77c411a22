import { useStore } from 'zustand';
import { toast, toastFailure } from '../commands/index.js';
import { services } from '../services/index.js';
import { storageWarning } from '../services/storageWatch.js';
import { explainFailure } from '../storage/failure.js';
import { useOpenTrack } from './useTracks.js';

const { recorder, storage } = services;

export const useRecorder = (select) => useStore(recorder.state, select);

/** `{ title, body }` while storing the track is failing or at risk, otherwise null. */
export function useStorageWarning() {
  const writeError = useRecorder((state) => state.writeError);
  const isRecording = useRecorder((state) => state.phase === 'recording');
  const isNearlyFull = useStore(storage.state, (state) => state.isNearlyFull);
  return isRecording ? storageWarning({ writeError, isNearlyFull }) : null;
}

export const useDamage = () => useStore(storage.state, (state) => state.damage);

/** A function that saves the track and opens it. */
export function useSaveTrack() {
  const openTrack = useOpenTrack();
  return async () => {
    try {
      const result = await recorder.save();
      if (!result) return;
      if (!result.trackId) return toast('Track too short');
      await openTrack({ id: result.trackId });
    } catch (error) {
      toastFailure('Not saved yet. Your track is kept.', explainFailure(error));
    }
  };
}
