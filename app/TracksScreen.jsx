import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeleteTrackDialog, EmptyState, Pending, TrackRow } from '../components/index.js';
import { useTracks } from '../hooks/index.js';

export function TracksScreen({ navigation }) {
  const { data: tracks, ...loading } = useTracks();
  const [toDelete, setToDelete] = useState(null);
  const { bottom } = useSafeAreaInsets();
  const open = ({ id }) => navigation.navigate('TrackDetail', { trackId: id });

  if (!tracks) return <Pending what="your tracks" {...loading} />;
  if (tracks.length === 0) {
    return <EmptyState icon="map" text="No tracks yet. Tap Start when GPS is ready." />;
  }
  return (
    <>
      <FlatList
        data={tracks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TrackRow track={item} onOpen={open} onDelete={setToDelete} />}
        contentContainerClassName="w-full max-w-xl gap-3 self-center p-4"
        ListFooterComponent={<View style={{ height: bottom }} />}
      />
      {toDelete && <DeleteTrackDialog track={toDelete} onDismiss={() => setToDelete(null)} />}
    </>
  );
}
