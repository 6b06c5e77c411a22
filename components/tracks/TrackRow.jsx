import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { memo, useRef } from 'react';
import { useSettings } from '../../hooks/index.js';
import { formatDuration, formatMeasure, formatStart } from '../../utils/format.js';
import { Icon } from '../Icon.jsx';
import { IconButton } from '../IconButton.jsx';
import { Tappable } from '../Tappable.jsx';
import { Typography } from '../Typography.jsx';

const DeleteHint = () => (
  <View className="w-24 items-center justify-center rounded-lg bg-danger">
    <Icon name="trash-2" color="on-dark" />
  </View>
);

export const TrackRow = memo(function TrackRow({ track, canSwipe, onOpen, onDelete }) {
  const settings = useSettings();
  const swipeable = useRef(null);
  const isSwiping = useRef(false);
  const figures = [
    formatDuration(track.durationS),
    formatMeasure('distance', track.distanceM, settings),
    track.ascentM !== null && `${formatMeasure('altitude', track.ascentM, settings)} up`,
  ];

  function askToDelete() {
    swipeable.current?.close();
    onDelete(track);
  }

  const card = (
    <View testID="track-row" className="overflow-hidden rounded-lg bg-card">
      <Tappable
        role="button"
        // A browser ends a drag with a click.
        onPress={() => isSwiping.current || onOpen(track)}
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
