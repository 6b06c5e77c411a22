import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useOpenTrack, useTracks } from '../../hooks/index.js';
import { ListRow, Typography } from '../index.js';
import { TrackLink } from '../tracks/TrackLink.jsx';

const SHOWN = 3;

export function RecentTracks() {
  const { data: tracks } = useTracks();
  const navigation = useNavigation();
  const open = useOpenTrack();
  return (
    <View className="gap-2">
      <Typography variant="title" tone="on-dark" role="heading">
        Recent tracks
      </Typography>
      {tracks?.length === 0 && (
        <Typography variant="note" tone="on-dark-muted">
          The tracks you save will be listed here.
        </Typography>
      )}
      {tracks?.slice(0, SHOWN).map((track) => (
        <TrackLink key={track.id} isOnDark track={track} onPress={() => open(track)} />
      ))}
      <ListRow isOnDark label="All tracks" onPress={() => navigation.navigate('Tracks')} />
    </View>
  );
}
