import { StatusBar } from 'expo-status-bar';
import { Image } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../assets/splash.png';
import { ArcPage, Card, PillButton, Typography } from '../components/index.js';
import { leaveWelcome } from '../commands/index.js';

export function WelcomeScreen() {
  const { top } = useSafeAreaInsets();
  return (
    <ArcPage
      footer={<PillButton label="Continue" icon="navigation" look="soft" onPress={leaveWelcome} />}
    >
      <StatusBar style="light" />
      <Image
        source={mark}
        aria-hidden
        style={{ width: 144, height: 144, marginTop: top, alignSelf: 'center' }}
      />
      <Typography variant="figure" tone="on-dark" role="heading" className="text-center">
        Outdoor Tracker
      </Typography>
      <Card title="Why it needs your location">
        <Typography>
          Your altitude, speed and tracks all come from GPS, so choose precise location.
        </Typography>
        <Typography tone="muted">
          It works offline, with no account. Your tracks stay on this phone unless you share them.
        </Typography>
      </Card>
    </ArcPage>
  );
}
