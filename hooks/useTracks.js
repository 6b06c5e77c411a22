import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { services } from '../services/index.js';
import { useLoaded } from './useLoaded.js';

const { library } = services;
const useRevision = () => useStore(library.state, ({ revision }) => revision);

export const useTracks = () => useLoaded(library.list, useRevision());

/** One track, null if it is gone. */
export function useTrack(id) {
  const find = useCallback(() => library.find(id), [id]);
  return useLoaded(find, useRevision());
}

/**
 * The overview of the track as it was first given: a new name does not load it again. A missing
 * place name is looked up once there is a path to see.
 */
export function useTrackOverview(track) {
  const [load] = useState(() => () => library.overview(track));
  const loaded = useLoaded(load);
  const needsName = track.placeName === null && Boolean(loaded.data ?? loaded.problem);
  useEffect(() => void (needsName && library.namePlace(track.id)), [track.id, needsName]);
  return loaded;
}
