import { services } from '../services/index.js';
import { storageFailure, toast, toastFailure } from './toast.js';

const { library } = services;
const NOT_CHANGED = 'The track was not changed';

export const { rename: renameTrack, remove: deleteTrack } = library;

/** Keeps only `{ fromS, toS }` of a track, or with null all of it. Resolves to whether it did. */
export async function trimTrack(track, part, index) {
  const isDone = await library.trim(track, part, index).catch(storageFailure(NOT_CHANGED));
  if (isDone) toast(part ? 'Track trimmed' : 'The whole track is back');
  if (isDone === false) toastFailure('That part is too short', 'Keep a part in which you moved.');
  return isDone;
}

export async function recalculateTrack(track, onProgress) {
  const isDone = await library.recalculate(track, onProgress).catch(storageFailure(NOT_CHANGED));
  if (isDone) toast('Track recalculated');
  if (isDone === false) toastFailure(NOT_CHANGED, 'Recalculated, it would be too short to keep.');
}
