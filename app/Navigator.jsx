import { DefaultTheme, createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { needGps } from '../commands/index.js';
import { StormBanner } from '../components/barometer/StormBanner.jsx';
import { ErrorNet, colors, fonts } from '../components/index.js';
import { TopBar } from '../components/dashboard/TopBar.jsx';
import { useSettings } from '../hooks/index.js';
import { BarometerScreen } from './BarometerScreen.jsx';
import { DashboardScreen } from './DashboardScreen.jsx';
import { FeedbackScreen } from './FeedbackScreen.jsx';
import { MapScreen } from './MapScreen.jsx';
import { SettingsScreen } from './SettingsScreen.jsx';
import { TrackDetailScreen } from './TrackDetailScreen.jsx';
import { TracksScreen } from './TracksScreen.jsx';
import { TrimScreen } from './TrimScreen.jsx';
import { WelcomeScreen } from './WelcomeScreen.jsx';

const COLORS = { background: colors.page, text: colors.heading, border: colors.line };
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...COLORS } };

const HOME_SCREEN = { title: 'Outdoor Tracker', header: () => <TopBar /> };
const INNER_SCREEN = {
  // From iOS 26 the swipe back begins anywhere, and would take a drag away from a chart.
  gestureResponseDistance: { end: 24 },
  headerTitleAlign: 'center',
  headerTintColor: colors.heading,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: fonts.semibold, fontWeight: 'normal', fontSize: 18 },
};

const GPS_NEEDS = { Dashboard: 'position', Map: 'position', Barometer: 'height' };

const Stack = createNativeStackNavigator({
  screens: {
    Dashboard: { screen: DashboardScreen, options: HOME_SCREEN },
    Tracks: TracksScreen,
    Track: TrackDetailScreen,
    Trim: TrimScreen,
    Map: MapScreen,
    Barometer: BarometerScreen,
    Settings: SettingsScreen,
    Feedback: FeedbackScreen,
  },
  screenOptions: INNER_SCREEN,
  screenListeners: ({ route }) => ({ focus: () => needGps({ screen: GPS_NEEDS[route.name] }) }),
  screenLayout: ({ children }) => (
    <ErrorNet>
      <StormBanner />
      {children}
    </ErrorNet>
  ),
});
const Screens = createStaticNavigation(Stack);

export function Navigator() {
  return useSettings().locationPromptSeen ? <Screens theme={THEME} /> : <WelcomeScreen />;
}
