import { useDeferredValue } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, Pending } from '../components/index.js';
import { TrackRow } from '../components/tracks/TrackRow.jsx';
import { useTracks } from '../hooks/index.js';

// A row that can be swiped is slow to make, and the list's defaults make 21 screens of them.
const FEW_AT_A_TIME = { initialNumToRender: 6, maxToRenderPerBatch: 3, windowSize: 5 };

export function TracksScreen() {
  const { data: tracks, ...loading } = useTracks();
  // The first rows are drawn before their gestures are set up.
  const canSwipe = useDeferredValue(true, false);
  const { bottom } = useSafeAreaInsets();

  if (!tracks) return <Pending what="your tracks" {...loading} />;
  if (tracks.length === 0) {
    return <EmptyState icon="map" text="No tracks yet. Tap Start when GPS is ready." />;
  }
  return (
    <FlatList
      data={tracks}
      {...FEW_AT_A_TIME}
      renderItem={({ item }) => <TrackRow track={item} canSwipe={canSwipe} />}
      contentContainerClassName="w-full max-w-xl gap-3 self-center p-4"
      ListFooterComponent={<View style={{ height: bottom }} />}
    />
  );
}
