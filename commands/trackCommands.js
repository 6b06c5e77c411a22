import { services } from '../services/index.js';
import { ask } from './question.js';
import { storageFailure, toast, toastFailure } from './toast.js';

const { library } = services;
const NOT_CHANGED = 'The track was not changed';
const NOT_DELETED = 'The track was not deleted';

export const renameTrack = library.rename;

export function askToDeleteTrack(track, onDeleted) {
  const remove = () => library.remove(track).then(onDeleted, storageFailure(NOT_DELETED));
  ask({
    title: 'Delete this track?',
    text: `“${track.name}” and its points will be deleted. This cannot be undone.`,
    choices: [{ label: 'Delete', icon: 'trash-2', look: 'danger', onPress: remove }],
  });
}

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
