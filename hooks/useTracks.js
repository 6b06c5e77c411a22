import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { services } from '../services/index.js';
import { HOUR_S } from '../utils/time.js';
import { preload, useLoaded } from './useLoaded.js';

const { library } = services;
// A wider view is slow to read, and the whole track's overview is fine enough for it.
const WIDEST_CLOSE_UP_S = 8 * HOUR_S;
const useRevision = () => useStore(library.state, ({ revision }) => revision);

export const useTracks = () => useLoaded(library.list, useRevision());

// The screens of one track share its `load`, and so what that last gave.
let last = {};
function loadOf(id) {
  if (last.id !== id) last = { id, load: () => library.findWithOverview(id) };
  return last.load;
}

/** One track, null if it is gone. */
export function useTrack(id) {
  const load = useMemo(() => loadOf(id), [id]);
  return useLoaded(load, useRevision());
}

/** A function that shows a track. It reads the track first, so that its screen is drawn only once. */
export function useOpenTrack() {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => preload(loadOf(id)).then(() => navigation.navigate('TrackDetail', { trackId: id })),
    [navigation],
  );
}

/**
 * The overview of the track as it was first given: a new name does not load it again. A missing
 * place name is looked up once there is a path to see.
 */
export function useTrackOverview(track) {
  const [first] = useState(track);
  const load = useCallback(async () => first.overview ?? library.overview(first), [first]);
  const { data = first.overview, ...loading } = useLoaded(load);
  const needsName = track.placeName === null && Boolean(data ?? loading.problem);
  useEffect(() => void (needsName && library.namePlace(track.id)), [track.id, needsName]);
  return { data, ...loading };
}

/** What Trim needs of a whole track: its index, and a finer overview of a narrow `view`. */
export function useTrimData(whole, view) {
  const [loadIndex] = useState(() => () => library.index(whole));
  const { data: index } = useLoaded(loadIndex);
  const loadCloseUp = useCallback(
    async () =>
      index &&
      view?.toS - view?.fromS < WIDEST_CLOSE_UP_S && {
        view,
        ...(await library.closeUp(index, view)),
      },
    [index, view],
  );
  const { data: closeUp } = useLoaded(loadCloseUp);
  return { index, closeUp: closeUp?.view === view ? closeUp : null };
}
