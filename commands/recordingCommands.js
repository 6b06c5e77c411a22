import { services } from '../services/index.js';
import { storageFailure } from './toast.js';

const { recorder, storage, permissions } = services;

export const openRecorder = recorder.open;
export const resumeRecording = recorder.resume;

export async function startRecording() {
  try {
    await recorder.start();
  } catch (error) {
    return storageFailure('The track could not be started')(error);
  }
  await permissions.askForNotificationsOnce();
}

export const discardRecording = () =>
  recorder.discard().catch(storageFailure('The track was not discarded'));

export const copyOldTracks = () =>
  storage.copyAgain().catch(storageFailure('The tracks were not copied'));

export const deleteOldFile = () =>
  storage.deleteOldFiles().catch(storageFailure('The old file was not deleted'));
