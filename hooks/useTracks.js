import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { services } from '../services/index.js';
import { useLoaded } from './useLoaded.js';

const { library } = services;
const useRevision = () => useStore(library.state, ({ revision }) => revision);

export const useTracks = () => useLoaded(library.list, useRevision());

/** One track, null if it is gone. Opening it also retries a missing place name. */
export function useTrack(id) {
  const find = useCallback(() => library.find(id), [id]);
  const loaded = useLoaded(find, useRevision());
  const isUnnamed = loaded.data?.placeName === null;
  useEffect(() => void (isUnnamed && library.namePlace(id)), [id, isUnnamed]);
  return loaded;
}

/**
 * The overview of the track as it was first given: a new name does not load it again. A long
 * track has a `sketch` until then.
 */
export function useTrackOverview(track) {
  const [sketch, setSketch] = useState(null);
  const [load] = useState(() => () => library.overview(track, setSketch));
  const loaded = useLoaded(load);
  return { ...loaded, sketch: loaded.problem ? null : sketch };
}
