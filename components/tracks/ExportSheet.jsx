import { useEffect, useState } from 'react';
import { FlatList, View } from 'react-native';
import { needGps } from '../../commands/index.js';
import { useExport, useIsFresh, useLocationProblem, useTracks } from '../../hooks/index.js';
import { Dialog } from '../Dialog.jsx';
import { Pending } from '../Pending.jsx';
import { PillButton } from '../PillButton.jsx';
import { Sheet } from '../Sheet.jsx';
import { Typography } from '../Typography.jsx';
import { TrackLink } from './TrackLink.jsx';

function TrackPicker({ tracks, onPick, onDismiss }) {
  return (
    <Dialog title="Choose a track" onDismiss={onDismiss}>
      <FlatList
        data={tracks}
        contentContainerClassName="gap-2"
        renderItem={({ item }) => (
          <TrackLink
            track={item}
            onPress={() => {
              onPick(item.id);
              onDismiss();
            }}
          />
        )}
      />
      <PillButton label="Cancel" look="quiet" onPress={onDismiss} />
    </Dialog>
  );
}

function NoPositionNote() {
  const problem = useLocationProblem();
  if (useIsFresh('fix')) return null;
  const reason = problem?.message ?? 'Waiting for GPS';
  return <Typography variant="note">{reason}: the readings have no position.</Typography>;
}

function ExportChoices({ trackId, onExported }) {
  const { data: tracks, ...loading } = useTracks();
  const { run, running } = useExport(onExported);
  const [chosenId, setChosenId] = useState(trackId);
  const [isPicking, setIsPicking] = useState(false);
  const track = tracks?.find(({ id }) => id === chosenId) ?? tracks?.[0];
  const exporting = (name) => ({
    isBusy: running === name,
    disabled: running !== null,
    onPress: () => run(name, track),
  });

  return (
    <>
      <PillButton
        label="Share current readings"
        icon="type"
        look="soft"
        {...exporting('snapshot')}
      />
      <NoPositionNote />
      <Typography variant="label">Tracks</Typography>
      {!tracks && <Pending what="your tracks" className="" {...loading} />}
      {tracks?.length === 0 && (
        <Typography variant="note">Record a track to export it as GPX or CSV.</Typography>
      )}
      {track && (
        <>
          <TrackLink track={track} action="Change" onPress={() => setIsPicking(true)} />
          <View className="flex-row flex-wrap gap-3">
            <PillButton label="GPX" icon="share" className="grow" {...exporting('trackGpx')} />
            <PillButton label="CSV" icon="share" className="grow" {...exporting('trackCsv')} />
          </View>
          <PillButton
            label="All tracks as CSV"
            icon="layers"
            look="soft"
            {...exporting('allTracks')}
          />
        </>
      )}
      {isPicking && (
        <TrackPicker tracks={tracks} onPick={setChosenId} onDismiss={() => setIsPicking(false)} />
      )}
    </>
  );
}

/** Opens on the track with `trackId`, or else the newest. */
export function ExportSheet({ trackId, onClose }) {
  // The readings include the position, also over a screen that shows none.
  useEffect(() => {
    needGps({ sheet: 'position' });
    return () => void needGps({ sheet: null });
  }, []);
  return (
    <Sheet title="Export" onClose={onClose}>
      <ExportChoices trackId={trackId} onExported={onClose} />
    </Sheet>
  );
}
