import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isDemo } from '../../device/edition';
import { IconButton, Typography, noteBackTap } from '../index.js';
import { ExportSheet } from '../tracks/ExportSheet.jsx';
import { MenuSheet } from './MenuSheet.jsx';
import { RecordButton } from './RecordButton.jsx';

export function TopBar() {
  const { top } = useSafeAreaInsets();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  useFocusEffect(noteBackTap);
  return (
    <View className="bg-brand" style={{ paddingTop: top }}>
      <StatusBar style={useIsFocused() ? 'light' : 'dark'} />
      {isDemo && (
        <Typography variant="caption" tone="ink" className="bg-caution text-center">
          Demo: simulated sensors and time
        </Typography>
      )}
      <View className="w-full max-w-xl flex-row items-center gap-2 self-center py-2 pl-4 pr-2">
        <RecordButton />
        <IconButton label="Menu" icon="menu" color="on-dark" onPress={() => setSheet('menu')} />
      </View>
      {sheet === 'menu' && <MenuSheet onExport={() => setSheet('export')} onClose={close} />}
      {sheet === 'export' && <ExportSheet onClose={close} />}
    </View>
  );
}
