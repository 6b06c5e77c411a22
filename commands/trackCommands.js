import { services } from '../services/index.js';
import { storageFailure, toast, toastFailure } from './toast.js';

const { library } = services;

export const { rename: renameTrack, remove: deleteTrack } = library;

/** Keeps only `{ fromS, toS }` of a track, or with null all of it. Resolves to whether it did. */
export async function trimTrack(track, part, onProgress) {
  const isDone = await library
    .trim(track, part, onProgress)
    .catch(storageFailure('The track was not changed'));
  if (isDone) toast(part ? 'Track trimmed' : 'The whole track is back');
  if (isDone === false) toastFailure('That part is too short', 'Keep a part in which you moved.');
  return isDone;
}
