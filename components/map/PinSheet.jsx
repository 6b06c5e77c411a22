import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { copy, toast, toastFailure, usePinPlace } from '../../hooks/index.js';
import { UNKNOWN_PLACE, formatCoordinates } from '../../utils/format.js';
import { PillButton } from '../PillButton.jsx';
import { Typography } from '../Typography.jsx';
import { SHEET_LOOK } from '../sheetLook.jsx';

export function PinSheet({ pin, onMyLocation, onHeight }) {
  const { bottom } = useSafeAreaInsets();
  const placeName = usePinPlace(pin);
  const coordinates = formatCoordinates(pin);

  async function copyCoordinates() {
    if (await copy(coordinates).catch(() => false)) toast('Coordinates copied');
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
                {coordinates}
              </Typography>
              <Typography tone="muted" numberOfLines={1}>
                {placeName === undefined ? 'Finding the place…' : (placeName ?? UNKNOWN_PLACE)}
              </Typography>
            </View>
            <View className="flex-row flex-wrap gap-3">
              <PillButton
                label="My location"
                icon="crosshair"
                className="grow"
                disabled={!onMyLocation}
                onPress={onMyLocation}
              />
              <PillButton
                label="Copy"
                icon="copy"
                look="soft"
                className="grow"
                onPress={copyCoordinates}
              />
            </View>
          </View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
