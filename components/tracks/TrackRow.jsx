import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { memo, useRef } from 'react';
import { useSettings } from '../../hooks/index.js';
import {
  UNKNOWN_PLACE,
  formatDateTime,
  formatDuration,
  formatMeasure,
} from '../../utils/format.js';
import { Icon } from '../Icon.jsx';
import { IconButton } from '../IconButton.jsx';
import { Tappable } from '../Tappable.jsx';
import { Typography } from '../Typography.jsx';

const DeleteHint = () => (
  <View className="w-24 items-center justify-center bg-danger">
    <Icon name="trash-2" color="on-dark" />
  </View>
);

export const TrackRow = memo(function TrackRow({ track, onOpen, onDelete }) {
  const settings = useSettings();
  const swipeable = useRef(null);
  const isSwiping = useRef(false);
  const date = formatDateTime(track.startedAt);
  const place = track.placeName ?? UNKNOWN_PLACE;
  const figures = {
    clock: formatDuration(track.durationS),
    map: formatMeasure('distance', track.distanceM, settings),
    'trending-up': formatMeasure('altitude', track.ascentM, settings),
  };

  function askToDelete() {
    swipeable.current.close();
    onDelete(track);
  }

  return (
    <View className="overflow-hidden rounded-lg">
      <Swipeable
        ref={swipeable}
        testID="track-row"
        overshootRight={false}
        renderRightActions={DeleteHint}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableWillOpen={askToDelete}
        onSwipeableClose={() => (isSwiping.current = false)}
      >
        <View className="bg-card">
          <Tappable
            role="button"
            // A browser ends a drag with a click.
            onPress={() => isSwiping.current || onOpen(track)}
            className="gap-2 p-4 active:bg-brand-tint"
          >
            <View>
              <Typography variant="heading" numberOfLines={2} className="pr-9">
                {track.name}
              </Typography>
              <Typography variant="note">
                {track.name === date ? place : `${date} · ${place}`}
              </Typography>
            </View>
            <View className="flex-row flex-wrap gap-x-4">
              {Object.entries(figures).map(([icon, text]) => (
                <View key={icon} className="flex-row items-center gap-1">
                  <Icon name={icon} size={16} />
                  <Typography>{text}</Typography>
                </View>
              ))}
            </View>
          </Tappable>
          <IconButton
            label={`Delete ${track.name}`}
            icon="trash-2"
            color="muted"
            className="absolute right-1 top-1"
            onPress={askToDelete}
          />
        </View>
      </Swipeable>
    </View>
  );
});
