import { services } from '../services/index.js';
import { storageFailure } from './toast.js';

const { recorder, location, permissions } = services;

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
