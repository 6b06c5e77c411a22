import './global.css';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_500Medium } from '@expo-google-fonts/jost/500Medium';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { Jost_700Bold } from '@expo-google-fonts/jost/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorNet, Toasts } from '../components/index.js';
import { useLaunch } from '../hooks/index.js';
import { Navigator } from './Navigator.jsx';

const FONTS = { Jost_400Regular, Jost_500Medium, Jost_600SemiBold, Jost_700Bold, ...Feather.font };

SplashScreen.preventAutoHideAsync();

export function App() {
  const [hasFonts, fontError] = useFonts(FONTS);
  const isLaunched = useLaunch();
  if (!isLaunched || !(hasFonts || fontError)) return null;
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider>
        <ErrorNet>
          <BottomSheetModalProvider>
            <Navigator />
          </BottomSheetModalProvider>
        </ErrorNet>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
