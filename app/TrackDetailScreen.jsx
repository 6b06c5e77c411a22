import { useState } from 'react';
import { View } from 'react-native';
import {
  AltitudeChart,
  DeleteTrackDialog,
  EmptyState,
  ExportSheet,
  FigureRow,
  GapNotice,
  Page,
  Pending,
  PillButton,
  TrackMap,
  TrackStats,
  TrackTitle,
} from '../components/index.js';
import { useSettings, useTrack, useTrackOverview } from '../hooks/index.js';
import { formatDuration, formatMeasure } from '../utils/format.js';

function TrackDetail({ track, onDeleted }) {
  const settings = useSettings();
  const { data: overview, ...loading } = useTrackOverview(track);
  const [overlay, setOverlay] = useState(null);
  const close = () => setOverlay(null);

  const top = (
    <>
      <TrackTitle track={track} />
      <View className="border-y border-line px-4 py-2">
        <FigureRow
          figures={{
            Distance: formatMeasure('distance', track.distanceM, settings),
            Duration: formatDuration(track.durationS),
            Ascent: formatMeasure('altitude', track.ascentM, settings),
          }}
        />
      </View>
      <View className="h-[260px]">
        {overview ? <TrackMap lines={overview.lines} /> : <Pending what="the path" {...loading} />}
      </View>
    </>
  );

  return (
    <Page top={top}>
      <GapNotice gapS={track.gapS} />
      <TrackStats track={track} chart={overview && <AltitudeChart profile={overview.profile} />} />
      <PillButton label="Export" icon="share" onPress={() => setOverlay('export')} />
      <PillButton
        label="Delete track"
        icon="trash-2"
        look="light"
        onPress={() => setOverlay('delete')}
      />
      {overlay === 'export' && <ExportSheet trackId={track.id} onClose={close} />}
      {overlay === 'delete' && (
        <DeleteTrackDialog track={track} onDeleted={onDeleted} onDismiss={close} />
      )}
    </Page>
  );
}

export function TrackDetailScreen({ route, navigation }) {
  const { data: track, ...loading } = useTrack(route.params.trackId);
  if (track === undefined) return <Pending what="the track" {...loading} />;
  if (track === null) return <EmptyState icon="trash-2" text="This track has been deleted." />;
  return <TrackDetail track={track} onDeleted={() => navigation.goBack()} />;
}
