import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { memo, useRef } from 'react';
import { askToDeleteTrack } from '../../commands/index.js';
import { useOpenTrack, useShow } from '../../hooks/index.js';
import { formatDuration, formatStart } from '../../utils/format.js';
import { Icon, IconButton, Tappable, Typography } from '../index.js';

const DeleteHint = () => (
  <View className="w-24 items-center justify-center rounded-lg bg-danger">
    <Icon name="trash-2" color="on-dark" />
  </View>
);

export const TrackRow = memo(function TrackRow({ track, canSwipe }) {
  const show = useShow();
  const open = useOpenTrack();
  const swipeable = useRef(null);
  const isSwiping = useRef(false);
  const figures = [
    formatDuration(track.durationS),
    show('distance', track.distanceM),
    track.ascentM !== null && `${show('altitude', track.ascentM)} up`,
  ];

  function askToDelete() {
    swipeable.current?.close();
    askToDeleteTrack(track);
  }

  const card = (
    <View testID="track-row" className="overflow-hidden rounded-lg bg-card">
      <Tappable
        // A browser ends a drag with a click.
        onPress={() => isSwiping.current || open(track)}
        className="p-4 active:bg-brand-tint"
      >
        <Typography variant="heading" numberOfLines={2} className="pr-9">
          {track.name}
        </Typography>
        <Typography variant="note">{formatStart(track)}</Typography>
        <Typography className="pt-2">{figures.filter(Boolean).join(' · ')}</Typography>
      </Tappable>
      <IconButton
        label={`Delete ${track.name}`}
        icon="trash-2"
        color="muted"
        className="absolute right-1 top-1"
        onPress={askToDelete}
      />
    </View>
  );
  if (!canSwipe) return card;
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={DeleteHint}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillOpen={askToDelete}
      onSwipeableClose={() => (isSwiping.current = false)}
    >
      {card}
    </Swipeable>
  );
});
