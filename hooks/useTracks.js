import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { services } from '../services/index.js';
import { HOUR_S } from '../utils/time.js';
import { useLoaded } from './useLoaded.js';

const { library } = services;
// A wider view is slow to read, and the whole track's overview is fine enough for it.
const WIDEST_CLOSE_UP_S = 8 * HOUR_S;
const useRevision = () => useStore(library.state, ({ revision }) => revision);

export const useTracks = () => useLoaded(library.list, useRevision());

/** One track, null if it is gone. */
export function useTrack(id) {
  const load = useCallback(() => library.findWithOverview(id), [id]);
  return useLoaded(load, useRevision());
}

export function useOpenTrack() {
  const navigation = useNavigation();
  return useCallback(({ id }) => navigation.navigate('Track', { trackId: id }), [navigation]);
}

/**
 * The overview of the track as it was first given: a new name does not load it again. A missing
 * place name is looked up once there is a path to see.
 */
export function useTrackOverview(track) {
  const [load] = useState(() => async () => track.overview ?? library.overview(track));
  const { data = track.overview, ...loading } = useLoaded(load);
  const needsName = track.placeName === null && Boolean(data ?? loading.problem);
  useEffect(() => void (needsName && library.namePlace(track.id)), [track.id, needsName]);
  return { data, ...loading };
}

/** What Trim needs of a whole track: its index, and a finer overview of a narrow `view`. */
export function useTrimData(whole, view) {
  const [loadIndex] = useState(() => () => library.index(whole));
  const { data: index } = useLoaded(loadIndex);
  const isNarrow = view.toS - view.fromS < Math.min(WIDEST_CLOSE_UP_S, whole.durationS);
  const loadCloseUp = useCallback(
    async () => index && isNarrow && { view, ...(await library.closeUp(index, view)) },
    [index, isNarrow, view],
  );
  const { data: closeUp } = useLoaded(loadCloseUp);
  return { index, closeUp: closeUp?.view === view ? closeUp : null };
}
