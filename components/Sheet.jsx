import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton.jsx';
import { Tappable } from './Tappable.jsx';
import { Typography } from './Typography.jsx';
import { SHEET_LOOK } from './sheetLook.jsx';

// The library's own tap would let a double tap open the sheet and close it again.
function Backdrop(props) {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      pressBehavior="none"
    >
      <Tappable accessible={false} tabIndex={-1} onPress={close} className="flex-1" />
    </BottomSheetBackdrop>
  );
}

/** A bottom sheet over the whole app. Mount it to show it, and unmount it in `onClose`. */
export function Sheet({ title, onClose, children }) {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    sheet.current.present();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current.dismiss();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <BottomSheetModal
      {...SHEET_LOOK}
      ref={sheet}
      topInset={insets.top}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      // An unmounted sheet still slides out, and by the end another may have taken its place.
      onDismiss={() => sheet.current && onClose()}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-xl gap-3 self-center px-4 pb-4"
        >
          <View className="flex-row items-center">
            <Typography variant="title" role="heading" className="flex-1">
              {title}
            </Typography>
            <IconButton label="Close" icon="x" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
