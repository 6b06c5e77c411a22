import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { askToDeleteTrack } from '../../commands/index.js';
import { PillButton } from '../index.js';
import { ExportSheet } from './ExportSheet.jsx';

export function TrackActions({ track }) {
  const navigation = useNavigation();
  const [isExporting, setIsExporting] = useState(false);
  const openTrim = () => navigation.navigate('Trim', { trackId: track.id });
  const remove = () => askToDeleteTrack(track, navigation.goBack);
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <PillButton label="Export" icon="share" onPress={() => setIsExporting(true)} />
        <PillButton label="Trim" icon="scissors" look="soft" onPress={openTrim} />
      </View>
      <PillButton label="Delete track" icon="trash-2" look="light" onPress={remove} />
      {isExporting && <ExportSheet trackId={track.id} onClose={() => setIsExporting(false)} />}
    </>
  );
}
