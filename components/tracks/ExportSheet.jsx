import { useEffect, useState } from 'react';
import { FlatList, View } from 'react-native';
import { needGps } from '../../commands/index.js';
import { useExport, useTracks, useWhyNoFix } from '../../hooks/index.js';
import { ConfirmDialog, Pending, PillButton, Sheet, Typography } from '../index.js';
import { TrackLink } from './TrackLink.jsx';

/** Opens on the track with `trackId`, or else the newest. */
export function ExportSheet({ trackId, onClose }) {
  const { data: tracks, ...loading } = useTracks();
  const { run, running } = useExport(onClose);
  const whyNoFix = useWhyNoFix();
  const [chosenId, setChosenId] = useState(trackId);
  const [isPicking, setIsPicking] = useState(false);
  const track = tracks?.find(({ id }) => id === chosenId) ?? tracks?.[0];
  const exporting = (name, icon) => ({
    icon,
    isBusy: running === name,
    disabled: running !== null,
    onPress: () => run(name, { track, whyNoFix }),
  });

  function pick({ id }) {
    setChosenId(id);
    setIsPicking(false);
  }

  // The readings include the position, also over a screen that shows none.
  useEffect(() => {
    needGps({ sheet: 'position' });
    return () => void needGps({ sheet: null });
  }, []);

  return (
    <Sheet title="Export" onClose={onClose}>
      <PillButton label="Share current readings" look="soft" {...exporting('snapshot', 'type')} />
      {whyNoFix && <Typography variant="note">{whyNoFix}: no position to share.</Typography>}
      <Typography variant="label">Tracks</Typography>
      {!tracks && <Pending what="your tracks" className="" {...loading} />}
      {tracks?.length === 0 && (
        <Typography variant="note">Record a track to export it as GPX or CSV.</Typography>
      )}
      {track && (
        <>
          <TrackLink track={track} action="Change" onPress={() => setIsPicking(true)} />
          <View className="flex-row flex-wrap gap-3">
            <PillButton label="GPX" {...exporting('trackGpx', 'share')} />
            <PillButton label="CSV" {...exporting('trackCsv', 'share')} />
          </View>
          <PillButton label="All tracks as CSV" look="soft" {...exporting('allTracks', 'layers')} />
        </>
      )}
      {isPicking && (
        <ConfirmDialog title="Choose a track" onDismiss={() => setIsPicking(false)}>
          <FlatList
            data={tracks}
            contentContainerClassName="gap-2"
            renderItem={({ item }) => <TrackLink track={item} onPress={() => pick(item)} />}
          />
        </ConfirmDialog>
      )}
    </Sheet>
  );
}
