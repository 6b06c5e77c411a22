import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { copyCoordinates } from '../../commands/index.js';
import { useIsFresh, usePinPlace, useReading, useShow } from '../../hooks/index.js';
import { formatCoordinates } from '../../utils/format.js';
import { PillButton, Typography } from '../index.js';
import { SHEET_LOOK } from '../sheetLook.jsx';

function PinFacts({ pin }) {
  const name = usePinPlace(pin);
  const [nowMs, isFresh, show] = [useReading('nowMs'), useIsFresh('fix'), useShow()];
  // Only a pin that follows the user is a fix, with a time and an accuracy.
  const { at, accuracyM } = pin;
  const age = at && !isFresh ? ` ${formatDistanceStrict(at, nowMs, { addSuffix: true })}` : '';
  const radius = show(accuracyM < 1000 ? 'altitude' : 'distance', accuracyM);
  const quality = `Your position${age}${accuracyM === null ? '' : `, within ${radius}`}`;
  return (
    <>
      <Typography numberOfLines={1}>{name}</Typography>
      <Typography variant="note">{at ? quality : 'Under the pin'}</Typography>
    </>
  );
}

export function PinSheet({ pin, position, emptyText, onMyLocation, onHeight }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheet
      {...SHEET_LOOK}
      handleComponent={null}
      animateOnMount={false}
      enableContentPanningGesture={false}
    >
      <BottomSheetView>
        <View
          style={{ paddingBottom: bottom }}
          onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
        >
          <View className="w-full max-w-xl gap-3 self-center p-4">
            <View>
              <Typography variant="title" selectable>
                {pin ? formatCoordinates(pin) : emptyText}
              </Typography>
              {pin && <PinFacts pin={pin} />}
            </View>
            <View className="flex-row flex-wrap gap-3">
              <PillButton
                label="My location"
                icon="crosshair"
                disabled={!position}
                onPress={onMyLocation}
              />
              <PillButton
                label="Copy"
                icon="copy"
                look="soft"
                disabled={!pin}
                onPress={() => copyCoordinates(pin)}
              />
            </View>
          </View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
