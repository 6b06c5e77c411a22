import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { copy, toast, toastFailure } from '../../commands/index.js';
import { useIsFresh, usePinPlace, useReading, useSettings } from '../../hooks/index.js';
import { UNKNOWN_PLACE, formatCoordinates, formatMeasure } from '../../utils/format.js';
import { PillButton } from '../PillButton.jsx';
import { Typography } from '../Typography.jsx';
import { SHEET_LOOK } from '../sheetLook.jsx';

function PlaceName({ pin }) {
  const name = usePinPlace(pin);
  return (
    <Typography numberOfLines={1}>
      {name === undefined ? 'Finding the place…' : (name ?? UNKNOWN_PLACE)}
    </Typography>
  );
}

function PositionQuality({ fix: { at, accuracyM } }) {
  const nowMs = useReading('nowMs');
  const age = useIsFresh('fix') ? '' : ` ${formatDistanceStrict(at, nowMs, { addSuffix: true })}`;
  const radius = formatMeasure(
    accuracyM < 1000 ? 'altitude' : 'distance',
    accuracyM,
    useSettings(),
  );
  return (
    <Typography variant="note">
      {`Your position${age}${accuracyM === null ? '' : `, within ${radius}`}`}
    </Typography>
  );
}

export function PinSheet({ pin, position, emptyText, onMyLocation, onHeight }) {
  const { bottom } = useSafeAreaInsets();

  async function copyCoordinates() {
    if (await copy(formatCoordinates(pin)).catch(() => false)) toast('Coordinates copied');
    else toastFailure('The coordinates could not be copied');
  }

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
              {pin && <PlaceName pin={pin} />}
              {pin &&
                (pin === position ? (
                  <PositionQuality fix={position} />
                ) : (
                  <Typography variant="note">Under the pin</Typography>
                ))}
            </View>
            <View className="flex-row flex-wrap gap-3">
              <PillButton
                label="My location"
                icon="crosshair"
                className="grow"
                disabled={!position}
                onPress={onMyLocation}
              />
              <PillButton
                label="Copy"
                icon="copy"
                look="soft"
                className="grow"
                disabled={!pin}
                onPress={copyCoordinates}
              />
            </View>
          </View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
