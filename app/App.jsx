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
import { useStore } from 'zustand';
import { ask, question } from '../commands/index.js';
import { ConfirmDialog, ErrorNet, Toasts } from '../components/index.js';
import { useLaunch } from '../hooks/index.js';
import { Navigator } from './Navigator.jsx';

const FONTS = { Jost_400Regular, Jost_500Medium, Jost_600SemiBold, Jost_700Bold, ...Feather.font };

SplashScreen.preventAutoHideAsync();

function Question() {
  const asked = useStore(question);
  return asked && <ConfirmDialog {...asked} onDismiss={() => ask(null)} />;
}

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
        <Question />
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
