import { services } from '../services/index.js';
import { storageFailure } from './toast.js';

const { recorder, storage, permissions } = services;

export const openRecorder = recorder.open;

export async function startRecording() {
  try {
    await recorder.start();
  } catch (error) {
    return storageFailure('The track could not be started')(error);
  }
  await permissions.askForNotificationsOnce();
}

export const resumeRecording = () =>
  recorder.resume().catch(storageFailure('The track could not be resumed'));

export const discardRecording = () =>
  recorder.discard().catch(storageFailure('The track was not discarded'));

export const dismissDamage = () =>
  storage.dismissDamage().catch(storageFailure('The notice could not be dismissed'));
