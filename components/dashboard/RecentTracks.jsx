import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useOpenTrack, useTracks } from '../../hooks/index.js';
import { Tappable, Typography } from '../index.js';
import { TrackLink } from '../tracks/TrackLink.jsx';

const SHOWN = 3;

export function RecentTracks() {
  const { data: tracks } = useTracks();
  const navigation = useNavigation();
  const open = useOpenTrack();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Typography variant="title" tone="on-dark" role="heading">
          Recent tracks
        </Typography>
        <Tappable
          aria-label="All tracks"
          onPress={() => navigation.navigate('Tracks')}
          className="min-h-12 justify-center active:opacity-60"
        >
          <Typography variant="label" tone="on-dark-muted">
            All tracks ›
          </Typography>
        </Tappable>
      </View>
      {tracks?.length === 0 && (
        <Typography variant="note" tone="on-dark-muted">
          The tracks you save will be listed here.
        </Typography>
      )}
      {tracks?.slice(0, SHOWN).map((track) => (
        <TrackLink key={track.id} isOnDark track={track} onPress={() => open(track)} />
      ))}
    </View>
  );
}
