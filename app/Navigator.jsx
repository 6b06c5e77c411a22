import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { needGps } from '../commands/index.js';
import { ErrorNet, StormBanner, TopBar, colors, fonts } from '../components/index.js';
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

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.page,
    text: colors.heading,
    border: colors.line,
  },
};

const HOME_SCREEN = { title: 'Outdoor Tracker', header: () => <TopBar /> };
const INNER_SCREEN = {
  // From iOS 26 the swipe back begins anywhere, and would take a drag away from a chart.
  gestureResponseDistance: { end: 24 },
  headerTitleAlign: 'center',
  headerTintColor: colors.brand,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: {
    color: colors.heading,
    fontFamily: fonts.semibold,
    fontWeight: 'normal',
    fontSize: 18,
  },
};

const GPS_NEEDS = { Dashboard: 'position', Map: 'position', Barometer: 'height' };

const EVERY_SCREEN = {
  screenOptions: INNER_SCREEN,
  screenListeners: ({ route }) => ({ focus: () => needGps({ screen: GPS_NEEDS[route.name] }) }),
  screenLayout: ({ children }) => (
    <ErrorNet>
      <StormBanner />
      {children}
    </ErrorNet>
  ),
};

export function Navigator() {
  const { locationPromptSeen } = useSettings();
  if (!locationPromptSeen) return <WelcomeScreen />;
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator {...EVERY_SCREEN}>
        <Stack.Screen name="Dashboard" component={DashboardScreen} options={HOME_SCREEN} />
        <Stack.Screen name="Tracks" component={TracksScreen} />
        <Stack.Screen
          name="TrackDetail"
          component={TrackDetailScreen}
          options={{ title: 'Track' }}
        />
        <Stack.Screen name="Trim" component={TrimScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="Barometer" component={BarometerScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
